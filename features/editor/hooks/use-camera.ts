import type { SkRect } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { isSameData } from '@/utils/same-data';
import { restingCamera, sceneReachMm, type Subject } from '../framing';
import { MOST_POINTS_PER_MM, type CameraLimits } from '../gestures/move-view';
import type { Camera, ViewMode } from '../types';

const ZOOM_STEP = 2;
/** A pinch that ends this close to the resting size goes back to it. */
const RESTING_TOLERANCE = 1.08;
const GLIDE = { duration: 250 };

export interface CameraControl {
  camera: SharedValue<Camera>;
  limits: CameraLimits;
  isZoomedIn: boolean;
  /** Undefined where the camera can go no further. */
  zoomIn?: () => void;
  zoomOut?: () => void;
  /** Takes the camera as a gesture has left it. */
  release: (camera: Camera) => void;
}

/** Keeps the hoop or the design in `window`, until the user zooms to a place of their own. */
export function useCamera(subject: Subject, mode: ViewMode, window: SkRect, isClose: boolean): CameraControl {
  // A place of the user's own may hold nothing in another view or hoop.
  const scene = JSON.stringify([mode, isClose, subject.hoop]);
  const [own, setOwn] = useState<{ camera?: Camera; scene: string }>({ scene });
  if (own.scene !== scene) setOwn({ scene });
  const resting = restingCamera(subject, mode, window, isClose);
  const leastPointsPerMm = Math.min(resting.pointsPerMm, restingCamera(subject, '2D', window).pointsPerMm);
  const { xMm, yMm, pointsPerMm } = own.camera ?? resting;
  const { screenX, screenY } = resting;

  const camera = useSharedValue(resting);
  useEffect(() => {
    const wanted = { xMm, yMm, pointsPerMm, screenX, screenY };
    // A glide to where it already is would still draw every frame. Setting it ends a glide that is under way.
    camera.set(isSameData(camera.get(), wanted) ? wanted : withTiming(wanted, GLIDE));
    // `own` is here so that a pinch too small to keep also glides back.
  }, [camera, xMm, yMm, pointsPerMm, screenX, screenY, own]);

  const restingPointsPerMm = resting.pointsPerMm;
  const release = useCallback(
    (left: Camera) => {
      const isNearRest = Math.abs(Math.log(left.pointsPerMm / restingPointsPerMm)) < Math.log(RESTING_TOLERANCE);
      setOwn({ scene, camera: isNearRest ? undefined : left });
    },
    [scene, restingPointsPerMm],
  );

  function zoom(factor: number): void {
    const centre = own.camera ?? subject.pose;
    const wanted = Math.min(MOST_POINTS_PER_MM, Math.max(leastPointsPerMm, pointsPerMm * factor));
    release({ ...resting, xMm: centre.xMm, yMm: centre.yMm, pointsPerMm: wanted });
  }

  const { x, y } = sceneReachMm(subject);
  return {
    camera,
    limits: useMemo(() => ({ leastPointsPerMm, reachMm: { x, y } }), [leastPointsPerMm, x, y]),
    isZoomedIn: own.camera !== undefined,
    zoomIn: pointsPerMm < MOST_POINTS_PER_MM ? () => zoom(ZOOM_STEP) : undefined,
    zoomOut: own.camera || pointsPerMm > leastPointsPerMm * RESTING_TOLERANCE ? () => zoom(1 / ZOOM_STEP) : undefined,
    release,
  };
}
