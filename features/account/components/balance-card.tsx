import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { useBalance, useWallet } from '../hooks/use-account';
import { useNowMs } from '../hooks/use-now';
import { usableVouchers } from '../standing';

export function BalanceCard(): ReactElement {
  const balance = useBalance();
  const offlineCount = usableVouchers(useWallet(), useNowMs()).length;
  return (
    <View className="gap-1 rounded-xl bg-card p-4">
      <Text variant="title">{balance === null ? 'Go online to see your credits' : formatCount(balance, 'credit')}</Text>
      <Text variant="hint">
        One credit makes one new design.{offlineCount > 0 ? ` ${offlineCount} can be used offline.` : ''}
      </Text>
    </View>
  );
}
