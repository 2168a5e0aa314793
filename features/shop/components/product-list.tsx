import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PRODUCT_IDS, type ProductId } from '@embroidery/server/contract';
import { Banner } from '@/components/ui/banner';
import { showError, showNotice } from '@/components/ui/toast';
import { usePlans, useWallet } from '@/features/account/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import type { Product } from '@/services/billing/billing';
import { availabilityOf, PENDING_NOTE } from '../availability';
import { CATALOGUE } from '../catalogue';
import { useBilling } from '../hooks/use-billing';
import { ProductCard } from './product-card';
import { TestStoreSheet } from './test-store-sheet';

export function ProductList(): ReactElement {
  const { summary, pendingSales } = useWallet();
  const plans = usePlans();
  const { billing, problem } = useBilling();
  const [products, setProducts] = useState<Product[]>([]);
  useEffect(() => void billing.listProducts().then(setProducts, showError), [billing]);

  const buy = useAction(async (productId: ProductId) => {
    const result = await billing.purchase(productId);
    if (result === 'purchased') showNotice(`${CATALOGUE[productId].name} bought`);
    if (result === 'pending') showNotice(PENDING_NOTE);
    if (result === 'declined') showNotice('The payment was declined. Nothing was charged');
  });

  return (
    <View className="gap-3">
      {problem ? <Banner message={problem} /> : null}
      {PRODUCT_IDS.map((productId) => (
        <ProductCard
          key={productId}
          productId={productId}
          price={products.find(({ id }) => id === productId)?.price}
          {...availabilityOf(productId, plans, pendingSales)}
          canBuy={summary?.recoverable === true && !buy.isBusy}
          onBuy={() => buy.run(productId)}
        />
      ))}
      <TestStoreSheet />
    </View>
  );
}
