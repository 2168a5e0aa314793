import type { Rgb } from '../colour/lab';
import type { Picture } from '../model/picture';
import type { Component, Components } from '../raster/components';
import type { Task } from '../tasks/task';
import { commonestColour, rgbAt } from './pixels';

export function touchesBorder({ bounds }: Component, { width, height }: Components): boolean {
  return bounds.minX === 0 || bounds.minY === 0 || bounds.maxX === width || bounds.maxY === height;
}

/** For each component, the one around it, or -1 at the border. */
export function enclosingIds(found: Components): Int32Array {
  const { owners } = found.runs;
  const ids = new Int32Array(found.components.length);
  for (let run = 0, next = 0; next < ids.length; run++) {
    if (owners[run] !== next) continue;
    ids[next] = touchesBorder(found.components[next], found) ? -1 : owners[run - 1];
    next++;
  }
  return ids;
}

export function* paintedHoles(picture: Picture, found: Components): Task<number[]> {
  const around = enclosingIds(found);
  const samples: Rgb[][] = found.components.map(() => []);
  const { starts, owners } = found.runs;
  for (let run = 0; run < owners.length; run += 3) {
    if (found.components[owners[run]].value)
      samples[owners[run]].push(rgbAt(picture, (starts[run] + starts[run + 1]) >> 1));
  }
  yield;
  const plain = samples.map((colours) => colours.length < 5 || commonestColour(colours, 50).share > 0.9);
  return found.components.flatMap(({ value }, id) => (!value && around[id] >= 0 && !plain[around[id]] ? [id] : []));
}
