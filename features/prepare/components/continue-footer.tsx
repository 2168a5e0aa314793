import { useState, type ReactElement } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useIsPaid } from '@/features/account/hooks/use-account';
import type { PaymentRefusal } from '@/features/account/pay-for-design';
import type { Project, Recipe } from '@/features/projects/types';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { keepDesign } from '../keep-design';
import type { Preview } from '../types';

const REMEDIES = {
  shop: { label: 'Open the Shop', route: 'Shop' },
  'sign-in': { label: 'Sign in', route: 'SignIn' },
} as const;

interface Props {
  project: Project;
  recipe: Recipe;
  /** Absent until the stitches of this very recipe are ready, so that nothing unseen is charged. */
  preview?: Preview;
}

export function ContinueFooter({ project, recipe, preview }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [refusal, setRefusal] = useState<PaymentRefusal>();
  const isFree = useIsPaid(preview?.contentHash) || preview?.contentHash === project.design?.contentHash;
  const remedy = refusal?.remedy && REMEDIES[refusal.remedy];

  const keep = useAction(async () => {
    if (!preview) return;
    // On a phone a tap does not leave the field, so a size that is being typed is not in this preview yet.
    if (Keyboard.isVisible() && TextInput.State.currentlyFocusedInput()) return Keyboard.dismiss();
    const payment = await keepDesign(project, recipe, preview);
    if (!payment.paid) return setRefusal(payment);
    if (!navigation.isFocused()) return;
    const [{ key }] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [
        { key, name: 'Tabs' },
        { name: 'Editor', params: { projectId: project.id } },
      ],
    });
  });

  function seekRemedy(route: 'Shop' | 'SignIn'): void {
    setRefusal(undefined);
    navigation.navigate(route);
  }

  return (
    <>
      {refusal && (
        <Banner tone="notice" message={refusal.message}>
          {remedy && <Button variant="soft" label={remedy.label} onPress={() => seekRemedy(remedy.route)} />}
        </Banner>
      )}
      <Button
        label={preview ? `Continue · ${isFree ? 'free' : '1 credit'}` : 'Continue'}
        onPress={keep.run}
        isBusy={keep.isBusy}
        isDisabled={!preview}
      />
    </>
  );
}
