import type { HoopField } from '../design/design';
import { hoopReach } from '../design/fit';
import { patternBounds, UNITS_PER_MM, type Pattern } from '../design/pattern';
import type { Bounds } from '../lib/geometry/bounds';
import type { MachineFormat } from './machine-format';

export interface FileOffset {
  /** The centre of the stitches' extents from the hoop's centre, y down. */
  offsetMm: { x: number; y: number };
  /** False where the file is written centred instead, because a machine would refuse or hide it. */
  keepsOffset: boolean;
}

export function liesInHoop({ x, y }: Pattern, { minX, minY, maxX, maxY }: Bounds, hoop: HoopField): boolean {
  const holds = (xUnits: number, yUnits: number): boolean =>
    hoopReach(xUnits / UNITS_PER_MM, yUnits / UNITS_PER_MM, hoop) <= 1;
  if (holds(Math.max(-minX, maxX), Math.max(-minY, maxY))) return true;
  // A turned design can lie inside an oval although the box around it does not.
  return hoop.shape !== 'rect' && x.every((holeX, i) => holds(holeX, y[i]));
}

/** Where a placed design lies in its hoop, and whether a file of this format can say so. */
export function fileOffset(
  placed: Pattern,
  format: MachineFormat,
  hoop?: HoopField,
  bounds = patternBounds(placed),
): FileOffset {
  if (!hoop) return { offsetMm: { x: 0, y: 0 }, keepsOffset: false };
  const { minX, minY, maxX, maxY } = bounds;
  // Half a unit is the nearest that a design of odd size comes to centred, and is no offset.
  const middleMm = (least: number, most: number): number => (((least + most) / 2) | 0) / UNITS_PER_MM;
  const startsAtHoopCentre = format === 'JEF' ? typeof hoop.jefHoopCode === 'number' : format !== 'PES';
  return {
    offsetMm: { x: middleMm(minX, maxX), y: middleMm(minY, maxY) },
    keepsOffset: startsAtHoopCentre && liesInHoop(placed, bounds, hoop),
  };
}
