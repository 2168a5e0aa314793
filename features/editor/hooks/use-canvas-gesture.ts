import { tidyPose, type Pose } from '@embroidery/engine/design';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { hapticTick } from '@/services/haptics';
import { gripOf, type Grip } from '../gestures/grip';
import { isOnKnob, turnedTowards } from '../gestures/handle';
import { hasSnapped, hoopPointAt, movedPose, posesWith, type Held } from '../gestures/move-design';
import { movedCamera, movedTilt } from '../gestures/move-view';
import type { Camera, Point, Tilt, Tool, ViewMode } from '../types';
import type { CameraControl } from './use-camera';
import type { LiveFrame } from './use-live-frame';

/** A finger that wobbles less than this is tapping, and must not nudge anything. */
const TAP_POINTS = 5;
const FINGER_POINTS = 12;
const PEN_STEP_POINTS = 3;

export interface GestureEnds {
  onPlace: (pose: Pose) => void;
  onTap: (pointMm: Point, reachMm: number) => void;
  onTurnHandle: (angleDeg: number) => void;
  onDraw: (lineMm: Point[]) => void;
}

interface Options {
  mode: ViewMode;
  tool: Tool;
  held: Held;
  live: LiveFrame;
  view: CameraControl;
  ends: GestureEnds;
}

type Action = 'design' | 'camera' | 'tilt' | 'handle' | 'pen';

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
 * In 2D the fingers place the selection, or move the view once it is zoomed in or a Part is being corrected. In 3D one
 * tilts and two move the view. It reads the touches themselves: the pinch and rotation recognizers swallow the start of
 * a movement, so the design would slip from under the fingers.
 */
export function useCanvasGesture({ mode, tool, held, live, view, ends }: Options): PanGesture {
  const hold = useSharedValue<Hold | null>(null);
  const doing = useSharedValue<Action | null>(null);
  // Kept apart from the stroke that shows, which is wiped when the stitches of the line before arrive.
  const penLine = useSharedValue<Point[]>([]);
  const { camera, limits, release } = view;
  const placesDesign = mode === '2D' && tool === 'place' && !view.isZoomedIn;

  return useMemo(() => {
    const { pose, poses, tilt, handle, stroke } = live;
    const { onPlace, onTap, onTurnHandle, onDraw } = ends;

    const grab = (touches: TouchData[]): void => {
      'worklet';
      if (touches.length === 0) return;
      hold.set({ grip: gripOf(touches), pose: pose.get(), camera: camera.get(), tilt: tilt.get() });
    };

    const actionOf = (start: Hold): Action => {
      'worklet';
      if (placesDesign) return 'design';
      if (start.grip.fingerCount > 1) return 'camera';
      if (mode === '3D') return 'tilt';
      // A finger that stays after a pinch goes on moving the view.
      const knobs = handle.get();
      const action = doing.get();
      if (action) return action;
      if (tool === 'pen') return 'pen';
      return knobs && isOnKnob(hoopPointAt(start.grip, start.camera), knobs, start.camera.pointsPerMm)
        ? 'handle'
        : 'camera';
    };

    const extendStroke = (start: Hold, pointMm: Point): void => {
      'worklet';
      const line = penLine.get().length > 0 ? penLine.get() : [hoopPointAt(start.grip, start.camera)];
      const last = line[line.length - 1];
      if (Math.hypot(pointMm.x - last.x, pointMm.y - last.y) * start.camera.pointsPerMm < PEN_STEP_POINTS) return;
      penLine.set(line.concat([pointMm]));
      stroke.set(penLine.get());
    };

    const follow = (touches: TouchData[]): void => {
      'worklet';
      const start = hold.get();
      if (!start || start.grip.fingerCount !== touches.length) return grab(touches);
      const grip = gripOf(touches);
      const isStill = grip.fingerCount === 1 && Math.hypot(grip.x - start.grip.x, grip.y - start.grip.y) < TAP_POINTS;
      if (isStill && !doing.get()) return;
      const action = actionOf(start);
      if (action !== 'tilt' || !doing.get()) doing.set(action);
      const pointMm = hoopPointAt(grip, start.camera);
      if (action === 'tilt') tilt.set(movedTilt(start.tilt, start.grip, grip));
      else if (action === 'camera') camera.set(movedCamera(start.camera, start.grip, grip, limits));
      else if (action === 'handle') handle.set(turnedTowards(handle.get()!, pointMm));
      else if (action === 'pen') extendStroke(start, pointMm);
      else {
        const next = movedPose(start.pose, start.grip, grip, start.camera, held);
        if (hasSnapped(pose.get(), next, held)) scheduleOnRN(hapticTick);
        pose.set(next);
        poses.set(posesWith(poses.get(), held, next));
        // The view may still be gliding to make room for a banner.
        if (camera.get() !== start.camera) grab(touches);
      }
    };

    const finish = (): void => {
      'worklet';
      const start = hold.get();
      const action = doing.get();
      if (action === 'design') scheduleOnRN(onPlace, tidyPose(pose.get()));
      else if (action === 'camera') scheduleOnRN(release, camera.get());
      else if (action === 'handle') scheduleOnRN(onTurnHandle, handle.get()!.angleDeg);
      else if (action === 'pen') scheduleOnRN(onDraw, penLine.get());
      else if (!action && start && mode === '2D') {
        const pointMm = hoopPointAt(start.grip, start.camera);
        if (tool === 'pen') scheduleOnRN(onDraw, [pointMm]);
        else scheduleOnRN(onTap, pointMm, FINGER_POINTS / start.camera.pointsPerMm);
      }
      if (action !== 'pen') stroke.set([]);
      doing.set(null);
      hold.set(null);
    };

    return Gesture.Pan()
      .withTestId('canvas')
      .minDistance(0)
      .onBegin(() => scheduleOnRN(dismissKeyboard))
      .onTouchesDown(({ allTouches }) => {
        penLine.set([]);
        stroke.set([]);
        if (allTouches.length > 1) doing.set(placesDesign ? 'design' : 'camera');
        grab(allTouches);
      })
      .onTouchesMove(({ allTouches }) => follow(allTouches))
      .onTouchesUp(({ allTouches, changedTouches }) =>
        grab(allTouches.filter((touch) => changedTouches.every(({ id }) => id !== touch.id))),
      )
      .onFinalize(finish);
  }, [mode, tool, placesDesign, held, limits, live, camera, hold, doing, penLine, ends, release]);
}
