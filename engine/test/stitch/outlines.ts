import type { Ring } from '../../src/geometry/rings';
import type { ShapeArtwork } from '../../src/model/shape-artwork';

const COLOURS = ['#ed171f', '#0a55a3', '#ffff00', '#00673e', '#ffffff', '#000000'];

export const ring = (...coordinates: number[]): Ring => new Float32Array(coordinates);

export const box = (left: number, top: number, width: number, height = width) =>
  ring(left, top, left + width, top, left + width, top + height, left, top + height);

export function arc(x: number, y: number, radius: number, fromRad: number, toRad: number, count = 48) {
  return Array.from({ length: count }, (_, i) => fromRad + ((toRad - fromRad) * i) / count).flatMap((angle) => [
    x + radius * Math.cos(angle),
    y + radius * Math.sin(angle),
  ]);
}

export const disc = (x: number, y: number, radius: number) => ring(...arc(x, y, radius, 0, 2 * Math.PI, 72));

/** Each shape is its thread and then its rings. */
export function artworkOf(shapes: [number, ...Ring[]][], source: ShapeArtwork['source'] = 'logo'): ShapeArtwork {
  const count = Math.max(...shapes.map(([threadIndex]) => threadIndex)) + 1;
  return {
    kind: 'shapes',
    source,
    threads: COLOURS.slice(0, count).map((rgb) => ({ rgb, name: rgb, code: '', brand: '' })),
    shapes: shapes.map(([threadIndex, ...rings]) => ({ threadIndex, rings })),
  };
}
