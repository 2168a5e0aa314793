import { ByteWriter } from '../bytes/byte-writer';
import type { RecordWriter } from '../writing/records';
import { Kind, mixBits } from './zhs-layout';

const RECORDS_PER_CHECKSUM = 84;

/** ZHS records with their checksums, and the counts that the header needs. */
export class ZhsRecords implements RecordWriter {
  // Readers disagree about values of 63 or more, so travel avoids them.
  readonly longestJump = 62;
  readonly returnsToOrigin = true;
  readonly out = new ByteWriter();
  /** For each block, the place of its first stitch among all records, counted from 1. */
  readonly firstStitches: number[] = [];
  countWithoutChecksums = 0;
  private sum = 0;
  private opensBlock = true;

  constructor(private readonly paletteIndices: number[]) {}

  stitch(dx: number, dy: number): void {
    if (this.opensBlock) {
      this.firstStitches.push(this.out.length / 3 + 1);
      this.opensBlock = false;
    }
    this.record(Kind.Stitch, dx, -dy);
  }

  jump(dx: number, dy: number): void {
    this.record(Kind.Jump, dx, -dy);
  }

  /** No trim record is known, so a trim is its travel alone. */
  trim(): void {}

  colourChange(blockIndex: number): void {
    this.opensBlock = true;
    this.record(Kind.ColourChange, this.paletteIndices[blockIndex], 0);
  }

  end(): void {
    this.record(Kind.End, 0, 0);
    if (this.countWithoutChecksums % RECORDS_PER_CHECKSUM !== 0) this.checksum();
  }

  private record(kind: number, dx: number, dyUp: number): void {
    const first = mixBits(dx, dyUp);
    const second = mixBits(dyUp, dx);
    this.out.triple(kind, first, second);
    this.sum += kind + first + second;
    if (++this.countWithoutChecksums % RECORDS_PER_CHECKSUM === 0) this.checksum();
  }

  private checksum(): void {
    this.out.byte(Kind.Checksum).int16(this.sum);
    this.sum = 0;
  }
}
