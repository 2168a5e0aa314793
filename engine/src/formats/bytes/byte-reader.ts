import { hexOfRgb } from '../../lib/colour/lab';
import { InputError } from '../../lib/input-error';
import { cutShort } from '../reading/unreadable';
import type { ByteOrder } from './byte-writer';

/** Each byte is its own character, which is Latin-1. Hermes has no TextDecoder for that. */
function textOfBytes(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

export function startsWithText(bytes: Uint8Array, text: string): boolean {
  return textOfBytes(bytes.subarray(0, text.length)) === text;
}

/** Reads header fields in turn. Reading past the end is reported as a file that is cut short. */
export class ByteReader {
  position = 0;
  private readonly view: DataView;
  private readonly isLittleEndian: boolean;

  constructor(
    readonly data: Uint8Array,
    order: ByteOrder = 'little-endian',
  ) {
    this.view = new DataView(data.buffer, data.byteOffset, data.byteLength);
    this.isLittleEndian = order === 'little-endian';
  }

  get remaining(): number {
    return this.data.length - this.position;
  }

  seek(position: number): this {
    if (position < 0 || position > this.data.length) throw cutShort();
    this.position = position;
    return this;
  }

  skip(count: number): this {
    return this.seek(this.position + count);
  }

  uint8(): number {
    return this.data[this.take(1)];
  }

  uint16(): number {
    return this.view.getUint16(this.take(2), this.isLittleEndian);
  }

  int16(): number {
    return this.view.getInt16(this.take(2), this.isLittleEndian);
  }

  uint32(): number {
    return this.view.getUint32(this.take(4), this.isLittleEndian);
  }

  int32(): number {
    return this.view.getInt32(this.take(4), this.isLittleEndian);
  }

  bytes(count: number): Uint8Array {
    return this.data.subarray(this.take(count), this.position);
  }

  text(byteCount: number): string {
    return textOfBytes(this.bytes(byteCount));
  }

  rgb(): string {
    return hexOfRgb(this.uint8(), this.uint8(), this.uint8());
  }

  private take(count: number): number {
    return this.skip(count).position - count;
  }
}

/** For the optional parts of a file, whose damage must not fail the import. */
export function readOptional<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof InputError) return undefined;
    throw error;
  }
}
