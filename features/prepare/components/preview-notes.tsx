import { designSizeMm } from '@embroidery/engine/design';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { describeFit } from '@/features/machines/fit-words';
import { UnappliedEdits } from '@/features/projects/components/unapplied-edits';
import type { Choosing } from '../hooks/use-choices';
import type { Preparation } from '../preparation';
import type { Preview } from '../types';

interface Props {
  preparation: Preparation;
  choosing: Choosing;
  preview: Preview;
}

/** What the user should know before paying. */
export function PreviewNotes({ preparation, choosing, preview: { sewn, cutOut } }: Props): ReactElement {
  const fit = describeFit(designSizeMm(sewn.extent, sewn.settings.scalePct), preparation.project.design.hoop);
  const failure = cutOut?.modelFailure;

  function cutAgain(): void {
    preparation.forgetCutOut();
    choosing.previewing.restart();
  }

  return (
    <>
      {!fit.isInside && <Banner tone="notice" message={fit.words} />}
      {[...new Set(sewn.notes.map(({ message }) => message))].map((message) => (
        <Banner key={message} tone="notice" message={message}>
          {failure && message.includes(failure) && <Button variant="soft" label="Try again" onPress={cutAgain} />}
        </Banner>
      ))}
      <UnappliedEdits element={choosing.element} sewn={sewn} onChange={(element) => choosing.change({ element })} />
    </>
  );
}
