import { useMemo, type ReactElement, type ReactNode } from 'react';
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
  label: string;
  /** Where the thumb is, from 0 to 1. */
  share: SharedValue<number>;
  spoken: { least: number; most: number; now: number };
  onRest: (share: number) => void;
  /** What fills the track. */
  children?: ReactNode;
}

/** A thumb on a track. Dragging it causes no React render. */
export function Track({ label, share, spoken, onRest, children }: Props): ReactElement {
  const { ink, sheet } = usePalette();
  const trackWidth = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: share.get() * trackWidth.get() }] }));

  const gesture = useMemo(() => {
    const moveTo = ({ x }: { x: number }): void => {
      'worklet';
      share.set(clamp((x - THUMB / 2) / trackWidth.get(), 0, 1));
    };
    const finishAt = (event: { x: number }): void => {
      'worklet';
      moveTo(event);
      scheduleOnRN(onRest, share.get());
    };
    // Only a sideways drag counts, so the sheet can still be pulled from here.
    const drag = Gesture.Pan().activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(moveTo).onEnd(finishAt);
    return Gesture.Race(drag, Gesture.Tap().maxDistance(8).onEnd(finishAt));
  }, [share, trackWidth, onRest]);

  function step(direction: number): void {
    const stepped = clamp(share.get() + direction * SPOKEN_STEP, 0, 1);
    share.set(stepped);
    onRest(stepped);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        // iOS gives `role="slider"` no trait, so VoiceOver could not step it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={spoken.least}
        aria-valuemax={spoken.most}
        aria-valuenow={spoken.now}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => trackWidth.set(nativeEvent.layout.width - THUMB)}
        style={{ flex: 1, height: 44, justifyContent: 'center' }}
      >
        <View
          className="h-2.5 flex-row overflow-hidden rounded-full border border-muted bg-raised"
          style={{ marginHorizontal: THUMB / 2 }}
        >
          {children}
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
