import type { TouchUp } from '../../design/recipe';
import type { Point } from '../../lib/geometry/point';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';
import { isMark, Mark } from '../paper/mark-codes';
import { tappedArea, type CutPicture } from './tapped-area';

type Brush = Extract<TouchUp, { kind: 'brush' }>;

/** Keeps or removes the pixels from index `from` up to `to`. */
type PaintStretch = (from: number, to: number) => void;

/** Dabs this many radii apart leave an edge that is straight to the eye. */
const DAB_SPACING = 0.3;

function dab({ width, height }: Picture, centre: Point, radiusPx: number, paint: PaintStretch): void {
  const bottom = Math.min(height, Math.round(centre.y + radiusPx));
  for (let y = Math.max(0, Math.round(centre.y - radiusPx)); y < bottom; y++) {
    const reach = Math.sqrt(Math.max(0, radiusPx ** 2 - (y + 0.5 - centre.y) ** 2));
    const left = Math.max(0, Math.round(centre.x - reach));
    const right = Math.min(width, Math.round(centre.x + reach));
    if (left < right) paint(y * width + left, y * width + right);
  }
}

function dabCentres(path: Point[], spacingPx: number): Point[] {
  const centres = path.slice(0, 1);
  for (const target of path) {
    const from = centres[centres.length - 1];
    const steps = Math.hypot(target.x - from.x, target.y - from.y) / spacingPx;
    for (let i = 1; i <= steps; i++) {
      centres.push({ x: from.x + ((target.x - from.x) * i) / steps, y: from.y + ((target.y - from.y) * i) / steps });
    }
  }
  return [...centres, ...path.slice(-1)];
}

function brush(picture: Picture, { points, radius }: Brush, paint: PaintStretch): Task<void> {
  const { width, height } = picture;
  const radiusPx = Math.max(1, radius * Math.max(width, height));
  const path = points.map(({ x, y }) => ({ x: x * width, y: y * height }));
  const centres = dabCentres(path, DAB_SPACING * radiusPx);
  return inChunks(centres.length, 16, (start, end) => {
    for (let i = start; i < end; i++) dab(picture, centres[i], radiusPx, paint);
  });
}

/** Brings back a lifted drawing's marks and never its paper. A brush is wider than a line, so it passes ruling by. */
function inkRestorer({ rgba: lifted }: Picture, rgba: Uint8Array, { kind }: TouchUp): PaintStretch {
  return (from, to) => {
    for (let at = 4 * from; at < 4 * to; at += 4) {
      const code = lifted[at + 3];
      if (kind === 'tap' ? !isMark(code) : code !== Mark.Speck && code !== Mark.Ink) continue;
      for (let channel = 0; channel < 3; channel++) rgba[at + channel] = lifted[at + channel];
      rgba[at + 3] = Mark.Kept;
    }
  };
}

/** The cut-out after the user's corrections, in their order, framed like the source. */
export function* applyTouchUps(source: Picture, cutOut: CutPicture, touchUps: TouchUp[]): Task<Picture> {
  if (touchUps.length === 0) return cutOut.picture;
  const rgba = new Uint8Array(cutOut.picture.rgba);
  const edited = { ...cutOut, picture: { ...source, rgba } };
  const restore: PaintStretch = (from, to) => rgba.set(source.rgba.subarray(4 * from, 4 * to), 4 * from);
  const isDrawing = cutOut.method === 'ink';
  const clear: PaintStretch = (from, to) => rgba.fill(0, 4 * from, 4 * to);
  for (const touchUp of touchUps) {
    const keep = isDrawing ? inkRestorer(cutOut.picture, rgba, touchUp) : restore;
    const paint = touchUp.keep ? keep : clear;
    if (touchUp.kind === 'brush') yield* brush(source, touchUp, paint);
    else
      for (const [from, to] of yield* tappedArea(isDrawing ? cutOut.picture : source, edited, touchUp)) paint(from, to);
  }
  return edited.picture;
}
