import { MACHINE_FORMATS, type MachineFormat } from '@embroidery/engine/formats';
import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';

const OPTIONS = MACHINE_FORMATS.map((value) => ({ value, label: value }));

const USED_BY: Record<MachineFormat, string> = {
  PES: 'For Brother and Baby Lock.',
  JEF: 'For Janome and Elna.',
  EXP: 'For Bernina. Its colours and picture are two more files, so a share sends all three as one ZIP: unzip it onto the stick.',
  VP3: 'For Husqvarna Viking and Pfaff.',
  XXX: 'For Singer.',
  ZHS: 'For Necchi.',
  DST: 'For Tajima and most other machines. It holds no colours, so keep the thread list.',
};

interface Props {
  format: MachineFormat;
  onChange: (format: MachineFormat) => void;
}

export function FormatList({ format, onChange }: Props): ReactElement {
  return (
    <Section title="Format" hint={USED_BY[format]}>
      <Chips label="Format" options={OPTIONS} value={format} onChange={onChange} />
    </Section>
  );
}
