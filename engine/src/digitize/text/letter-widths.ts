import type { LetterWidths } from '../../design/artwork';
import { turnPoints } from '../../lib/geometry/polyline';
import { areaOfRings, meanWidthMm, ringLength } from '../../lib/geometry/ring-queries';
import { ringBounds, signedRingArea, type Ring } from '../../lib/geometry/rings';
import { scanRings } from '../../lib/geometry/scanlines';
import { quantile } from '../../lib/raster/quantile';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { Piece } from './set-line';

const PROBE_ROWS = 12;
/** A gap between strokes counts as a counter when this share of the lines across a letter pass through one. */
const GAP_ROW_SHARE = 0.3;
/** A smaller hole is an accident where two strokes cross, and no one misses it. */
const LEAST_COUNTER_CAPS = 0.025;
/** One odd letter, such as an ampersand, does not set the size for a whole sentence. */
const NARROW_COUNTER_SHARE = 0.15;
/** Taken for letters that have no counter, such as I and L. */
const WIDEST_COUNTER_CAPS = 0.5;

/** About the widest circle that a hole holds: it is a slit's width, and a disc's diameter. */
function holeMm(hole: Ring): number {
  const aroundMm = ringLength(hole);
  const areaMm2 = Math.abs(signedRingArea(hole));
  // The width of the stadium that has this area and perimeter.
  return (aroundMm - Math.sqrt(Math.max(0, aroundMm ** 2 - 4 * Math.PI * areaMm2))) / Math.PI;
}

/** The usual gap between a letter's strokes along level lines, as inside an m. */
function gapMm(rings: ArrayLike<number>[]): number {
  const { minY, maxY } = ringBounds(rings[0]);
  const pitch = (maxY - minY) / PROBE_ROWS;
  const { rowStart, left, right } = scanRings(rings, { firstY: minY + pitch / 2, pitch, rowCount: PROBE_ROWS });
  const gaps: number[] = [];
  for (let row = 0; row < PROBE_ROWS; row++) {
    for (let span = rowStart[row] + 1; span < rowStart[row + 1]; span++) gaps.push(left[span] - right[span - 1]);
  }
  return gaps.length >= GAP_ROW_SHARE * PROBE_ROWS ? quantile(gaps, 0.75) : Infinity;
}

function counterMm([outer, ...holes]: Piece, leastMm: number): number {
  const widths = [...holes.map(holeMm), gapMm([outer]), gapMm([turnPoints(outer, Math.PI / 2)])];
  return Math.min(...widths.filter((widthMm) => widthMm > leastMm));
}

/** Measures the letters that are really sewn, so that capitals may go smaller than a font's e would allow. */
export function* measureLetters(glyphs: Piece[][], capHeightMm: number): Task<LetterWidths> {
  const bodies = glyphs.map((pieces) => pieces.reduce((a, b) => (areaOfRings(b) > areaOfRings(a) ? b : a)));
  const counters = yield* mapInTurns(bodies, (body) =>
    Math.min(WIDEST_COUNTER_CAPS, counterMm(body, LEAST_COUNTER_CAPS * capHeightMm) / capHeightMm),
  );
  return {
    strokeCaps: quantile(bodies.map(meanWidthMm), 0.5) / capHeightMm,
    counterCaps: quantile(counters, NARROW_COUNTER_SHARE),
  };
}
