import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useJob } from '@/hooks/use-job';
import { BUILT_IN_FONTS } from '../built-in-fonts';
import { loadScreenFont } from '../font-library';
import { useUserFonts } from '../stores/user-fonts';
import type { FontChoice } from '../types';

/** A font's family in its own face, and its style. */
export function FontName({ font }: { font: FontChoice }): ReactElement {
  const userFonts = useUserFonts((store) => store.fonts);
  const listed = [...userFonts, ...BUILT_IN_FONTS].find(({ id }) => id === font.id);
  const { result: fontFamily } = useJob(useCallback(async () => listed && loadScreenFont(listed), [listed]));
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <Text numberOfLines={1} className="flex-1 text-xl leading-10" style={{ fontFamily }}>
        {font.family}
      </Text>
      <Text variant="hint" numberOfLines={1} className="max-w-[45%]">
        {listed ? font.style : 'Kept with this design'}
      </Text>
    </View>
  );
}
