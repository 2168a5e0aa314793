declare const setTimeout: (callback: () => void, delayMs: number) => unknown;
declare const requestIdleCallback: (callback: () => void) => unknown;

const nextFrame = (): Promise<void> => new Promise((resume) => setTimeout(resume, 0));
const queuedWorkDone = (): Promise<void> => new Promise((resume) => requestIdleCallback(() => resume()));

/**
 * React Native fires a timer only at the start of a frame, so one set after a slice would waste up to half of the time.
 * This one is set before the slice and is due by its end. The idle callback then lets React draw the progress first.
 * That alone would not do: iOS would never get back to its run loop, where the app's other timers fire.
 */
export function createPause(): () => Promise<void> {
  let frame = nextFrame();
  return async () => {
    await frame;
    await queuedWorkDone();
    frame = nextFrame();
  };
}
