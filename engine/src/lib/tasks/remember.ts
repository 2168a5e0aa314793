import type { Task } from './task';

export type Memory<Result> = (owner: object, inputs: unknown, work: () => Task<Result>) => Task<Result>;

/** Keeps the last result for each owner while the owner lives, so that an edit redoes only what it touched. */
export function rememberEach<Result>(): Memory<Result> {
  const kept = new WeakMap<object, { key: string; result: Result }>();
  return function* (owner, inputs, work) {
    const key = JSON.stringify(inputs);
    const last = kept.get(owner);
    if (last?.key === key) return last.result;
    const result = yield* work();
    kept.set(owner, { key, result });
    return result;
  };
}
