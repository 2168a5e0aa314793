import { Command, type Pattern } from './pattern';
import type { Thread } from './thread';

// Typed arrays, because converting a long plain array holds Hermes for several frames.
const FIRST_CAPACITY = 1024;

/** Collects holes into a Pattern. A jump, trim or colour change counts only once a hole follows it. */
export class PatternBuilder {
  holeCount = 0;
  private x = new Int32Array(FIRST_CAPACITY);
  private y = new Int32Array(FIRST_CAPACITY);
  private commands = new Uint8Array(FIRST_CAPACITY);
  private capacity = FIRST_CAPACITY;
  private readonly blockThreads: number[] = [];
  private pending: Command = Command.ColourChange;
  private threadIndex = 0;

  startBlock(threadIndex: number): void {
    this.threadIndex = threadIndex;
    this.pending = Command.ColourChange;
  }

  jump(): void {
    if (this.pending < Command.Jump) this.pending = Command.Jump;
  }

  trim(): void {
    if (this.pending < Command.Trim) this.pending = Command.Trim;
  }

  /** Puts the needle down at whole tenths of a millimetre. */
  hole(xUnits: number, yUnits: number): void {
    if (this.pending === Command.ColourChange) this.blockThreads.push(this.threadIndex);
    const index = this.holeCount++;
    if (index === this.capacity) this.grow();
    this.x[index] = xUnits;
    this.y[index] = yUnits;
    this.commands[index] = this.pending;
    this.pending = Command.Stitch;
  }

  build(threads: Thread[]): Pattern {
    return {
      x: this.x.slice(0, this.holeCount),
      y: this.y.slice(0, this.holeCount),
      commands: this.commands.slice(0, this.holeCount),
      threads,
      blockThreads: this.blockThreads,
    };
  }

  private grow(): void {
    const { x, y, commands } = this;
    this.capacity *= 2;
    this.x = new Int32Array(this.capacity);
    this.y = new Int32Array(this.capacity);
    this.commands = new Uint8Array(this.capacity);
    this.x.set(x);
    this.y.set(y);
    this.commands.set(commands);
  }
}
