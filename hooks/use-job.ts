import type { Progress, RunOptions } from '@embroidery/engine/lib';
import { startTransition, useCallback, useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type Job<Result> = (options: RunOptions) => Promise<Result>;

export type ProgressStore = StoreApi<Partial<Progress>>;

export interface JobState<Result> {
  status: 'running' | 'done' | 'failed' | 'cancelled';
  /** The last result, kept on screen while a newer job runs. */
  result?: Result;
  error?: unknown;
  /** A store, so that only the bar is drawn again as it moves. It is empty until the job reports. */
  progress: ProgressStore;
  cancel: () => void;
  restart: () => void;
}

type Report<Result> = Omit<JobState<Result>, 'progress' | 'cancel' | 'restart'> & { job?: Job<Result> };

/** Runs a memoized job, and again whenever it changes. A newer job cancels the older one. */
export function useJob<Result>(job: Job<Result>): JobState<Result> {
  const [report, setReport] = useState<Report<Result>>({ status: 'running' });
  const [attempt, setAttempt] = useState(0);
  const [progress] = useState<ProgressStore>(() => createStore(() => ({})));
  const running = useRef<AbortController>(undefined);

  useEffect(() => {
    const controller = (running.current = new AbortController());
    const tell = (news: Report<Result>): void => {
      if (!controller.signal.aborted) setReport(({ result }) => ({ result, job, ...news }));
    };
    progress.setState({}, true);
    job({ signal: controller.signal, onProgress: (now) => controller.signal.aborted || progress.setState(now) }).then(
      // A result often brings a whole screen, which React then builds in slices.
      (result) => startTransition(() => tell({ status: 'done', result })),
      (error: unknown) => tell({ status: 'failed', error }),
    );
    return () => controller.abort();
  }, [job, attempt, progress]);

  const cancel = useCallback(() => {
    running.current?.abort();
    setReport(({ result }) => ({ result, job, status: 'cancelled' }));
  }, [job]);
  const restart = useCallback(() => {
    setReport(({ result }) => ({ result, status: 'running' }));
    setAttempt((count) => count + 1);
  }, []);

  const { job: reportedJob, ...state } = report;
  return { ...(reportedJob === job ? state : { status: 'running', result: state.result }), progress, cancel, restart };
}
