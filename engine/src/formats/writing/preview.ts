import { Command, type ColourBlock, type Pattern } from '../../design/pattern';
import { rgbOfHex } from '../../lib/colour/lab';
import type { Bounds } from '../../lib/geometry/bounds';
import { inChunks, type Task } from '../../lib/tasks/task';
import { ByteWriter } from '../bytes/byte-writer';
import type { PreparedDesign } from './format-writer';
import { HOLES_PER_CHUNK } from './records';

export interface PreviewSize {
  width: number;
  height: number;
  /** Pixels left clear on every side. */
  margin: number;
}

const BITMAP_HEADER_BYTES = 54;
const PIXELS_PER_METRE = 3780;

/** The small picture that a machine shows in its menu: sewn lines only, centred and in proportion. */
export class Preview {
  /** Top row first; `0xrrggbb`, or -1 where nothing is drawn. */
  readonly pixels: Int32Array;
  private readonly scale: number;
  private readonly left: number;
  private readonly top: number;

  constructor(
    private readonly size: PreviewSize,
    { minX, minY, maxX, maxY }: Bounds,
  ) {
    const { width, height, margin } = size;
    this.pixels = new Int32Array(width * height).fill(-1);
    this.scale = Math.min(
      (width - 2 * margin - 1) / (maxX - minX || 1),
      (height - 2 * margin - 1) / (maxY - minY || 1),
    );
    this.left = width / 2 - (this.scale * (minX + maxX)) / 2;
    this.top = height / 2 - (this.scale * (minY + maxY)) / 2;
  }

  drawBlock(pattern: Pattern, { start, end, thread }: ColourBlock): Task<void> {
    const [red, green, blue] = rgbOfHex(thread.rgb);
    const colour = (red << 16) | (green << 8) | blue;
    return inChunks(end - start, HOLES_PER_CHUNK, (from, to) => this.draw(pattern, start + from, start + to, colour));
  }

  private draw({ x, y, commands }: Pattern, start: number, end: number, colour: number): void {
    const { pixels, scale, left, top } = this;
    const { width } = this.size;
    let fromX = (x[start - 1] * scale + left) | 0;
    let fromY = (y[start - 1] * scale + top) | 0;
    for (let i = start, sewn = Command.Stitch; i < end; i++) {
      const toX = (x[i] * scale + left) | 0;
      const toY = (y[i] * scale + top) | 0;
      const dx = toX - fromX;
      const dy = toY - fromY;
      pixels[toY * width + toX] = colour;
      if (dx * dx + dy * dy > 2 && commands[i] === sewn) {
        const steps = dx * dx > dy * dy ? (dx < 0 ? -dx : dx) : dy < 0 ? -dy : dy;
        for (let step = 1; step < steps; step++) {
          pixels[((fromY + 0.5 + (dy * step) / steps) | 0) * width + ((fromX + 0.5 + (dx * step) / steps) | 0)] =
            colour;
        }
      }
      fromX = toX;
      fromY = toY;
    }
  }
}

/** From the bottom up, each padded to whole words, with a pixel's blue first. */
function bitmapRows(pixels: Int32Array, width: number, pixelBytes: number): Uint8Array {
  const rowBytes = 4 * Math.ceil((width * pixelBytes) / 4);
  const rows = new Uint8Array((rowBytes * pixels.length) / width);
  for (let pixel = 0, row = rows.length - rowBytes; row >= 0; row -= rowBytes) {
    for (let at = row, end = row + width * pixelBytes; at < end; at += pixelBytes) {
      // The -1 of an empty pixel gives white.
      const colour = pixels[pixel++];
      rows[at] = colour;
      rows[at + 1] = colour >> 8;
      rows[at + 2] = colour >> 16;
    }
  }
  return rows;
}

/** An uncompressed Windows bitmap of the design on white. */
export function* previewBitmap(design: PreparedDesign, size: PreviewSize, bitsPerPixel: 24 | 32): Task<Uint8Array> {
  const preview = new Preview(size, design.bounds);
  for (const block of design.blocks) yield* preview.drawBlock(design.pattern, block);
  const { width, height } = size;
  const rows = bitmapRows(preview.pixels, width, bitsPerPixel / 8);
  return new ByteWriter()
    .ascii('BM')
    .int32(BITMAP_HEADER_BYTES + rows.length, 0, BITMAP_HEADER_BYTES, 40, width, height)
    .int16(1, bitsPerPixel)
    .int32(0, 0, PIXELS_PER_METRE, PIXELS_PER_METRE, 0, 0)
    .bytes(rows)
    .written();
}
