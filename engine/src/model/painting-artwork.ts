import type { Lab } from '../colour/lab';
import type { Grid } from '../raster/grid';
import type { Thread } from './thread';

/** A photo as the thread painter needs it: what colour goes where, and which way the stitches run. */
export interface PaintingArtwork {
  kind: 'painting';
  /** In sewing order, light to dark. */
  threads: Thread[];
  /** Each thread's colour when it was chosen. Blends are planned from these, so a swapped spool takes the same place. */
  plannedRgb: string[];
  widthMm: number;
  heightMm: number;
  /** The side of a pixel of `outline` and `shades`. */
  pixelMm: number;
  /** Each pixel's distance from the silhouette, packed as painting/outline.ts describes. */
  outline: Grid<Uint8Array>;
  /** For each pixel, its index into `shadeTable`. */
  shades: Grid<Uint16Array>;
  /** The picture's distinct colours, four numbers each: CIELAB, and how many times an error counts there. */
  shadeTable: Float32Array;
  /** The way the fur runs, on a coarser grid, packed as painting/grain.ts describes. */
  grain: Grid<Int8Array>;
  /** The glints in the eyes, as x0, y0, x1, y1, … in pixels. */
  catchlights: Float32Array;
  /** Hairs that stand out from the silhouette, each as x0, y0, x1, y1, … in pixels from its root. */
  whiskers: { line: Float32Array; lab: Lab }[];
}
