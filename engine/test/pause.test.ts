import { afterEach, expect, test, vi } from 'vitest';
import { createPause } from '../src/lib/tasks/pause.native';

afterEach(() => vi.unstubAllGlobals());

/** A phone's queues: timers wait for a frame, and idle callbacks for the rest of the work. */
function phone() {
  const queues = { timers: [], idle: [] };
  vi.stubGlobal('setTimeout', (callback) => queues.timers.push(callback));
  vi.stubGlobal('requestIdleCallback', (callback) => queues.idle.push(callback));
  return async (name) => {
    for (const callback of queues[name].splice(0)) callback();
    await new Promise(setImmediate);
  };
}

test('on a phone, a frame that began during a slice is not waited for again', async () => {
  const run = phone();
  const pause = createPause();
  const resumed = vi.fn();

  pause().then(resumed);
  await run('idle');
  await run('timers');
  expect(resumed).not.toHaveBeenCalled();
  await run('idle');
  expect(resumed).toHaveBeenCalledTimes(1);

  await run('timers');
  pause().then(resumed);
  await Promise.resolve();
  await run('idle');
  expect(resumed).toHaveBeenCalledTimes(2);
});
