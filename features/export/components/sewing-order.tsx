import type { Pattern } from '@embroidery/engine/design';
import type { MachineFormat } from '@embroidery/engine/formats';
import { memo, type ReactElement } from 'react';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Swatch } from '@/components/ui/swatch';
import { spoolLines } from '../design-words';

const MOST_ROWS = 60;

interface Props {
  pattern: Pattern;
  format: MachineFormat;
}

export const SewingOrder = memo(function SewingOrder({ pattern, format }: Props): ReactElement {
  const lines = spoolLines(pattern, format);
  const hint = lines.length > MOST_ROWS ? `The sheet and the thread list have all ${lines.length}.` : undefined;
  return (
    <Section title="Threads in sewing order" hint={hint}>
      {lines.slice(0, MOST_ROWS).map(({ rgb, name, detail }, index) => (
        <Row key={index} leading={<Swatch rgb={rgb} />} label={`${index + 1}. ${name}`} detail={detail} />
      ))}
    </Section>
  );
});
