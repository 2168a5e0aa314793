import type { HoopField } from '../model/hoop';
import { patternBounds, UNITS_PER_MM, type Pattern } from '../model/pattern';
import type { MachineFormat } from './machine-format';

export interface FileOffset {
  /** The centre of the stitches' extents from the hoop's centre, y down. */
  offsetMm: { x: number; y: number };
  /** False where the file is written centred instead, because a machine would refuse or hide it. */
  keepsOffset: boolean;
}

function liesInHoop(pattern: Pattern, hoop: HoopField): boolean {
  const halfWidth = (hoop.stitchWMm * UNITS_PER_MM) / 2;
  const halfHeight = (hoop.stitchHMm * UNITS_PER_MM) / 2;
  const { x, y } = pattern;
  for (let i = 0, isRect = hoop.shape === 'rect'; i < x.length; i++) {
    const across = x[i] / halfWidth;
    const down = y[i] / halfHeight;
    if (isRect ? across * across > 1 || down * down > 1 : across * across + down * down > 1) return false;
  }
  return true;
}

/** Where a placed design lies in its hoop, and whether a file of this format can say so. */
export function fileOffset(placed: Pattern, format: MachineFormat, hoop?: HoopField): FileOffset {
  if (!hoop) return { offsetMm: { x: 0, y: 0 }, keepsOffset: false };
  const { minX, minY, maxX, maxY } = patternBounds(placed);
  // Half a unit is the nearest that a design of odd size comes to centred, and is no offset.
  const middleMm = (least: number, most: number): number => (((least + most) / 2) | 0) / UNITS_PER_MM;
  const startsAtHoopCentre = format === 'JEF' ? typeof hoop.jefHoopCode === 'number' : format !== 'PES';
  return {
    offsetMm: { x: middleMm(minX, maxX), y: middleMm(minY, maxY) },
    keepsOffset: startsAtHoopCentre && liesInHoop(placed, hoop),
  };
}
