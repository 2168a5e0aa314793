import { WHOLE_SOURCE } from '@embroidery/engine/design';
import { distanceBetween, type Point } from '@embroidery/engine/lib';
import type { SkRect } from '@shopify/react-native-skia';
import { dragCrop } from './crop-drag';
import type { Framing } from './types';

export interface Tool {
  kind: 'tap' | 'brush' | 'crop' | 'eyes';
  keep: boolean;
  brushRadiusPx: number;
}

const GRIP_REACH_PX = 32;
const MARKER_REACH_PX = 20;
const TAP_SLOP_PX = 12;

/** A tap adds a marker or takes one away, and a drag moves it. */
function markedEyes(eyes: Point[], frame: SkRect, from: Point, to: Point, isStill: boolean): Point[] {
  const gapPx = (eye: Point): number => Math.hypot((eye.x - from.x) * frame.width, (eye.y - from.y) * frame.height);
  const [held] = eyes.filter((eye) => gapPx(eye) <= MARKER_REACH_PX).sort((a, b) => gapPx(a) - gapPx(b));
  if (!held) return [...eyes, to];
  if (isStill) return eyes.filter((eye) => eye !== held);
  return eyes.map((eye) => (eye === held ? { x: eye.x + to.x - from.x, y: eye.y + to.y - from.y } : eye));
}

/** What one finger's touch changes, if anything. The picture lies in `frame`. */
export function touchChange(tool: Tool, framing: Framing, frame: SkRect, touchesPx: Point[]): Framing | undefined {
  const points = touchesPx.map(({ x, y }) => ({ x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height }));
  const [first, last] = [points[0], points[points.length - 1]];
  const { crop = WHOLE_SOURCE, touchUps = [], eyes = [] } = framing;
  const { kind, keep } = tool;
  if (kind === 'crop')
    return { crop: dragCrop(crop, first, last, { x: GRIP_REACH_PX / frame.width, y: GRIP_REACH_PX / frame.height }) };
  if (kind === 'brush') {
    const radius = tool.brushRadiusPx / Math.max(frame.width, frame.height);
    return { touchUps: [...touchUps, { kind, keep, points, radius }] };
  }
  if (Math.min(last.x, last.y) < 0 || Math.max(last.x, last.y) >= 1) return undefined;
  const isStill = touchesPx.every((touch) => distanceBetween(touch, touchesPx[0]) < TAP_SLOP_PX);
  if (kind === 'eyes') return { eyes: markedEyes(eyes, frame, first, last, isStill) };
  return isStill ? { touchUps: [...touchUps, { kind, keep, point: last }] } : undefined;
}
