import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { showNotice } from '@/components/ui/toast';
import { useAction } from '@/hooks/use-action';
import { copyText } from '@/services/clipboard';
import { deleteAccount, requestSignInCode, signOut } from '../account-actions';
import { useWallet } from '../hooks/use-account';

const SIGN_OUT = 'Your projects stay on this device. You will need your passkey or sign-in code to come back.';
const SIGN_OUT_FOR_GOOD = 'You have not saved a sign-in code, so you cannot come back to this account or its credits.';
const DELETE =
  'Its credits, plan and ledger are erased for good. Your projects stay on this device. A subscription must be cancelled in the store.';

export function SessionRows({ accountId }: { accountId: string }): ReactElement {
  const [question, setQuestion] = useState<'sign-out' | 'delete'>();
  const isRecoverable = useWallet().summary?.recoverable;
  const newCode = useAction(requestSignInCode);
  const copyId = useAction(() => copyText(accountId).then(() => showNotice('Account ID copied')));
  const leave = useAction(signOut);
  const erase = useAction(deleteAccount);
  const close = () => setQuestion(undefined);
  return (
    <Section title="Sign-in">
      <Row icon={KeyRound} label="Get a new sign-in code" onPress={newCode.run} />
      <Row icon={Hash} label="Copy account ID" detail={accountId} onPress={copyId.run} />
      <Row icon={LogOut} label="Sign out" onPress={() => setQuestion('sign-out')} />
      <Row icon={UserRoundX} label="Delete account" onPress={() => setQuestion('delete')} />
      {question === 'sign-out' && (
        <Dialog title="Sign out?" message={isRecoverable ? SIGN_OUT : SIGN_OUT_FOR_GOOD} onClose={close}>
          <Button variant={isRecoverable ? 'primary' : 'danger'} label="Sign out" onPress={leave.run} />
        </Dialog>
      )}
      {question === 'delete' && (
        <Dialog title="Delete this account?" message={DELETE} onClose={close}>
          <Button variant="danger" label="Delete account" isBusy={erase.isBusy} onPress={erase.run} />
        </Dialog>
      )}
    </Section>
  );
}
