import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGoingBack } from '@/hooks/use-going-back';
import { Button } from './button';
import { Dialog } from './dialog';

interface Props {
  hasUnsaved: boolean;
  /** Something is under way that can no longer be discarded, so there is no going back until it ends. */
  isBusy?: boolean;
  title: string;
  /** Tidies up once the user does go back, asked or not. A failure changes nothing. */
  onLeave: () => Promise<unknown> | undefined;
}

/** Asks before going back would lose work. Moves that the app itself makes go through. */
export function LeaveGuard({ hasUnsaved, isBusy = false, title, onLeave }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsaved || isBusy, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK' && action.type !== 'POP') navigation.dispatch(action);
    else if (!isBusy) setLeaving(action);
  });
  useGoingBack(onLeave);
  if (!leaving) return null;

  const discard = (): void => {
    // A move that has been held up once is not announced again.
    void onLeave()?.catch(() => undefined);
    navigation.dispatch(leaving);
  };
  return (
    <Dialog title={title} closeLabel="Keep editing" onClose={() => setLeaving(undefined)}>
      <Button variant="danger" label="Discard" onPress={discard} />
    </Dialog>
  );
}
