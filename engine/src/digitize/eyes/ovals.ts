import type { Point } from '../../lib/geometry/point';
import type { FineStudy } from './fine-study';

/** An ellipse in a study's pixels. `way` is the unit vector along its width. */
export interface Oval {
  centre: Point;
  way: Point;
  halfWidthPx: number;
  halfHeightPx: number;
}

/** The point so many half widths along an oval and half heights down it. */
export function pointOfOval({ centre, way, halfWidthPx, halfHeightPx }: Oval, along: number, down: number): Point {
  const [x, y] = [along * halfWidthPx, down * halfHeightPx];
  return { x: centre.x + x * way.x - y * way.y, y: centre.y + x * way.y + y * way.x };
}

const RAY_COUNT = 12;
const COSINES = Array.from({ length: RAY_COUNT }, (_, i) => Math.cos((2 * Math.PI * i) / RAY_COUNT));
const SINES = Array.from({ length: RAY_COUNT }, (_, i) => Math.sin((2 * Math.PI * i) / RAY_COUNT));

export function ringOfOval(oval: Oval): Point[] {
  return COSINES.map((cosine, i) => pointOfOval(oval, cosine, SINES[i]));
}

/** Colours are read this far inside and outside the rim, in radii. */
const [INSIDE, OUTSIDE] = [0.7, 1.35];
/** Eyes and noses differ from fur in hue by less than in tone, but more surely. */
const HUE_WEIGHT = 1.3;
const steps = new Float32Array(3 * RAY_COUNT);

/** From the inside of an oval to its surroundings. */
export interface RimStep {
  tone: number;
  red: number;
  yellow: number;
  /** Its size, less how much it varies round the rim. High only for a spot that stands out on every side. */
  contrast: number;
}

export function stepAcrossRim({ width, height, cover, fineTone, fineHues }: FineStudy, oval: Oval): RimStep {
  const { centre, way, halfWidthPx, halfHeightPx } = oval;
  const [tones, reds, yellows, covers] = [fineTone.values, fineHues[0].values, fineHues[1].values, cover.values];
  let tone = 0;
  let red = 0;
  let yellow = 0;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const dx = COSINES[ray] * halfWidthPx * way.x - SINES[ray] * halfHeightPx * way.y;
    const dy = COSINES[ray] * halfWidthPx * way.y + SINES[ray] * halfHeightPx * way.x;
    const x = (centre.x + OUTSIDE * dx) | 0;
    const y = (centre.y + OUTSIDE * dy) | 0;
    const outer = y * width + x;
    const inner = ((centre.y + INSIDE * dy) | 0) * width + ((centre.x + INSIDE * dx) | 0);
    const isSeen = x >= 0 && x < width && y >= 0 && y < height && covers[outer] > 0.5 && covers[inner] > 0.5;
    tone += steps[3 * ray] = isSeen ? tones[outer] - tones[inner] : 0;
    red += steps[3 * ray + 1] = isSeen ? HUE_WEIGHT * (reds[outer] - reds[inner]) : 0;
    yellow += steps[3 * ray + 2] = isSeen ? HUE_WEIGHT * (yellows[outer] - yellows[inner]) : 0;
  }
  const size = Math.sqrt(tone * tone + red * red + yellow * yellow) + 1e-6;
  let spread = 0;
  for (let at = 0; at < steps.length; at += 3) {
    spread += Math.abs((steps[at] * tone + steps[at + 1] * red + steps[at + 2] * yellow) / size - size / RAY_COUNT);
  }
  return {
    tone: tone / RAY_COUNT,
    red: red / RAY_COUNT,
    yellow: yellow / RAY_COUNT,
    contrast: (size - 0.7 * spread) / RAY_COUNT,
  };
}

export function bestOf<Item>(items: Item[], scoreOf: (item: Item) => number): Item {
  const scores = items.map(scoreOf);
  return items[scores.indexOf(Math.max(...scores))];
}

/** From `least` to `most` in `count` even steps. */
export function spread(least: number, most: number, count: number): number[] {
  return Array.from({ length: count }, (_, i) => least + ((most - least) * i) / (count - 1));
}
