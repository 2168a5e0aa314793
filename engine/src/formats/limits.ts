import { colourBlocks, MAX_STITCHES, patternBounds, UNITS_PER_MM, type Pattern } from '../design/pattern';
import type { Bounds } from '../lib/geometry/bounds';
import type { MachineFormat } from './machine-format';
import { unreadable } from './reading/unreadable';

export const MAX_FILE_BYTES = 32 * 1024 * 1024;
/** No frame is this large, so a design past it is a damaged file. It also keeps positions within 16 bits. */
export const MAX_DESIGN_MM = 2000;

/** Lets a caller refuse an oversized file before loading it. */
export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) throw unreadable(`it is larger than ${MAX_FILE_BYTES / 2 ** 20} MB`);
}

export interface ExceededLimit {
  /** True where the format cannot hold the design, so that encoding is refused; otherwise some machines may balk. */
  preventsExport: boolean;
  message: string;
}

interface Measures {
  stitches: number;
  blocks: number;
  colours: number;
  longestSideMm: number;
}

interface Limit {
  measure: keyof Measures;
  most: number;
  /** For a limit of some machines, what they do past it. Absent for a limit of the format itself. */
  risk?: string;
}

const COMMON_LIMITS: Limit[] = [
  { measure: 'stitches', most: MAX_STITCHES },
  { measure: 'longestSideMm', most: MAX_DESIGN_MM },
];

const FORMAT_LIMITS: Record<MachineFormat, Limit[]> = {
  PES: [
    { measure: 'blocks', most: 255 },
    { measure: 'blocks', most: 127, risk: 'Some Brother machines refuse' },
    { measure: 'stitches', most: 500_000, risk: 'Most Brother machines refuse' },
    { measure: 'stitches', most: 100_000, risk: 'Small Brother machines may refuse' },
  ],
  JEF: [
    { measure: 'stitches', most: 200_000, risk: 'Most Janome machines refuse' },
    { measure: 'stitches', most: 100_000, risk: 'Older Janome machines may refuse' },
    { measure: 'longestSideMm', most: 200, risk: 'Export DST as well, since a Janome may not list a JEF of' },
  ],
  EXP: [{ measure: 'blocks', most: 65_535 }],
  VP3: [{ measure: 'blocks', most: 255 }],
  XXX: [
    { measure: 'blocks', most: 21, risk: 'Singer machines may refuse' },
    { measure: 'blocks', most: 15, risk: 'Older Singer machines may not sew' },
  ],
  ZHS: [
    { measure: 'blocks', most: 255 },
    { measure: 'colours', most: 62 },
  ],
  DST: [{ measure: 'blocks', most: 1000 }],
};

const NOUNS: Record<keyof Measures, string> = {
  stitches: 'stitches',
  blocks: 'colour blocks',
  colours: 'colours',
  longestSideMm: 'mm',
};

export function grouped(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

function measuresOf(pattern: Pattern, { minX, minY, maxX, maxY }: Bounds): Measures {
  return {
    stitches: pattern.x.length,
    blocks: pattern.blockThreads.length,
    colours: new Set(colourBlocks(pattern).map(({ thread }) => thread.rgb)).size,
    longestSideMm: Math.ceil(Math.max(maxX - minX, maxY - minY) / UNITS_PER_MM),
  };
}

/** The format's limits that a design is past: the gravest for each measure, those that prevent export first. */
export function exceededLimits(
  pattern: Pattern,
  format: MachineFormat,
  bounds = patternBounds(pattern),
): ExceededLimit[] {
  if (pattern.x.length === 0) return [{ preventsExport: true, message: 'This design has no stitches.' }];
  const measures = measuresOf(pattern, bounds);
  return [...COMMON_LIMITS, ...FORMAT_LIMITS[format]]
    .filter(({ measure, most }) => measures[measure] > most)
    .filter((limit, _, exceeded) => limit === exceeded.find(({ measure }) => measure === limit.measure))
    .map(({ measure, most, risk }) => ({
      preventsExport: !risk,
      message:
        `${risk ?? `${format} cannot hold`} more than ${grouped(most)} ${NOUNS[measure]}. ` +
        `This design has ${grouped(measures[measure])}.`,
    }));
}
