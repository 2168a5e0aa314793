import type { ShapeArtwork } from '../../src/design/artwork';
import { designSizeMm } from '../../src/design/design-box';
import { FABRIC_TRAITS } from '../../src/design/fabric';
import { boundsOfParts, shapeParts } from '../../src/design/parts';
import { centreOf, joinBounds } from '../../src/lib/geometry/bounds';
import { ringBounds, type Ring } from '../../src/lib/geometry/rings';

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
  const parts = shapes.map(([threadIndex, ...rings]) => ({ rgb: COLOURS[threadIndex], rings }));
  return {
    kind: 'shapes',
    source,
    parts,
    frameMm: joinBounds(parts.map(({ rings }) => ringBounds(rings[0]))),
    notes: [],
  };
}

/** Asks the stitcher for each Part in the thread that `artworkOf` gave it, centred on those that are kept. */
export function orderOf(artwork: ShapeArtwork, { scalePct = 100, fabric = 'woven', droppedThreads = [] } = {}) {
  const parts = artwork.parts.map(({ rgb }) => {
    const threadIndex = COLOURS.indexOf(rgb);
    return { rgb, threadIndex, isSewn: !droppedThreads.includes(threadIndex) };
  });
  const kept = boundsOfParts(shapeParts(artwork).filter((_, index) => parts[index].isSewn));
  const [widthMm, heightMm] = [kept.maxX - kept.minX, kept.maxY - kept.minY];
  const size = designSizeMm({ widthMm, heightMm, marginMm: FABRIC_TRAITS[fabric].pullMm }, scalePct);
  const threads = COLOURS.map((rgb) => ({ rgb, name: rgb, code: '', brand: '' }));
  return { parts, threads, fabric, scale: scalePct / 100, centreMm: centreOf(kept), size };
}
