import type { Artwork, StitchSettings } from '@embroidery/engine/model/artwork';
import type { Pattern } from '@embroidery/engine/model/pattern';
import { stitchArtwork } from '@embroidery/engine/stitch-artwork';
import { runTask, type RunOptions } from '@embroidery/engine/tasks/run-task';
import { renderThumbnail } from '@/components/stitches/render-thumbnail';
import { openProject, updateProject } from './repository';
import { DamagedProjectError } from './storage/errors';
import type { Design, Project } from './types';

export type DigitizedProject = Project & { design: Design };

/** A project with the stitches that match its placement, in the threads that the user chose. */
export interface StitchedProject {
  project: DigitizedProject;
  pattern: Pattern;
}

export function stitchSettingsOf({ scalePct, fabric, droppedThreads }: StitchSettings): StitchSettings {
  return { scalePct, fabric, droppedThreads: [...droppedThreads].sort((a, b) => a - b) };
}

export function isSameStitching(a: StitchSettings, b: StitchSettings): boolean {
  return JSON.stringify(stitchSettingsOf(a)) === JSON.stringify(stitchSettingsOf(b));
}

function digitized(project: Project): DigitizedProject {
  if (!project.design) throw new Error('This project is still a draft. Open it and tap Continue first.');
  return { ...project, design: project.design };
}

export async function openArtwork(projectId: string): Promise<{ project: DigitizedProject; artwork: Artwork }> {
  const opened = await openProject(projectId, 'artwork');
  const project = digitized(opened.project);
  return { project, artwork: { ...opened.artwork, threads: project.design.threads } };
}

async function savedStitches(projectId: string): Promise<StitchedProject | undefined> {
  try {
    const opened = await openProject(projectId, 'pattern');
    const project = digitized(opened.project);
    const { stitchedWith, threads } = project.design;
    return isSameStitching(stitchedWith, project.placement)
      ? { project, pattern: { ...opened.pattern, threads } }
      : undefined;
  } catch (error) {
    if (error instanceof DamagedProjectError) return undefined;
    throw error;
  }
}

/** The saved stitches if they still match the saved placement; otherwise new ones from the Artwork, saved in turn. */
export async function openStitched(projectId: string, options?: RunOptions): Promise<StitchedProject> {
  const saved = await savedStitches(projectId);
  if (saved) return saved;
  const { project, artwork } = await openArtwork(projectId);
  const stitchedWith = stitchSettingsOf(project.placement);
  const pattern = await runTask(stitchArtwork(artwork, stitchedWith), options);
  const thumbnail = await renderThumbnail(pattern, stitchedWith.fabric);
  // These stitches can be made again, so a full disk need not keep the user from exporting them.
  await updateProject(projectId, (latest) => ({ design: { ...digitized(latest).design, stitchedWith } }), {
    pattern,
    thumbnail,
  }).catch(() => undefined);
  return { project, pattern };
}
