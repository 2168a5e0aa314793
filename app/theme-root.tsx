import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { applySystemScheme } from '@/services/system-scheme';
import { useAppearance } from '@/store/appearance';

/** Gives the palette's names their values for every class below it. */
export function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const palette = usePalette();
  const choice = useAppearance((store) => store.choice);
  const variables = useMemo(() => vars(palette), [palette]);
  useEffect(() => applySystemScheme(choice), [choice]);
  return (
    <View className="flex-1" style={[variables, { backgroundColor: palette.page }]}>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      {children}
    </View>
  );
}
