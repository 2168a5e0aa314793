import { smallLetterWarning, type DesignExtent } from '@embroidery/engine/design';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { fitAdvice } from '../fit-advice';
import { useEdit, useEditor } from '../stores/session-context';

interface Notice {
  tone: 'notice' | 'danger';
  message: string;
  actions: { label: string; onPress: () => void }[];
}

function useNotice(extent: DesignExtent): Notice | undefined {
  const edit = useEdit();
  const placement = useEditor((state) => state.project.placement);
  const failure = useEditor((state) => state.saveError ?? state.stitchError);
  const change = useEditor((state) => state.change);
  const retry = useEditor((state) => state.retry);
  const capHeightMm = useEditor(({ artwork }) => (artwork.kind === 'shapes' ? artwork.capHeightMm : undefined));
  if (failure) return { tone: 'notice', message: failure, actions: [{ label: 'Try again', onPress: retry }] };

  const advice = fitAdvice(extent, edit, placement);
  if (advice) {
    const actions = advice.remedies.map(({ label, pose }) => ({ label, onPress: () => change(pose) }));
    return { tone: 'danger', message: advice.message, actions };
  }
  const warning = capHeightMm && smallLetterWarning((capHeightMm * edit.scalePct) / 100, edit.fabric);
  return warning ? { tone: 'notice', message: warning, actions: [] } : undefined;
}

/** The one thing that most needs putting right before the design is sewn. */
export function CanvasNotice({ extent }: { extent: DesignExtent }): ReactElement | null {
  const notice = useNotice(extent);
  const message = notice?.message;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!notice) return null;

  return (
    <Banner isCompact tone={notice.tone} message={notice.message}>
      {notice.actions.length > 0 &&
        notice.actions.map((action, index) => (
          <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'soft'} className="grow" />
        ))}
    </Banner>
  );
}
