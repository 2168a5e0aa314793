import { edgeKey } from '../lib/geometry/edge-key';
import { areaOfRings } from '../lib/geometry/ring-queries';
import type { Ring } from '../lib/geometry/rings';
import { mapInTurns, type Task } from '../lib/tasks/task';

export interface Contacts {
  areaMm2: number;
  borderMm: number;
  /** By the index of each area that it touches. */
  sharedMm: Map<number, number>;
}

/** Which areas meet, and along how much border. Areas that meet share their edges exactly. */
export function* surveyContacts(areas: Ring[][]): Task<Contacts[]> {
  const contacts = areas.map((rings) => ({ areaMm2: areaOfRings(rings), borderMm: 0, sharedMm: new Map() }));
  const owners = new Map<number, number>();
  const share = (one: number, other: number, lengthMm: number): unknown =>
    contacts[one].sharedMm.set(other, (contacts[one].sharedMm.get(other) ?? 0) + lengthMm);
  for (const [area, rings] of areas.entries()) {
    yield* mapInTurns(rings, (ring) => {
      for (let i = 0, previous = ring.length - 2; i < ring.length; previous = i, i += 2) {
        const lengthMm = Math.sqrt((ring[i] - ring[previous]) ** 2 + (ring[i + 1] - ring[previous + 1]) ** 2);
        const key = edgeKey(ring[previous], ring[previous + 1], ring[i], ring[i + 1]);
        const twin = owners.get(key);
        contacts[area].borderMm += lengthMm;
        owners.set(key, area);
        if (twin === undefined || twin === area) continue;
        share(area, twin, lengthMm);
        share(twin, area, lengthMm);
      }
    });
  }
  return contacts;
}
