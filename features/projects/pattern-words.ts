import { patternBounds, patternFacts, UNITS_PER_MM, type Pattern } from '@embroidery/engine/design';
import { formatCount, formatSizeMm } from '@/utils/format';

export function describeStitchCounts(pattern: Pattern): string {
  const { stitchCount, colourCount } = patternFacts(pattern);
  return `${formatCount(stitchCount, 'stitch', 'stitches')} · ${formatCount(colourCount, 'colour')}`;
}

export function describeStitchedSize(pattern: Pattern): string {
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  return formatSizeMm((maxX - minX) / UNITS_PER_MM, (maxY - minY) / UNITS_PER_MM);
}
