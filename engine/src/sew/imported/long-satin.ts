import { Command, UNITS_PER_MM, type Pattern } from '../../design/pattern';
import { LONGEST_STITCH_MM } from '../../stitches/needle';
import { OPEN_SPACING_MM } from './row-spacing';

/** Satin too wide for one record is stored as jumps. This gives the commands with those as the stitches they are. */
export function withLongSatinSewn({ x, y, commands }: Pattern): Uint8Array {
  const apartMm = (one: number, other: number): number =>
    Math.hypot(x[one] - x[other], y[one] - y[other]) / UNITS_PER_MM;
  const isUncut = (i: number): boolean => commands[i] <= Command.Jump;
  const sewn = commands.slice();
  for (let i = commands.indexOf(Command.Jump); i >= 0; i = commands.indexOf(Command.Jump, i + 1)) {
    const isBetweenRows =
      isUncut(i - 1) && isUncut(i + 1) && Math.max(apartMm(i - 2, i), apartMm(i - 1, i + 1)) <= OPEN_SPACING_MM;
    if (isBetweenRows && apartMm(i - 1, i) > LONGEST_STITCH_MM) sewn[i] = Command.Stitch;
  }
  return sewn;
}
