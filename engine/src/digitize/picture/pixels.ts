import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { SUBJECT_ALPHA } from '../../lib/raster/subject-bounds';

export function rgbAt({ rgba }: Picture, pixel: number): Rgb {
  return [rgba[4 * pixel], rgba[4 * pixel + 1], rgba[4 * pixel + 2]];
}

/** The largest difference in any channel: cheap, and what compression noise is measured in. */
export function channelGap(one: Rgb, other: Rgb): number {
  return Math.max(Math.abs(one[0] - other[0]), Math.abs(one[1] - other[1]), Math.abs(one[2] - other[2]));
}

export function rgbGap(one: Rgb, other: Rgb): number {
  const red = one[0] - other[0];
  const green = one[1] - other[1];
  const blue = one[2] - other[2];
  return Math.sqrt(red * red + green * green + blue * blue);
}

/** For pixels as words: red in the lowest byte, then green and blue. */
export function wordGapSquared(one: number, other: number): number {
  const red = (one & 255) - (other & 255);
  const green = ((one >> 8) & 255) - ((other >> 8) & 255);
  const blue = ((one >> 16) & 255) - ((other >> 16) & 255);
  return red * red + green * green + blue * blue;
}

export function isNeutral([red, green, blue]: Rgb): boolean {
  return Math.max(red, green, blue) - Math.min(red, green, blue) <= 12;
}

export function medianColour(colours: Rgb[]): Rgb {
  const median = (channel: number): number =>
    Uint8Array.from(colours, (colour) => colour[channel]).sort()[colours.length >> 1];
  return [median(0), median(1), median(2)];
}

export function shareOf<Item>(items: Item[], test: (item: Item) => boolean): number {
  return items.filter(test).length / Math.max(1, items.length);
}

const CANDIDATES = 16;

/** The colour that most of `colours` lie within `tolerance` of, and their share. */
export function commonestColour(colours: Rgb[], tolerance: number): { rgb: Rgb; share: number } {
  let best: Rgb[] = [];
  for (let i = 0; i < CANDIDATES && 2 * best.length <= colours.length; i++) {
    const candidate = colours[Math.floor(((i + 0.5) / CANDIDATES) * colours.length)];
    const near = colours.filter((colour) => channelGap(colour, candidate) <= tolerance);
    if (near.length > best.length) best = near;
  }
  return { rgb: medianColour(best), share: best.length / colours.length };
}

/** A prime, so that the samples do not line up with rows or patterns. */
const SAMPLE_STEP_PX = 13;
const SAMPLED_FROM_PX = 100_000;

/** The share of the picture that is subject, from a sample when the picture is large. */
export function subjectShare({ rgba, width, height }: Picture): number {
  const step = width * height < SAMPLED_FROM_PX ? 4 : 4 * SAMPLE_STEP_PX;
  let [seen, inside] = [0, 0];
  for (let at = 3, end = rgba.length; at < end; at += step, seen++) if (rgba[at] >= SUBJECT_ALPHA) inside++;
  return inside / seen;
}
