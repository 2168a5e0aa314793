import type { Pose } from '@embroidery/engine/design';
import { useEffect, useMemo } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { setIfChanged } from '@/utils/set-if-changed';
import type { Handle, Point, Poses, Stitched, Tilt } from '../types';

const FIRST_TILT: Tilt = { x: 0, y: -10 };

/** What the fingers change on the UI thread, with no React render. */
export interface LiveFrame {
  /** The selection's, as one. */
  pose: SharedValue<Pose>;
  poses: SharedValue<Poses>;
  tilt: SharedValue<Tilt>;
  handle: SharedValue<Handle | null>;
  /** The line that the pen is drawing. */
  stroke: SharedValue<Point[]>;
}

/** Starts from the design as it is saved, and follows it. `restCount` goes up when a gesture ends that may have saved nothing. */
export function useLiveFrame(
  all: Stitched[],
  selectionPose: Pose,
  restingHandle: Handle | undefined,
  restCount: number,
): LiveFrame {
  const resting = useMemo(() => Object.fromEntries(all.map(({ element }) => [element.id, element.pose])), [all]);
  const pose = useSharedValue(selectionPose);
  const poses = useSharedValue(resting);
  const tilt = useSharedValue(FIRST_TILT);
  const handle = useSharedValue<Handle | null>(null);
  const stroke = useSharedValue<Point[]>([]);
  // New stitches may arrive in mid-gesture, and must not take the design from under the fingers.
  const restingText = JSON.stringify({ pose: selectionPose, poses: resting });
  useEffect(() => {
    const saved = JSON.parse(restingText) as { pose: Pose; poses: Poses };
    setIfChanged(pose, saved.pose);
    setIfChanged(poses, saved.poses);
  }, [pose, poses, restingText, restCount]);
  useEffect(() => handle.set(restingHandle ?? null), [handle, restingHandle]);
  return useMemo(() => ({ pose, poses, tilt, handle, stroke }), [pose, poses, tilt, handle, stroke]);
}
