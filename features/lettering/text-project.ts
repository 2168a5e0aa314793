import { DEFAULT_CAP_HEIGHT_MM, type Fabric, type Thread } from '@embroidery/engine/design';
import { THREAD_CHARTS } from '@embroidery/engine/spools';
import { normalizeText } from '@embroidery/engine/text';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { tidyProjectName } from '@/features/projects/project-name';
import { createProject, openProject, updateProject } from '@/features/projects/repository';
import type { Project, TextRecipe } from '@/features/projects/types';
import { nearestSpoolsFirst } from '@/features/threads/nearest-spools';
import { BUILT_IN_FONTS } from './built-in-fonts';
import { readFontBytes } from './font-library';
import { useUserFonts } from './stores/user-fonts';
import type { FontChoice } from './types';

export interface TextFields {
  text: string;
  font: FontChoice;
  capHeightMm: number;
  fabric: Fabric;
  thread: Thread;
}

function blankTextFields(): TextFields {
  const { fabric, chartId } = useSewingDefaults.getState();
  const [black] = nearestSpoolsFirst(THREAD_CHARTS[chartId].matchable, '#000000');
  return { text: '', font: BUILT_IN_FONTS[0], capHeightMm: DEFAULT_CAP_HEIGHT_MM, fabric, thread: black };
}

/** What Text entry starts with. A draft is edited in place; a finished design only lends its fields to a new one. */
export async function openTextEntry(projectId?: string): Promise<{ initial: TextFields; draftId?: string }> {
  const project = projectId ? (await openProject(projectId)).project : undefined;
  const recipe = project?.recipe;
  if (recipe?.kind !== 'text') return { initial: blankTextFields() };
  const { text, fontId, capHeightMm, fabric, thread, swaps } = recipe;
  // The store is loaded with this screen, and may not have read its fonts yet.
  if (!useUserFonts.persist.hasHydrated()) await useUserFonts.persist.rehydrate();
  const font =
    [...BUILT_IN_FONTS, ...useUserFonts.getState().fonts].find(({ id }) => id === fontId) ?? BUILT_IN_FONTS[0];
  const initial = { text, font, capHeightMm, fabric, thread: Object.values(swaps)[0] ?? thread };
  return { initial, draftId: project?.design ? undefined : projectId };
}

/** Saves the text as a draft with its own copy of the font: a new draft, or the one given. */
export async function saveTextDraft({ font, fabric, ...fields }: TextFields, projectId?: string): Promise<Project> {
  const text = normalizeText(fields.text);
  const { chartId } = useSewingDefaults.getState();
  const recipe: TextRecipe = {
    ...fields,
    kind: 'text',
    text,
    fontId: font.id,
    fabric,
    chartId,
    droppedSpools: [],
    swaps: {},
  };
  const change = { name: tidyProjectName(text), recipe };
  const attachments = { source: await readFontBytes(font) };
  return projectId
    ? updateProject(projectId, () => change, attachments)
    : createProject({ ...change, sourceType: 'text' }, attachments);
}
