import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let lastTag = 0;

/** Keeps the screen on during some work, since a locked phone pauses the app. A device that refuses costs nothing more. */
export async function keepingAwake<Result>(work: () => Promise<Result>): Promise<Result> {
  const tag = `work-${++lastTag}`;
  const awake = activateKeepAwakeAsync(tag);
  awake.catch(() => undefined);
  try {
    return await work();
  } finally {
    awake.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
  }
}
