import type { Pattern } from '../../../src/design/pattern';
import { paintPhoto } from '../../../src/digitize/photo/paint-photo';
import { hexOfRgb, LINEAR_OF_BYTE, rgbOfHex, writeLab, type Lab, type Rgb } from '../../../src/lib/colour/lab';
import type { Picture } from '../../../src/lib/raster/picture';
import { finish } from '../../../src/lib/tasks/task';
import { runsOf } from '../../stitch/sew-out';
import { sew } from '../../support/sew';

/** `colourAt` takes x and y from -1 to 1, and gives nothing where the picture is clear. */
export function photoOf(colourAt: (x: number, y: number) => number[] | undefined, side = 240): Picture {
  const rgba = new Uint8Array(4 * side * side);
  for (let i = 0; i < side * side; i++) {
    const colour = colourAt((2 * (i % side) + 1) / side - 1, (2 * Math.floor(i / side) + 1) / side - 1);
    if (colour) rgba.set([...colour.map((value) => Math.max(0, Math.min(255, value))), 255], 4 * i);
  }
  return { width: side, height: side, rgba };
}

export const EYE = { x: 0.35, y: -0.2, radius: 0.1 };

/** A round brown head, lit from the left, with fur that radiates, and two black eyes with a glint each. */
export function petAt(x: number, y: number) {
  if (Math.hypot(x, y) > 1) return undefined;
  const fromEye = Math.hypot(Math.abs(x) - EYE.x, y - EYE.y);
  if (fromEye < EYE.radius) return fromEye < 0.016 ? [240, 240, 240] : [8, 8, 8];
  const light = 0.85 - 0.3 * x + 0.07 * Math.sin(60 * Math.atan2(y, x));
  return [190 * light, 135 * light, 80 * light];
}

export function paint(photo: Picture, options = {}, recipe = {}) {
  return finish(paintPhoto(photo, { sizeMm: 50, ...options }, recipe));
}

export function stitch(artwork, changes = {}) {
  return sew(artwork, changes).pattern;
}

export const TRUE_COLOURS = { threadSet: { kind: 'true' } };

export function stitchesOf(pattern: Pattern) {
  return runsOf(pattern).flatMap(({ threadIndex, holes }) =>
    holes.slice(1).map((to, i) => {
      const from = holes[i];
      return { threadIndex, from, to, lengthMm: Math.hypot(to.x - from.x, to.y - from.y) };
    }),
  );
}

export function threadMm(pattern: Pattern) {
  return stitchesOf(pattern).reduce((sum, { lengthMm }) => sum + lengthMm, 0);
}

/** Lays 0.3 mm thread in order, and looks at the square of side `sideMm` around a point. */
export function lookAt(pattern: Pattern, centreX: number, centreY: number, sideMm: number) {
  const cells = Math.round(sideMm * 20);
  const top = new Int32Array(cells * cells).fill(-1);
  for (const { threadIndex, from, to, lengthMm } of stitchesOf(pattern)) {
    if (Math.max(Math.abs(from.x - centreX), Math.abs(from.y - centreY)) > sideMm / 2 + 8) continue;
    const [dx, dy] = [(to.x - from.x) / lengthMm, (to.y - from.y) / lengthMm];
    for (let along = 0; along <= lengthMm; along += 0.033) {
      for (let across = -0.125; across <= 0.126; across += 0.03125) {
        const column = Math.floor((from.x + dx * along - dy * across - centreX + sideMm / 2) * 20);
        const row = Math.floor((from.y + dy * along + dx * across - centreY + sideMm / 2) * 20);
        if (column >= 0 && column < cells && row >= 0 && row < cells) top[row * cells + column] = threadIndex;
      }
    }
  }
  const shown = top.filter((thread) => thread >= 0);
  const colours = pattern.threads.map(({ rgb }) => rgbOfHex(rgb));
  const [red, green, blue] = [0, 1, 2].map(
    (channel) => shown.reduce((sum, thread) => sum + LINEAR_OF_BYTE[colours[thread][channel]], 0) / shown.length,
  );
  const lab: Lab = [0, 0, 0];
  writeLab(red, green, blue, lab, 0);
  return { coverPct: (100 * shown.length) / top.length, lab, threads: new Set(shown) };
}

/** Sewing settings for a drawer of these colours. */
export function ownSpools(...colours: Rgb[]) {
  const spools = colours.map((colour) => ({ rgb: hexOfRgb(...colour), name: '', code: '', brand: 'Mine' }));
  return { threadSet: { kind: 'own', spools } };
}
