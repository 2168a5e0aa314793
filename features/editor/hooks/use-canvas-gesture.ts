import type { HoopField, Pose } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { hapticTick } from '@/services/haptics';
import { gripOf, type Grip } from '../gestures/grip';
import { hasSnapped, movedPose, tidyPose } from '../gestures/move-design';
import { movedCamera, movedTilt } from '../gestures/move-view';
import type { Camera, Tilt, ViewMode } from '../types';
import type { CameraControl } from './use-camera';

/** A finger that wobbles less than this is tapping, perhaps to close the keyboard, and must not nudge the design. */
const TAP_POINTS = 3;

interface Options {
  mode: ViewMode;
  hoop: HoopField;
  pose: SharedValue<Pose>;
  tilt: SharedValue<Tilt>;
  view: CameraControl;
  onPlace: (pose: Pose) => void;
}

/** How things stood when the present set of fingers came together. */
interface Hold {
  grip: Grip;
  pose: Pose;
  camera: Camera;
  tilt: Tilt;
}

function dismissKeyboard(): void {
  Keyboard.dismiss();
}

/**
 * In 2D the fingers place the design, or move the view once it is zoomed in. In 3D one tilts and two move the view.
 * It reads the touches themselves: the pinch and rotation recognizers swallow the start of a movement, so the design
 * would slip from under the fingers.
 */
export function useCanvasGesture({ mode, hoop, pose, tilt, view, onPlace }: Options): PanGesture {
  const hold = useSharedValue<Hold | null>(null);
  const moved = useSharedValue<'design' | 'camera' | null>(null);
  const { camera, limits, release } = view;
  const placesDesign = mode === '2D' && !view.isZoomedIn;

  return useMemo(() => {
    const grab = (touches: TouchData[]): void => {
      'worklet';
      if (touches.length === 0) return;
      hold.set({ grip: gripOf(touches), pose: pose.get(), camera: camera.get(), tilt: tilt.get() });
    };

    const follow = (touches: TouchData[]): void => {
      'worklet';
      const start = hold.get();
      if (!start || start.grip.fingerCount !== touches.length) return grab(touches);
      const grip = gripOf(touches);
      const isStillTap =
        grip.fingerCount === 1 && Math.hypot(grip.x - start.grip.x, grip.y - start.grip.y) < TAP_POINTS;
      if (placesDesign) {
        if (isStillTap && !moved.get()) return;
        const next = movedPose(start.pose, start.grip, grip, { camera: start.camera, hoop });
        if (hasSnapped(pose.get(), next)) scheduleOnRN(hapticTick);
        pose.set(next);
        moved.set('design');
        // The view may still be gliding to make room for a banner.
        if (camera.get() !== start.camera) grab(touches);
      } else if (mode === '3D' && grip.fingerCount === 1) {
        tilt.set(movedTilt(start.tilt, start.grip, grip));
      } else {
        camera.set(movedCamera(start.camera, start.grip, grip, limits));
        moved.set('camera');
      }
    };

    return Gesture.Pan()
      .withTestId('canvas')
      .minDistance(0)
      .onBegin(() => scheduleOnRN(dismissKeyboard))
      .onTouchesDown(({ allTouches }) => grab(allTouches))
      .onTouchesMove(({ allTouches }) => follow(allTouches))
      .onTouchesUp(({ allTouches, changedTouches }) =>
        grab(allTouches.filter((touch) => changedTouches.every(({ id }) => id !== touch.id))),
      )
      .onFinalize(() => {
        if (moved.get() === 'design') {
          const placed = tidyPose(pose.get());
          pose.set(placed);
          scheduleOnRN(onPlace, placed);
        }
        if (moved.get() === 'camera') scheduleOnRN(release, camera.get());
        moved.set(null);
        hold.set(null);
      });
  }, [mode, placesDesign, hoop, limits, pose, tilt, camera, hold, moved, onPlace, release]);
}
