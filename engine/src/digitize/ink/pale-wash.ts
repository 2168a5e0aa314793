import { boxBlur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { maskAbove } from '../../lib/raster/threshold';
import { inChunks, type Task } from '../../lib/tasks/task';
import { Mark } from '../paper/mark-codes';
import { MARGIN_PX } from '../trace/label-map';
import { cellOf, type Areas } from './area-cells';
import type { InkField } from './ink-field';
import { hueLevels } from './pen-colour';
import { emptyList } from './pixel-list';

/** In levels of hue. Paper has less, and a shadow less than this share of its darkness. */
const LEAST_HUE = { lit: 9, shadow: 18, share: 0.5 };
/** Compression smears a mark over this many of the source's pixels, at up to this share of its strength. */
const SMEAR = { px: 3, share: 0.24 };
/** A tint is no smear if it has this share of the boldest crayon within 2 mm, or the lesser share and is broad. */
const CRAYON_SHARE = { even: 0.55, broad: 0.2 };
const BROAD = { radiusMm: 4.5, leastCover: 0.86 };
const CELLS_PER_CHUNK = 2048;

/** The light lost to crayon, as against pencil: compression smears hue far more than darkness. */
const crayonAt = (rgb: ArrayLike<number>, at: number): number =>
  Math.min(255 - Math.min(rgb[at], rgb[at + 1], rgb[at + 2]), 2 * hueLevels(rgb, at));

/** Crayon that is too pale to be a mark still tints a whole area. Adds the tinted share of each cell to its `cover`. */
export function* addPaleWash(field: InkField, areas: Areas, cover: Float32Array): Task<void> {
  const { width, height, cellPx, rgb } = areas;
  const cellsPerMm = field.pxPerMm / cellPx;
  const steps = [0.5, 1.1, 2].flatMap((mm) =>
    [3, -3, 3 * width, -3 * width].map((step) => step * Math.round(mm * cellsPerMm)),
  );
  const tinted = emptyList(2 * cover.length);
  yield* inChunks(cover.length, CELLS_PER_CHUNK, (start, end) => {
    const { rgba, width: rowPx } = field;
    const near = (cellPx >> 2) * (rowPx + 1);
    const far = (cellPx - 1) * (rowPx + 1) - near;
    for (let cell = start; cell < end; cell++) {
      if (cover[cell] > 0.9) continue;
      const corner = cellPx * (((cell / width) | 0) * rowPx + (cell % width));
      for (let pixel = corner + near; pixel <= corner + far; pixel += far - near) {
        // Most pixels are plainly grey or white.
        const spread = rgba[4 * pixel] - rgba[4 * pixel + 1];
        const warmth = rgba[4 * pixel] - rgba[4 * pixel + 2];
        if (spread * spread + warmth * warmth > 36 && isTinted(field, pixel)) tinted.items[tinted.count++] = pixel;
      }
    }
  });
  const possible = cover.slice();
  const shares = new Float32Array(tinted.count);
  yield* inChunks(tinted.count, CELLS_PER_CHUNK / 2, (start, end) => {
    for (let i = start; i < end; i++) {
      const cell = cellOf(areas, tinted.items[i], field.width);
      let boldest = 1;
      for (let side = 0; side < steps.length; side++) {
        const at = 3 * cell + steps[side];
        if (cover[at / 3] > 0) boldest = Math.max(boldest, crayonAt(rgb, at));
      }
      shares[i] = crayonAt(field.rgba, 4 * tinted.items[i]) / boldest;
      if (shares[i] > CRAYON_SHARE.broad) possible[cell] = Math.min(1, possible[cell] + 0.5);
    }
  });
  const isBroad = yield* broadParts({ width, height, values: possible }, BROAD.radiusMm * cellsPerMm, tinted.count);
  yield* inChunks(tinted.count, CELLS_PER_CHUNK, (start, end) => {
    for (let i = start; i < end; i++) {
      const pixel = tinted.items[i];
      const cell = cellOf(areas, pixel, field.width);
      if (shares[i] <= (isBroad?.[cell] ? CRAYON_SHARE.broad : CRAYON_SHARE.even)) continue;
      cover[cell] = Math.min(1, cover[cell] + 0.5);
      for (let channel = 0; channel < 3 && field.density[pixel] === 0; channel++)
        rgb[3 * cell + channel] -= (255 - field.rgba[4 * pixel + channel]) / 2;
    }
  });
}

function isTinted({ width, rgba, isMarked, sourcePixelPx }: InkField, pixel: number): boolean {
  const at = 4 * pixel;
  const code = rgba[at + 3];
  if (isMarked[pixel] || !code || code === Mark.Ruling || code === Mark.Surroundings) return false;
  const hue = hueLevels(rgba, at);
  const loss = lossAt(rgba, at);
  if (hue < (code === Mark.Shadow ? LEAST_HUE.shadow : LEAST_HUE.lit) || hue < LEAST_HUE.share * loss) return false;
  const across = 4 * Math.min(MARGIN_PX, Math.round(SMEAR.px * sourcePixelPx));
  const down = across * width;
  const most = loss / SMEAR.share;
  return [across, -across, down, -down].every((step) => lossAt(rgba, at + step) <= most);
}

function lossAt(rgba: Uint8Array, at: number): number {
  return rgba[at + 3] ? 255 - Math.min(rgba[at], rgba[at + 1], rgba[at + 2]) : 0;
}

/** 1 wherever a square of this radius that is nearly all covered reaches. */
function* broadParts(cover: Grid<Float32Array>, radius: number, tintedCount: number): Task<Uint8Array | undefined> {
  if (tintedCount < (2 * radius) ** 2) return undefined;
  const middles = yield* maskAbove(yield* boxBlur(cover, radius), BROAD.leastCover);
  if (!middles.values.includes(1)) return undefined;
  return (yield* maskAbove(yield* boxBlur(middles, 1.3 * radius), 1e-3)).values;
}
