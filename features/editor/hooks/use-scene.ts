import type { DesignExtent } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { makeCloth } from '@/components/stitches/cloth';
import { defaultClothColour } from '@/components/stitches/cloth-colours';
import { useStitchArt } from '@/components/stitches/use-stitch-art';
import { usePalette } from '@/hooks/use-palette';
import type { Scene } from '../drawing/draw-scene';
import { makeHoopArt, pathOf } from '../drawing/hoop-art';
import { travelMarks, type TravelMarks } from '../drawing/travel-marks';
import { useEdit, useEditor } from '../stores/session-context';
import type { ViewMode } from '../types';

interface Options {
  mode: ViewMode;
  showsTravel: boolean;
  extent: DesignExtent;
  eyePoints: number;
}

interface ReadyScene {
  scene: Scene;
  marks?: TravelMarks;
  status: 'drawing' | 'drawn' | 'failed';
}

/** The user's choice, or the fabric's usual colour. */
export function useClothColour(): string {
  const { fabric, clothRgb } = useEdit();
  const { pattern } = useEditor((state) => state.stitched);
  return useMemo(() => clothRgb ?? defaultClothColour(pattern, fabric), [clothRgb, pattern, fabric]);
}

/** Makes, off the gesture's path, everything that a frame needs. */
export function useScene({ mode, showsTravel, extent, eyePoints }: Options): ReadyScene {
  const field = useEditor((state) => state.project.placement.hoop);
  const stitched = useEditor((state) => state.stitched);
  const { fabric } = useEdit();
  const clothRgb = useClothColour();
  const palette = usePalette();
  const look = mode === '3D' ? 'thread' : 'plan';
  const { drawn, hasFailed } = useStitchArt(stitched, look);

  // The cloth changes with the stitches, not before them, so no frame mixes the two looks.
  const isThread = drawn?.look === 'thread';
  const cloth = useMemo(() => (isThread ? makeCloth(fabric, clothRgb) : undefined), [isThread, fabric, clothRgb]);
  const hoop = useMemo(() => makeHoopArt(field, clothRgb, palette), [field, clothRgb, palette]);
  const marks = useMemo(
    () => (showsTravel && drawn?.look === 'plan' ? travelMarks(drawn.source.pattern) : undefined),
    [showsTravel, drawn],
  );
  const scene = useMemo(() => {
    const travel = marks && { jumps: pathOf(marks.jumps), cuts: pathOf(marks.cuts) };
    const design = drawn && { art: drawn.art, scalePct: drawn.source.scalePct, travel };
    return { field, hoop, extent, design, cloth, eyePoints, density: PixelRatio.get() };
  }, [field, hoop, extent, drawn, marks, cloth, eyePoints]);

  const isCurrent = drawn?.source === stitched && drawn.look === look;
  return { scene, marks, status: hasFailed ? 'failed' : isCurrent ? 'drawn' : 'drawing' };
}
