import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { showNotice } from '@/components/ui/toast';
import { syncAccount } from '@/features/account/sync-account';
import { useAction } from '@/hooks/use-action';
import { useBilling } from '../hooks/use-billing';

export function RestoreRow(): ReactElement {
  const { billing } = useBilling();
  const { run, isBusy } = useAction(async () => {
    await billing.restore();
    await syncAccount();
    showNotice('Your purchases are up to date');
  });
  return <Row icon={RotateCcw} label="Restore purchases" detail={isBusy ? 'Checking…' : undefined} onPress={run} />;
}
