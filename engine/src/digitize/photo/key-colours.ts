import type { KeyColours } from '../../design/artwork';
import type { Lab } from '../../lib/colour/lab';
import { sumOf } from '../../lib/sum';
import { inChunks, type Task } from '../../lib/tasks/task';
import { colourBin, type Shades } from './shades';
import { Zone } from './zones';

const MOST_KEY_COLOURS = 130;
const LIGHTNESS_STEP = 7;
const COLOUR_STEP = 7;
/** Under 1, so that a small patch of its own colour, such as a collar, counts for more than its area. */
const AREA_EXPONENT = 0.65;
/** However small they are, these zones have at least this say in the choice of threads, against 1 for the whole. */
const RESERVED = { skin: 0.3, feature: 0.35, eye: 0.25 };
/** A colour counts for more the further it lies from the picture's mean, in steps of this size: an iris, a tongue. */
const ACCENT_STEP = 10;
const MOST_ACCENT = 2.5;
/** Lightness varies more than colour, so it counts this much: enough for a black dog's teeth and glints. */
const LIGHTNESS_ACCENT_SHARE = 0.3;
/** The finishing stitches of an eye or a mouth blend little, so streaks count this many times there. */
const FEATURE_EMPHASIS = 2.5;

/** What a colour is counted under. The last three have a reserved say. */
const Kind = { Other: 0, Skin: 1, Feature: 2, Eye: 3 } as const;

/** Shades of about one colour and of one kind. The sums are weighted by area. */
interface Group {
  sums: Lab;
  areaPx: number;
  kind: number;
}

function kindOf({ zones, skinShades }: Shades, shade: number): number {
  if (skinShades[shade] !== 0) return Kind.Skin;
  return zones[shade] === Zone.Eye ? Kind.Eye : zones[shade] === Zone.Feature ? Kind.Feature : Kind.Other;
}

function addShade(groups: Map<number, Group>, shades: Shades, shade: number): void {
  const { shadeTable, areasPx } = shades;
  const at = 4 * shade;
  const kind = kindOf(shades, shade);
  const colour = 32 * colourBin(shadeTable[at + 1], COLOUR_STEP) + colourBin(shadeTable[at + 2], COLOUR_STEP);
  const bin = 8 * (1024 * Math.floor(shadeTable[at] / LIGHTNESS_STEP) + colour) + kind;
  const group = groups.get(bin) ?? { sums: [0, 0, 0], areaPx: 0, kind };
  groups.set(bin, group);
  for (let axis = 0; axis < 3; axis++) group.sums[axis] += areasPx[shade] * shadeTable[at + axis];
  group.areaPx += areasPx[shade];
}

/** Each group's weight: by its area, then raised for a kind that would have less than its reserved say. */
function weigh(groups: Group[]): number[] {
  const totalPx = sumOf(groups.map(({ areaPx }) => areaPx));
  const [meanL, meanA, meanB] = [0, 1, 2].map((axis) => sumOf(groups.map(({ sums }) => sums[axis])) / totalPx);
  const weights = groups.map(({ areaPx, sums }) => {
    const gap = Math.hypot(
      LIGHTNESS_ACCENT_SHARE * (sums[0] / areaPx - meanL),
      sums[1] / areaPx - meanA,
      sums[2] / areaPx - meanB,
    );
    const accent = Math.min(MOST_ACCENT, gap / ACCENT_STEP);
    return areaPx ** AREA_EXPONENT * (1 + accent * accent);
  });
  const total = sumOf(weights);
  const factors = [0, RESERVED.skin, RESERVED.feature, RESERVED.eye].map((share, kind) =>
    Math.max(1, (share * total) / sumOf(weights.filter((_, i) => groups[i].kind === kind))),
  );
  return weights.map((weight, i) => weight * factors[groups[i].kind]);
}

export function* findKeyColours(shades: Shades): Task<KeyColours> {
  const bins = new Map<number, Group>();
  yield* inChunks(shades.areasPx.length, 1024, (start, end) => {
    for (let shade = start; shade < end; shade++) if (shades.areasPx[shade] > 0) addShade(bins, shades, shade);
  });
  const groups = [...bins.values()];
  const keys = weigh(groups)
    .map((weight, i) => ({ ...groups[i], weight }))
    .sort((one, other) => other.weight - one.weight)
    .slice(0, MOST_KEY_COLOURS);
  const total = sumOf(keys.map(({ weight }) => weight));
  const entries = keys.flatMap(({ sums, areaPx, kind }) => [
    ...sums.map((sum) => sum / areaPx),
    kind >= Kind.Feature ? FEATURE_EMPHASIS : 1,
  ]);
  return {
    shadeTable: Float32Array.from(entries),
    skinShades: Uint8Array.from(keys, ({ kind }) => (kind === Kind.Skin ? 1 : 0)),
    weights: Float32Array.from(keys, ({ weight }) => weight / total),
  };
}
