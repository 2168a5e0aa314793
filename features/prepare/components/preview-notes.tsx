import { CENTRED, designSizeMm, patternBounds, type SewnElement } from '@embroidery/engine/design';
import { liesInHoop } from '@embroidery/engine/formats';
import { useMemo, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { describeFit } from '@/features/machines/fit-words';
import type { Hoop } from '@/features/machines/types';
import { UnappliedEdits } from '@/features/projects/components/unapplied-edits';
import { fitProblem } from '@/features/projects/fit-problem';
import type { Choosing } from '../hooks/use-choices';
import type { Preparation } from '../preparation';
import type { Preview } from '../types';

interface Props {
  preparation: Preparation;
  choosing: Choosing;
  preview: Preview;
}

/** A round design in a round hoop gets the editor's words, since its stitches are not too large. */
function misfitWords({ extent, settings: { scalePct }, pattern }: SewnElement, hoop: Hoop): string | undefined {
  const { isInside, words } = describeFit(designSizeMm(extent, scalePct), hoop);
  if (isInside) return undefined;
  if (!liesInHoop(pattern, patternBounds(pattern), hoop)) return words;
  return fitProblem([{ extent, pose: { ...CENTRED, scalePct } }], hoop, pattern)?.message;
}

/** What the user should know before paying. */
export function PreviewNotes({ preparation, choosing, preview: { sewn, cutOut } }: Props): ReactElement {
  const { hoop } = preparation.project.design;
  const misfit = useMemo(() => misfitWords(sewn, hoop), [sewn, hoop]);
  const failure = cutOut?.modelFailure;

  function cutAgain(): void {
    preparation.forgetCutOut();
    choosing.previewing.restart();
  }

  return (
    <>
      {misfit && <Banner tone="notice" message={misfit} />}
      {[...new Set(sewn.notes.map(({ message }) => message))].map((message) => (
        <Banner key={message} tone="notice" message={message}>
          {failure && message.includes(failure) && <Button variant="soft" label="Try again" onPress={cutAgain} />}
        </Banner>
      ))}
      <UnappliedEdits element={choosing.element} sewn={sewn} onChange={(element) => choosing.change({ element })} />
    </>
  );
}
