import { designSizeMm, type DesignExtent, type Pose } from '@embroidery/engine/design';
import { formatDecimal, formatSizeMm } from '@/utils/format';

/** The design's size, then its scale and angle where they have been changed. */
export function describePose(extent: DesignExtent, { scalePct, angleDeg }: Pose): string {
  'worklet';
  const { widthMm, heightMm } = designSizeMm(extent, scalePct);
  const scale = scalePct === 100 ? '' : ` · ${Math.round(scalePct)}%`;
  const angle = angleDeg === 0 ? '' : ` · ${formatDecimal(angleDeg)}°`;
  return formatSizeMm(widthMm, heightMm) + scale + angle;
}
