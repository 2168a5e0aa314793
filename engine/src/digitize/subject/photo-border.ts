import type { Rgb } from '../../lib/colour/lab';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Picture } from '../../lib/raster/picture';
import { channelGap, medianColour, rgbAt, shareOf } from '../picture/pixels';

const SAMPLES_PER_LINE = 64;
/** In a channel's 255 steps: enough for compression and a scanner's grain. */
const FLAT_TOLERANCE = 14;
const LEAST_FLAT_SHARE = 0.95;
/** A plain backdrop gives way to the subject little by little. A border ends at once, along most of its length. */
const MOST_FLAT_SHARE_INSIDE = 0.4;
const THICKEST_SHARE = 0.25;
/** Compression and scaling smear a border's edge. */
const SMEAR_PX = 2;

/** `colourAt` counts lines inwards from one side. */
function thicknessPx(count: number, length: number, colourAt: (line: number, along: number) => Rgb): number {
  const spots = Array.from({ length: SAMPLES_PER_LINE }, (_, i) => Math.floor(((i + 0.5) * length) / SAMPLES_PER_LINE));
  const border = medianColour(spots.map((along) => colourAt(0, along)));
  const flatShare = (line: number): number =>
    shareOf(spots, (along) => channelGap(colourAt(line, along), border) <= FLAT_TOLERANCE);
  const most = THICKEST_SHARE * count - SMEAR_PX;
  let line = 0;
  while (line < most && flatShare(line) >= LEAST_FLAT_SHARE) line++;
  return line > 0 && line < most && flatShare(line + SMEAR_PX) <= MOST_FLAT_SHARE_INSIDE ? line + SMEAR_PX : 0;
}

/** The photo within a print's white margin, a scan's black edge or a mount of one colour, on any of its sides. */
export function insideBorder(photo: Picture): Bounds {
  const { width, height } = photo;
  const at = (x: number, y: number): Rgb => rgbAt(photo, y * width + x);
  return {
    minX: thicknessPx(width, height, (line, y) => at(line, y)),
    minY: thicknessPx(height, width, (line, x) => at(x, line)),
    maxX: width - thicknessPx(width, height, (line, y) => at(width - 1 - line, y)),
    maxY: height - thicknessPx(height, width, (line, x) => at(x, height - 1 - line)),
  };
}
