import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEditor } from '../stores/session-context';

interface DraftGuard {
  start: () => void;
  question?: ReactElement;
}

/** A project has one draft, so a step that may make another asks first if one is waiting. */
export function useDraftGuard(step: () => void): DraftGuard {
  const navigation = useAppNavigation();
  const { id: projectId, draft } = useEditor((state) => state.project);
  const [isAsking, setIsAsking] = useState(false);
  const answer = (then: () => void) => (): void => {
    setIsAsking(false);
    then();
  };
  return {
    start: draft ? () => setIsAsking(true) : step,
    question: isAsking ? (
      <Dialog
        title="A change is waiting in Prepare"
        message="Another picture or text would take its place."
        onClose={() => setIsAsking(false)}
      >
        <Button label="Finish it first" onPress={answer(() => navigation.navigate('Prepare', { projectId }))} />
        <Button variant="soft" label="Go on anyway" onPress={answer(step)} />
      </Dialog>
    ) : undefined,
  };
}
