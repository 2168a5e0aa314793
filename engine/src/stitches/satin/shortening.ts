/** Inside a bend, stitches stop where they come this close to their neighbours. Their ends vary, or they would draw a line. */
const CROWDED_MM = 0.22;
const SHORTENING_JITTER = [0.03, 0.12, 0, 0.08, 0.15];
const LEAST_SHORTENING = 0.12;
const MOST_SHORTENING = 0.6;
/** Narrower satin has no room for it. */
export const NARROWEST_SHORTENED_MM = 1.4;
/** Even round a sharp corner, one stitch in this many reaches the edge. */
const FULL_STITCH_EVERY = 8;

/**
 * The share of the width by which an edge's hole number `row` stays in from that edge. Its holes lie `edgeMm` apart, and
 * those of the other edge `squeezeMm` farther. As on a ruler's scale, every second stitch is shortened first, then every
 * fourth, so that thread lies about evenly in a fan of any tightness.
 */
export function shortenedShare(row: number, edgeMm: number, squeezeMm: number): number {
  if (edgeMm >= CROWDED_MM || squeezeMm <= 0 || row % FULL_STITCH_EVERY === 0) return 0;
  const share = (CROWDED_MM / (row & -row) - edgeMm) / squeezeMm;
  if (share <= 0) return 0;
  return Math.min(
    MOST_SHORTENING,
    Math.max(LEAST_SHORTENING, share) + SHORTENING_JITTER[row % SHORTENING_JITTER.length],
  );
}
