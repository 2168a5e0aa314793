import type { SizeMm } from '../../../design/design-box';
import { frameAround, paintInTurns, type FramedGrid } from '../../../lib/raster/rasterize';
import type { Task } from '../../../lib/tasks/task';
import type { Piece } from './piece';

const FINEST_PIXEL_MM = 0.2;
const MOST_PIXELS = 3e6;
const MARGIN_PX = 8;

/** Stands for bare cloth wherever a piece's index is expected. */
export const NO_PIECE = -1;

/** Which piece shows at each pixel: its index plus one. */
export type PieceMap = FramedGrid<Int32Array>;

export function* mapPieces(pieces: Piece[], { widthMm, heightMm }: SizeMm): Task<PieceMap> {
  const box = { minX: -widthMm / 2, minY: -heightMm / 2, maxX: widthMm / 2, maxY: heightMm / 2 };
  const frame = frameAround(box, Math.max(FINEST_PIXEL_MM, Math.sqrt((widthMm * heightMm) / MOST_PIXELS)), MARGIN_PX);
  const map = { ...frame, values: new Int32Array(frame.width * frame.height) };
  const isOverlay = ({ overThreads }: Piece): number => Number(!!overThreads);
  for (const piece of [...pieces].sort((one, other) => isOverlay(one) - isOverlay(other))) {
    yield* paintInTurns(map, piece.outline, piece.index + 1);
  }
  return map;
}

export function pieceAt(
  { width, height, values, originX, originY, pixelSize }: PieceMap,
  x: number,
  y: number,
): number {
  const column = (x - originX) / pixelSize;
  const row = (y - originY) / pixelSize;
  if (column < 0 || row < 0 || column >= width || row >= height) return NO_PIECE;
  return values[(row | 0) * width + (column | 0)] - 1;
}
