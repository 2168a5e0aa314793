import { Command, UNITS_PER_MM, type ColourBlock, type Pattern } from '../../design/pattern';
import { inChunks, type Task } from '../../lib/tasks/task';
import { depthMmAt, type Cover } from './map-cover';

/** What stays reaches up to this far under what hides it, so that no cloth shows when the two pull apart. */
const UNDERLAP_MM = 2;
const STEP_UNITS = 0.5 * UNITS_PER_MM;
const HOLES_PER_CHUNK = 512;

/** A stretch of thread that shows. */
export interface Fragment {
  /** x0, y0, x1, y1, … in the pattern's units. */
  holes: number[];
  /** How the needle came to it, where it opens a run and so has its own lock. */
  opening?: Command;
  /** It ends a run, with that run's lock. */
  isLocked: boolean;
}

function cutRange({ x, y, commands }: Pattern, cover: Cover, start: number, end: number, cut: Cutting): void {
  const shows = (atX: number, atY: number): boolean => depthMmAt(cover, atX, atY) <= UNDERLAP_MM;
  for (let i = start; i < end; i++) {
    if (commands[i] !== Command.Stitch) {
      if (cut.open) cut.open.isLocked = true;
      cut.open = shows(x[i], y[i])
        ? { holes: [x[i], y[i]], opening: commands[i] as Command, isLocked: false }
        : undefined;
      if (cut.open) cut.fragments.push(cut.open);
      continue;
    }
    const dx = x[i] - x[i - 1];
    const dy = y[i] - y[i - 1];
    const steps = Math.max(1, Math.floor(Math.sqrt(dx * dx + dy * dy) / STEP_UNITS));
    const holeAt = (step: number): number[] => [
      x[i - 1] + Math.round((dx * step) / steps),
      y[i - 1] + Math.round((dy * step) / steps),
    ];
    let openedAt = 0;
    for (let step = 1; step <= steps; step++) {
      const isSeen = shows(x[i - 1] + (dx * step) / steps, y[i - 1] + (dy * step) / steps);
      if (cut.open && !isSeen) {
        if (step - 1 > openedAt) cut.open.holes.push(...holeAt(step - 1));
        cut.open = undefined;
      } else if (!cut.open && isSeen) {
        cut.fragments.push((cut.open = { holes: holeAt(step), isLocked: false }));
        openedAt = step;
      }
    }
    if (cut.open && openedAt < steps) cut.open.holes.push(x[i], y[i]);
  }
}

interface Cutting {
  fragments: Fragment[];
  open?: Fragment;
}

/** What shows of a colour block, in sewing order. */
export function* cutFragments(pattern: Pattern, { start, end }: ColourBlock, cover: Cover): Task<Fragment[]> {
  const cut: Cutting = { fragments: [] };
  yield* inChunks(end - start, HOLES_PER_CHUNK, (from, to) => cutRange(pattern, cover, start + from, start + to, cut));
  if (cut.open) cut.open.isLocked = true;
  return cut.fragments.filter(({ holes }) => holes.length > 2);
}
