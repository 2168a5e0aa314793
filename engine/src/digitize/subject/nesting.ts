import type { Component, Components } from '../../lib/raster/components';

export function touchesBorder({ bounds }: Component, { width, height }: Components): boolean {
  return bounds.minX === 0 || bounds.minY === 0 || bounds.maxX === width || bounds.maxY === height;
}

/** The component that a pixel belongs to. */
export function componentAt({ width, runs: { starts, owners, firstOfRow } }: Components, pixel: number): number {
  let run = firstOfRow[Math.floor(pixel / width)];
  while (starts[run + 1] <= pixel) run++;
  return owners[run];
}

/** How the pieces and holes of a mask lie within each other. Each list has an entry a component. */
export interface Nesting {
  /** The component around it, or -1 for one that reaches the border. */
  around: Int32Array;
  /** Its area with everything that lies within it. */
  filledPx: number[];
  /** The part of that area that is subject. */
  subjectPx: number[];
}

export function nestingOf(found: Components): Nesting {
  const { components, runs } = found;
  const around = new Int32Array(components.length);
  // Components are listed by their first runs, and whatever lies left of a first run is around it.
  for (let run = 0, id = 0; id < components.length; run++) {
    if (runs.owners[run] !== id) continue;
    around[id] = touchesBorder(components[id], found) ? -1 : runs.owners[run - 1];
    id++;
  }
  const filledPx = components.map(({ areaPx }) => areaPx);
  const subjectPx = components.map(({ areaPx, value }) => areaPx * value);
  for (let id = components.length - 1; id >= 0; id--) {
    if (around[id] < 0) continue;
    filledPx[around[id]] += filledPx[id];
    subjectPx[around[id]] += subjectPx[id];
  }
  return { around, filledPx, subjectPx };
}
