import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/utils/format';
import { useWallet } from '../hooks/use-account';
import { unexpiredVouchers } from '../offline-spends';
import { balanceOf } from '../stores/wallets';

export function BalanceCard(): ReactElement {
  const wallet = useWallet();
  const balance = balanceOf(wallet);
  const offlineCount = unexpiredVouchers(wallet).length;
  return (
    <View className="gap-1 rounded-xl bg-card p-4">
      <Text variant="title">{balance === null ? 'Go online to see your credits' : formatCount(balance, 'credit')}</Text>
      <Text variant="hint">
        One credit makes one new design.{offlineCount > 0 ? ` ${offlineCount} can be used offline.` : ''}
      </Text>
    </View>
  );
}
