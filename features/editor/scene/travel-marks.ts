import { Command, UNITS_PER_MM, type Pattern } from '@embroidery/engine/design';

/** SVG path data in millimetres: a line for each jump, and a dot at both ends of each trim inside a colour. */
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
    if (command === Command.Jump) {
      marks.jumps += `M${at(hole - 1)}L${at(hole)}`;
      marks.jumpCount++;
    } else if (command === Command.Trim) {
      marks.cuts += `M${at(hole - 1)}h0.001M${at(hole)}h0.001`;
      marks.trimCount++;
    }
  }
  return marks;
}
