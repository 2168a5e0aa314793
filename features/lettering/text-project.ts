import {
  DEFAULT_CAP_HEIGHT_MM,
  EDGE_REACH_MM,
  LETTER_RGB,
  withChoice,
  type Element,
  type Fabric,
  type PartEdit,
  type TextRecipe,
  type Thread,
  type ThreadSet,
} from '@embroidery/engine/design';
import { normalizeText } from '@embroidery/engine/text';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import type { Hoop } from '@/features/machines/types';
import { sewingOf, startDraft } from '@/features/projects/drafts';
import { tidyProjectName } from '@/features/projects/project-name';
import { openAttachment, openProject, updateProject } from '@/features/projects/repository';
import { startingSewing } from '@/features/projects/starting-choices';
import type { Project } from '@/features/projects/types';
import { runJob } from '@/services/engine';
import { isSameData } from '@/utils/same-data';
import { BUILT_IN_FONTS } from './built-in-fonts';
import { readFontBytes } from './font-library';
import type { FontChoice, KeptFont } from './types';

export interface TextFields {
  recipe: Omit<TextRecipe, 'fontId'>;
  font: FontChoice;
  fabric: Fabric;
  /** Once the user has picked one. */
  thread?: Thread;
}

/** Where the text goes: into the draft of `projectId`, as a new draft of `addTo`, or with neither into a new project. */
export interface TextPlace {
  projectId?: string;
  addTo?: string;
}

export interface TextEntry {
  saved: TextFields;
  place: TextPlace;
  hoop: Hoop;
  threadSet: ThreadSet;
  edgeReachMm: number;
  /** The project has other Elements, so its draft does not outlast this screen. */
  joinsDesign: boolean;
}

const ALL_LETTERS = { place: { x: 0.5, y: 0.5 }, rgb: LETTER_RGB, reach: 'colour' } as const;
const BLANK_RECIPE = { kind: 'text', text: '', capHeightMm: DEFAULT_CAP_HEIGHT_MM } as const;

function threadOf(edits: PartEdit[]): Thread | undefined {
  return edits.filter(({ target, choice }) => target.reach === 'colour' && choice.spool).pop()?.choice.spool;
}

async function keptFont(projectId: string, id: string): Promise<KeptFont> {
  const bytes = await openAttachment(projectId, 'source', ({ draft }) => draft?.holding);
  const { family, style, bestWeight } = await runJob('describeFont', { font: bytes });
  return { id, family, style, bestWeight, bytes };
}

export async function openTextEntry({ projectId, addTo }: TextPlace = {}): Promise<TextEntry> {
  const id = projectId ?? addTo;
  const project = id ? await openProject(id) : undefined;
  const draft = projectId ? project?.draft : undefined;
  const { fabric, threadSet } = draft?.sewing ?? (project ? sewingOf(project) : startingSewing());
  const hoop = project?.design.hoop ?? useSewingDefaults.getState().machine.hoop;
  const around = { threadSet, hoop, joinsDesign: !!project?.design.elements.length };
  if (!projectId || draft?.element.recipe.kind !== 'text') {
    const saved = { recipe: BLANK_RECIPE, font: BUILT_IN_FONTS[0], fabric };
    return { ...around, saved, place: { addTo: id }, edgeReachMm: 0 };
  }
  const { edits, pose, edge } = draft.element;
  const { fontId, ...recipe } = draft.element.recipe;
  // The height as it is sewn, whatever the editor has scaled it to.
  const capHeightMm = Math.round(recipe.capHeightMm * pose.scalePct) / 100;
  const font = await keptFont(projectId, fontId);
  const saved = { recipe: { ...recipe, capHeightMm }, font, fabric, thread: threadOf(edits) };
  return { ...around, saved, place: { projectId }, edgeReachMm: edge ? EDGE_REACH_MM[edge.kind] : 0 };
}

export function recipeOf({ recipe, font }: Pick<TextFields, 'recipe' | 'font'>): TextRecipe {
  return { ...recipe, text: normalizeText(recipe.text), fontId: font.id };
}

function withThread(edits: PartEdit[], thread?: Thread): PartEdit[] {
  return thread && !isSameData(thread, threadOf(edits)) ? withChoice(edits, [ALL_LETTERS], { spool: thread }) : edits;
}

/** An edit of one letter is tied to its place, where other words would put another letter. */
function reworded(element: Element, recipe: TextRecipe, thread?: Thread): Element {
  const keepsLetters = element.recipe.kind === 'text' && element.recipe.text === recipe.text;
  const edits = element.edits.filter(({ target }) => keepsLetters || target.reach === 'colour');
  return { ...element, recipe, edits: withThread(edits, thread), pose: { ...element.pose, scalePct: 100 } };
}

/** A project that is only this text is named after it, until the user gives it a name. */
function nameAfter({ name, draft, design }: Project, text: string): string {
  const before = draft?.element.recipe;
  const followsText = design.elements.length === 0 && before?.kind === 'text' && name === tidyProjectName(before.text);
  return followsText ? tidyProjectName(text) : name;
}

/** Saves the text as a draft with its own copy of the font. */
export async function saveTextDraft(fields: TextFields, { projectId, addTo }: TextPlace): Promise<Project> {
  const { fabric, thread } = fields;
  const recipe = recipeOf(fields);
  const source = await readFontBytes(fields.font);
  if (!projectId) {
    const into = addTo ? { projectId: addTo } : { name: tidyProjectName(recipe.text) };
    return startDraft(into, { recipe, edits: withThread([], thread), source, sewing: { fabric } });
  }
  return updateProject(
    projectId,
    (project, names) => {
      const { draft } = project;
      return {
        name: nameAfter(project, recipe.text),
        draft: draft && {
          ...draft,
          element: reworded(draft.element, recipe, thread),
          holding: { ...draft.holding, ...names },
          sewing: { ...draft.sewing, fabric },
        },
      };
    },
    { source },
  );
}
