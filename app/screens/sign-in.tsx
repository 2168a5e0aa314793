import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import type { ScreenProps } from '@/constants/routes';
import { SignInOffer } from '@/features/account/components/sign-in-offer';
import { useIsSignedIn } from '@/features/account/hooks/use-account';
import { useCodeToSave } from '@/features/account/stores/code-to-save';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const resume = route.params?.resume;
  const hasCodeToSave = useCodeToSave(({ code }) => code !== null);
  const isDone = useIsSignedIn() && !hasCodeToSave;

  useEffect(() => {
    if (!isDone) return;
    if (resume) navigation.popTo('Start', { resume }, { merge: true });
    else navigation.goBack();
  }, [isDone, navigation, resume]);

  return (
    <Screen title="Sign in">
      <SignInOffer>
        <Button variant="soft" label="Not now" onPress={navigation.goBack} />
      </SignInOffer>
    </Screen>
  );
}
