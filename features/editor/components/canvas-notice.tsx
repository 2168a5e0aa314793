import { smallLetterWarning } from '@embroidery/engine/lettering/letter-size';
import type { DesignExtent } from '@embroidery/engine/model/design-box';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { fitAdvice } from '../fit-advice';
import { useEdit, useEditor } from '../stores/session-context';

function FailureBanner({ message }: { message: string }): ReactElement {
  const retry = useEditor((state) => state.retry);
  return (
    <Banner isCompact tone="notice" message={message}>
      <Button label="Try again" onPress={retry} className="grow" />
    </Banner>
  );
}

/** The one thing that most needs putting right before the design is sewn. */
export function CanvasNotice({ extent }: { extent: DesignExtent }): ReactElement | null {
  const edit = useEdit();
  const placement = useEditor((state) => state.project.placement);
  const failure = useEditor((state) => state.saveError ?? state.stitchError);
  const change = useEditor((state) => state.change);
  const capHeightMm = useEditor(({ artwork }) => (artwork.kind === 'shapes' ? artwork.capHeightMm : undefined));
  if (failure) return <FailureBanner message={failure} />;

  const advice = fitAdvice(extent, edit, placement);
  if (advice) {
    return (
      <Banner isCompact tone="danger" message={advice.message}>
        {advice.remedies.length > 0 &&
          advice.remedies.map(({ label, pose }, index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'soft'}
              onPress={() => change(pose)}
              className="grow"
            />
          ))}
      </Banner>
    );
  }
  const warning = capHeightMm && smallLetterWarning((capHeightMm * edit.scalePct) / 100, edit.fabric);
  return warning ? <Banner isCompact tone="notice" message={warning} /> : null;
}
