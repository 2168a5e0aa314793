import type { Progress, RunOptions } from '@embroidery/engine/lib';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';

export type Job<Result> = (options: RunOptions) => Promise<Result>;

export interface JobState<Result> {
  status: 'running' | 'done' | 'failed' | 'cancelled';
  /** The last result, kept on screen while a newer job runs. */
  result?: Result;
  error?: unknown;
  progress?: Progress;
  cancel: () => void;
  restart: () => void;
}

type Report<Result> = Omit<JobState<Result>, 'cancel' | 'restart'> & { job?: Job<Result> };

/** Runs a memoized job, and again whenever it changes. A newer job cancels the older one. */
export function useJob<Result>(job: Job<Result>): JobState<Result> {
  const [report, setReport] = useState<Report<Result>>({ status: 'running' });
  const [attempt, setAttempt] = useState(0);
  const running = useRef<AbortController>(undefined);

  useEffect(() => {
    const controller = (running.current = new AbortController());
    const tell = (news: Report<Result>): void => {
      if (!controller.signal.aborted) setReport(({ result }) => ({ result, job, ...news }));
    };
    job({ signal: controller.signal, onProgress: (progress) => tell({ status: 'running', progress }) }).then(
      // A result often brings a whole screen, which React then builds in slices.
      (result) => startTransition(() => tell({ status: 'done', result })),
      (error: unknown) => tell({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [job, attempt]);

  const cancel = useCallback(() => {
    running.current?.abort();
    setReport(({ result }) => ({ result, job, status: 'cancelled' }));
  }, [job]);
  const restart = useCallback(() => {
    setReport(({ result }) => ({ result, status: 'running' }));
    setAttempt((count) => count + 1);
  }, []);

  const { job: reportedJob, ...state } = report;
  return { ...(reportedJob === job ? state : { status: 'running', result: state.result }), cancel, restart };
}
