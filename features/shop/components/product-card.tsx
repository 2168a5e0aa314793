import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isPlanRunning, refusalMessage, type Plan, type ProductId } from '@embroidery/server/contract';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { describePlanStatus, formatDay } from '@/features/account/account-words';
import { CATALOGUE } from '../catalogue';

interface Props {
  productId: ProductId;
  price?: string;
  plan: Plan | null;
  canBuy: boolean;
  onBuy: () => void;
}

function availability(productId: ProductId, plan: Plan | null): { isOnSale: boolean; note?: string } {
  if (productId === 'pass7') return { isOnSale: true };
  if (!plan || !isPlanRunning(plan)) {
    return productId === 'topup' ? { isOnSale: false, note: refusalMessage('needs-plan') } : { isOnSale: true };
  }
  if (productId === 'topup') return { isOnSale: true };
  if (productId === plan.kind && plan.status === 'active') return { isOnSale: false, note: describePlanStatus(plan) };
  return { isOnSale: true, note: `Would start on ${formatDay(plan.periodEnd)}` };
}

export function ProductCard({ productId, price, plan, canBuy, onBuy }: Props): ReactElement {
  const { name, terms } = CATALOGUE[productId];
  const { isOnSale, note } = availability(productId, plan);
  const footnote = [isOnSale && price, note].filter(Boolean).join(' · ');
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-4 rounded-xl bg-card p-4">
      <View className="flex-1 gap-1">
        <Text variant="strong">{name}</Text>
        <Text variant="hint">{terms}</Text>
        {footnote ? <Text variant="label">{footnote}</Text> : null}
      </View>
      <Button label="Buy" isDisabled={!canBuy || !isOnSale || !price} onPress={onBuy} />
    </View>
  );
}
