import type { ShapeArtwork, ShapePart } from '../../src/design/artwork';
import { digitizePicture } from '../../src/digitize/digitize-picture';
import { rgbOfHex } from '../../src/lib/colour/lab';
import { seededRandom } from '../../src/lib/geometry/random';
import { signedRingArea } from '../../src/lib/geometry/rings';
import type { Picture } from '../../src/lib/raster/picture';
import { finish } from '../../src/lib/tasks/task';
import { sew } from './sew';

export const [BLACK, WHITE, RED, BLUE, YELLOW, GREEN, GREY] = [
  '#000000',
  '#ffffff',
  '#ed171f',
  '#0a55a3',
  '#ffff00',
  '#2f7e20',
  '#878787',
].map(rgbOfHex);

/** A colour for each point, or nothing where the picture is clear. */
export type Painter = (x: number, y: number) => number[] | false | undefined;

/** Paints a square picture. With more than one sample a side, its edges are anti-aliased. */
export function paint(sidePx: number, painter: Painter, samples = 2): Picture {
  const rgba = new Uint8ClampedArray(4 * sidePx * sidePx);
  const sums = new Float64Array(4);
  for (let at = 0; at < sidePx * sidePx; at++) {
    sums.fill(0);
    for (let i = 0; i < samples * samples; i++) {
      const x = (at % sidePx) + ((i % samples) + 0.5) / samples;
      const colour = painter(x, Math.floor(at / sidePx) + (Math.floor(i / samples) + 0.5) / samples);
      if (!colour) continue;
      for (let channel = 0; channel < 3; channel++) sums[channel] += colour[channel];
      sums[3]++;
    }
    for (let channel = 0; channel < 3; channel++) rgba[4 * at + channel] = sums[channel] / sums[3];
    rgba[4 * at + 3] = (255 * sums[3]) / samples ** 2;
  }
  return { width: sidePx, height: sidePx, rgba: new Uint8Array(rgba.buffer) };
}

export const mix = (one: number[], other: number[], share: number) =>
  one.map((value, i) => value + (other[i] - value) * share);

/** Adds a camera's noise to a picture, in place. */
export function withNoise(picture: Picture, levels: number) {
  const random = seededRandom(7);
  const bytes = new Uint8ClampedArray(picture.rgba.buffer);
  for (let at = 0; at < bytes.length; at += 4) {
    const shift = levels * (2 * random() - 1);
    for (let channel = 0; channel < 3; channel++) bytes[at + channel] += shift + (levels / 3) * (2 * random() - 1);
  }
  return picture;
}

/** A logo of 100 mm that keeps its background. */
export const RECIPE = { kind: 'picture', style: 'logo', removeBackground: false, sizeMm: 100 };

export const trace = (picture: Picture, changes = {}) =>
  finish(digitizePicture({ picture, recipe: { ...RECIPE, ...changes } })).artwork as ShapeArtwork;

export const sewnParts = ({ parts }: ShapeArtwork) => parts.filter(({ leftOut }) => !leftOut);

/** Brother's spools for an Artwork. */
export const threadNames = (artwork: ShapeArtwork, changes = {}) =>
  [...new Set(sew(artwork, changes).rows.map(({ thread }) => thread.name))].sort();

export const areaOf = ({ rings }: ShapePart) => rings.reduce((sum, ring) => sum + signedRingArea(ring), 0);

export const pointsOf = (ring: Float32Array) =>
  Array.from({ length: ring.length / 2 }, (_, i) => [ring[2 * i], ring[2 * i + 1]]);

/** A sheet under a lamp, with grain, a hard shadow and a table along one side. `ink` is what is on the sheet. */
export function photograph(ink: Painter, paper = [228, 214, 190]) {
  const sheet: Painter = (x, y) => {
    if (x < 30 + y / 20) return [90, 60, 35];
    const light = (1 - 0.3 * (x / 600) ** 2) * (1 - 0.35 * Math.min(1, Math.max(0, (y - 330 - x / 4) / 10)));
    return (ink(x, y) || WHITE).map((value, channel) => (light * value * paper[channel]) / 255);
  };
  return withNoise(paint(600, sheet, 1), 3);
}
