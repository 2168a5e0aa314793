import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { ProgressStore } from '@/hooks/use-job';
import { IconButton } from './button';
import { Text } from './text';

interface Props {
  progress: ProgressStore;
  onCancel?: () => void;
}

export function ProgressCard({ progress, onCancel }: Props): ReactElement {
  const { step = 'Starting', fraction = 0 } = useStore(progress);
  const percent = Math.round(fraction * 100);
  return (
    <View className="min-h-14 flex-row items-center rounded-xl bg-sheet pl-4 pr-1">
      <View role="progressbar" aria-label={step} aria-valuenow={percent} className="flex-1 gap-2 py-2 pr-3">
        <Text variant="label">{step}</Text>
        <View className="h-1 overflow-hidden rounded-full bg-raised">
          <View className="h-1 bg-ink" style={{ width: `${percent}%` }} />
        </View>
      </View>
      {onCancel && <IconButton label="Cancel" icon={X} onPress={onCancel} />}
    </View>
  );
}
