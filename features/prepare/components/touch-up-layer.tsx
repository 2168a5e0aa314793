import { WHOLE_SOURCE } from '@embroidery/engine/design';
import type { Point } from '@embroidery/engine/lib';
import type { SkRect } from '@shopify/react-native-skia';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { pinchedZoom, type Zoom } from '../picture-zoom';
import { touchChange, type Tool } from '../touch-tools';
import type { Framing } from '../types';
import { rectInFrame } from './source-canvas';

interface Props {
  frame: SkRect;
  zoom: Zoom;
  tool: Tool;
  framing: Framing;
  onEdit: (change: Framing) => void;
  onZoom: (zoom: Zoom) => void;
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

function EyeMarker({ x, y }: Point): ReactElement {
  const { ink, page } = usePalette();
  return (
    <G fill="none">
      <Circle cx={x} cy={y} r={11} stroke={page} strokeWidth={5} />
      <Circle cx={x} cy={y} r={11} stroke={ink} strokeWidth={2} />
    </G>
  );
}

/** Takes the touches over the picture. One finger edits, and is shown while it lasts; two zoom and pan. */
export function TouchUpLayer({ frame, zoom, tool, framing, onEdit, onZoom }: Props): ReactElement {
  const palette = usePalette();
  const [touchesPx, setTouchesPx] = useState<Point[]>([]);
  const corner = useRef<Point>({ x: 0, y: 0 });
  // Once a second finger has come down, nothing is painted until all have left.
  const pinch = useRef<{ start?: { zoom: Zoom; frame: SkRect; fingers: Point[] } }>(undefined);
  const isTouching = touchesPx.length > 0;
  const change = isTouching ? touchChange(tool, framing, frame, touchesPx) : undefined;
  const { crop = WHOLE_SOURCE, eyes = [] } = { ...framing, ...change };

  // Android measures `locationX` from whichever view is under the finger, so it jumps when a stroke leaves this one.
  function follow({ nativeEvent }: GestureResponderEvent): void {
    const fingers = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - corner.current.x,
      y: pageY - corner.current.y,
    }));
    if (fingers.length > 1) {
      const start = pinch.current?.start ?? { zoom, frame, fingers };
      pinch.current = { start };
      setTouchesPx([]);
      onZoom(pinchedZoom(start.zoom, start.frame, start.fingers, fingers));
    } else if (pinch.current) pinch.current = {};
    else setTouchesPx((before) => [...before, ...fingers]);
  }

  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    pinch.current = undefined;
    follow(event);
  }

  function release(): void {
    setTouchesPx([]);
    if (change) onEdit(change);
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      className="web:touch-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderStart={(event) => event.nativeEvent.touches.length > 1 && follow(event)}
      onResponderMove={follow}
      onResponderRelease={release}
      onResponderTerminate={() => setTouchesPx([])}
    >
      <Svg width="100%" height="100%" pointerEvents="none">
        {tool.kind === 'crop' && <CropFrame {...rectInFrame(crop, frame)} />}
        {tool.kind === 'eyes' &&
          eyes.map(({ x, y }, index) => (
            <EyeMarker key={index} x={frame.x + x * frame.width} y={frame.y + y * frame.height} />
          ))}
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
