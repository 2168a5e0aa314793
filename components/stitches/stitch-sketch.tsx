import { colourBlocks, Command, patternBounds, UNITS_PER_MM, type Pattern } from '@embroidery/engine/design';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { defaultClothColour } from './cloth-colours';

const THREAD_UNITS = 0.45 * UNITS_PER_MM;
const DESIGN_SHARE = 0.9;

interface Props {
  pattern: Pattern;
  sidePx: number;
  clothRgb?: string;
}

function pathData({ x, y, commands }: Pattern, start: number, end: number): string {
  let data = '';
  for (let i = start; i < end; i++) data += `${commands[i] === Command.Stitch ? ' ' : 'M'}${x[i]} ${y[i]}`;
  return data;
}

/** A small square picture of a pattern in flat lines. Unlike a Skia canvas it takes no GPU context, so many can show at once. */
export const StitchSketch = memo(function StitchSketch({ pattern, sidePx, clothRgb }: Props): ReactElement {
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  const side = Math.max(maxX - minX, maxY - minY) / DESIGN_SHARE;
  const [x, y] = [(minX + maxX - side) / 2, (minY + maxY - side) / 2];
  const strokeWidth = Math.max(THREAD_UNITS, side / sidePx / 2);
  return (
    <Svg width={sidePx} height={sidePx} viewBox={`${x} ${y} ${side} ${side}`}>
      <Rect x={x} y={y} width={side} height={side} fill={clothRgb ?? defaultClothColour(pattern, 'woven')} />
      {colourBlocks(pattern).map(({ thread, start, end }) => (
        <Path
          key={start}
          d={pathData(pattern, start, end)}
          fill="none"
          stroke={thread.rgb}
          strokeWidth={strokeWidth}
          strokeLinejoin="bevel"
        />
      ))}
    </Svg>
  );
});
