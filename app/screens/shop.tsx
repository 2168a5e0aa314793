import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { BalanceCard } from '@/features/account/components/balance-card';
import { UnsavedCodeNotice } from '@/features/account/components/unsaved-code-notice';
import { useIsSignedIn } from '@/features/account/hooks/use-account';
import { syncInBackground } from '@/features/account/sync-account';
import { ProductList } from '@/features/shop/components/product-list';

export function ShopScreen({ navigation }: ScreenProps<'Shop'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  useFocusEffect(syncInBackground);
  const signInButton = <Button label="Sign in to buy" onPress={() => navigation.navigate('SignIn')} />;
  return (
    <Screen title="Shop" footer={isSignedIn ? undefined : signInButton}>
      {isSignedIn && <BalanceCard />}
      <UnsavedCodeNotice />
      <ProductList />
      <Text variant="hint">Changing size, fabric, threads or format is always free, and so is exporting again.</Text>
    </Screen>
  );
}
