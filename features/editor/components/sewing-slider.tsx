import { colourBlocks, type Pattern } from '@embroidery/engine/design';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '@/hooks/use-palette';
import { clamp } from '@/utils/clamp';

const THUMB = 22;
const SPOKEN_STEP = 0.05;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  pattern: Pattern;
  sewnShare: SharedValue<number>;
  /** Where the slider last came to rest. */
  restingShare: number;
  onRest: (share: number) => void;
}

/** A slider whose track is the threads in sewing order. Dragging it causes no React render. */
export function SewingSlider({ pattern, sewnShare, restingShare, onRest }: Props): ReactElement {
  const { ink, sheet } = usePalette();
  const blocks = useMemo(() => colourBlocks(pattern), [pattern]);
  const trackWidth = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: sewnShare.get() * trackWidth.get() }] }));

  const gesture = useMemo(() => {
    const moveTo = ({ x }: { x: number }): void => {
      'worklet';
      sewnShare.set(clamp((x - THUMB / 2) / trackWidth.get(), 0, 1));
    };
    const finishAt = (event: { x: number }): void => {
      'worklet';
      moveTo(event);
      scheduleOnRN(onRest, sewnShare.get());
    };
    // Only a sideways drag counts, so the sheet can still be pulled from here.
    const drag = Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(moveTo).onEnd(finishAt);
    return Gesture.Race(drag, Gesture.Tap().maxDistance(8).onEnd(finishAt));
  }, [sewnShare, trackWidth, onRest]);

  function step(direction: number): void {
    const share = clamp(sewnShare.get() + direction * SPOKEN_STEP, 0, 1);
    sewnShare.set(share);
    onRest(share);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS gives `role="slider"` no trait, so VoiceOver could not step it.
        accessibilityRole="adjustable"
        aria-label="Stitching order"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(restingShare * 100)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB)}
        style={{ flex: 1, height: 44, justifyContent: 'center' }}
      >
        <View
          className="h-2.5 flex-row overflow-hidden rounded-full border border-faint"
          style={{ marginHorizontal: THUMB / 2 }}
        >
          {blocks.map(({ thread, start, end }) => (
            <View key={start} style={{ flex: end - start, backgroundColor: thread.rgb }} />
          ))}
        </View>
        <Animated.View
          style={[
            { position: 'absolute', width: THUMB, height: THUMB, borderRadius: THUMB / 2, borderWidth: 3 },
            { borderColor: sheet, backgroundColor: ink },
            thumbStyle,
          ]}
        />
      </View>
    </GestureDetector>
  );
}
