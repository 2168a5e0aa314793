import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ProductId } from '@embroidery/server/contract';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Availability } from '../availability';
import { CATALOGUE } from '../catalogue';

interface Props extends Availability {
  productId: ProductId;
  price?: string;
  canBuy: boolean;
  onBuy: () => void;
}

export function ProductCard({ productId, price, isOnSale, note, canBuy, onBuy }: Props): ReactElement {
  const { name, terms } = CATALOGUE[productId];
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-4 rounded-xl bg-card p-4">
      <View className="flex-1 gap-1">
        <Text variant="strong">{name}</Text>
        <Text variant="hint">{terms}</Text>
        {price ? <Text variant="label">{price}</Text> : null}
        {note ? <Text variant="label">{note}</Text> : null}
      </View>
      <Button label="Buy" isDisabled={!canBuy || !isOnSale || !price} onPress={onBuy} />
    </View>
  );
}
