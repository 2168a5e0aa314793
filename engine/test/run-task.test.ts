import { expect, test } from 'vitest';
import { CancelledError, runTask } from '../src/lib/tasks/run-task';
import { finish, inChunks, portion } from '../src/lib/tasks/task';

function* endless() {
  for (;;) yield { step: 'Working', fraction: 0.5 };
}

test('a task gives way to timers, reports progress and can be cancelled', async () => {
  const controller = new AbortController();
  const reports = [];
  const onProgress = (progress) => {
    reports.push(progress);
    setTimeout(() => controller.abort(), 0);
  };
  const running = runTask(portion(0.2, 0.6, endless()), { signal: controller.signal, onProgress });
  await expect(running).rejects.toBeInstanceOf(CancelledError);
  expect(reports[0]).toEqual({ step: 'Working', fraction: 0.4 });
});

test('chunks cover every item once', () => {
  const ranges = [];
  finish(inChunks(10, 4, (start, end) => ranges.push(`${start}-${end}`)));
  expect(ranges).toEqual(['0-4', '4-8', '8-10']);
});
