import { quickDifferenceSquared } from '../colour/difference';
import { labOfRgb, type Lab } from '../colour/lab';
import type { Picture } from '../model/picture';
import { inChunks, type Task } from '../tasks/task';
import { COLOUR_BIN_COUNT } from '../threads/colour-histogram';
import { BARE, borderPixels, LISTED_PER_CHUNK, type LabelMap } from './label-map';

export interface LabelledColour {
  lab: Lab;
  label: number;
}

/** A change of this much in RGB across two steps is an edge, not a gradient. */
const EDGE_SQUARED = 16 ** 2;
/** An edge ends where its slope has fallen to this share. */
const SLOPE_END = 0.1;
const MOST_EDGE_STEPS = 4;

/**
 * Gives each pixel of a picture with a label map's margin the label of its nearest colour. A pixel on an edge is a
 * blend, so it takes the label of the nearer side and never a third one. Edges are about `edgeStepPx` wide.
 */
export function* labelPixels(picture: Picture, colours: LabelledColour[], edgeStepPx: number): Task<LabelMap> {
  const { width, height } = picture;
  const nearest = { width, height, values: new Uint8Array(width * height) };
  const labelOfBin = new Uint8Array(COLOUR_BIN_COUNT);
  const pixels = new Int32Array(picture.rgba.buffer);
  for (let at = 0; at < pixels.length;) {
    at = labelStretch({ pixels, labelOfBin, colours, values: nearest.values }, at);
    yield;
  }
  const labels = { width, height, values: nearest.values.slice() };
  const edges = { rgba: picture.rgba, nearest: nearest.values, across: edgeStepPx, down: edgeStepPx * width };
  const border = yield* borderPixels(nearest, Math.min(4, 2 * edgeStepPx));
  yield* inChunks(border.length, LISTED_PER_CHUNK / 2, (start, end) => {
    const { values } = labels;
    for (let i = start; i < end; i++) if (values[border[i]] !== BARE) values[border[i]] = labelOnEdge(edges, border[i]);
  });
  return labels;
}

interface Labelling {
  /** Little-endian, so alpha is the top byte and a subject pixel is negative. */
  pixels: Int32Array;
  labelOfBin: Uint8Array;
  colours: LabelledColour[];
  values: Uint8Array;
}

const PIXELS_PER_STRETCH = 65_536;
const NEW_BIN_COST_PIXELS = 100;

/** Labels pixels from `start` for a few milliseconds, and returns where it stopped. */
function labelStretch({ pixels, labelOfBin, colours, values }: Labelling, start: number): number {
  let end = Math.min(pixels.length, start + PIXELS_PER_STRETCH);
  let at = start;
  while (at < end) {
    const pixel = pixels[at];
    if (pixel >= 0) {
      at++;
      continue;
    }
    const bin = ((pixel << 7) & 0x7c00) | ((pixel >> 6) & 0x3e0) | ((pixel >> 19) & 0x1f);
    let label = labelOfBin[bin];
    if (label === 0) {
      label = labelOfBin[bin] = nearestLabel(labOfRgb(pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255), colours);
      end -= NEW_BIN_COST_PIXELS;
    }
    do values[at++] = label;
    while (pixels[at] === pixel);
  }
  return at;
}

function nearestLabel(lab: Lab, colours: LabelledColour[]): number {
  let label = BARE;
  let least = Infinity;
  for (let i = 0; i < colours.length; i++) {
    const gap = quickDifferenceSquared(lab, colours[i].lab);
    if (gap >= least) continue;
    least = gap;
    label = colours[i].label;
  }
  return label;
}

interface Edges {
  rgba: Uint8Array;
  nearest: Uint8Array;
  across: number;
  down: number;
}

function gapSquared(rgba: Uint8Array, one: number, other: number): number {
  const red = rgba[4 * one] - rgba[4 * other];
  const green = rgba[4 * one + 1] - rgba[4 * other + 1];
  const blue = rgba[4 * one + 2] - rgba[4 * other + 2];
  return red * red + green * green + blue * blue;
}

function labelOnEdge({ rgba, nearest, across, down }: Edges, at: number): number {
  const left = nearest[at - across] ? at - across : at;
  const right = nearest[at + across] ? at + across : at;
  const above = nearest[at - down] ? at - down : at;
  const below = nearest[at + down] ? at + down : at;
  const sideways = gapSquared(rgba, left, right);
  const upright = gapSquared(rgba, above, below);
  const slopeSquared = sideways > upright ? sideways : upright;
  if (slopeSquared < EDGE_SQUARED) return nearest[at];

  const step = sideways > upright ? across : down;
  const from = 4 * (sideways > upright ? left : above);
  const to = 4 * (sideways > upright ? right : below);
  const red = rgba[to] - rgba[from];
  const green = rgba[to + 1] - rgba[from + 1];
  const blue = rgba[to + 2] - rgba[from + 2];
  const leastRise = SLOPE_END * slopeSquared;
  const level = rgba[4 * at] * red + rgba[4 * at + 1] * green + rgba[4 * at + 2] * blue;

  // Walk down the slope and then up it. A side that runs off the subject is a blend with the lost background.
  let label = nearest[at];
  let leastClimb = Infinity;
  for (let sign = -1; sign <= 1; sign += 2) {
    let end = at;
    let climb = 0;
    for (let steps = 0; steps < MOST_EDGE_STEPS; steps++) {
      const next = end + sign * step;
      if (!nearest[next]) {
        climb = Infinity;
        break;
      }
      const reached = sign * (rgba[4 * next] * red + rgba[4 * next + 1] * green + rgba[4 * next + 2] * blue - level);
      if (reached - climb < leastRise) break;
      end = next;
      climb = reached;
    }
    if (climb >= leastClimb) continue;
    leastClimb = climb;
    label = nearest[end];
  }
  return label;
}
