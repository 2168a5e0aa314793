import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MotionView } from '@/components/ui/motion-view';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';

const MARK_WIDTH_PX = 56;

interface Props extends BottomTabBarProps {
  icons: Record<string, LucideIcon>;
}

export function BottomTabs({ state, navigation, insets, icons }: Props): ReactElement {
  const [barWidthPx, setBarWidthPx] = useState(0);
  const palette = usePalette();
  const markLeftPx = (barWidthPx * (state.index + 0.5)) / state.routes.length - MARK_WIDTH_PX / 2;
  return (
    <View className="items-center border-t border-line bg-page" style={{ paddingBottom: insets.bottom }}>
      <View
        role="tablist"
        className="w-full max-w-2xl flex-row"
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setBarWidthPx(nativeEvent.layout.width)}
      >
        {barWidthPx > 0 && (
          <MotionView
            animate={{ translateX: markLeftPx }}
            transition={{ type: 'timing', duration: 200 }}
            style={{ position: 'absolute', top: -1, width: MARK_WIDTH_PX, height: 2, backgroundColor: palette.ink }}
          />
        )}
        {state.routes.map(({ key, name }, index) => {
          const isShown = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-selected={isShown}
              onPress={() => navigation.navigate(name)}
              className="flex-1 items-center gap-1 pb-2 pt-3 active:opacity-60"
            >
              <Icon glyph={icons[name]} colour={isShown ? 'ink' : 'muted'} />
              <Text className={`text-xs ${isShown ? 'font-medium' : 'text-muted'}`}>{name}</Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
