import { useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useIsPaid } from '@/features/account/hooks/use-account';
import type { PaymentRefusal } from '@/features/account/pay-for-design';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { holdsHash, keepDesign } from '../keep-design';
import type { Preparation } from '../preparation';
import type { Preview } from '../types';

const REMEDIES = {
  shop: { label: 'Open the Shop', route: 'Shop' },
  'sign-in': { label: 'Sign in', route: 'SignIn' },
} as const;

interface Props {
  preparation: Preparation;
  /** Absent until the stitches of these very choices are ready, so that nothing unseen is charged. */
  preview?: Preview;
  /** No choice may change meanwhile, since it would be shown and not kept. */
  onPaying: (isPaying: boolean) => void;
}

export function ContinueFooter({ preparation, preview, onPaying }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [refusal, setRefusal] = useState<PaymentRefusal>();
  const { project } = preparation;
  const isFree = useIsPaid(preview?.contentHash) || holdsHash(project, preview?.contentHash);
  const remedy = refusal?.remedy && REMEDIES[refusal.remedy];

  const keep = useAction(async () => {
    if (!preview) return;
    onPaying(true);
    const payment = await keepDesign(preparation, preview).finally(() => onPaying(false));
    if (!payment.paid) return setRefusal(payment);
    if (!navigation.isFocused()) return;
    const { routes } = navigation.getState();
    const editor = { name: 'Editor', params: { projectId: project.id } } as const;
    // An editor that lies behind keeps its undo.
    if (routes.some(({ name }) => name === 'Editor')) navigation.popTo(editor.name, editor.params);
    else navigation.reset({ index: 1, routes: [{ key: routes[0].key, name: 'Tabs' }, editor] });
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
