import { colourDifference } from '../lib/colour/difference';
import { labOfHex } from '../lib/colour/lab';
import { distanceToBounds, longestSide, type Bounds } from '../lib/geometry/bounds';
import type { EditTarget, PartChoice, PartEdit } from './part-edit';
import type { Part } from './parts';
import { pointOfPlace } from './source-place';

/** In CIEDE2000: how far a colour may drift when it is found anew or joined with another, and still be the same one. */
const SAME_COLOUR = 20;
/** As a share of the source's longest side: how far an outline may move when it is traced anew. */
const SAME_PLACE_SHARE = 0.02;

export interface ResolvedEdits {
  /** For each Part. */
  choices: (PartChoice & { isSewn: boolean })[];
  unapplied: PartEdit[];
}

function leastBy<Item>(items: Item[], costOf: (item: Item) => number, limit: number): Item | undefined {
  let best: Item | undefined;
  for (const item of items) {
    const cost = costOf(item);
    if (cost < limit) [best, limit] = [item, cost];
  }
  return best;
}

/** The Part at the target's place that has about its colour. Failing that, a colour stands for itself anywhere. */
export function aimedAt({ place, rgb, reach }: EditTarget, parts: Part[], frameMm: Bounds): Part[] {
  const wanted = labOfHex(rgb);
  const colours = [...new Set(parts.map((part) => part.rgb))];
  const drifts = new Map(colours.map((colour) => [colour, colourDifference(wanted, labOfHex(colour)) / SAME_COLOUR]));
  const driftOf = (part: Part): number => drifts.get(part.rgb)!;
  const point = pointOfPlace(place, frameMm);
  const slackMm = SAME_PLACE_SHARE * longestSide(frameMm);
  const missOf = (part: Part): number => {
    if (driftOf(part) >= 1 || !part.distanceMm || distanceToBounds(part.boundsMm, point) >= slackMm) return Infinity;
    const slip = part.distanceMm(point) / slackMm;
    return slip < 1 ? slip + driftOf(part) : Infinity;
  };
  const there = leastBy(parts, missOf, Infinity);
  if (reach === 'part' && there?.block !== undefined) return parts.filter(({ block }) => block === there.block);
  if (reach !== 'colour') return there ? [there] : [];
  const found = parts.find((part) => part.rgb === rgb) ?? there ?? leastBy(parts, driftOf, 1);
  return parts.filter((part) => part.rgb === found?.rgb);
}

function applyEdits(parts: Part[], edits: PartEdit[], frameMm: Bounds): ResolvedEdits {
  const choices = new Map(parts.map((part) => [part, { isSewn: part.leftOut === undefined }]));
  const unapplied = edits.filter(({ target, choice }) => {
    const aimed = aimedAt(target, parts, frameMm);
    // Keeping a colour does not bring back the specks that the engine left out of it.
    const revives = (part: Part): boolean => target.reach === 'colour' && !!part.leftOut && !!choice.isSewn;
    for (const part of aimed) if (!revives(part)) choices.set(part, { ...choices.get(part)!, ...choice });
    return aimed.length === 0;
  });
  return { choices: [...choices.values()], unapplied };
}

/** What the user's edits ask of each Part. Drops that would leave nothing to sew do not apply. */
export function resolveEdits(parts: Part[], edits: PartEdit[], frameMm: Bounds): ResolvedEdits {
  const resolved = applyEdits(parts, edits, frameMm);
  if (resolved.choices.some(({ isSewn }) => isSewn)) return resolved;
  const isDrop = ({ choice }: PartEdit): boolean => choice.isSewn === false;
  const { choices, unapplied } = applyEdits(
    parts,
    edits.filter((edit) => !isDrop(edit)),
    frameMm,
  );
  return { choices, unapplied: [...edits.filter(isDrop), ...unapplied] };
}
