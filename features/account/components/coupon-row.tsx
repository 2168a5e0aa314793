import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { MAX_TYPED_CODE_LENGTH } from '@embroidery/server/contract';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { showNotice } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { errorMessage } from '@/utils/error-message';
import { formatCount } from '@/utils/format';
import { redeemCoupon } from '../account-actions';

function CouponForm({ onRedeemed }: { onRedeemed: () => void }): ReactElement {
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const redeem = useAction(
    async () => {
      setProblem(undefined);
      showNotice(`${formatCount(await redeemCoupon(code), 'credit')} added`);
      onRedeemed();
    },
    (error) => setProblem(errorMessage(error)),
  );
  return (
    <>
      <TextField
        label="Coupon code"
        value={code}
        error={problem}
        onChangeText={setCode}
        onSubmitEditing={() => redeem.run()}
        maxLength={MAX_TYPED_CODE_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label="Redeem" isDisabled={code.trim() === ''} isBusy={redeem.isBusy} onPress={redeem.run} />
    </>
  );
}

export function CouponRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Row icon={Ticket} label="Redeem coupon" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog title="Redeem coupon" onClose={close}>
          <CouponForm onRedeemed={close} />
        </Dialog>
      )}
    </>
  );
}
