import type { Grid, Mask } from '../../lib/raster/grid';
import type { Task } from '../../lib/tasks/task';
import { findDarkSpots, type Spot } from './dark-spots';

/** A spot counts as a feature if it has this share of the strongest one's strength. */
const LEAST_SHARE = 0.6;
/** The rest of a small face lies around and below the strongest spots, within this share of the picture's side. */
const NEAR_SHARE = 0.06;
const MOST_FACES = 6;

/** The places that make a likeness. They are found by shape alone, so a button or a wheel may be among them. */
export interface Features {
  /** Strongest first. */
  spots: Spot[];
  /** For each pixel, a `Focus`. */
  focus: Mask;
}

export const Focus = { None: 0, Near: 1, Spot: 2 } as const;

function paintDisc({ width, height, values }: Mask, { x, y }: Spot, radiusPx: number, value: number): void {
  for (let row = Math.max(0, Math.ceil(y - radiusPx)); row < Math.min(height, y + radiusPx); row++) {
    const reach = Math.sqrt(radiusPx ** 2 - (row - y) ** 2);
    values.fill(
      value,
      row * width + Math.max(0, Math.round(x - reach)),
      row * width + Math.min(width, Math.round(x + reach)),
    );
  }
}

export function* findFeatures(lightness: Grid<Float32Array>, outline: Grid<Uint8Array>): Task<Features> {
  const all = yield* findDarkSpots(lightness, outline);
  const spots = all.filter(({ strength }) => strength >= LEAST_SHARE * all[0].strength);
  const focus = { ...outline, values: new Uint8Array(outline.values.length) };
  const reachPx = NEAR_SHARE * Math.max(outline.width, outline.height);
  for (const spot of spots.slice(0, MOST_FACES))
    paintDisc(focus, { ...spot, y: spot.y + reachPx / 2 }, spot.radiusPx + reachPx, Focus.Near);
  for (const spot of spots) paintDisc(focus, spot, 0.7 * spot.radiusPx, Focus.Spot);
  return { spots, focus };
}
