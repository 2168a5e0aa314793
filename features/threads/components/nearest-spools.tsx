import { nearestSpool, THREAD_CHARTS } from '@embroidery/engine/spools';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { spoolNumber } from '../spool-words';

/** The nearest spool to a true colour in each chart. */
export const NearestSpools = memo(function NearestSpools({ rgb }: { rgb: string }): ReactElement {
  const spools = Object.values(THREAD_CHARTS).map(({ matchable }) => nearestSpool({ rgb }, matchable));
  return (
    <View className="flex-row flex-wrap gap-x-3 pb-2 pl-11">
      {spools.map((spool) => (
        <View key={spool.brand} className="flex-row items-center gap-1.5">
          <View className="h-3 w-3 rounded-full border border-muted" style={{ backgroundColor: spool.rgb }} />
          <Text variant="hint" aria-label={`Nearest: ${spoolNumber(spool)}, ${spool.name}`}>
            {spoolNumber(spool)}
          </Text>
        </View>
      ))}
    </View>
  );
});
