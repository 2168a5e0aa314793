import type { MotiProps } from 'moti';
import { useMotify } from 'moti/author';
import type { ReactElement } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

type Props = Pick<MotiProps<ViewStyle>, 'from' | 'animate' | 'transition'> & Pick<ViewProps, 'style' | 'children'>;

/** Moti's own view would load all of framer-motion at start-up, and React Native's deprecated SafeAreaView. */
export function MotionView({ style, children, ...motion }: Props): ReactElement {
  return <Animated.View style={[style, useMotify(motion).style]}>{children}</Animated.View>;
}
