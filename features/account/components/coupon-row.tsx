import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { showNotice } from '@/components/ui/toast';
import { formatCount } from '@/utils/format';
import { redeemCoupon } from '../account-actions';
import { CodeForm } from './code-form';

export function CouponRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function redeem(code: string): Promise<void> {
    showNotice(`${formatCount(await redeemCoupon(code), 'credit')} added`);
    setIsOpen(false);
  }

  return (
    <>
      <Row icon={Ticket} label="Redeem coupon" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Redeem coupon" onClose={() => setIsOpen(false)}>
          <CodeForm label="Coupon code" action="Redeem" onSubmit={redeem} />
        </Dialog>
      )}
    </>
  );
}
