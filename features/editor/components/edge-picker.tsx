import { EDGE_KINDS, withSharedEdge, type EdgeKind, type Element } from '@embroidery/engine/design';
import type { ReactElement, ReactNode } from 'react';
import { Chips } from '@/components/ui/chips';
import { Section } from '@/components/ui/section';
import { useEdit, useEditor } from '../stores/session-context';
import { SpoolRow } from './spool-row';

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

interface Props {
  title: string;
  chosen?: EdgeKind;
  onChange: (kind?: EdgeKind) => void;
  children?: ReactNode;
}

function EdgePicker({ title, chosen, onChange, children }: Props): ReactElement {
  return (
    <Section title={title} hint={chosen && EDGE_WORDS[chosen].hint}>
      <Chips label={title} options={OPTIONS} value={chosen} onChange={(kind) => kind !== chosen && onChange(kind)} />
      {children}
    </Section>
  );
}

export function ElementEdge({ element }: { element: Element }): ReactElement {
  const changeElement = useEditor((state) => state.changeElement);
  return (
    <EdgePicker
      title="Edge"
      chosen={element.edge?.kind}
      onChange={(kind) => changeElement({ ...element, edge: kind && { kind } })}
    />
  );
}

export function SharedEdge(): ReactElement {
  const { elements, edge } = useEdit();
  const change = useEditor((state) => state.change);
  const sewnSpool = useEditor((state) => state.composed?.edge?.spool);
  const spool = edge?.spool ?? sewnSpool;
  return (
    <EdgePicker
      title="Edge round everything"
      chosen={edge?.kind}
      onChange={(kind) => change(withSharedEdge(elements, kind))}
    >
      {edge && spool && <SpoolRow spool={spool} onPick={(picked) => change({ edge: { ...edge, spool: picked } })} />}
    </EdgePicker>
  );
}
