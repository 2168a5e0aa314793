import { joinBounds, transformBounds, type Bounds } from '../lib/geometry/bounds';
import type { Point } from '../lib/geometry/point';
import { distanceToRings, innerPoint } from '../lib/geometry/ring-queries';
import { ringBounds } from '../lib/geometry/rings';
import type { ImportedArtwork, PaintingArtwork, ShapeArtwork } from './artwork';
import type { LeftOutReason } from './choices';
import { filePieces } from './file-pieces';
import { patternBounds, UNITS_PER_MM, type Pattern } from './pattern';

/** What edits need of an area, a line, a painting's layer or a piece of a file's colour block. In the Artwork's millimetres. */
export interface Part {
  /** The source's own colour. */
  rgb: string;
  leftOut?: LeftOutReason;
  /** For a piece of an opened file. */
  block?: number;
  boundsMm: Bounds;
  /** Zero on the Part. A layer lies everywhere and has none. */
  distanceMm?: (point: Point) => number;
  /** A point well inside it. */
  heartMm: () => Point;
}

export function shapeParts({ parts }: ShapeArtwork): Part[] {
  return parts.map(({ rgb, leftOut, rings }) => ({
    rgb,
    leftOut,
    boundsMm: ringBounds(rings[0]),
    distanceMm: (point) => distanceToRings(rings, point),
    heartMm: () => innerPoint(rings),
  }));
}

export function layerParts({ widthMm, heightMm }: PaintingArtwork, layerRgbs: string[]): Part[] {
  const boundsMm = { minX: -widthMm / 2, minY: -heightMm / 2, maxX: widthMm / 2, maxY: heightMm / 2 };
  return layerRgbs.map((rgb) => ({ rgb, boundsMm, heartMm: () => ({ x: 0, y: 0 }) }));
}

function inMm(units: Bounds): Bounds {
  return transformBounds(units, { x: 0, y: 0 }, 1 / UNITS_PER_MM);
}

export function patternBoundsMm(pattern: Pattern): Bounds {
  return inMm(patternBounds(pattern));
}

function distanceToHolesMm({ x, y }: Pattern, start: number, end: number, point: Point): number {
  const [pointX, pointY] = [point.x * UNITS_PER_MM, point.y * UNITS_PER_MM];
  let least = Infinity;
  for (let i = start; i < end; i++) least = Math.min(least, (x[i] - pointX) ** 2 + (y[i] - pointY) ** 2);
  return Math.sqrt(least) / UNITS_PER_MM;
}

export function pieceParts({ stitches }: ImportedArtwork): Part[] {
  const { x, y, threads, blockThreads } = stitches;
  return filePieces(stitches).map(({ block, start, end, bounds }) => ({
    rgb: threads[blockThreads[block]].rgb,
    block,
    boundsMm: inMm(bounds),
    distanceMm: (point) => distanceToHolesMm(stitches, start, end, point),
    heartMm: () => ({ x: x[(start + end) >> 1] / UNITS_PER_MM, y: y[(start + end) >> 1] / UNITS_PER_MM }),
  }));
}

export function importedArtwork(stitches: Pattern, bounds = patternBounds(stitches)): ImportedArtwork {
  return { kind: 'imported', stitches, frameMm: inMm(bounds), notes: [] };
}

export function boundsOfParts(parts: Part[]): Bounds {
  return joinBounds(parts.map(({ boundsMm }) => boundsMm));
}
