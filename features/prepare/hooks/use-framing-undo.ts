import { useState } from 'react';
import type { Framing } from '../types';

export interface FramingUndo {
  record: (next: Framing) => void;
  /** Undefined when there is nothing to take back. */
  undo?: () => void;
}

/** What was saved before the app was last closed has no history, and is taken back last touch first. */
function stepBack({ crop, touchUps, eyes }: Framing): Framing | undefined {
  if (touchUps) return { crop, eyes, touchUps: touchUps.length > 1 ? touchUps.slice(0, -1) : undefined };
  if (eyes) return { crop, touchUps, eyes: undefined };
  return crop && { crop: undefined, touchUps, eyes };
}

/** Undo for Touch up. It lives with Prepare, so it is still there after leaving the tool. */
export function useFramingUndo({ crop, touchUps, eyes }: Framing, onChange: (framing: Framing) => void): FramingUndo {
  const [past, setPast] = useState<Framing[]>([]);
  const present = { crop, touchUps, eyes };
  const previous = past[past.length - 1] ?? stepBack(present);
  return {
    record(next) {
      setPast([...past, present]);
      onChange({ ...present, ...next });
    },
    undo:
      previous &&
      (() => {
        setPast(past.slice(0, -1));
        onChange(previous);
      }),
  };
}
