import type { ShownPart } from '@embroidery/engine/jobs';
import { FillType, Skia, type SkPath } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { PixelRatio } from 'react-native';
import { makeCloth } from '@/components/stitches/cloth';
import { defaultClothColour } from '@/components/stitches/cloth-colours';
import { ringsPathData } from '@/components/stitches/path-data';
import { useStitchArt } from '@/components/stitches/use-stitch-art';
import { usePalette } from '@/hooks/use-palette';
import { makeHoopArt, pathOf } from '../scene/hoop-art';
import type { Overlay, Scene } from '../scene/scene';
import { travelMarks, type TravelMarks } from '../scene/travel-marks';
import { useEdit, useEditor, useSelection, useStitched } from '../stores/session-context';
import type { ViewMode } from '../types';
import type { Correcting } from './use-correcting';
import { useSources } from './use-sources';

interface Options {
  mode: ViewMode;
  showsTravel: boolean;
  correcting: Correcting;
  eyePoints: number;
}

interface ReadyScene {
  scene: Scene;
  /** For the whole as it is exported. */
  marks?: TravelMarks;
  status: 'drawing' | 'drawn' | 'failed';
}

function outlineOf({ boxMm, outlineMm = boxMm }: ShownPart): SkPath | undefined {
  return (
    outlineMm &&
    Skia.PathBuilder.MakeFromPath(pathOf(ringsPathData(outlineMm)))
      .setFillType(FillType.EvenOdd)
      .build()
  );
}

function useOverlays({ unsewn, picked }: Correcting): Overlay[] {
  const sewn = useEditor((state) => state.sewn);
  const faint = useMemo(
    () =>
      Object.entries(unsewn).map(([elementId, parts]) => ({
        elementId,
        unsewn: parts
          .filter(({ outlineMm, boxMm }) => outlineMm ?? boxMm)
          .map((part) => ({ path: outlineOf(part)!, colour: Skia.Color(part.target.rgb) })),
      })),
    [unsewn],
  );
  return useMemo(() => {
    const marked = picked && {
      elementId: picked.stitched.element.id,
      unsewn: [],
      picked: { path: outlineOf(picked.part), heartMm: picked.part.heartMm },
    };
    return [...faint, ...(marked ? [marked] : [])].map((overlay) => ({
      ...overlay,
      scalePct: sewn[overlay.elementId].settings.scalePct,
    }));
  }, [faint, picked, sewn]);
}

/** Makes, off the gesture's path, everything that a frame needs. */
export function useScene({ mode, showsTravel, correcting, eyePoints }: Options): ReadyScene {
  const field = useEditor((state) => state.project.design.hoop);
  const composed = useEditor((state) => state.composed?.pattern);
  const all = useStitched();
  const selection = useSelection();
  const { fabric, clothRgb: chosenRgb, edge } = useEdit();
  const firstPattern = all[0].sewn.pattern;
  const clothRgb = useMemo(
    () => chosenRgb ?? defaultClothColour(firstPattern, fabric),
    [chosenRgb, firstPattern, fabric],
  );
  const palette = usePalette();
  const look = mode === '3D' ? 'thread' : 'plan';
  const sources = useSources();
  const { drawn, hasFailed } = useStitchArt(sources, look);

  // The cloth changes with the stitches, not before them, so no frame mixes the two looks.
  const isThread = drawn?.look === 'thread';
  const cloth = useMemo(() => (isThread ? makeCloth(fabric, clothRgb) : undefined), [isThread, fabric, clothRgb]);
  const hoop = useMemo(() => makeHoopArt(field, clothRgb, palette), [field, clothRgb, palette]);
  const hasTravel = showsTravel && !isThread;
  const layers = useMemo(
    () =>
      drawn?.sources.map(({ elementId, scalePct, pattern }, index) => {
        const own = hasTravel ? travelMarks(pattern) : undefined;
        return {
          elementId,
          scalePct,
          art: drawn.arts[index],
          travel: own && { jumps: pathOf(own.jumps), cuts: pathOf(own.cuts) },
        };
      }) ?? [],
    [drawn, hasTravel],
  );
  const overlays = useOverlays(correcting);
  const {
    tool,
    pen: { spool, widthMm },
  } = correcting;
  const scene = useMemo(() => {
    const boxes = all.map((stitched) => ({
      elementId: stitched.element.id,
      extent: stitched.sewn.extent,
      isSelected: tool === 'pen' || (tool === 'place' && selection.includes(stitched)),
    }));
    const pen = tool === 'pen' ? { colour: Skia.Color(spool.rgb), widthMm } : undefined;
    return { field, hoop, layers, boxes, edge, overlays, pen, cloth, eyePoints, density: PixelRatio.get() };
  }, [field, hoop, layers, all, selection, edge, overlays, tool, spool.rgb, widthMm, cloth, eyePoints]);

  const marks = useMemo(() => (hasTravel && composed ? travelMarks(composed) : undefined), [hasTravel, composed]);
  const isCurrent = drawn?.sources === sources && drawn.look === look;
  return { scene, marks, status: hasFailed ? 'failed' : isCurrent ? 'drawn' : 'drawing' };
}
