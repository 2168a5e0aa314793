import { CLEAR_LEVEL, deepestNeighbour, EDGE_LEVEL, levelOfDepth } from '../../design/painting-outline';
import { labPixels } from '../../lib/colour/lab';
import { boxBlur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';
import type { FramedSubject } from './frame-subject';

/** A cut-out's rim is tinted by the background, so it takes the colour from this far in. */
const RIM_PX = 1;
/** A pixel's surroundings reach this far each way. */
const SURROUND_MM = 1.6;

/** A photo's colours, pixel by pixel. */
export interface PixelColours {
  /** CIELAB, three numbers a pixel. */
  lab: Float32Array;
  /** How much lighter each pixel is than its surroundings. */
  contrast: Float32Array;
}

function tintRimFromInside(lab: Float32Array, outline: Grid<Uint8Array>, start: number, end: number): void {
  const { values } = outline;
  const cleanLevel = levelOfDepth(RIM_PX - 0.5);
  for (let i = start; i < end; i++) {
    if (values[i] >= cleanLevel || values[i] <= CLEAR_LEVEL) continue;
    let from = i;
    for (let step = 0; step <= RIM_PX && values[from] < cleanLevel; step++) from = deepestNeighbour(outline, from);
    lab.copyWithin(3 * i, 3 * from, 3 * from + 3);
  }
}

export function* findPixelColours({ picture, outline, pixelMm }: FramedSubject): Task<PixelColours> {
  const { width, height, values: levels } = outline;
  const lab = yield* labPixels(picture.rgba);
  // Surroundings vary slowly, so they are summed in cells of two pixels each way.
  const cells = { width: (width + 1) >> 1, height: (height + 1) >> 1 };
  const [sums, counts] = [0, 1].map(() => new Float32Array(cells.width * cells.height));
  yield* inBands(width, height, (top, bottom) => {
    tintRimFromInside(lab, outline, top * width, bottom * width);
    for (let y = top; y < bottom; y++) {
      for (let x = 0, i = y * width, row = (y >> 1) * cells.width; x < width; x++, i++) {
        if (levels[i] < EDGE_LEVEL) continue;
        sums[row + (x >> 1)] += lab[3 * i];
        counts[row + (x >> 1)]++;
      }
    }
  });
  const around = (yield* boxBlur({ ...cells, values: sums }, SURROUND_MM / pixelMm / 2)).values;
  const weights = (yield* boxBlur({ ...cells, values: counts }, SURROUND_MM / pixelMm / 2)).values;
  const contrast = new Float32Array(width * height);
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      for (let x = 0, i = y * width, row = (y >> 1) * cells.width; x < width; x++, i++) {
        if (levels[i] >= EDGE_LEVEL) contrast[i] = lab[3 * i] - around[row + (x >> 1)] / weights[row + (x >> 1)];
      }
    }
  });
  return { lab, contrast };
}
