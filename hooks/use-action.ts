import { useRef, useState } from 'react';
import { showError } from '@/components/ui/toast';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => Promise<void>;
  isBusy: boolean;
}

/** Wraps what a button does: a second tap while it runs is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): Action<Args> {
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    try {
      await work(...args);
    } catch (error) {
      onError(error);
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  return { run, isBusy };
}
