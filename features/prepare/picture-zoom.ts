import { distanceBetween, type Point } from '@embroidery/engine/lib';
import type { SkRect } from '@shopify/react-native-skia';
import { clamp } from '@/utils/clamp';

export const MOST_ZOOM = 8;

/** How large a picture shows against its fitted size, and the place of it, from 0 to 1, that is in the middle. */
export interface Zoom extends Point {
  factor: number;
}

export const FITTED: Zoom = { factor: 1, x: 0.5, y: 0.5 };

/** The picture never leaves the middle of the view, and at its fitted size it is centred. */
export function heldZoom({ factor, x, y }: Zoom): Zoom {
  const held = clamp(factor, 1, MOST_ZOOM);
  const margin = 0.5 / held ** 2;
  return { factor: held, x: clamp(x, margin, 1 - margin), y: clamp(y, margin, 1 - margin) };
}

export function zoomedFrame(fitted: SkRect, { factor, x, y }: Zoom): SkRect {
  const [width, height] = [fitted.width * factor, fitted.height * factor];
  return { x: fitted.x + fitted.width / 2 - x * width, y: fitted.y + fitted.height / 2 - y * height, width, height };
}

/** Zooms and pans, so that what was between two fingers at `from` is between them at `to`. The picture lay in `frame`. */
export function pinchedZoom(zoom: Zoom, frame: SkRect, from: Point[], to: Point[]): Zoom {
  const span = ([one, other]: Point[]): number => Math.max(1, distanceBetween(one, other));
  const factor = clamp((zoom.factor * span(to)) / span(from), 1, MOST_ZOOM);
  const middleAfter = (axis: 'x' | 'y', lengthPx: number): number => {
    const heldPlace = ((from[0][axis] + from[1][axis]) / 2 - frame[axis]) / lengthPx;
    const fromMiddlePx = (to[0][axis] + to[1][axis]) / 2 - (frame[axis] + zoom[axis] * lengthPx);
    return heldPlace - fromMiddlePx / ((lengthPx * factor) / zoom.factor);
  };
  return heldZoom({ factor, x: middleAfter('x', frame.width), y: middleAfter('y', frame.height) });
}
