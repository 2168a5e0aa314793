import { distanceToRings } from '../../src/lib/geometry/ring-queries';
import { mix, RED, trace, WHITE, type Painter } from './pictures';

export const PENCIL = [85, 85, 90];
export const radius = (x, y) => Math.hypot(x - 340, y - 300);
export const circle: Painter = (x, y) => Math.abs(radius(x, y) - 160) < 1.5 && PENCIL;
export const ruling: Painter = (x, y) =>
  ((y + x / 30) % 30 < 1.4 && [165, 195, 240]) || (Math.abs(x - y / 30 - 210) < 0.8 && [240, 130, 140]);

/** Red crayon inside the circle, in streaks that run at this angle. */
export function scribble(degrees = 135): Painter {
  const [sin, cos] = [Math.sin, Math.cos].map((of) => of((degrees * Math.PI) / 180));
  return (x, y) => {
    const across = 1000 + y * cos - x * sin + 2 * Math.sin((x * cos + y * sin) / 14);
    return radius(x, y) < 160 && across % 8 < 5.5 && mix(WHITE, RED, 0.75 + 0.2 * Math.sin(across / 5));
  };
}

/** Inks laid over each other. */
export const multiply =
  (...painters: Painter[]): Painter =>
  (x, y) => {
    let light = WHITE;
    for (const painter of painters) {
      const ink = painter(x, y);
      if (ink) light = light.map((value, channel) => (value * ink[channel]) / 255);
    }
    return light;
  };

/** A straight stroke with round ends. */
export const stroke =
  ([x0, y0, x1, y1], colour, widthPx = 3): Painter =>
  (x, y) => {
    const along = ((x - x0) * (x1 - x0) + (y - y0) * (y1 - y0)) / ((x1 - x0) ** 2 + (y1 - y0) ** 2 || 1);
    const share = Math.max(0, Math.min(1, along));
    return (x - x0 - share * (x1 - x0)) ** 2 + (y - y0 - share * (y1 - y0)) ** 2 < widthPx ** 2 / 4 && colour;
  };

export const draw = (picture, changes = {}) => trace(picture, { style: 'drawing', removeBackground: true, ...changes });

/** The Parts at or beside a point of a 600 px picture. */
export function partsAt({ parts, frameMm: { minX, minY, maxX, maxY } }, x, y) {
  const point = { x: minX + (x / 600) * (maxX - minX), y: minY + (y / 600) * (maxY - minY) };
  return parts.filter(({ rings }) => distanceToRings(rings, point) < 0.4);
}

export const isSewnAt = (artwork, x, y) => partsAt(artwork, x, y).some(({ leftOut }) => !leftOut);
