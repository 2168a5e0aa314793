import {
  withChoice,
  withoutStitchChoices,
  type EditTarget,
  type PartChoice,
  type Thread,
} from '@embroidery/engine/design';
import type { ShownPart } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { useCallback, useMemo, useState } from 'react';
import { showError, showNotice } from '@/components/ui/toast';
import { useJob } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import { hapticTick } from '@/services/haptics';
import {
  directionInHoop,
  directionInSource,
  elementsAt,
  placeWithin,
  pointInElement,
  pointInHoop,
} from '../element-space';
import { useEditor, useSelection, useStitched } from '../stores/session-context';
import type { Handle, Point, Stitched, Tool } from '../types';

/** The slant that fills usually get, where the handle lies until it is turned. */
const USUAL_DIRECTION_DEG = 30;

export interface Pen {
  spool: Thread;
  widthMm: number;
}

export interface Picked {
  stitched: Stitched;
  part: ShownPart;
  reach: EditTarget['reach'];
}

export interface Correcting {
  tool: Tool;
  setTool: (tool: Tool) => void;
  picked?: Picked;
  /** The Parts that are not sewn, by Element id. They show faintly, so that a tap can bring them back. */
  unsewn: Record<string, ShownPart[]>;
  handle?: Handle;
  pen: Pen;
  setPen: (pen: Pen) => void;
  pickAt: (pointMm: Point, reachMm: number) => void;
  setReach: (reach: EditTarget['reach']) => void;
  choose: (choice: PartChoice) => void;
  /** Leaves the stitch and the direction to the engine again. */
  forget: () => void;
  turnHandle: (angleDeg: number) => void;
  draw: (lineMm: Point[]) => void;
}

const NOTHING: Correcting['unsewn'] = {};

/** What the user is putting right: the Part that was tapped, or the pen. */
export function useCorrecting(): Correcting {
  const all = useStitched();
  const selection = useSelection();
  const openArtwork = useEditor((state) => state.openArtwork);
  const changeElement = useEditor((state) => state.changeElement);
  const [tool, setTool] = useState<Tool>('place');
  const [aim, setAim] = useState<{ elementId: string; target: EditTarget; heartMm: Point }>();
  const [chosenPen, setPen] = useState<Pen>();
  const isCorrecting = tool === 'correct';
  const aimed = isCorrecting ? all.find(({ element }) => element.id === aim?.elementId) : undefined;
  const sewn = useEditor((state) => state.sewn);

  // The Part is looked up again in each new set of stitches, so what shows follows undo too.
  const { result: seen } = useJob(
    useCallback(
      async (options: RunOptions) => {
        if (!aimed || !aim) return undefined;
        const artwork = await openArtwork(aim.elementId);
        return { aim, part: await runJob('describe', { artwork, sewn: aimed.sewn, target: aim.target }, options) };
      },
      [aimed, aim, openArtwork],
    ),
  );
  const { result: unsewn = NOTHING } = useJob(
    useCallback(
      async (options: RunOptions) => {
        if (!isCorrecting) return NOTHING;
        const found: Correcting['unsewn'] = {};
        for (const id of Object.keys(sewn))
          found[id] = await runJob('unsewn', { artwork: await openArtwork(id), sewn: sewn[id] }, options);
        return found;
      },
      [isCorrecting, sewn, openArtwork],
    ),
  );

  const part = seen?.aim.elementId === aim?.elementId ? seen?.part : undefined;
  const picked = useMemo(
    () =>
      aimed &&
      aim &&
      part && {
        stitched: aimed,
        part: part.outlineMm ? part : { ...part, heartMm: aim.heartMm },
        reach: aim.target.reach,
      },
    [aimed, aim, part],
  );
  const handle = useMemo(() => {
    if (!picked?.part.outlineMm || !picked.part.choice.isSewn || picked.part.choice.stitchType === 'outline')
      return undefined;
    const { heartMm, choice } = picked.part;
    return {
      ...pointInHoop(heartMm, picked.stitched),
      angleDeg: directionInHoop(choice.directionDeg ?? USUAL_DIRECTION_DEG, picked.stitched),
    };
  }, [picked]);
  const { pattern } = selection[0].sewn;
  const pen = chosenPen ?? {
    spool: pattern.threads[pattern.blockThreads[pattern.blockThreads.length - 1]],
    widthMm: 1.2,
  };

  async function pickAt(pointMm: Point, reachMm: number): Promise<void> {
    // A Part that is not sewn may lie outside its Element's box.
    for (const stitched of new Set([...elementsAt(pointMm, reachMm, all), ...all])) {
      const elementId = stitched.element.id;
      const request = { artwork: await openArtwork(elementId), sewn: stitched.sewn, reachMm };
      const heartMm = pointInElement(pointMm, stitched);
      const target = await runJob('pick', { ...request, pointMm: heartMm });
      if (!target) continue;
      hapticTick();
      return setAim({ elementId, target, heartMm });
    }
    setAim(undefined);
  }

  function choose(choice: PartChoice): void {
    if (!aimed || !aim) return;
    changeElement({ ...aimed.element, edits: withChoice(aimed.element.edits, [aim.target], choice) });
  }

  function draw(lineMm: Point[]): void {
    const [stitched] = lineMm.flatMap((point) => elementsAt(point, pen.widthMm, all));
    // Pressed against the nearest box, a stray touch would be sewn.
    if (!stitched) return showNotice('The pen draws inside a box');
    const mark = { ...pen, places: lineMm.map((point) => placeWithin(point, stitched, pen.widthMm / 2)) };
    setPen(pen);
    changeElement({ ...stitched.element, marks: [...(stitched.element.marks ?? []), mark] });
  }

  return {
    tool,
    setTool(next) {
      if (next === 'pen' && !chosenPen && picked?.part.choice.isSewn)
        setPen({ ...pen, spool: picked.part.choice.spool });
      setTool(next);
      setAim(undefined);
    },
    picked,
    unsewn: isCorrecting ? unsewn : NOTHING,
    handle,
    pen,
    setPen,
    pickAt: (pointMm, reachMm) => void pickAt(pointMm, reachMm).catch(showError),
    setReach: (reach) => setAim(aim && { ...aim, target: { ...aim.target, reach } }),
    choose,
    forget: () =>
      aimed && aim && changeElement({ ...aimed.element, edits: withoutStitchChoices(aimed.element.edits, aim.target) }),
    turnHandle: (angleDeg) => aimed && choose({ directionDeg: directionInSource(angleDeg, aimed) }),
    draw,
  };
}
