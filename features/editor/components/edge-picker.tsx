import { EDGE_KINDS, type EdgeKind, type Element } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { useEditor } from '../stores/session-context';

const EDGE_WORDS: Record<EdgeKind, { name: string; hint: string }> = {
  satin: { name: 'Satin border', hint: 'A smooth rim around the design.' },
  patch: {
    name: 'Patch',
    hint: 'Sews a placement line and stops. Lay the patch cloth on it, and trim it after the tack-down.',
  },
  knockdown: { name: 'Knockdown', hint: 'A light fill under and around the design, which flattens a towel’s pile.' },
};
const OPTIONS = [
  { value: undefined, label: 'None' },
  ...EDGE_KINDS.map((value) => ({ value, label: EDGE_WORDS[value].name })),
];

export function EdgePicker({ element }: { element: Element }): ReactElement {
  const changeElement = useEditor((state) => state.changeElement);
  const chosen = element.edge?.kind;
  return (
    <Section title="Edge" hint={chosen && EDGE_WORDS[chosen].hint}>
      <Chips
        label="Edge"
        options={OPTIONS}
        value={chosen}
        onChange={(kind) => kind !== chosen && changeElement({ ...element, edge: kind && { kind } })}
      />
    </Section>
  );
}
