import { LEFT_OUT_REASONS } from '@embroidery/engine/design';
import type { ShownPart } from '@embroidery/engine/jobs';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { LEFT_OUT_WORDS } from '@/features/projects/left-out-words';
import { formatCount } from '@/utils/format';

interface Props {
  leftOut: ShownPart[];
  onBringBack: (parts: ShownPart[]) => void;
  /** Undefined until something has been brought back. */
  onUndo?: () => void;
}

export function LeftOutList({ leftOut, onBringBack, onUndo }: Props): ReactElement {
  return (
    <Section title="Tap a dashed part to sew it">
      {LEFT_OUT_REASONS.map((reason) => {
        const parts = leftOut.filter((part) => part.leftOut === reason);
        if (parts.length === 0) return null;
        const trailing = (
          <Button variant="soft" label={parts.length > 1 ? 'Sew all' : 'Sew it'} onPress={() => onBringBack(parts)} />
        );
        return (
          <Row
            key={reason}
            label={LEFT_OUT_WORDS[reason]}
            detail={formatCount(parts.length, 'part')}
            trailing={trailing}
          />
        );
      })}
      {onUndo && <Button variant="soft" label="Leave it out again" onPress={onUndo} />}
    </Section>
  );
}
