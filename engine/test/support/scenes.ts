import { findSubject } from '../../src/digitize/subject/subject';
import { finish } from '../../src/lib/tasks/task';

export const WHITE = [255, 255, 255];
export const BLACK = [20, 20, 20];
export const RED = [200, 30, 45];
export const GREEN = [0, 113, 61];
export const ORANGE = [240, 140, 40];

export const disc = (cx, cy, radius) => (x, y) => Math.hypot(x - cx, y - cy) < radius;
export const ring = (cx, cy, inner, outer) => (x, y) => disc(cx, cy, outer)(x, y) && !disc(cx, cy, inner)(x, y);
export const box = (left, top, right, bottom) => (x, y) => x >= left && x < right && y >= top && y < bottom;

/** Paints `[shape, colour]` layers with smooth edges over a colour, or over a function that gives one. */
export function scene(ground, layers, { width = 240, height = 200 } = {}) {
  const colourAt = (x, y) =>
    layers.findLast(([shape]) => shape(x, y))?.[1] ?? (Array.isArray(ground) ? ground : ground(x, y));
  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let i = 0; i < width * height; i++) {
    const spots = [0, 1, 2, 3].map((k) =>
      colourAt((i % width) + 0.25 + (k % 2) / 2, Math.floor(i / width) + 0.125 + k / 4),
    );
    for (const c of [0, 1, 2]) rgba[4 * i + c] = spots.reduce((sum, colour) => sum + colour[c], 0) / 4;
  }
  return { width, height, rgba };
}

export const checkerboard = (squarePx) => (x, y) =>
  (Math.floor(x / squarePx) + Math.floor(y / squarePx)) % 2 ? [204, 204, 204] : WHITE;

export const grass = (x, y) => [50, 110 + ((Math.floor(x) * 7 + Math.floor(y) ** 2) % 37), 40 + x / 6];

/** A green body with an orange beak, and an eye whose white is at (100, 70). */
export const BIRD = [
  [disc(120, 100, 70), GREEN],
  [box(20, 90, 70, 120), ORANGE],
  [disc(110, 70, 20), WHITE],
  [disc(116, 72, 7), BLACK],
];

/** Finds the subject as a logo's, without any model, unless `changes` to the recipe say otherwise. */
export function cut(picture, changes = {}) {
  const found = finish(
    findSubject({ picture, recipe: { kind: 'picture', style: 'logo', removeBackground: true, ...changes } }),
  );
  return { ...found.cutOut, picture: found.picture };
}

export const isSubject = ({ rgba, width }, x, y) => rgba[4 * (y * width + x) + 3] >= 128;

/** The overlap of the subject with a shape, over their union. */
export function overlap(picture, shape) {
  let [both, either] = [0, 0];
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      const [found, wanted] = [isSubject(picture, x, y), shape(x + 0.5, y + 0.5)];
      both += Number(found && wanted);
      either += Number(found || wanted);
    }
  }
  return both / either;
}

export const anyOf = (layers) => (x, y) => layers.some(([shape]) => shape(x, y));
