import { Command, MAX_STITCHES, type Pattern } from '../../design/pattern';
import { damaged, tooManyStitches, unreadable } from './unreadable';

/** Twice what DST can count, and far more than anyone would thread. */
export const MAX_BLOCKS = 2000;
/** Past this a position could wrap round in 32 bits and seem near again. */
const FARTHEST = 2 ** 24;

/**
 * Turns a file's relative records (y down) into holes. Unlike PatternBuilder it fills typed arrays that are sized
 * once from the file's length, which bounds the memory that any file can claim.
 */
export class StitchCollector {
  /** For each block that holds a stitch, the colour slot it was sewn in. */
  readonly blockSlots: number[] = [];
  slot = 0;
  holeCount = 0;
  /** Where the needle is. */
  x = 0;
  y = 0;
  private readonly holesX: Int32Array;
  private readonly holesY: Int32Array;
  private readonly commands: Uint8Array;
  private pending: Command = Command.ColourChange;
  private jumpsInARow = 0;

  constructor(
    fileBytes: number,
    private readonly cuttingJumps = Infinity,
  ) {
    const capacity = Math.min(MAX_STITCHES, fileBytes >> 1);
    this.holesX = new Int32Array(capacity);
    this.holesY = new Int32Array(capacity);
    this.commands = new Uint8Array(capacity);
  }

  stitch(dx: number, dy: number): void {
    const index = this.holeCount++;
    this.holesX[index] = this.x += dx;
    this.holesY[index] = this.y += dy;
    if (this.pending) this.startRun(index);
    if (index === MAX_STITCHES) throw tooManyStitches();
  }

  jump(dx: number, dy: number): void {
    this.moveTo(this.x + dx, this.y + dy);
    if (++this.jumpsInARow >= this.cuttingJumps) this.trim();
  }

  /** Jumps to a position measured from the file's origin. */
  moveTo(x: number, y: number): void {
    if (x * x + y * y > FARTHEST * FARTHEST) throw damaged();
    this.x = x;
    this.y = y;
    if (this.pending < Command.Jump) this.pending = Command.Jump;
  }

  trim(): void {
    if (this.pending < Command.Trim) this.pending = Command.Trim;
  }

  colourChange(slot = this.slot + 1): void {
    this.slot = slot;
    this.pending = Command.ColourChange;
  }

  /** Whether the last record was a stitch. */
  get isSewing(): boolean {
    return this.pending === Command.Stitch;
  }

  /** Views of what has been collected. */
  holes(): Pick<Pattern, 'x' | 'y' | 'commands'> {
    const { holesX, holesY, commands, holeCount } = this;
    return {
      x: holesX.subarray(0, holeCount),
      y: holesY.subarray(0, holeCount),
      commands: commands.subarray(0, holeCount),
    };
  }

  private startRun(index: number): void {
    if (this.pending === Command.ColourChange && this.blockSlots.push(this.slot) > MAX_BLOCKS) {
      throw unreadable(`it has more than ${MAX_BLOCKS} colour blocks`);
    }
    this.commands[index] = this.pending;
    this.pending = Command.Stitch;
    this.jumpsInARow = 0;
  }
}
