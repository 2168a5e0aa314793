import { createPause } from '@embroidery/engine/lib';
import { AppState, Platform } from 'react-native';

const areTimersStopped = () => Platform.OS === 'android' && AppState.currentState === 'background';

/** The pause between a task's slices. Android stops timers in the background, but not idle callbacks. */
export function createAppPause(): () => Promise<void> {
  const pause = createPause();
  return () =>
    new Promise((resume) => {
      if (areTimersStopped()) return void requestIdleCallback(() => resume());
      const leaving = AppState.addEventListener('change', () => areTimersStopped() && end());
      function end(): void {
        leaving.remove();
        resume();
      }
      void pause().then(end);
    });
}
