import { movedGroup } from '@embroidery/engine/design';
import { useEffect, useMemo, useRef, useState } from 'react';
import { withBoxes } from '../element-edits';
import { boxOf, elementsAt } from '../element-space';
import { useEdit, useEditor, useSelection, useStitched } from '../stores/session-context';
import type { GestureEnds } from './use-canvas-gesture';
import type { Correcting } from './use-correcting';

/** What each gesture does to the design when it ends. The functions stay the same, so the gesture is not built anew. */
export function useGestureEnds(correcting: Correcting): { ends: GestureEnds; restCount: number } {
  const edit = useEdit();
  const all = useStitched();
  const selection = useSelection();
  const change = useEditor((state) => state.change);
  const select = useEditor((state) => state.select);
  const [restCount, setRestCount] = useState(0);

  const current: GestureEnds = {
    onPlace(pose) {
      change({ elements: withBoxes(edit, selection, movedGroup(selection.map(boxOf), pose)) });
      setRestCount((count) => count + 1);
    },
    onTap(pointMm, reachMm) {
      if (correcting.tool === 'correct') return correcting.pickAt(pointMm, reachMm);
      // Tapping again reaches the next one at the same place.
      const under = elementsAt(pointMm, reachMm, all);
      const place = selection.length === 1 ? under.indexOf(selection[0]) : -1;
      select(under[(place + 1) % under.length]?.element.id);
    },
    onTurnHandle: correcting.turnHandle,
    onDraw(lineMm) {
      correcting.draw(lineMm);
      setRestCount((count) => count + 1);
    },
  };
  const latest = useRef(current);
  useEffect(() => void (latest.current = current));
  const ends = useMemo<GestureEnds>(
    () => ({
      onPlace: (pose) => latest.current.onPlace(pose),
      onTap: (pointMm, reachMm) => latest.current.onTap(pointMm, reachMm),
      onTurnHandle: (angleDeg) => latest.current.onTurnHandle(angleDeg),
      onDraw: (lineMm) => latest.current.onDraw(lineMm),
    }),
    [],
  );
  return { ends, restCount };
}
