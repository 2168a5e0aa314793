import { spoolKey } from '../design/same-spool';
import type { Thread } from '../design/thread';
import { mapInTurns, type Task } from '../lib/tasks/task';
import { THREAD_CHARTS } from './charts';
import { nearestSpool } from './rank-spools';

/** How far the best use of these spools is from a picture. */
export type ErrorOf = (spools: Thread[]) => Task<number>;

const HELPER_COUNTS = { least: 2, most: 4 };
/** A third and a fourth spool are worth buying for this share of what the earlier ones gained together. */
const WORTHWHILE_SHARE = 0.12;
/** In CIEDE2000. Less is no help at all. */
const LEAST_GAIN = 0.05;

/** The few spools of the bundled charts that most improve on those in use, found among the nearest to the ideal colours. */
export function* helpfulSpools(inUse: Thread[], ideal: Thread[], errorOf: ErrorOf, owned: Thread[]): Task<Thread[]> {
  const ownedKeys = new Set(owned.map(spoolKey));
  const nearest = yield* mapInTurns(ideal, ({ rgb }) =>
    Object.values(THREAD_CHARTS).map(({ matchable }) => nearestSpool({ rgb }, matchable)),
  );
  const candidates = [...new Set(nearest.flat())].filter((spool) => !ownedKeys.has(spoolKey(spool)));
  const helpers: Thread[] = [];
  const firstError = yield* errorOf(inUse);
  let error = firstError;
  while (helpers.length < HELPER_COUNTS.most) {
    const errors: number[] = [];
    for (const spool of candidates) errors.push(yield* errorOf([...inUse, ...helpers, spool]));
    const least = Math.min(...errors);
    const needed = helpers.length < HELPER_COUNTS.least ? 0 : WORTHWHILE_SHARE * (firstError - error);
    if (error - least < Math.max(LEAST_GAIN, needed)) break;
    helpers.push(...candidates.splice(errors.indexOf(least), 1));
    error = least;
  }
  return helpers;
}
