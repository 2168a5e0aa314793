import { COLOUR_BIN_COUNT } from '../../lib/colour/colour-histogram';
import { quickDifferenceSquared } from '../../lib/colour/difference';
import { labOfRgb, type Lab } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { BARE, type LabelMap } from './label-map';

/** Gives each pixel of a working picture the number of its nearest colour, from 1 up. */
export function* labelPixels({ width, height, rgba }: Picture, colours: Lab[]): Task<LabelMap> {
  const values = new Uint8Array(width * height);
  const labelling = {
    pixels: new Int32Array(rgba.buffer),
    labelOfBin: new Uint8Array(COLOUR_BIN_COUNT),
    colours,
    values,
  };
  for (let at = 0; at < values.length;) {
    at = labelStretch(labelling, at);
    yield;
  }
  return { width, height, values };
}

interface Labelling {
  /** Little-endian, so alpha is the top byte and a subject pixel is negative. */
  pixels: Int32Array;
  labelOfBin: Uint8Array;
  colours: Lab[];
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

function nearestLabel(lab: Lab, colours: Lab[]): number {
  let label = BARE;
  let least = Infinity;
  for (let i = 0; i < colours.length; i++) {
    const gap = quickDifferenceSquared(lab, colours[i]);
    if (gap >= least) continue;
    least = gap;
    label = i + 1;
  }
  return label;
}
