import {
  sewSettings,
  sharedEdge,
  type Box,
  type Element,
  type Pattern,
  type PlacedPattern,
  type SewnElement,
} from '@embroidery/engine/design';
import type { RunOptions } from '@embroidery/engine/lib';
import type { MachineChoice } from '@/features/machines/types';
import { runJob } from '@/services/engine';
import { openProject } from './repository';
import { createStitchMaker, keepStitches } from './stitch-maker';
import type { Project } from './types';

/** An Element's stitches in the hoop: what the fit rule tests, and what the `write` job takes. */
export type PlacedElement = Box & PlacedPattern;

export interface StitchedProject {
  project: Project;
  /** In sewing order. */
  elements: PlacedElement[];
  /** The whole as the machine sews it, with its origin at the hoop's centre. */
  placed: Pattern;
  /** The doubts that reading its machine files raised. */
  fileNotes: string[];
}

export function machineOf({ machineId, design }: Project): MachineChoice {
  return { machineId, hoop: design.hoop };
}

export function placedElement({ pose }: Element, { pattern, extent }: SewnElement): PlacedElement {
  return { pattern, extent, pose, position: pose };
}

export async function openFinished(projectId: string): Promise<Project> {
  const project = await openProject(projectId);
  if (project.design.elements.length === 0)
    throw new Error('This project is still a draft. Open it and tap Continue first.');
  return project;
}

/** Each Element's saved stitches if they still match its choices; otherwise new ones from its Parts, saved in turn. */
export async function openStitched(projectId: string, options?: RunOptions): Promise<StitchedProject> {
  const project = await openFinished(projectId);
  const elements: PlacedElement[] = [];
  const fileNotes = new Set<string>();
  for (const element of project.design.elements) {
    const maker = createStitchMaker(projectId, element.id);
    const sewn = await maker.sew(sewSettings(project.design, element), options);
    if (sewn !== (await maker.opened())) await keepStitches(projectId, element.id, sewn);
    elements.push(placedElement(element, sewn));
    if (element.recipe.kind === 'file') for (const { message } of sewn.notes) fileNotes.add(message);
  }
  return {
    project,
    elements,
    fileNotes: [...fileNotes],
    placed: (await runJob('compose', { elements, edge: sharedEdge(project.design) }, options)).pattern,
  };
}
