import type { Artwork, Pattern, StitchSettings } from '@embroidery/engine/design';
import { stitchArtwork } from '@embroidery/engine/jobs';
import { CancelledError, runTask, type RunOptions } from '@embroidery/engine/lib';
import { renderThumbnail } from '@/components/stitches/render-thumbnail';
import { openProject, updateProject } from './repository';
import { DamagedProjectError } from './storage/errors';
import type { Design, Project } from './types';

export type DigitizedProject = Project & { design: Design };

/** A project with its stitches, in the threads that the user chose. `design.stitchedWith` says what they are for. */
export interface StitchedProject {
  project: DigitizedProject;
  pattern: Pattern;
}

export function stitchSettingsOf({ scalePct, fabric, droppedThreads }: StitchSettings): StitchSettings {
  return { scalePct, fabric, droppedThreads: [...droppedThreads].sort((a, b) => a - b) };
}

/** Equal for settings that give a project the same stitches. An opened file's do not depend on the fabric. */
export function stitchingKey({ sourceType }: Pick<Project, 'sourceType'>, settings: StitchSettings): string {
  const { scalePct, fabric, droppedThreads } = stitchSettingsOf(settings);
  return JSON.stringify([scalePct, droppedThreads, sourceType !== 'file' && fabric]);
}

export function digitized(project: Project): DigitizedProject {
  if (!project.design) throw new Error('This project is still a draft. Open it and tap Continue first.');
  return { ...project, design: project.design };
}

export async function openArtwork(projectId: string): Promise<{ project: DigitizedProject; artwork: Artwork }> {
  const opened = await openProject(projectId, 'artwork');
  const project = digitized(opened.project);
  return { project, artwork: { ...opened.artwork, threads: project.design.threads } };
}

/** The stitches as last saved, which the placement may have moved on from. Undefined if their file is damaged. */
export async function openSavedStitches(projectId: string): Promise<StitchedProject | undefined> {
  try {
    const opened = await openProject(projectId, 'pattern');
    const project = digitized(opened.project);
    return { project, pattern: { ...opened.pattern, threads: project.design.threads } };
  } catch (error) {
    if (error instanceof DamagedProjectError) return undefined;
    throw error;
  }
}

/**
 * Saves stitches that were made for `project`'s placement, and their thumbnail. It gives up quietly if the project
 * has since got a new Artwork or the disk is full: they can be made again, and that must not hold up an export.
 */
export async function keepStitches({ project, pattern }: StitchedProject): Promise<void> {
  const stitchedWith = stitchSettingsOf(project.placement);
  const thumbnail = await renderThumbnail(pattern, stitchedWith.fabric, project.clothRgb).catch(() => undefined);
  await updateProject(
    project.id,
    (latest) => {
      if (latest.files.artwork !== project.files.artwork) throw new CancelledError();
      return { design: { ...digitized(latest).design, stitchedWith } };
    },
    { pattern, thumbnail },
  ).catch(() => undefined);
}

export function hasMatchingStitches(project: DigitizedProject): boolean {
  return stitchingKey(project, project.design.stitchedWith) === stitchingKey(project, project.placement);
}

/** The saved stitches if they still match the saved placement; otherwise new ones from the Artwork, saved in turn. */
export async function openStitched(projectId: string, options?: RunOptions): Promise<StitchedProject> {
  const saved = await openSavedStitches(projectId);
  if (saved && hasMatchingStitches(saved.project)) return saved;
  const { project, artwork } = await openArtwork(projectId);
  const stitchedWith = stitchSettingsOf(project.placement);
  const pattern = await runTask(stitchArtwork(artwork, stitchedWith), options);
  await keepStitches({ project, pattern });
  return { project: { ...project, design: { ...project.design, stitchedWith } }, pattern };
}
