// Every host has timers, but the engine is compiled without any host's types.
declare const setTimeout: (callback: () => void, delayMs: number) => unknown;

/** Makes the pause that one task takes before each of its slices. */
export function createPause(): () => Promise<void> {
  return () => new Promise((resume) => setTimeout(resume, 0));
}
