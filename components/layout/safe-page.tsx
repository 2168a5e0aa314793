import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The ground of every screen, clear of the notch and, unless a tab bar does that, of the home bar. */
export function SafePage({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: isTab ? 0 : bottom }}
    >
      {children}
    </View>
  );
}
