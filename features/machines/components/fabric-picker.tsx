import { FABRICS, type Fabric } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';

const FABRIC_WORDS: Record<Fabric, { name: string; advice: string }> = {
  woven: { name: 'Woven', advice: 'Tear-away stabilizer (cut-away if dense), 75/11 needle.' },
  knit: { name: 'Knit', advice: 'Cut-away stabilizer, 75/11 ball-point needle.' },
  towel: { name: 'Towel', advice: 'Wash-away stabilizer with soluble film on top, 80/12 needle.' },
  denim: { name: 'Denim', advice: 'Medium tear-away stabilizer, 90/14 needle.' },
};

const OPTIONS = FABRICS.map((value) => ({ value, label: FABRIC_WORDS[value].name }));

interface Props {
  fabric: Fabric;
  /** For a design of opened files alone, whose stitches no fabric changes. */
  isAdviceOnly?: boolean;
  onChange: (fabric: Fabric) => void;
}

export function FabricPicker({ fabric, isAdviceOnly, onChange }: Props): ReactElement {
  const { advice } = FABRIC_WORDS[fabric];
  return (
    <Section
      title="Fabric"
      hint={isAdviceOnly ? `${advice} An opened file keeps its stitches on every fabric.` : advice}
    >
      <Segments label="Fabric" options={OPTIONS} value={fabric} onChange={onChange} />
    </Section>
  );
}
