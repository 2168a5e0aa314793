import { AppState } from 'react-native';

const TICK_MS = 500;

/** Calls back once the app has been in the foreground for `ms`, and returns a way to cancel. A paused app has no ticks. */
export function afterForegroundMs(ms: number, callback: () => void): () => void {
  let leftMs = ms;
  const timer = setInterval(() => {
    if (AppState.currentState !== 'background') leftMs -= TICK_MS;
    if (leftMs > 0) return;
    clearInterval(timer);
    callback();
  }, TICK_MS);
  return () => clearInterval(timer);
}
