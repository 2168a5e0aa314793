import type { PaintingArtwork, ShadeList } from '../../design/artwork';
import type { Lab } from '../../lib/colour/lab';
import type { Grid } from '../../lib/raster/grid';
import { rememberEach } from '../../lib/tasks/remember';
import { inChunks, portion, type Task } from '../../lib/tasks/task';
import { tabulateBlends, type BlendTable } from '../../spools/blends/blend-table';
import { byLightness } from '../../spools/blends/tone-ladder';
import { colourLanes } from './colour-lanes';
import { traceLanes, type Lanes } from './lanes';

/**
 * The surface of a painting at one size: which thread shows at each point of each lane.
 * Threads are numbered here by layer, lightest first and without the dropped ones.
 */
export interface Canvas {
  outline: Grid<Uint8Array>;
  /** For each pixel, its shade. */
  picture: Grid<Uint16Array>;
  grain: Grid<Int8Array>;
  pixelMm: number;
  shadeList: ShadeList;
  threadLabs: Lab[];
  table: BlendTable;
  lanes: Lanes;
  /** For each point, the shade that the picture has there. */
  shades: Uint16Array;
  /** For each point, the layer that shows there. */
  layers: Uint8Array;
}

/** Runs in one layer's thread, each as x0, y0, x1, y1, … in the canvas's millimetres, as they lie on the pulled cloth. */
export interface Block {
  layer: number;
  runs: number[][];
}

function* shadesUnder({ x, y }: Lanes, { width, values }: Grid<Uint16Array>, pixelMm: number): Task<Uint16Array> {
  const shades = new Uint16Array(x.length);
  yield* inChunks(x.length, 16_384, (start, end) => {
    for (let i = start; i < end; i++) shades[i] = values[((y[i] / pixelMm) | 0) * width + ((x[i] / pixelMm) | 0)];
  });
  return shades;
}

const lastLanes = rememberEach<Lanes>();

export function* planCanvas(artwork: PaintingArtwork, scale: number, layerLabs: Lab[]): Task<Canvas> {
  const { outline, shades: picture, grain } = artwork;
  const pixelMm = artwork.pixelMm * scale;
  const { shades: shadeList, threadLabs } = artwork.toneFamily
    ? byLightness(artwork, layerLabs)
    : { shades: artwork, threadLabs: layerLabs };
  const table = yield* tabulateBlends(shadeList, threadLabs);
  const lanes = yield* portion(
    0,
    0.45,
    lastLanes(artwork, pixelMm, () => traceLanes(artwork, pixelMm)),
  );
  const shades = yield* shadesUnder(lanes, picture, pixelMm);
  const layers = yield* portion(0.45, 1, colourLanes(lanes, shades, table, shadeList.shadeTable));
  return { outline, picture, grain, pixelMm, shadeList, threadLabs, table, lanes, shades, layers };
}
