import { fitsHoop, type DesignExtent } from '@embroidery/engine/design';
import { Canvas, Picture, type SkSize } from '@shopify/react-native-skia';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { SHADER_COLOUR_SPACE } from '@/components/stitches/colour-space';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { describePose } from '../describe-pose';
import type { TravelMarks } from '../drawing/travel-marks';
import { useCamera } from '../hooks/use-camera';
import { useCanvasGesture } from '../hooks/use-canvas-gesture';
import { useScene } from '../hooks/use-scene';
import { useScenePicture } from '../hooks/use-scene-picture';
import { useEdit, useEditor } from '../stores/session-context';
import type { Tilt } from '../types';
import { CanvasNotice } from './canvas-notice';
import { CanvasTools, type ViewChoices } from './canvas-tools';
import { ClothColourPicker } from './cloth-colour-picker';
import { SizeLabel } from './size-label';

const FIRST_CHOICES: ViewChoices = { mode: '2D', showsTravel: false, showsClothColours: false };
const FIRST_TILT: Tilt = { x: 0, y: -10 };
/** The eye's distance, in lengths of the canvas. It keeps the horizon out of view at the steepest tilt. */
const EYE_DISTANCE = 1.7;
const GUTTER = 16;
const TOOLS_HEIGHT = 70;
const FIRST_FOOT_HEIGHT = 62;
const LEAST_WINDOW_HEIGHT = 110;

interface Props {
  size: SkSize;
  /** How much of the height the sheet leaves in view. */
  roomHeight: number;
  extent: DesignExtent;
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

export function HoopCanvas({ size, roomHeight, extent, sewnShare }: Props): ReactElement {
  const [choices, setChoices] = useState(FIRST_CHOICES);
  const [footHeight, setFootHeight] = useState(FIRST_FOOT_HEIGHT);
  const { mode, showsTravel } = choices;
  const hoop = useEditor((state) => state.project.placement.hoop);
  const change = useEditor((state) => state.change);
  const isStitching = useEditor((state) => state.progress !== undefined);
  const { xMm, yMm, angleDeg, scalePct } = useEdit();
  const placed = useMemo(() => ({ xMm, yMm, angleDeg, scalePct }), [xMm, yMm, angleDeg, scalePct]);

  const pose = useSharedValue(placed);
  const tilt = useSharedValue(FIRST_TILT);
  useEffect(() => pose.set(placed), [pose, placed]);

  const windowHeight = Math.max(LEAST_WINDOW_HEIGHT, roomHeight - TOOLS_HEIGHT - footHeight);
  const window = { x: GUTTER, y: TOOLS_HEIGHT, width: size.width - 2 * GUTTER, height: windowHeight };
  const view = useCamera({ hoop, extent, pose: placed }, mode, window);
  const gesture = useCanvasGesture({ mode, hoop, pose, tilt, view, onPlace: change });
  const eyePoints = EYE_DISTANCE * Math.max(size.width, size.height);
  const { scene, marks, status } = useScene({ mode, showsTravel, extent, eyePoints });
  const picture = useScenePicture(scene, { pose, camera: view.camera, tilt, sewnShare });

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
          <Canvas colorSpace={SHADER_COLOUR_SPACE} style={size}>
            <Picture picture={picture} />
          </Canvas>
        </View>
      </GestureDetector>
      <View pointerEvents="box-none" className="justify-between px-3 pt-3" style={{ height: roomHeight }}>
        <CanvasTools choices={choices} view={view} onChange={setChoices} />
        <View
          pointerEvents="box-none"
          className="w-full max-w-xl gap-2 self-center pb-6 pt-2"
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setFootHeight(layout.height)}
        >
          {status === 'failed' && <Hint>The stitches could not be drawn</Hint>}
          {mode === '2D' && view.isZoomedIn && <Hint>Zoom out to move the design</Hint>}
          {marks && <Hint>{legendOf(marks)}</Hint>}
          <SizeLabel extent={extent} pose={pose} />
          {choices.showsClothColours && <ClothColourPicker />}
          <CanvasNotice extent={extent} />
        </View>
      </View>
    </>
  );
}
