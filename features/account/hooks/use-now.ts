import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_MS = 60_000;

/** The time to the minute, so that what lapses on screen is seen to. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNowMs(Date.now());
    const ticks = setInterval(tick, TICK_MS);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(ticks);
      foreground.remove();
    };
  }, []);
  return nowMs;
}
