import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { showError } from '@/components/ui/toast';
import { discardDraft } from '@/features/projects/drafts';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFitAdvice } from '../hooks/use-fit-advice';
import { useEditor, useStitched } from '../stores/session-context';

interface Notice {
  tone: 'notice' | 'danger';
  message: string;
  actions: { label: string; onPress: () => void }[];
}

function useNotice(): Notice | undefined {
  const navigation = useAppNavigation();
  const { id: projectId, draft } = useEditor((state) => state.project);
  const failure = useEditor((state) => state.saveError ?? state.stitchError);
  const retry = useEditor((state) => state.retry);
  const adopt = useEditor((state) => state.adopt);
  const { advice, apply } = useFitAdvice();
  const texts = useStitched().filter(({ element }) => element.recipe.kind === 'text' && !element.edge);
  if (failure) return { tone: 'notice', message: failure, actions: [{ label: 'Try again', onPress: retry }] };
  if (advice) {
    const actions = advice.remedies.map(({ label, boxes }) => ({ label, onPress: () => apply(boxes) }));
    return { tone: 'danger', message: advice.message, actions };
  }
  if (draft) {
    const actions = [
      { label: 'Finish it', onPress: () => navigation.navigate('Prepare', { projectId }) },
      { label: 'Discard', onPress: () => void discardDraft(projectId).then(adopt, showError) },
    ];
    return { tone: 'notice', message: 'A change is waiting in Prepare.', actions };
  }
  const [note] = texts.flatMap(({ sewn }) => sewn.notes);
  return note && { tone: 'notice', message: note.message, actions: [] };
}

/** The one thing that most needs putting right before the design is sewn. */
export function CanvasNotice({ className }: { className?: string }): ReactElement | null {
  const notice = useNotice();
  const message = notice?.message;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!notice) return null;

  return (
    <View className={className}>
      <Banner isCompact tone={notice.tone} message={notice.message}>
        {notice.actions.length > 0 &&
          notice.actions.map((action, index) => (
            <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'soft'} className="grow" />
          ))}
      </Banner>
    </View>
  );
}
