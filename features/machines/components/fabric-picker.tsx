import { FABRICS, type Fabric } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { useSewingDefaults } from '../stores/sewing-defaults';

const FABRIC_WORDS: Record<Fabric, { name: string; advice: string }> = {
  woven: { name: 'Woven', advice: 'Tear-away stabilizer (cut-away if dense), 75/11 needle.' },
  knit: { name: 'Knit', advice: 'Cut-away stabilizer, 75/11 ball-point needle.' },
  towel: { name: 'Towel', advice: 'Wash-away stabilizer with soluble film on top, 80/12 needle.' },
  denim: { name: 'Denim', advice: 'Medium tear-away stabilizer, 90/14 needle.' },
};

const OPTIONS = FABRICS.map((value) => ({ value, label: FABRIC_WORDS[value].name }));

interface Props {
  fabric: Fabric;
  onChange: (fabric: Fabric) => void;
}

/** The choice is also remembered for the next design. */
export function FabricPicker({ fabric, onChange }: Props): ReactElement {
  const rememberFabric = useSewingDefaults((store) => store.rememberFabric);
  function choose(chosen: Fabric): void {
    rememberFabric(chosen);
    onChange(chosen);
  }
  return (
    <Section title="Fabric" hint={FABRIC_WORDS[fabric].advice}>
      <Segments label="Fabric" options={OPTIONS} value={fabric} onChange={choose} />
    </Section>
  );
}
