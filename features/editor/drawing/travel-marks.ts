import { Command, UNITS_PER_MM, type Pattern } from '@embroidery/engine/model/pattern';

/** SVG path data in millimetres: a line for each jump or trim inside a colour, and a dot where the thread is cut. */
export interface TravelMarks {
  jumps: string;
  cuts: string;
  jumpCount: number;
  trimCount: number;
}

export function travelMarks({ x, y, commands }: Pattern): TravelMarks {
  const at = (hole: number): string => `${x[hole] / UNITS_PER_MM} ${y[hole] / UNITS_PER_MM}`;
  const marks = { jumps: '', cuts: '', jumpCount: 0, trimCount: 0 };
  for (let hole = 1; hole < commands.length; hole++) {
    const command = commands[hole];
    if (command !== Command.Jump && command !== Command.Trim) continue;
    marks.jumps += `M${at(hole - 1)}L${at(hole)}`;
    if (command === Command.Jump) {
      marks.jumpCount++;
    } else {
      marks.cuts += `M${at(hole - 1)}h0.001`;
      marks.trimCount++;
    }
  }
  return marks;
}
