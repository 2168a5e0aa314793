import type { PaintingArtwork } from '../../design/artwork';
import type { Lab } from '../../lib/colour/lab';
import type { Grid } from '../../lib/raster/grid';
import { inChunks, portion, type Task } from '../../lib/tasks/task';
import { tabulateBlends, type BlendTable } from '../../spools/blends/blend-table';
import { colourLanes } from './colour-lanes';
import { traceLanes, type Lanes } from './lanes';

/**
 * The surface of a painting at one size: which thread shows at each point of each lane.
 * Threads are numbered here by layer, in sewing order and without the dropped ones.
 */
export interface Canvas {
  outline: Grid<Uint8Array>;
  pixelMm: number;
  lanes: Lanes;
  table: BlendTable;
  /** For each point, the shade that the picture has there. */
  shades: Uint16Array;
  /** For each point, the layer that shows there. */
  layers: Uint8Array;
}

function* shadesUnder({ x, y }: Lanes, { width, values }: Grid<Uint16Array>, pixelMm: number): Task<Uint16Array> {
  const shades = new Uint16Array(x.length);
  yield* inChunks(x.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) shades[i] = values[((y[i] / pixelMm) | 0) * width + ((x[i] / pixelMm) | 0)];
  });
  return shades;
}

export function* planCanvas(artwork: PaintingArtwork, pixelMm: number, threadLabs: Lab[]): Task<Canvas> {
  const table = yield* tabulateBlends(artwork.shadeTable, threadLabs);
  const lanes = yield* portion(0, 0.35, traceLanes(artwork, pixelMm));
  const shades = yield* shadesUnder(lanes, artwork.shades, pixelMm);
  const layers = yield* portion(0.35, 1, colourLanes(lanes, shades, table));
  return { outline: artwork.outline, pixelMm, lanes, table, shades, layers };
}
