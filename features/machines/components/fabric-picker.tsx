import { FABRICS, type Fabric } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { FABRIC_WORDS } from '../fabric-words';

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
