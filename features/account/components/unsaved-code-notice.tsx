import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useAction } from '@/hooks/use-action';
import { requestSignInCode } from '../account-actions';
import { useWallet } from '../hooks/use-account';

export function UnsavedCodeNotice(): ReactElement | null {
  const { summary } = useWallet();
  const { run, isBusy } = useAction(requestSignInCode);
  if (!summary || summary.recoverable) return null;
  return (
    <Banner
      tone="notice"
      message="Save a sign-in code before you buy. Without one, your credits are lost with this phone."
    >
      <Button label="Get a code" isBusy={isBusy} onPress={run} />
    </Banner>
  );
}
