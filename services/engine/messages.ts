import type { JobName } from '@embroidery/engine/jobs';
import type { ModelName, Progress } from '@embroidery/engine/lib';

// Only `data` may hold typed arrays. The rest crosses a phone's bridge as JSON.
export type ToEngine =
  | { kind: 'start'; id: number; name: JobName; data: unknown }
  | { kind: 'cancel'; id: number }
  | { kind: 'model-answered'; id: number; data: Uint8Array }
  | { kind: 'model-failed'; id: number; reason: string }
  | { kind: 'forget'; heldIds: number[] };

export type FromEngine =
  | { kind: 'ready' }
  /** Also sent without progress, as a sign of life. */
  | { kind: 'working'; id: number; progress?: Progress }
  | { kind: 'ask-model'; id: number; model: ModelName; data: Uint8Array }
  | { kind: 'done'; id: number; data: unknown }
  | { kind: 'failed'; id: number; isInputError: boolean; reason: string }
  | { kind: 'stopped' };

/** A way to the engine's worker. Messages keep their order. */
export interface Link {
  send: (message: ToEngine) => void;
  close: () => void;
}

export type OpenLink = (receive: (message: FromEngine) => void) => Link;
