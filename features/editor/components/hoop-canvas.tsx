import type { DesignExtent } from '@embroidery/engine/model/design-box';
import { fitsHoop } from '@embroidery/engine/placement/fit';
import { Canvas, Picture, Skia, type SkSize } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { describePose } from '../describe-pose';
import { drawScene } from '../drawing/draw-scene';
import type { TravelMarks } from '../drawing/travel-marks';
import { useCamera } from '../hooks/use-camera';
import { useCanvasGesture } from '../hooks/use-canvas-gesture';
import { useScene } from '../hooks/use-scene';
import { useEdit, useEditor } from '../stores/session-context';
import type { Tilt, ViewMode } from '../types';
import { CanvasNotice } from './canvas-notice';
import { CanvasTools } from './canvas-tools';
import { SizeLabel } from './size-label';

const FIRST_TILT: Tilt = { x: 0, y: -10 };
/** The eye's distance, in lengths of the canvas. It keeps the horizon out of view at the steepest tilt. */
const EYE_DISTANCE = 1.7;
const GUTTER = 16;
const TOOLS_HEIGHT = 70;
const SIZE_LABEL_HEIGHT = 62;
const LEAST_WINDOW_HEIGHT = 110;

interface Props {
  size: SkSize;
  /** How much of the height the sheet leaves in view. */
  roomHeight: number;
  extent: DesignExtent;
  sewnShare: SharedValue<number>;
}

function hintFor(mode: ViewMode, isZoomedIn: boolean, marks?: TravelMarks): string | undefined {
  if (marks) return `${formatCount(marks.jumpCount, 'jump')} (dashed) · ${formatCount(marks.trimCount, 'trim')} (dots)`;
  return mode === '2D' && isZoomedIn ? 'Zoom out to move the design' : undefined;
}

export function HoopCanvas({ size, roomHeight, extent, sewnShare }: Props): ReactElement {
  const [mode, setMode] = useState<ViewMode>('2D');
  const [showsTravel, setShowsTravel] = useState(false);
  const [noticeHeight, setNoticeHeight] = useState(0);
  const hoop = useEditor((state) => state.project.placement.hoop);
  const change = useEditor((state) => state.change);
  const isStitching = useEditor((state) => state.progress !== undefined);
  const { xMm, yMm, angleDeg, scalePct } = useEdit();
  const placed = useMemo(() => ({ xMm, yMm, angleDeg, scalePct }), [xMm, yMm, angleDeg, scalePct]);

  const pose = useSharedValue(placed);
  const tilt = useSharedValue(FIRST_TILT);
  useEffect(() => pose.set(placed), [pose, placed]);

  const windowHeight = Math.max(LEAST_WINDOW_HEIGHT, roomHeight - TOOLS_HEIGHT - SIZE_LABEL_HEIGHT - noticeHeight);
  const window = { x: GUTTER, y: TOOLS_HEIGHT, width: size.width - 2 * GUTTER, height: windowHeight };
  const view = useCamera({ hoop, extent, pose: placed }, mode, window);
  const gesture = useCanvasGesture({ mode, hoop, pose, tilt, view, onPlace: change });
  const eyePoints = EYE_DISTANCE * Math.max(size.width, size.height);
  const { scene, marks, status } = useScene({ mode, showsTravel, extent, eyePoints });

  const { camera } = view;
  const picture = useDerivedValue(() => {
    const recorder = Skia.PictureRecorder();
    const frame = { pose: pose.get(), camera: camera.get(), tilt: tilt.get(), sewnShare: sewnShare.get() };
    drawScene(recorder.beginRecording(), scene, frame);
    const recorded = recorder.finishRecordingAsPicture();
    recorder.dispose();
    return recorded;
  });

  const hint = status === 'failed' ? 'The stitches could not be drawn' : hintFor(mode, view.isZoomedIn, marks);
  const where = fitsHoop(extent, placed, hoop) ? 'inside' : 'outside';
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Design, ${describePose(extent, placed)}, ${where} the stitchable area`}
          aria-busy={isStitching || status === 'drawing'}
          accessibilityHint="Move, turn and resize it with the fields below"
          style={StyleSheet.absoluteFill}
        >
          <Canvas style={size}>
            <Picture picture={picture} />
          </Canvas>
        </View>
      </GestureDetector>
      <View pointerEvents="box-none" className="gap-2 px-3 pb-6 pt-3" style={{ height: roomHeight }}>
        <CanvasTools
          mode={mode}
          showsTravel={showsTravel}
          view={view}
          onModeChange={setMode}
          onTravelChange={setShowsTravel}
        />
        <View pointerEvents="none" className="flex-1 items-center justify-end">
          {hint && (
            <View className="rounded-full bg-sheet px-3 py-1">
              <Text variant="hint">{hint}</Text>
            </View>
          )}
        </View>
        <SizeLabel extent={extent} pose={pose} />
        <View
          className="w-full max-w-md self-center"
          onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
        >
          <CanvasNotice extent={extent} />
        </View>
      </View>
    </>
  );
}
