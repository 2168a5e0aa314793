import type { SubjectEdits } from '@embroidery/engine/jobs';
import type { Point } from '@embroidery/engine/lib';
import type { SkRect } from '@shopify/react-native-skia';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { dragCrop, WHOLE_PICTURE } from '../crop-drag';
import { rectInFrame } from './source-canvas';

export interface Tool {
  kind: 'tap' | 'brush' | 'crop';
  keep: boolean;
  brushRadiusPx: number;
}

interface Props {
  frame: SkRect;
  tool: Tool;
  edits: SubjectEdits;
  onEdit: (edits: SubjectEdits) => void;
}

const GRIP_REACH_PX = 32;
const TAP_SLOP_PX = 12;

function afterTouch({ frame, tool, edits }: Props, touchesPx: Point[]): SubjectEdits {
  const points = touchesPx.map(({ x, y }) => ({ x: (x - frame.x) / frame.width, y: (y - frame.y) / frame.height }));
  const [first] = points;
  if (tool.kind === 'crop') {
    const reach = { x: GRIP_REACH_PX / frame.width, y: GRIP_REACH_PX / frame.height };
    return { ...edits, crop: dragCrop(edits.crop ?? WHOLE_PICTURE, first, points[points.length - 1], reach) };
  }
  const { keep } = tool;
  const touchUps = edits.touchUps ?? [];
  if (tool.kind === 'brush') {
    const radius = tool.brushRadiusPx / Math.max(frame.width, frame.height);
    return { ...edits, touchUps: [...touchUps, { kind: 'brush', keep, points, radius }] };
  }
  const isOnPicture = Math.min(first.x, first.y) >= 0 && Math.max(first.x, first.y) < 1;
  const isStill = touchesPx.every(({ x, y }) => Math.hypot(x - touchesPx[0].x, y - touchesPx[0].y) < TAP_SLOP_PX);
  return isOnPicture && isStill ? { ...edits, touchUps: [...touchUps, { kind: 'tap', keep, point: first }] } : edits;
}

function CropFrame({ x, y, width, height }: SkRect): ReactElement {
  const { ink, page } = usePalette();
  return (
    <>
      <Rect {...{ x, y, width, height }} fill="none" stroke={page} strokeWidth={4} />
      <Rect {...{ x, y, width, height }} fill="none" stroke={ink} strokeWidth={2} />
      {[0, 1, 2, 3].map((corner) => (
        <Circle
          key={corner}
          cx={x + (corner & 1) * width}
          cy={y + (corner >> 1) * height}
          r={9}
          fill={ink}
          stroke={page}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

/** Takes one finger's touch over the picture, shows it while it lasts, and reports the edit that it makes. */
export function TouchUpLayer(props: Props): ReactElement {
  const { frame, tool, edits, onEdit } = props;
  const palette = usePalette();
  const [touchesPx, setTouchesPx] = useState<Point[]>([]);
  const corner = useRef<Point>({ x: 0, y: 0 });
  const isTouching = touchesPx.length > 0;
  const crop = (isTouching ? afterTouch(props, touchesPx) : edits).crop ?? WHOLE_PICTURE;

  // Android measures `locationX` from whichever view is under the finger, so it jumps when a stroke leaves this one.
  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const touch = { x: pageX - corner.current.x, y: pageY - corner.current.y };
    setTouchesPx((before) => [...before, touch]);
  }

  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    follow(event);
  }

  function release(): void {
    setTouchesPx([]);
    if (isTouching) onEdit(afterTouch(props, touchesPx));
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      className="web:touch-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={() => setTouchesPx([])}
    >
      <Svg width="100%" height="100%" pointerEvents="none">
        {tool.kind === 'crop' && <CropFrame {...rectInFrame(crop, frame)} />}
        {tool.kind === 'brush' && isTouching && (
          <Polyline
            points={[touchesPx[0], ...touchesPx].map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={tool.keep ? palette.ink : palette.muted}
            strokeOpacity={0.7}
            strokeWidth={2 * tool.brushRadiusPx}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
