import type { Task } from '../../lib/tasks/task';
import type { PreparedDesign } from '../writing/format-writer';
import { Preview, type PreviewSize } from '../writing/preview';

export const THUMBNAIL_SIZE: PreviewSize = { width: 48, height: 38, margin: 4 };

/** The rounded box that Brother's software draws around every thumbnail. */
function isOnFrame(pixel: number): boolean {
  const { width, height } = THUMBNAIL_SIZE;
  const column = pixel % width;
  const row = (pixel - column) / width;
  const fromSide = Math.min(column, width - 1 - column);
  const fromEnd = Math.min(row, height - 1 - row);
  if (fromEnd < 2) return fromEnd === 1 && fromSide >= 4;
  return fromSide === Math.max(1, 5 - fromEnd);
}

const FRAME = new Uint8Array((THUMBNAIL_SIZE.width * THUMBNAIL_SIZE.height) / 8).map((_, byte) =>
  [0, 1, 2, 3, 4, 5, 6, 7].reduce((bits, bit) => (isOnFrame(8 * byte + bit) ? bits | (1 << bit) : bits), 0),
);

function ink(pictures: Uint8Array, pictureAt: number, pixels: Int32Array): void {
  for (let pixel = 0, count = pixels.length; pixel < count; pixel++) {
    if (pixels[pixel] < 0) continue;
    pictures[pixel >> 3] |= 1 << (pixel & 7);
    pictures[pictureAt + (pixel >> 3)] |= 1 << (pixel & 7);
  }
}

/** One bit a pixel: the whole design, then each block alone. */
export function* thumbnails({ pattern, blocks, bounds }: PreparedDesign): Task<Uint8Array> {
  const pictures = new Uint8Array(FRAME.length * (blocks.length + 1));
  pictures.set(FRAME);
  for (const [index, block] of blocks.entries()) {
    const preview = new Preview(THUMBNAIL_SIZE, bounds);
    yield* preview.drawBlock(pattern, block);
    pictures.set(FRAME, FRAME.length * (index + 1));
    ink(pictures, FRAME.length * (index + 1), preview.pixels);
  }
  return pictures;
}
