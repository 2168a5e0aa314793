import type { HoopField } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const SIDE_PX = 32;

/** A hoop's shape and proportions, at the size of an icon. */
export function HoopOutline({ hoop }: { hoop: HoopField }): ReactElement {
  const pxPerMm = (SIDE_PX - 4) / Math.max(hoop.stitchWMm, hoop.stitchHMm);
  const width = hoop.stitchWMm * pxPerMm;
  const height = hoop.stitchHMm * pxPerMm;
  const corners = hoop.shape === 'rect' ? { rx: 3, ry: 3 } : { rx: width / 2, ry: height / 2 };
  const box = { x: (SIDE_PX - width) / 2, y: (SIDE_PX - height) / 2, width, height };
  return (
    <Svg aria-hidden width={SIDE_PX} height={SIDE_PX}>
      <Rect {...box} {...corners} fill="none" stroke={usePalette().muted} strokeWidth={2} />
    </Svg>
  );
}
