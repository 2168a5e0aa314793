import type { Point } from '../../lib/geometry/point';
import type { Picture } from '../../lib/raster/picture';
import { inBands, type Task } from '../../lib/tasks/task';

/** A square laid on a picture, in its pixels. It may be turned, and may reach beyond the picture. */
export interface SquareView {
  centre: Point;
  sidePx: number;
  /** Clockwise on screen. */
  angleRad: number;
}

/** Where a place that runs from 0 to 1 across and down the view lies in the picture. */
export function pointInView({ centre, sidePx, angleRad }: SquareView, x: number, y: number): Point {
  const [cos, sin] = [sidePx * Math.cos(angleRad), sidePx * Math.sin(angleRad)];
  return { x: centre.x + (x - 0.5) * cos - (y - 0.5) * sin, y: centre.y + (x - 0.5) * sin + (y - 0.5) * cos };
}

function sampleRow({ width, height, rgba }: Picture, first: Point, second: Point, out: Uint8Array): void {
  const [stepX, stepY] = [second.x - first.x, second.y - first.y];
  for (let to = 0, x = first.x - 0.5, y = first.y - 0.5; to < out.length; to += 4, x += stepX, y += stepY) {
    if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) continue;
    const right = x - (x | 0);
    const down = y - (y | 0);
    for (let channel = 0, at = 4 * ((y | 0) * width + (x | 0)); channel < 3; channel++, at++) {
      const upper = rgba[at] + right * (rgba[at + 4] - rgba[at]);
      const below = at + 4 * width;
      out[to + channel] = upper + down * (rgba[below] + right * (rgba[below + 4] - rgba[below]) - upper);
    }
  }
}

/** The view's colours as an upright square of RGBA bytes, black beyond the picture. */
export function* sampleView(picture: Picture, view: SquareView, sidePx: number): Task<Uint8Array> {
  const rgba = new Uint8Array(4 * sidePx * sidePx);
  yield* inBands(4 * sidePx, sidePx, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      const [first, second] = [0.5, 1.5].map((x) => pointInView(view, x / sidePx, (y + 0.5) / sidePx));
      sampleRow(picture, first, second, rgba.subarray(4 * y * sidePx, 4 * (y + 1) * sidePx));
    }
  });
  return rgba;
}
