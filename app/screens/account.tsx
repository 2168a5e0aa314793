import { useFocusEffect } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import { BalanceCard } from '@/features/account/components/balance-card';
import { CouponRow } from '@/features/account/components/coupon-row';
import { Ledger } from '@/features/account/components/ledger';
import { PlanRows } from '@/features/account/components/plan-rows';
import { SessionRows } from '@/features/account/components/session-rows';
import { SignInOffer } from '@/features/account/components/sign-in-offer';
import { UnsavedCodeNotice } from '@/features/account/components/unsaved-code-notice';
import { useAccountId } from '@/features/account/hooks/use-account';
import { syncInBackground } from '@/features/account/sync-account';
import { RestoreRow } from '@/features/shop/components/restore-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function AccountScreen(): ReactElement {
  const navigation = useAppNavigation();
  const accountId = useAccountId();
  useFocusEffect(syncInBackground);
  const shopRow = <Row icon={ShoppingBag} label="Shop" onPress={() => navigation.navigate('Shop')} />;

  if (!accountId) {
    return (
      <Screen isTab title="Account">
        <SignInOffer>{shopRow}</SignInOffer>
      </Screen>
    );
  }
  return (
    <Screen isTab title="Account">
      <BalanceCard />
      <UnsavedCodeNotice />
      <View>
        <PlanRows />
        {shopRow}
        <CouponRow />
        <RestoreRow />
      </View>
      <SessionRows accountId={accountId} />
      <Ledger />
    </Screen>
  );
}
