import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { Button } from './button';
import { Dialog } from './dialog';

interface Props {
  hasUnsaved: boolean;
  title: string;
}

/** Asks before going back would lose work. Moves that the app itself makes go through. */
export function LeaveGuard({ hasUnsaved, title }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasUnsaved, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setLeaving(action);
    else navigation.dispatch(action);
  });
  if (!leaving) return null;
  return (
    <Dialog title={title} closeLabel="Keep editing" onClose={() => setLeaving(undefined)}>
      <Button variant="danger" label="Discard" onPress={() => navigation.dispatch(leaving)} />
    </Dialog>
  );
}
