import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement, type ReactNode } from 'react';
import { WELCOME_CREDITS } from '@embroidery/server/contract';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAction } from '@/hooks/use-action';
import { errorMessage } from '@/utils/error-message';
import { signIn } from '../account-actions';

/** `children` are further buttons. */
export function SignInOffer({ children }: { children?: ReactNode }): ReactElement {
  const [problem, setProblem] = useState<string>();
  const { run, isBusy } = useAction(
    () => {
      setProblem(undefined);
      return signIn();
    },
    (error) => setProblem(errorMessage(error)),
  );
  return (
    <EmptyState
      icon={UserRound}
      title="Sign in to make new designs"
      message={`Your first ${WELCOME_CREDITS} designs are free, and we ask for no name or e-mail. Opening and converting embroidery files needs no account.`}
    >
      {problem ? <Banner tone="danger" message={problem} /> : null}
      <Button label="Sign in" isBusy={isBusy} onPress={run} />
      {children}
    </EmptyState>
  );
}
