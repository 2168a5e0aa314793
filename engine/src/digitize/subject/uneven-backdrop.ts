import type { Rgb } from '../../lib/colour/lab';
import type { Picture } from '../../lib/raster/picture';
import { quantile } from '../../lib/raster/quantile';
import { sizeWithin, type SizePx } from '../../lib/raster/resample';
import { channelGap, medianColour, rgbAt } from '../picture/pixels';

const CELLS_PER_SIDE = 24;
const SAMPLES_PER_SIDE = 4;
/** In levels of 255: light and gradients change less than this from one cell to the next, and an edge more. */
const MOST_STEP = 15;
const LEAST_BORDER_SHARE = 0.6;
/** A ground whose own pixels stray further than this is a scene. */
const MOST_NOISE = 36;
const SMOOTHING_ROUNDS = 12;

export interface UnevenBackdrop {
  /** Its colour at each place, a pixel for each cell. */
  shades: Picture;
  middle: Rgb;
  /** How far its shades along the border stray from the middle one, and its pixels from their shade. */
  unevenness: number;
  noise: number;
}

function samplesOf(picture: Picture, { width, height }: SizePx, cell: number): Rgb[] {
  return Array.from({ length: SAMPLES_PER_SIDE ** 2 }, (_, i) => {
    const x = ((cell % width) + ((i % SAMPLES_PER_SIDE) + 0.5) / SAMPLES_PER_SIDE) / width;
    const y = (Math.floor(cell / width) + (i + 0.5) / SAMPLES_PER_SIDE ** 2) / height;
    return rgbAt(picture, Math.floor(y * picture.height) * picture.width + Math.floor(x * picture.width));
  });
}

function neighboursOf(cell: number, { width, height }: SizePx): number[] {
  const sideways = [cell - 1, cell + 1].filter((other) => Math.floor(other / width) === Math.floor(cell / width));
  return [...sideways, cell - width, cell + width].filter((other) => other >= 0 && other < width * height);
}

/** Of the areas within which the colour changes only gently, the one that has most of the border. */
function gentleArea(colours: Rgb[], neighbours: number[][], border: number[]): Set<number> {
  const seen = new Set<number>();
  let [best, mostCells] = [new Set<number>(), 0];
  for (const first of border) {
    if (seen.has(first)) continue;
    const area = new Set([first]);
    for (const cell of area) {
      seen.add(cell);
      for (const other of neighbours[cell]) if (channelGap(colours[cell], colours[other]) <= MOST_STEP) area.add(other);
    }
    const count = border.filter((cell) => area.has(cell)).length;
    if (count > mostCells) [best, mostCells] = [area, count];
  }
  return best;
}

/** Carries the ground's colours on behind the subject, in place. */
function spreadBehind(colours: Rgb[], neighbours: number[][], ground: Set<number>): void {
  const reached = new Set(ground);
  for (const cell of reached) {
    for (const other of neighbours[cell]) if (!reached.has(other) && reached.add(other)) colours[other] = colours[cell];
  }
  const hidden = [...reached].slice(ground.size);
  for (let round = 0; round < SMOOTHING_ROUNDS; round++) {
    for (const cell of hidden) {
      const around = neighbours[cell];
      const mean = (channel: number): number =>
        around.reduce((sum, other) => sum + colours[other][channel], 0) / around.length;
      colours[cell] = [mean(0), mean(1), mean(2)];
    }
  }
}

/** A ground that is shaded, unevenly lit, grainy or textured, found by spreading in from the border. */
export function findUnevenBackdrop(picture: Picture): UnevenBackdrop | undefined {
  const size = sizeWithin(picture, CELLS_PER_SIDE);
  const samples = Array.from({ length: size.width * size.height }, (_, cell) => samplesOf(picture, size, cell));
  const colours = samples.map(medianColour);
  const neighbours = colours.map((_, cell) => neighboursOf(cell, size));
  const border = [...colours.keys()].filter((cell) => neighbours[cell].length < 4);
  const ground = gentleArea(colours, neighbours, border);
  const rim = border.filter((cell) => ground.has(cell));
  const strays = rim.flatMap((cell) => samples[cell].map((sample) => channelGap(sample, colours[cell])));
  const noise = Math.min(quantile(strays, 0.85), 3 * quantile(strays, 0.5) + 1);
  if (rim.length < LEAST_BORDER_SHARE * border.length || noise > MOST_NOISE) return undefined;

  const middle = medianColour([...ground].map((cell) => colours[cell]));
  const unevenness = quantile(
    rim.map((cell) => channelGap(colours[cell], middle)),
    0.85,
  );
  spreadBehind(colours, neighbours, ground);
  const rgba = Uint8Array.from(colours.flatMap((colour) => [...colour, 255]));
  return { shades: { ...size, rgba }, middle, unevenness, noise };
}
