import type { KeyColours } from '../../design/artwork';
import type { Lab } from '../../lib/colour/lab';
import { inChunks, type Task } from '../../lib/tasks/task';
import { isSkin } from '../../spools/blends/streak';
import type { Shades } from './shades';

const MOST_KEY_COLOURS = 240;

const LIGHTNESS_STEP = 7;
const COLOUR_STEP = 9;
/** Under 1, so that a small patch of its own colour, such as an iris, counts for more than its area. */
const AREA_EXPONENT = 0.75;
/** For skin near the features, which is a face. */
const SKIN_WEIGHT = 3;

/** Shades of about one colour, all in features or all outside them. The sums are weighted. */
interface Group {
  sums: Lab;
  weight: number;
  emphasis: number;
}

/** Steps widen away from grey, as the eye's do. */
function colourBin(value: number): number {
  return Math.round((Math.sign(value) * Math.log1p(Math.abs(value) / 40) * 50) / COLOUR_STEP) + 16;
}

function addShade(groups: Map<number, Group>, { shadeTable, weights }: Shades, shade: number): void {
  const [lightness, a, b] = [shadeTable[4 * shade], shadeTable[4 * shade + 1], shadeTable[4 * shade + 2]];
  const emphasis = shadeTable[4 * shade + 3] > 1 ? 2 : 1;
  const bin = ((Math.floor(lightness / LIGHTNESS_STEP) * 32 + colourBin(a)) * 32 + colourBin(b)) * 2 + emphasis;
  const group = groups.get(bin) ?? { sums: [0, 0, 0], weight: 0, emphasis };
  groups.set(bin, group);
  for (let axis = 0; axis < 3; axis++) group.sums[axis] += weights[shade] * shadeTable[4 * shade + axis];
  group.weight += weights[shade];
}

export function* findKeyColours(shades: Shades): Task<KeyColours> {
  const groups = new Map<number, Group>();
  yield* inChunks(shades.weights.length, 1024, (start, end) => {
    for (let shade = start; shade < end; shade++) if (shades.weights[shade] > 0) addShade(groups, shades, shade);
  });
  const keys = [...groups.values()]

    .map(({ sums, weight, emphasis }) => {
      const lab = sums.map((sum) => sum / weight) as Lab;
      return { lab, emphasis, weight: weight ** AREA_EXPONENT * (emphasis > 1 && isSkin(...lab) ? SKIN_WEIGHT : 1) };
    })
    .sort((one, other) => other.weight - one.weight)
    .slice(0, MOST_KEY_COLOURS);
  const total = keys.reduce((sum, { weight }) => sum + weight, 0);
  return {
    shadeTable: Float32Array.from(keys.flatMap(({ lab, emphasis }) => [...lab, emphasis])),
    weights: Float32Array.from(keys, ({ weight }) => weight / total),
  };
}
