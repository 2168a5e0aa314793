import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useGoingBack } from '@/hooks/use-going-back';
import { Button } from './button';
import { Dialog } from './dialog';

interface Props {
  hasUnsaved: boolean;
  title: string;
  /** Tidies up once the user does go back, asked or not. A failure changes nothing. */
  onLeave: () => Promise<unknown> | undefined;
}

/** Asks before going back would lose work. Moves that the app itself makes go through. */
export function LeaveGuard({ hasUnsaved, title, onLeave }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsaved, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setLeaving(action);
    else navigation.dispatch(action);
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
