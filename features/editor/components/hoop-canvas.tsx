import { allFit, groupBox } from '@embroidery/engine/design';
import type { SkSize } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { PictureCanvas } from '@/components/stitches/picture-canvas';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { setIfChanged } from '@/utils/set-if-changed';
import { describePose } from '../describe-pose';
import { heldGroup } from '../gestures/move-design';
import { useCamera } from '../hooks/use-camera';
import { useCanvasGesture } from '../hooks/use-canvas-gesture';
import type { Correcting } from '../hooks/use-correcting';
import { useGestureEnds } from '../hooks/use-gesture-ends';
import { useLiveFrame } from '../hooks/use-live-frame';
import { useScene } from '../hooks/use-scene';
import { useScenePicture } from '../hooks/use-scene-picture';
import type { TravelMarks } from '../scene/travel-marks';
import { useBoxes, useEditor, useSelection, useStitched } from '../stores/session-context';
import { CanvasNotice } from './canvas-notice';
import { CanvasTools, type ViewChoices } from './canvas-tools';
import { SizeLabel } from './size-label';

const FIRST_CHOICES: ViewChoices = { mode: '2D', showsTravel: false };
/** The eye's distance, in lengths of the canvas. It keeps the horizon out of view at the steepest tilt. */
const EYE_DISTANCE = 1.7;
const GUTTER = 16;
const TOOLS_HEIGHT = 70;
const FIRST_FOOT_HEIGHT = 62;
/** With less room than this, the tools and the label give theirs to the hoop. */
const LEAST_ROOM_FOR_TOOLS = 300;
const BARE_MARGINS = { top: 8, foot: 24 };

interface Props {
  size: SkSize;
  /** How much of the height the sheet leaves in view. */
  roomHeight: number;
  showsNotice: boolean;
  correcting: Correcting;
  sewnShare: SharedValue<number>;
}

function Hint({ children }: { children: string }): ReactElement {
  return (
    <View pointerEvents="none" className="self-center rounded-full bg-sheet px-3 py-1">
      <Text variant="hint">{children}</Text>
    </View>
  );
}

function legendOf({ jumpCount, trimCount }: TravelMarks): string {
  return `${formatCount(jumpCount, 'jump')} (dashed) · ${formatCount(trimCount, 'trim')} (dots)`;
}

export function HoopCanvas({ size, roomHeight, showsNotice, correcting, sewnShare }: Props): ReactElement {
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [footHeight, setFootHeight] = useState(FIRST_FOOT_HEIGHT);
  const { tool } = correcting;
  const mode = tool === 'place' ? choices.mode : '2D';
  const hoop = useEditor((state) => state.project.design.hoop);
  const isStitching = useEditor((state) => state.isBusy);
  const all = useStitched();
  const selection = useSelection();
  const [boxes, selectedBoxes] = [useBoxes(all), useBoxes(selection)];
  const whole = useMemo(() => groupBox(boxes), [boxes]);
  const held = useMemo(() => heldGroup(selection, all, hoop), [selection, all, hoop]);
  const { extent } = useMemo(() => groupBox(selectedBoxes), [selectedBoxes]);
  const { ends, restCount } = useGestureEnds(correcting);
  const live = useLiveFrame(all, held.pose, correcting.handle, restCount);

  const hasTools = roomHeight >= LEAST_ROOM_FOR_TOOLS;
  const { top, foot } = hasTools ? { top: TOOLS_HEIGHT, foot: footHeight } : BARE_MARGINS;
  const window = {
    x: GUTTER,
    y: top,
    width: size.width - 2 * GUTTER,
    height: Math.max(GUTTER, roomHeight - top - foot),
  };
  const view = useCamera({ hoop, ...whole }, mode, window, tool !== 'place');
  const gesture = useCanvasGesture({ mode, tool, held, live, view, ends });
  const eyePoints = EYE_DISTANCE * Math.max(size.width, size.height);
  const { scene, marks, status } = useScene({ mode, showsTravel: choices.showsTravel, correcting, eyePoints });
  const picture = useScenePicture(scene, { ...live, camera: view.camera, sewnShare });
  const isBusy = isStitching || status === 'drawing';
  // The pen's line stays until its stitches are there to take its place.
  useEffect(() => {
    if (!isBusy) setIfChanged(live.stroke, []);
  }, [isBusy, live, restCount]);

  const where = allFit(boxes, hoop) ? 'inside' : 'outside';
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`Design, ${describePose(whole.extent, whole.pose)}, ${where} the stitchable area`}
          aria-busy={isBusy}
          accessibilityHint="Move, turn and resize it with the fields below"
          style={StyleSheet.absoluteFill}
        >
          <PictureCanvas picture={picture} />
        </View>
      </GestureDetector>
      {hasTools && (
        <View pointerEvents="box-none" className="justify-between px-3 pt-3" style={{ height: roomHeight }}>
          <CanvasTools choices={choices} view={view} isPlacing={tool === 'place'} onChange={setChoices} />
          <View
            pointerEvents="box-none"
            className="w-full max-w-xl gap-2 self-center pb-6 pt-2"
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFootHeight(layout.height)}
          >
            {status === 'failed' && <Hint>The stitches could not be drawn</Hint>}
            {mode === '2D' && tool === 'place' && view.isZoomedIn && <Hint>Zoom out to move the design</Hint>}
            {marks && <Hint>{legendOf(marks)}</Hint>}
            {tool === 'place' && <SizeLabel extent={extent} pose={live.pose} />}
            {showsNotice && <CanvasNotice />}
          </View>
        </View>
      )}
    </>
  );
}
