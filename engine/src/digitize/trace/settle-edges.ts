import { rgbOfLab, type Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';
import type { Detail } from './detail';
import { BARE, LISTED_PER_CHUNK, type LabelMap } from './label-map';

/** A change of this much in RGB across two steps is an edge, not a gradient. */
const EDGE_SQUARED = 16 ** 2;
/** An edge ends where its slope has fallen to this share. */
const SLOPE_END = 0.1;
const MOST_EDGE_STEPS = 4;

/** A rim of the subject is an outline, not a fringe, when it is this near to one of the colours this dark. */
const OUTLINE_LIGHTNESS = 30;
const OUTLINE_GAP = 60;

/** Edges are a few of these steps wide. */
export function edgeStepPx({ sourcePixelPx }: Detail): number {
  return Math.round(sourcePixelPx / 2);
}

/**
 * A pixel on an edge is a blend, whose nearest colour may be a third one. This gives each pixel of `border` the label
 * of the nearer side of its edge instead.
 */
export function* settleEdges(labels: LabelMap, { rgba }: Picture, border: number[], detail: Detail): Task<void> {
  const stepPx = edgeStepPx(detail);
  const outlineInks = detail.labs.map((lab) => (lab[0] < OUTLINE_LIGHTNESS ? rgbOfLab(lab) : undefined));
  const edges = { rgba, outlineInks, nearest: labels.values.slice(), across: stepPx, down: stepPx * labels.width };
  yield* inChunks(border.length, LISTED_PER_CHUNK / 2, (start, end) => {
    const { values } = labels;
    for (let i = start; i < end; i++) if (values[border[i]] !== BARE) values[border[i]] = labelOnEdge(edges, border[i]);
  });
}

interface Edges {
  /** By label, for the dark ones. */
  outlineInks: (Rgb | undefined)[];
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

/** Whether a pixel has about this colour. */
export function isNear(rgba: Uint8Array, at: number, ink: Rgb | undefined): boolean {
  if (!ink) return false;
  return Math.hypot(rgba[4 * at] - ink[0], rgba[4 * at + 1] - ink[1], rgba[4 * at + 2] - ink[2]) < OUTLINE_GAP;
}

function labelOnEdge({ rgba, outlineInks, nearest, across, down }: Edges, at: number): number {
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
        if (!isNear(rgba, end, outlineInks[nearest[end]])) climb = Infinity;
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
