import { Command, type Pattern } from './pattern';
import type { Thread } from './thread';

/** Collects holes into a Pattern. A jump, trim or colour change counts only once a hole follows it. */
export class PatternBuilder {
  private readonly x: number[] = [];
  private readonly y: number[] = [];
  private readonly commands: number[] = [];
  private readonly blockThreads: number[] = [];
  private pending: Command = Command.ColourChange;
  private threadIndex = 0;

  get holeCount(): number {
    return this.x.length;
  }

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
    this.x.push(xUnits);
    this.y.push(yUnits);
    this.commands.push(this.pending);
    this.pending = Command.Stitch;
  }

  build(threads: Thread[]): Pattern {
    return {
      x: new Int32Array(this.x),
      y: new Int32Array(this.y),
      commands: new Uint8Array(this.commands),
      threads,
      blockThreads: this.blockThreads,
    };
  }
}
