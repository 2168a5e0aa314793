import { tidyPose, type DesignExtent, type Pose } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { usePalette } from '@/hooks/use-palette';
import { describePose } from '../describe-pose';

// An input is the one kind of text that the UI thread can change without a React render.
const LiveText = Animated.createAnimatedComponent(TextInput);

interface Props {
  extent: DesignExtent;
  pose: SharedValue<Pose>;
}

/** The design's size as the fingers change it. A screen reader gets the same words from the canvas. */
export function SizeLabel({ extent, pose }: Props): ReactElement {
  const { ink } = usePalette();
  const animatedProps = useAnimatedProps(() => {
    const text = describePose(extent, tidyPose(pose.get()));
    return { text, defaultValue: text } as TextInputProps;
  });
  return (
    <View aria-hidden pointerEvents="none" className="self-center rounded-full bg-sheet px-2">
      <LiveText
        testID="design-size"
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.15}
        animatedProps={animatedProps}
        style={{
          width: 250,
          height: 30,
          padding: 0,
          color: ink,
          fontSize: 14,
          fontWeight: '600',
          fontVariant: ['tabular-nums'],
          textAlign: 'center',
        }}
      />
    </View>
  );
}
