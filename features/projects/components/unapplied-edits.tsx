import type { Element, PartEdit, SewnElement } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { isSameData } from '@/utils/same-data';

interface Props {
  element: Element;
  sewn: SewnElement;
  onChange: (element: Element) => void;
}

function inWords({ choice: { spool, isSewn } }: PartEdit): string {
  if (spool) return `the swap to ${spool.name}`;
  if (isSewn !== undefined) return isSewn ? 'a part brought back' : 'a part left out';
  return 'a stitch or direction';
}

/** Says which of the user's choices find nothing to apply to. They are kept, and hold again if their Part returns. */
export function UnappliedEdits({ element, sewn, onChange }: Props): ReactElement | null {
  const isUnapplied = (edit: PartEdit): boolean => sewn.unapplied.some((other) => isSameData(edit, other));
  const unapplied = element.edits.filter(isUnapplied);
  if (unapplied.length === 0) return null;
  const forget = (): void => onChange({ ...element, edits: element.edits.filter((edit) => !isUnapplied(edit)) });
  return (
    <Banner
      tone="notice"
      message={`Not applied to the design as it is now: ${[...new Set(unapplied.map(inWords))].join(', ')}.`}
    >
      <Button variant="soft" label="Forget these choices" onPress={forget} />
    </Banner>
  );
}
