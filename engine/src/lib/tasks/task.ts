import type { ModelQuestion } from './model-question';

export interface Progress {
  /** What is happening now, in words for the user. */
  step: string;
  /** How much of the task is done, from 0 to 1. */
  fraction: number;
}

/**
 * Long work that gives way often. A bare `yield` only offers a pause; yielding a Progress also reports.
 * Keep hot loops in ordinary functions, which Hermes runs faster than a generator's body.
 */
export type Task<Result> = Generator<Progress | ModelQuestion | void, Result, void>;

export function isProgress(yielded: Progress | ModelQuestion | void): yielded is Progress {
  return !!yielded && 'step' in yielded;
}

/** Runs a task to its end without pausing, and without any model. */
export function finish<Result>(task: Task<Result>): Result {
  for (;;) {
    const next = task.next();
    if (next.done) return next.value;
  }
}

/** Makes a task's progress the share `from` to `to` of a larger one. */
export function* portion<Result>(from: number, to: number, task: Task<Result>): Task<Result> {
  for (;;) {
    const next = task.next();
    if (next.done) return next.value;
    const { value } = next;
    yield isProgress(value) ? { step: value.step, fraction: from + (to - from) * value.fraction } : value;
  }
}

/** Calls `work` on consecutive ranges of `count` items, with a pause after each. */
export function* inChunks(count: number, chunkSize: number, work: (start: number, end: number) => void): Task<void> {
  for (let start = 0; start < count; start += chunkSize) {
    work(start, Math.min(count, start + chunkSize));
    yield;
  }
}

/** As `map`, with a pause after each item. */
export function* mapInTurns<Item, Result>(items: readonly Item[], work: (item: Item) => Result): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(work(item));
    yield;
  }
  return results;
}

const PIXELS_PER_CHUNK = 16_384;

/** Calls `work` on bands of a raster's rows, each a few milliseconds of light per-pixel work on Hermes. */
export function inBands(width: number, height: number, work: (top: number, bottom: number) => void): Task<void> {
  return inChunks(height, Math.ceil(PIXELS_PER_CHUNK / width), work);
}
