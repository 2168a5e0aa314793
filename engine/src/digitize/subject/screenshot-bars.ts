import type { Rgb } from '../../lib/colour/lab';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Picture } from '../../lib/raster/picture';
import { channelGap, isNeutral, rgbAt, shareOf } from '../picture/pixels';

const DARKEST_CONTENT = 64;
const BAR_TOLERANCE = 12;
const SAMPLES_PER_LINE = 48;
/** A bar may carry a clock or buttons, but the picture beside it spans nearly the whole line. */
const MOST_BAR_IN_CONTENT = 0.15;
const LEAST_BAR_SHARE = 0.02;
const LEAST_CONTENT_SHARE = 0.2;
/** Compression and scaling smear a bar's edge. */
const SMEAR_PX = 2;

/** Bands with more of their middle lettered are a label's own. A picture shaped like a phone's screen may have more. */
const MOST_LETTERED = 0.01;
const MOST_LETTERED_ON_SCREEN = 0.07;
const SCREEN_ASPECT = 1.7;
const LETTERING_SAMPLES = 1500;
/** Steps of this share spread samples evenly. */
const GOLDEN = 0.618034;

/** Rows or columns, counted inwards from one side. */
interface Lines {
  count: number;
  length: number;
  colourAt: (line: number, along: number) => Rgb;
}

function barThicknessPx({ count, length, colourAt }: Lines): number {
  const bar = colourAt(0, 0);
  if (!isNeutral(bar) || bar[1] > DARKEST_CONTENT) return 0;
  const isBar = (colour: Rgb): boolean => channelGap(colour, bar) <= BAR_TOLERANCE;
  let line = 0;
  while (line < count && (isBar(colourAt(line, 0)) || isBar(colourAt(line, length - 1)))) line++;
  if (line < LEAST_BAR_SHARE * count + SMEAR_PX || line + SMEAR_PX >= count) return 0;
  const barShare = (at: number): number => {
    const spots = Array.from({ length: SAMPLES_PER_LINE }, (_, i) => Math.floor((i * length) / SAMPLES_PER_LINE));
    return shareOf(spots, (along) => isBar(colourAt(at, along)));
  };
  const isStraightEdge =
    barShare(line + SMEAR_PX) <= MOST_BAR_IN_CONTENT && barShare(line - SMEAR_PX) >= 1 - MOST_BAR_IN_CONTENT;
  return isStraightEdge ? line + SMEAR_PX : 0;
}

/** The share of a bar's middle that something is written on. A clock and buttons lie mostly towards its ends. */
function letteredShare({ length, colourAt }: Lines, thicknessPx: number): number {
  const bar = colourAt(0, 0);
  const colours = Array.from({ length: LETTERING_SAMPLES }, (_, i) =>
    colourAt(
      Math.floor((i * (thicknessPx - 2 * SMEAR_PX)) / LETTERING_SAMPLES),
      Math.floor(length * (0.25 + ((i * GOLDEN) % 1) / 2)),
    ),
  );
  return shareOf(colours, (colour) => channelGap(colour, bar) > DARKEST_CONTENT);
}

function betweenBars(lines: Lines): [from: number, to: number] {
  const { count, length, colourAt } = lines;
  const fromEnd: Lines = { ...lines, colourAt: (line, along) => colourAt(count - 1 - line, along) };
  const from = barThicknessPx(lines);
  const to = count - barThicknessPx(fromEnd);
  if (from === 0 || to === count || to - from < LEAST_CONTENT_SHARE * count) return [0, count];
  const mostLettered = count >= SCREEN_ASPECT * length ? MOST_LETTERED_ON_SCREEN : MOST_LETTERED;
  return Math.max(letteredShare(lines, from), letteredShare(fromEnd, count - to)) > mostLettered
    ? [0, count]
    : [from, to];
}

/** The part between the two dark bars of a phone screenshot, or the whole picture when it has none. */
export function contentBounds(picture: Picture): Bounds {
  const { width, height } = picture;
  const colourAt = (y: number, x: number): Rgb => rgbAt(picture, y * width + x);
  const [minY, maxY] = betweenBars({ count: height, length: width, colourAt });
  const [minX, maxX] = betweenBars({ count: width, length: height, colourAt: (x, y) => colourAt(y, x) });
  return { minX, minY, maxX, maxY };
}
