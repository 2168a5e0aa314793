import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/hooks/use-palette';
import type { StartChoice } from '../start-choices';

interface Props {
  choice: StartChoice;
  isBusy: boolean;
  onPress: () => void;
}

export function StartCard({ choice: { icon, label, detail }, isBusy, onPress }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      onPress={onPress}
      className="flex-row items-center gap-3 rounded-xl bg-card p-3 active:opacity-60"
    >
      <View className="h-16 w-16 items-center justify-center rounded-lg bg-raised">
        {isBusy ? <ActivityIndicator color={palette.ink} /> : <Icon glyph={icon} size={26} />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        <Text variant="hint">{detail}</Text>
      </View>
      <Icon glyph={ChevronRight} size={18} colour="muted" />
    </Pressable>
  );
}
