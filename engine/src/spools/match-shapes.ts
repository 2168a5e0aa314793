import type { ShapePart } from '../design/artwork';
import type { Thread } from '../design/thread';
import { colourDifference } from '../lib/colour/difference';
import { labOfHex } from '../lib/colour/lab';
import { sumOf } from '../lib/sum';
import type { Task } from '../lib/tasks/task';
import { Drift } from './hue-rule';
import { matchSpools } from './match-spools';
import { surveyContacts, type Contacts } from './part-contacts';
import { nearestSpool, rankSpools } from './rank-spools';
import { trueColourThread } from './true-colour';

/** The strip along a Part's edge in which its colour is not seen as an even area. */
const EDGE_STRIP_MM = 0.25;
const NARROW_EVEN_SHARE = 0.85;
/** The strip across a border in which the eye compares its two sides. A hairline counts for a few times its area. */
const CONTRAST_STRIP_MM = 2.7;
const MOST_EDGE_AREAS = 3;
const LINE = { leastLengthMm: 6, leastWidthMm: 0.4, mostWidthMm: 2.5, leastSlenderness: 7 };
/** A band of a gradient has another shade on each side. A line has this much of its border on one. */
const LEAST_GROUND_SHARE = 0.75;
/** In CIEDE2000. A spool further than this from a line's colour would make it another thing. */
const MOST_STAND_IN_DIFFERENCE = 22;

function borderByColour(
  { sharedMm }: Contacts,
  parts: ShapePart[],
  into = new Map<string, number>(),
): Map<string, number> {
  sharedMm.forEach((lengthMm, other) => into.set(parts[other].rgb, (into.get(parts[other].rgb) ?? 0) + lengthMm));
  return into;
}

function* matchColours(
  parts: ShapePart[],
  contacts: Contacts[],
  spools: Thread[],
  allDistinct: boolean,
): Task<Map<string, Thread>> {
  const totalMm2 = sumOf(contacts.map(({ areaMm2 }) => areaMm2));
  const colours = [...new Set(parts.map(({ rgb }) => rgb))]
    .map((rgb) => {
      const own = contacts.filter((_, index) => parts[index].rgb === rgb);
      const sharedMm = new Map<string, number>();
      for (const contact of own) borderByColour(contact, parts, sharedMm);
      const ownMm2 = sumOf(own.map(({ areaMm2 }) => areaMm2));
      const evenMm2 = sumOf(own.map(({ areaMm2, borderMm }) => Math.max(0, areaMm2 - EDGE_STRIP_MM * borderMm)));
      const borderMm = sumOf(own.map((contact) => contact.borderMm));
      return {
        rgb,
        share: ownMm2 / totalMm2,
        isNarrow: evenMm2 < NARROW_EVEN_SHARE * ownMm2,
        isShading: !allDistinct && parts.some((part) => part.rgb === rgb && part.isShading),
        edgeShare: allDistinct ? 0 : Math.min(MOST_EDGE_AREAS * ownMm2, CONTRAST_STRIP_MM * borderMm) / totalMm2,
        borderMm,
        sharedMm,
      };
    })
    .sort((one, other) => other.share - one.share);
  const borderShare = (one: number, other: number): number =>
    (colours[one].sharedMm.get(colours[other].rgb) ?? 0) / colours[one].borderMm;
  const matched = yield* matchSpools(colours, spools, allDistinct ? undefined : borderShare);
  return new Map(colours.map(({ rgb }, index) => [rgb, matched[index]]));
}

/** The colour that a Part lies on, if it is a line. */
function groundOfLine(contact: Contacts, parts: ShapePart[]): string | undefined {
  const lengthMm = contact.borderMm / 2;
  const widthMm = contact.areaMm2 / lengthMm;
  const mostWidthMm = Math.min(LINE.mostWidthMm, lengthMm / LINE.leastSlenderness);
  if (lengthMm < LINE.leastLengthMm || widthMm < LINE.leastWidthMm || widthMm > mostWidthMm) return undefined;
  return [...borderByColour(contact, parts)].find(([, mm]) => mm >= LEAST_GROUND_SHARE * contact.borderMm)?.[0];
}

/** Of the spools in use, the nearest to a line's colour that differs from its ground's the way that the line does. */
function standInFor(lineRgb: string, groundRgb: string, spoolOf: Map<string, Thread>): Thread | undefined {
  const line = labOfHex(lineRgb);
  const lighter = line[0] - labOfHex(groundRgb)[0];
  const [groundLightness] = labOfHex(spoolOf.get(groundRgb)!.rgb);
  return rankSpools({ rgb: lineRgb }, [...spoolOf.values()]).find(
    ({ lab, drift }) =>
      lighter * (lab[0] - groundLightness) > 0 &&
      drift === Drift.None &&
      colourDifference(line, lab) <= MOST_STAND_IN_DIFFERENCE,
  )?.thread;
}

/**
 * A spool for each Part, or its own colour where no spools are given. What is left out has no say in the choice for the rest. A line that would vanish into its
 * ground, such as a vein on a wing, takes the design's next darker or lighter spool.
 */
export function* matchShapes(all: ShapePart[], spools: Thread[] | undefined, allDistinct: boolean): Task<Thread[]> {
  if (!spools) return all.map(({ rgb }) => trueColourThread(rgb));
  const parts = all.filter(({ leftOut }) => !leftOut);
  const contacts = yield* surveyContacts(parts.map(({ rings }) => rings));
  const spoolOf = yield* matchColours(parts, contacts, spools, allDistinct);
  const standIns = new Map<ShapePart, Thread | undefined>();
  parts.forEach((part, index) => {
    const ground = groundOfLine(contacts[index], parts);
    if (ground && spoolOf.get(ground) === spoolOf.get(part.rgb))
      standIns.set(part, standInFor(part.rgb, ground, spoolOf));
  });
  for (const { rgb } of all) {
    if (!spoolOf.has(rgb)) spoolOf.set(rgb, nearestSpool({ rgb }, spools));
  }
  return all.map((part) => standIns.get(part) ?? spoolOf.get(part.rgb)!);
}
