import type { RunOptions } from '@embroidery/engine/lib';
import type { TextPreview } from '@embroidery/engine/text';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { warmCloth } from '@/components/stitches/cloth';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { discardDraft } from '@/features/projects/drafts';
import { useAction } from '@/hooks/use-action';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useJob, type JobState } from '@/hooks/use-job';
import { runJob } from '@/services/engine';
import { readFontBytes } from '../font-library';
import { openTextEntry, recipeOf, saveTextDraft, type TextEntry, type TextFields } from '../text-project';

export interface TextEditing {
  entry: TextEntry;
  fields: TextFields;
  change: (part: Partial<TextFields>) => void;
  previewing: JobState<TextPreview | undefined>;
  toPrepare: () => Promise<void>;
  isBusy: boolean;
  /** Going back would lose something that was typed. */
  hasUnsaved: boolean;
  cleanUp: () => Promise<unknown> | undefined;
}

export function useTextEntry(opened: TextEntry): TextEditing {
  const navigation = useAppNavigation();
  const [entry, setEntry] = useState(opened);
  const [fields, setFields] = useState(opened.saved);
  const isInPrepare = useRef(false);
  const { recipe, font } = fields;
  const { place, saved, joinsDesign } = entry;

  const preview = useCallback(
    async (options?: RunOptions) => {
      if (recipe.text === '') return undefined;
      return runJob('previewText', { font: await readFontBytes(font), recipe: recipeOf({ recipe, font }) }, options);
    },
    [recipe, font],
  );
  const previewing = useJob(preview);
  useEffect(() => warmCloth(useSewingDefaults.getState().fabric), []);

  const leaving = useAction(async () => {
    // A tap can come before the preview of the last key, and text that cannot be set must leave no draft.
    if (previewing.status !== 'done') await preview();
    const { id: projectId } = await saveTextDraft(fields, place);
    setEntry({ ...entry, saved: fields, place: { projectId } });
    isInPrepare.current = true;
    navigation.navigate('Prepare', { projectId });
  });

  // Prepare changes the same draft, so the form takes it up again from there.
  const returning = useAction(async () => {
    const reopened = await openTextEntry(place);
    setEntry(reopened);
    setFields(reopened.saved);
  });
  const onFocus = useEffectEvent(() => {
    if (isInPrepare.current) void returning.run();
    isInPrepare.current = false;
  });
  useEffect(() => navigation.addListener('focus', () => onFocus()), [navigation]);

  const passingDraftOf = joinsDesign ? place.projectId : undefined;

  return {
    entry,
    fields,
    change: (part) => setFields((before) => ({ ...before, ...part })),
    previewing,
    toPrepare: leaving.run,
    isBusy: leaving.isBusy || returning.isBusy,
    hasUnsaved: recipe.text.trim() !== '' && (fields !== saved || passingDraftOf !== undefined),
    cleanUp: () => (passingDraftOf ? discardDraft(passingDraftOf) : undefined),
  };
}
