import { CLEAR_LEVEL, deepestNeighbour, EDGE_LEVEL, levelOfDepth } from '../../design/painting-outline';
import { labPixels } from '../../lib/colour/lab';
import { boxBlur } from '../../lib/raster/blur';
import type { Grid } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';
import type { FramedSubject } from './frame-subject';

/** A cut-out's rim is tinted by the background, so it takes the colour from this far in. */
const RIM_PX = 2;
/** A pixel's surroundings reach this far each way. */
const SURROUND_MM = 1.6;

/** A photo's colours, pixel by pixel. */
export interface PixelColours {
  /** CIELAB, three numbers a pixel. */
  lab: Float32Array;
  /** Zero outside the subject. */
  lightness: Grid<Float32Array>;
  /** How much lighter each pixel is than its surroundings. */
  contrast: Float32Array;
}

function cleanRim(lab: Float32Array, outline: Grid<Uint8Array>, start: number, end: number): void {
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
  const inside = new Uint8Array(width * height);
  const values = new Float32Array(width * height);
  const lightness = { width, height, values };
  yield* inBands(width, height, (top, bottom) => {
    cleanRim(lab, outline, top * width, bottom * width);
    for (let i = top * width, end = bottom * width; i < end; i++) {
      if (levels[i] < EDGE_LEVEL) continue;
      inside[i] = 1;
      values[i] = lab[3 * i];
    }
  });
  const contrast = (yield* boxBlur(lightness, SURROUND_MM / pixelMm)).values;
  const weight = (yield* boxBlur({ width, height, values: inside }, SURROUND_MM / pixelMm)).values;
  yield* inBands(width, height, (top, bottom) => {
    for (let i = top * width, end = bottom * width; i < end; i++) {
      contrast[i] = inside[i] === 0 ? 0 : values[i] - contrast[i] / weight[i];
    }
  });
  return { lab, lightness, contrast };
}
