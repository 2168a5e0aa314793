import type { ReactElement, ReactNode } from 'react';
import { useAccountSync } from '../hooks/use-account-sync';
import { SignInCodeDialog } from './sign-in-code-dialog';

/** Holds the screens back until the saved session is read, so that none mistakes a maker for a guest. */
export function AccountRoot({ children }: { children: ReactNode }): ReactElement | null {
  const isLoaded = useAccountSync();
  if (!isLoaded) return null;
  return (
    <>
      {children}
      <SignInCodeDialog />
    </>
  );
}
