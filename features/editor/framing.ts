import { designSizeMm, turnOf, type DesignExtent, type Pose } from '@embroidery/engine/design';
import type { SkRect } from '@shopify/react-native-skia';
import type { Hoop } from '@/features/machines/types';
import { hoopShape, SCREW_HEIGHT_MM } from './scene/hoop-shape';
import type { Camera, Point, ViewMode } from './types';

const CLOSE_UP_SHARE = 0.88;
const LEAST_CLOSE_UP_MM = 36;

export interface Subject {
  hoop: Hoop;
  extent: DesignExtent;
  pose: Pose;
}

function turnedSizeMm({ extent, pose }: Subject): Point {
  const { widthMm, heightMm } = designSizeMm(extent, pose.scalePct);
  const { cos, sin } = turnOf(pose.angleDeg);
  return {
    x: Math.abs(widthMm * cos) + Math.abs(heightMm * sin),
    y: Math.abs(widthMm * sin) + Math.abs(heightMm * cos),
  };
}

function showing(centreMm: Point, sizeMm: Point, window: SkRect): Camera {
  return {
    xMm: centreMm.x,
    yMm: centreMm.y,
    screenX: window.x + window.width / 2,
    screenY: window.y + window.height / 2,
    pointsPerMm: Math.min(window.width / sizeMm.x, window.height / sizeMm.y),
  };
}

/** Where the camera rests: in 2D on the whole hoop, or on a design that is larger still; in 3D, or when asked, close to the design. */
export function restingCamera(subject: Subject, mode: ViewMode, window: SkRect, isClose = false): Camera {
  const design = turnedSizeMm(subject);
  if (mode === '3D' || isClose) {
    const side = (lengthMm: number): number => Math.max(LEAST_CLOSE_UP_MM, lengthMm / CLOSE_UP_SHARE);
    return showing({ x: subject.pose.xMm, y: subject.pose.yMm }, { x: side(design.x), y: side(design.y) }, window);
  }
  const { width, height } = hoopShape(subject.hoop).outside.rect;
  const size = { x: Math.max(width, design.x), y: Math.max(height, design.y) + SCREW_HEIGHT_MM };
  return showing({ x: 0, y: SCREW_HEIGHT_MM / 2 }, size, window);
}

/** How far from the hoop's centre there is anything to look at. */
export function sceneReachMm(subject: Subject): Point {
  const design = turnedSizeMm(subject);
  return {
    x: Math.max(subject.hoop.stitchWMm / 2, Math.abs(subject.pose.xMm) + design.x / 2),
    y: Math.max(subject.hoop.stitchHMm / 2, Math.abs(subject.pose.yMm) + design.y / 2),
  };
}
