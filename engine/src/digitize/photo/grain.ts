import { EDGE_LEVEL, GRAIN_CELL_PX } from '../../design/painting-outline';
import { blur, boxBlur } from '../../lib/raster/blur';
import type { Grid, Mask } from '../../lib/raster/grid';
import { inBands, type Task } from '../../lib/tasks/task';
import type { FramedSubject } from './frame-subject';

/** Strong edges steer the stitches beside them; elsewhere the wider neighbourhood does. Each scale blurs the last. */
const SCALES = [
  { radiusMm: 0.75, weight: 1, needsStrength: 8 },
  { radiusMm: 3, weight: 1, needsStrength: 0 },
  { radiusMm: 11, weight: 0.5, needsStrength: 0 },
];
/** The silhouette steers like an edge with this step in lightness over two pixels. */
const SILHOUETTE_STEP = 40;
/**
 * Stitches slant, as in an engraving, unless the picture's own grain is stronger than this. On skin only the clearest
 * edges turn them, because stitches that follow faint shading read as wrinkles.
 */
const SLANT = 0.22;
const SKIN_SLANT = 5;
const SKIN_FEATHER_MM = 1;

type Doubled = [cosines: Float32Array, sines: Float32Array];

/** Adds each pixel's edge to its cell: across the steepest change of colour, as strong as that change. */
function addEdges(lab: Float32Array, outline: Grid<Uint8Array>, [cosines, sines]: Doubled, y: number): void {
  const { width, values: levels } = outline;
  const cellRow = ((y / GRAIN_CELL_PX) | 0) * Math.ceil(width / GRAIN_CELL_PX);
  const { sqrt } = Math;
  const down = 3 * width;
  for (let x = 1, i = y * width + 1; x < width - 1; x++, i++) {
    if (levels[i] < EDGE_LEVEL) continue;
    let cosine = 0;
    let sine = 0;
    if (levels[i] < 2 * EDGE_LEVEL) {
      const dx = levels[i + 1] - levels[i - 1];
      const dy = levels[i + width] - levels[i - width];
      const scale = (SILHOUETTE_STEP * SILHOUETTE_STEP) / (dx * dx + dy * dy + 1);
      cosine = (dy * dy - dx * dx) * scale;
      sine = -2 * dx * dy * scale;
    } else {
      for (let at = 3 * i, end = at + 3; at < end; at++) {
        const falling = lab[at + down + 3] - lab[at];
        const rising = lab[at + 3] - lab[at + down];
        cosine -= 4 * falling * rising;
        sine += 2 * (rising * rising - falling * falling);
      }
    }
    const divisor = (sqrt(sqrt(cosine * cosine + sine * sine)) + 1) * GRAIN_CELL_PX * GRAIN_CELL_PX;
    const cell = cellRow + ((x / GRAIN_CELL_PX) | 0);
    cosines[cell] += cosine / divisor;
    sines[cell] += sine / divisor;
  }
}

function addScale(
  sum: Doubled,
  [cosines, sines]: Doubled,
  scale: (typeof SCALES)[0],
  start: number,
  end: number,
): void {
  const [sumCosines, sumSines] = sum;
  const { weight, needsStrength } = scale;
  for (let i = start; i < end; i++) {
    const squared = cosines[i] * cosines[i] + sines[i] * sines[i] + 1e-9;
    const share = (weight * squared) / (squared + needsStrength * needsStrength);
    sumCosines[i] += share * cosines[i];
    sumSines[i] += share * sines[i];
  }
}

function packCells([cosines, sines]: Doubled, skin: Float32Array, values: Int8Array, start: number, end: number): void {
  for (let i = start; i < end; i++) {
    const sine = sines[i] - SLANT - SKIN_SLANT * skin[i];
    const scale = 127 / (Math.sqrt(cosines[i] * cosines[i] + sine * sine) + 1e-9);
    values[2 * i] = cosines[i] * scale;
    values[2 * i + 1] = sine * scale;
  }
}

function* skinShares(skin: Mask, width: number, height: number, sigmaCells: number): Task<Float32Array> {
  const values = new Float32Array(width * height);
  if (!skin.values.includes(1)) return values;
  yield* inBands(width, height, (top, bottom) => {
    for (let y = top; y < bottom; y++) {
      for (let x = 0; x < width; x++) values[y * width + x] = skin.values[GRAIN_CELL_PX * (y * skin.width + x)];
    }
  });
  return (yield* blur({ width, height, values }, sigmaCells)).values;
}

/** The way that fur, feathers, petals and edges run at each place. */
export function* findGrain(
  { outline, pixelMm }: FramedSubject,
  lab: Float32Array,
  skinMask: Mask,
): Task<Grid<Int8Array>> {
  const [width, height] = [Math.ceil(outline.width / GRAIN_CELL_PX), Math.ceil(outline.height / GRAIN_CELL_PX)];
  const edges: Doubled = [new Float32Array(width * height), new Float32Array(width * height)];
  const sum: Doubled = [new Float32Array(width * height), new Float32Array(width * height)];
  yield* inBands(3 * outline.width, outline.height, (top, bottom) => {
    for (let y = top; y < bottom; y++) addEdges(lab, outline, edges, y);
  });
  let [cosines, sines] = edges;
  for (const scale of SCALES) {
    const radiusCells = scale.radiusMm / pixelMm / GRAIN_CELL_PX;
    cosines = (yield* boxBlur({ width, height, values: cosines }, radiusCells)).values;
    sines = (yield* boxBlur({ width, height, values: sines }, radiusCells)).values;
    yield* inBands(width, height, (top, bottom) => addScale(sum, [cosines, sines], scale, top * width, bottom * width));
  }
  const skin = yield* skinShares(skinMask, width, height, SKIN_FEATHER_MM / pixelMm / GRAIN_CELL_PX);
  const values = new Int8Array(2 * width * height);
  yield* inBands(width, height, (top, bottom) => packCells(sum, skin, values, top * width, bottom * width));
  return { width, height, values };
}
