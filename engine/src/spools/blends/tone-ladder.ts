import type { KeyColours, ShadeList } from '../../design/artwork';
import type { ToneFamily } from '../../design/choices';
import type { Thread } from '../../design/thread';
import { chroma } from '../../lib/colour/difference';
import { labOfHex, type Lab } from '../../lib/colour/lab';
import type { Task } from '../../lib/tasks/task';
import { chooseThreads } from './choose-threads';

const FEWEST_TONES = 3;
const MOST_TONES = 5;
const SEPIA = { hueRad: 1.15, leastChroma: 6, midChroma: 18 };
/** How far in CIELAB's colour plane a spool may lie from its family's tone. A brown may be richer by this many times more. */
const FAMILY_ROOM = 9;
const RICHER_ROOM = 4;
/** Tones are drawn this share of the way towards an even spacing of the spools, so that less falls in a wide gap. */
const EVENNESS = 0.5;

/** A family's colour at one lightness. */
export function toneAt(family: ToneFamily, lightness: number): Lab {
  const middling = Math.sin((Math.PI * lightness) / 100);
  const richness = family === 'grey' ? 0 : SEPIA.leastChroma + SEPIA.midChroma * middling;
  return [lightness, richness * Math.cos(SEPIA.hueRad), richness * Math.sin(SEPIA.hueRad)];
}

function distanceFrom(family: ToneFamily, { rgb }: Thread): number {
  const lab = labOfHex(rgb);
  if (family === 'grey') return chroma(lab);
  const [cos, sin] = [Math.cos(SEPIA.hueRad), Math.sin(SEPIA.hueRad)];
  const richer = lab[1] * cos + lab[2] * sin - chroma(toneAt(family, lab[0]));
  const offHue = (lab[2] * cos - lab[1] * sin) / (1 + Math.max(0, richer) / 25);
  return Math.hypot(richer > 0 ? richer / RICHER_ROOM : richer, offHue);
}

/** Up to five spools of one family, lightest first. A set with fewer than three of them lends its nearest. */
export function chooseTones(
  keys: KeyColours,
  family: ToneFamily,
  spools: Thread[] | undefined,
  mostThreads = MOST_TONES,
): Task<Thread[]> {
  const kin = spools
    ?.map((spool) => ({ spool, distance: distanceFrom(family, spool) }))
    .sort((one, other) => one.distance - other.distance)
    .filter(({ distance }, rank) => distance <= FAMILY_ROOM || rank < FEWEST_TONES)
    .map(({ spool }) => spool);
  return chooseThreads(keys, kin, Math.min(mostThreads, MOST_TONES));
}

/** Shades and threads as greys, with the shades' whole range spread over the threads'. Threads are lightest first. */
export function byLightness({ shadeTable }: ShadeList, threadLabs: Lab[]): { shades: ShadeList; threadLabs: Lab[] } {
  const rungs = threadLabs.map(([lightness]) => lightness).reverse();
  const last = rungs.length - 1;
  const greys = shadeTable.slice();
  for (let at = 0; at < greys.length; at += 4) {
    const share = Math.min(1, Math.max(0, greys[at] / 100));
    const rung = Math.floor(share * last);
    const even = rungs[rung] + (share * last - rung) * (rungs[Math.min(last, rung + 1)] - rungs[rung]);
    const plain = rungs[0] + share * (rungs[last] - rungs[0]);
    greys[at] = plain + EVENNESS * (even - plain);
    greys[at + 1] = greys[at + 2] = 0;
  }
  return { shades: { shadeTable: greys }, threadLabs: threadLabs.map(([lightness]) => [lightness, 0, 0]) };
}
