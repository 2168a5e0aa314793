import type { ShadeList } from '../../design/artwork';
import { CLEAR_LEVEL, EDGE_LEVEL } from '../../design/painting-outline';
import type { Grid } from '../../lib/raster/grid';
import { inBands, inChunks, type Task } from '../../lib/tasks/task';
import type { PixelColours } from './pixel-colours';
import { retouch } from './retouch';
import { Zone, ZONE_COUNT, type Zones } from './zones';

const LIGHTNESS_STEP = 2.5;
/** Colour steps are this wide at grey and widen away from it, as the eye's do. */
const COLOUR_STEP = 3;
const COLOUR_BINS = 36;
const BIN_OF_COLOUR = Uint8Array.from({ length: 256 }, (_, i) => colourBin(i - 127.5, COLOUR_STEP) + COLOUR_BINS / 2);
const BIN_COUNT = 2 * ZONE_COUNT * (100 / LIGHTNESS_STEP + 1) * COLOUR_BINS ** 2;
const MOST_SHADES = 0xffff;

/** For each Zone, how many times an error counts there. */
const EMPHASES = { body: 1, face: 1.2, detail: 1.6, feature: 2.8, eye: 7 };
/** An eye matters however small it is. So where all the eyes have less area than this, they and the features count more. */
const USUAL_EYES_PX = 800;
const MOST_SMALL_FACE_FACTOR = 3;

/** A picture as a few thousand distinct colours, so that work for each colour is done once. */
export interface Shades extends Required<ShadeList> {
  shades: Grid<Uint16Array>;
  /** For each shade: its Zone, and its pixels inside the silhouette. */
  zones: Uint8Array;
  areasPx: Float32Array;
}

/** Counts from zero at grey, in steps that start at `step`. */
export function colourBin(value: number, step: number): number {
  return Math.round((Math.sign(value) * Math.log1p(Math.abs(value) / 25) * 25) / step);
}

const SUM_FIELDS = 7;

interface Tally {
  levels: Uint8Array;
  zones: Uint8Array;
  skin: Uint8Array;
  /** The eyes' area as a share of the usual, up to 1. */
  eyeSize: number;
  shadeOfBin: Uint16Array;
  /** For each shade: the sums of L, a and b, its pixel count, the count inside the silhouette, its zone, and whether it is skin. */
  sums: number[];
  values: Uint16Array;
}

function tallyPixels({ lab, contrast }: PixelColours, tally: Tally, start: number, end: number): void {
  const { levels, zones, skin, shadeOfBin, sums, values, eyeSize } = tally;
  const [binOf, bins] = [BIN_OF_COLOUR, COLOUR_BINS];
  for (let i = start; i < end; i++) {
    if (levels[i] <= CLEAR_LEVEL) continue;
    const lightness = retouch(lab[3 * i], contrast[i], zones[i], skin[i] !== 0, eyeSize);
    const a = lab[3 * i + 1];
    const b = lab[3 * i + 2];
    const colour = (((lightness / LIGHTNESS_STEP) | 0) * bins + binOf[(a + 128) | 0]) * bins + binOf[(b + 128) | 0];
    const bin = 2 * (ZONE_COUNT * colour + zones[i]) + skin[i];
    if (shadeOfBin[bin] === 0) {
      if (sums.length < SUM_FIELDS * MOST_SHADES) sums.push(0, 0, 0, 0, 0, zones[i], skin[i]);
      shadeOfBin[bin] = sums.length / SUM_FIELDS;
    }
    const at = SUM_FIELDS * (values[i] = shadeOfBin[bin] - 1);
    sums[at] += lightness;
    sums[at + 1] += a;
    sums[at + 2] += b;
    sums[at + 3]++;
    if (levels[i] >= EDGE_LEVEL) sums[at + 4]++;
  }
}

function sizeOfEyes({ zones: { values } }: Zones): number {
  let eyesPx = 0;
  for (let at = values.indexOf(Zone.Eye); at >= 0 && eyesPx < USUAL_EYES_PX; at = values.indexOf(Zone.Eye, at + 1))
    eyesPx++;
  return eyesPx / USUAL_EYES_PX || 1;
}

function emphasesFor(eyeSize: number): number[] {
  const factor = Math.min(MOST_SMALL_FACE_FACTOR, 1 / Math.sqrt(eyeSize));
  return Object.values(EMPHASES).map((emphasis, zone) => (zone >= Zone.Feature ? factor * emphasis : emphasis));
}

/** Retouches each pixel for thread, and sorts it into a shade. */
export function* findShades(colours: PixelColours, outline: Grid<Uint8Array>, maps: Zones): Task<Shades> {
  const { width, height, values: levels } = outline;
  const values = new Uint16Array(width * height);
  const sums: number[] = [];
  const tally: Tally = {
    levels,
    zones: maps.zones.values,
    skin: maps.skin.values,
    eyeSize: sizeOfEyes(maps),
    shadeOfBin: new Uint16Array(BIN_COUNT),
    sums,
    values,
  };
  yield* inBands(3 * width, height, (top, bottom) => tallyPixels(colours, tally, top * width, bottom * width));
  const count = sums.length / SUM_FIELDS;
  const [shadeTable, areasPx, zones] = [new Float32Array(4 * count), new Float32Array(count), new Uint8Array(count)];
  const skinShades = new Uint8Array(count);
  const emphases = emphasesFor(tally.eyeSize);
  yield* inChunks(count, 4096, (start, end) => {
    for (let shade = start, at = SUM_FIELDS * start; shade < end; shade++, at += SUM_FIELDS) {
      for (let axis = 0; axis < 3; axis++) shadeTable[4 * shade + axis] = sums[at + axis] / sums[at + 3];
      areasPx[shade] = sums[at + 4];
      zones[shade] = sums[at + 5];
      skinShades[shade] = sums[at + 6];
      shadeTable[4 * shade + 3] = emphases[zones[shade]];
    }
  });
  return { shades: { width, height, values }, shadeTable, skinShades, zones, areasPx };
}
