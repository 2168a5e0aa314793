import { pointOfPlace, type SewnElement } from '@embroidery/engine/design';
import type { ShownPart } from '@embroidery/engine/jobs';
import { areaOfRings, centreOf, distanceToRings, type Point } from '@embroidery/engine/lib';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { isDarkCloth } from '@/components/stitches/cloth-colours';
import { ringsPathData } from '@/components/stitches/path-data';
import type { PreviewFrame } from '@/components/stitches/stitch-preview';
import palettes from '@/constants/palette.json';

const FINGER_POINTS = 14;
const RING_MARGIN_POINTS = 6;

interface Props {
  frame: PreviewFrame;
  sewn: SewnElement;
  /** Shown faintly. */
  leftOut: ShownPart[];
  onBringBack: (part: ShownPart) => void;
}

/** Above the stitches: a ring round each place that a note is about, and the Parts that were left out. */
export function PreviewMarks({ frame, sewn, leftOut, onBringBack }: Props): ReactElement {
  const { width, height, pointsPerMm, clothRgb } = frame;
  const pointMm = 1 / pointsPerMm;
  const { ink, notice, page } = isDarkCloth(clothRgb) ? palettes.dark : palettes.light;
  const paths = useMemo(() => leftOut.map(({ outlineMm }) => ringsPathData(outlineMm!)), [leftOut]);

  function tap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const point: Point = { x: (locationX - width / 2) * pointMm, y: (locationY - height / 2) * pointMm };
    const [smallest] = leftOut
      .filter(({ outlineMm }) => distanceToRings(outlineMm!, point) <= FINGER_POINTS * pointMm)
      .sort((one, other) => areaOfRings(one.outlineMm!) - areaOfRings(other.outlineMm!));
    if (smallest) onBringBack(smallest);
  }

  return (
    <View
      testID="preview-marks"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => leftOut.length > 0}
      onResponderRelease={tap}
    >
      <Svg width={width} height={height} pointerEvents="none">
        <G transform={`translate(${width / 2} ${height / 2}) scale(${pointsPerMm})`}>
          {leftOut.map(({ target }, index) => (
            <Path
              key={index}
              d={paths[index]}
              fill={target.rgb}
              fillOpacity={0.35}
              fillRule="evenodd"
              stroke={ink}
              strokeWidth={pointMm}
              strokeDasharray={[3 * pointMm, 2 * pointMm]}
            />
          ))}
          {sewn.notes.map(({ around }, index) => {
            if (!around) return null;
            const centre = pointOfPlace(centreOf(around), sewn.frameMm);
            const corner = pointOfPlace({ x: around.maxX, y: around.maxY }, sewn.frameMm);
            const radius = (mm: number): number => 1.2 * Math.abs(mm) + RING_MARGIN_POINTS * pointMm;
            const [rx, ry] = [radius(corner.x - centre.x), radius(corner.y - centre.y)];
            const ring = { cx: centre.x, cy: centre.y, rx, ry, fill: 'none' };
            return (
              <G key={index}>
                <Ellipse {...ring} stroke={page} strokeWidth={6 * pointMm} />
                <Ellipse {...ring} stroke={notice} strokeWidth={2.5 * pointMm} />
              </G>
            );
          })}
        </G>
      </Svg>
    </View>
  );
}
