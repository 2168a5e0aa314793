import type { PaintingArtwork } from '../../design/artwork';
import { outlineOfMask } from '../../design/outline-of-mask';
import { EDGE_LEVEL, outlineBounds } from '../../design/painting-outline';
import { quickDifferenceSquared } from '../../lib/colour/difference';
import { labOfHex, type Lab } from '../../lib/colour/lab';
import { centreOf, transformBounds, type Bounds } from '../../lib/geometry/bounds';
import { blur } from '../../lib/raster/blur';
import { maskAbove } from '../../lib/raster/threshold';
import { rememberEach } from '../../lib/tasks/remember';
import { inBands, inChunks, type Task } from '../../lib/tasks/task';

/** Every hole and island costs travel or a trim, so finer ones than these are not made. */
const SMOOTHING_MM = 0.6;
const LEAST_AREA_MM2 = 8;

export interface Layer {
  rgb: string;
  /** The cloth stands for it. */
  isBare: boolean;
}

interface Remainder {
  painting: PaintingArtwork;
  /** In the whole painting's millimetres. */
  boundsMm: Bounds;
}

/** For each shade, 1 if the layer nearest to it is sewn. */
function* sewnShades({ shadeTable }: PaintingArtwork, layers: Layer[]): Task<Uint8Array> {
  const labs = layers.map(({ rgb }) => labOfHex(rgb));
  const isSewn = new Uint8Array(shadeTable.length / 4);
  yield* inChunks(isSewn.length, 256, (start, end) => {
    for (let shade = start; shade < end; shade++) {
      const lab: Lab = [shadeTable[4 * shade], shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]];
      const gaps = labs.map((other) => quickDifferenceSquared(lab, other));
      isSewn[shade] = layers[gaps.indexOf(Math.min(...gaps))].isBare ? 0 : 1;
    }
  });
  return isSewn;
}

function* cutAway(whole: PaintingArtwork, layers: Layer[]): Task<Remainder | undefined> {
  const {
    outline: { width, height, values: levels },
    shades,
    pixelMm,
  } = whole;
  const isSewn = yield* sewnShades(whole, layers);
  const values = new Uint8Array(width * height);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++)
      values[i] = levels[i] >= EDGE_LEVEL ? isSewn[shades.values[i]] : 0;
  });
  const mask = yield* maskAbove(yield* blur({ width, height, values }, SMOOTHING_MM / pixelMm), 0.5);
  const outline = yield* outlineOfMask(mask, LEAST_AREA_MM2 / pixelMm ** 2);
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width; i < bottom * width; i++) outline.values[i] = Math.min(outline.values[i], levels[i]);
  });
  const boundsPx = yield* outlineBounds(outline);
  if (boundsPx.maxX <= boundsPx.minX) return undefined;
  const boundsMm = transformBounds(boundsPx, centreOf(yield* outlineBounds(whole.outline)), pixelMm);
  return { painting: { ...whole, outline }, boundsMm };
}

const lastCut = rememberEach<Remainder | undefined>();

/** A painting with holes where the cloth stands for a layer. Nothing if no layer is bare, or if nothing would be left. */
export function* withBareCloth(painting: PaintingArtwork, layers: Layer[]): Task<Remainder | undefined> {
  if (!layers.some(({ isBare }) => isBare)) return undefined;
  return yield* lastCut(painting, layers, () => cutAway(painting, layers));
}
