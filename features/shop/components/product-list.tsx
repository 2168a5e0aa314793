import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PRODUCT_IDS, type ProductId } from '@embroidery/server/contract';
import { Banner } from '@/components/ui/banner';
import { showError, showNotice } from '@/components/ui/toast';
import { useIsSignedIn, useWallet } from '@/features/account/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { BUYING_UNAVAILABLE, NO_STORE, type Product } from '@/services/billing/billing';
import { CATALOGUE } from '../catalogue';
import { useBilling } from '../hooks/use-billing';
import { ProductCard } from './product-card';
import { TestStoreSheet } from './test-store-sheet';

export function ProductList(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { summary } = useWallet();
  const billing = useBilling();
  const [products, setProducts] = useState<Product[]>([]);
  useEffect(() => void billing.listProducts().then(setProducts, showError), [billing]);

  const buy = useAction(async (productId: ProductId) => {
    const result = await billing.purchase(productId);
    if (result === 'purchased') showNotice(`${CATALOGUE[productId].name} bought`);
    if (result === 'declined') showNotice('The payment was declined. Nothing was charged');
  });

  return (
    <View className="gap-3">
      {isSignedIn && billing === NO_STORE && <Banner message={BUYING_UNAVAILABLE} />}
      {PRODUCT_IDS.map((productId) => (
        <ProductCard
          key={productId}
          productId={productId}
          price={products.find(({ id }) => id === productId)?.price}
          plan={summary?.plan ?? null}
          canBuy={summary?.recoverable === true && !buy.isBusy}
          onBuy={() => buy.run(productId)}
        />
      ))}
      <TestStoreSheet />
    </View>
  );
}
