import { InputError } from '../../lib/input-error';

export type ByteOrder = 'little-endian' | 'big-endian';

// PES gives its stitch data a 24-bit length, and no machine loads more of any format.
const MOST_BYTES = 2 ** 24 - 1024;
const SPACE = 0x20;

/** A growing buffer. Negative numbers are written in two's complement, so one method serves signed and unsigned. */
export class ByteWriter {
  length = 0;
  private capacity = 1024;
  private buffer = new Uint8Array(this.capacity);
  private view = new DataView(this.buffer.buffer);
  private readonly isLittleEndian: boolean;

  constructor(order: ByteOrder = 'little-endian') {
    this.isLittleEndian = order === 'little-endian';
  }

  /** This and `triple` are the quick ways to write a record: one call, and no array made. */
  pair(first: number, second: number): void {
    const at = this.length;
    if ((this.length = at + 2) > this.capacity) this.grow();
    const { buffer } = this;
    buffer[at] = first;
    buffer[at + 1] = second;
  }

  triple(first: number, second: number, third: number): void {
    const at = this.length;
    if ((this.length = at + 3) > this.capacity) this.grow();
    const { buffer } = this;
    buffer[at] = first;
    buffer[at + 1] = second;
    buffer[at + 2] = third;
  }

  byte(value: number): this {
    const at = this.claim(1);
    this.buffer[at] = value;
    return this;
  }

  bytes(values: ArrayLike<number>): this {
    const at = this.claim(values.length);
    this.buffer.set(values, at);
    return this;
  }

  int16(...values: number[]): this {
    for (const value of values) {
      const at = this.claim(2);
      this.view.setInt16(at, value, this.isLittleEndian);
    }
    return this;
  }

  int32(...values: number[]): this {
    for (const value of values) {
      const at = this.claim(4);
      this.view.setInt32(at, value, this.isLittleEndian);
    }
    return this;
  }

  float32(...values: number[]): this {
    for (const value of values) {
      const at = this.claim(4);
      this.view.setFloat32(at, value, this.isLittleEndian);
    }
    return this;
  }

  /** The text must already be ASCII. */
  ascii(text: string): this {
    for (let i = 0; i < text.length; i++) this.byte(text.charCodeAt(i));
    return this;
  }

  zerosTo(offset: number): this {
    this.claim(offset - this.length);
    return this;
  }

  spacesTo(offset: number): this {
    return this.bytes(new Uint8Array(offset - this.length).fill(SPACE));
  }

  /** A view of what has been written so far. */
  written(): Uint8Array {
    return this.buffer.subarray(0, this.length);
  }

  private claim(count: number): number {
    const at = this.length;
    this.length = at + count;
    if (at + count > this.capacity) this.grow();
    return at;
  }

  private grow(): void {
    if (this.length > MOST_BYTES) throw new InputError('This design is too large for a machine file.');
    this.capacity = Math.min(MOST_BYTES, 2 * this.length);
    const larger = new Uint8Array(this.capacity);
    larger.set(this.buffer);
    this.buffer = larger;
    this.view = new DataView(larger.buffer);
  }
}
