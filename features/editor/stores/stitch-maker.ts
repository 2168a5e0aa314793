import type { Artwork, Pattern, StitchSettings } from '@embroidery/engine/design';
import { stitchArtwork } from '@embroidery/engine/jobs';
import { runTask, type RunOptions } from '@embroidery/engine/lib';
import { stitchingKey, stitchSettingsOf, type StitchedProject } from '@/features/projects/design';

/** Enough for undo and redo to be instant, and few enough to hold at the largest size. */
const REMEMBERED_PATTERNS = 4;

export type StitchMaker = (settings: StitchSettings, options: RunOptions) => Promise<Pattern>;

/** Stitches a project's Artwork. The stitches that it was opened with are never made anew, so undo restores them exactly. */
export function createStitchMaker({ project, pattern: opened }: StitchedProject, artwork: Artwork): StitchMaker {
  const openedKey = stitchingKey(project, project.design.stitchedWith);
  const recent = new Map<string, Pattern>();
  return async (settings, options) => {
    const key = stitchingKey(project, settings);
    if (key === openedKey) return opened;
    const pattern = recent.get(key) ?? (await runTask(stitchArtwork(artwork, stitchSettingsOf(settings)), options));
    recent.set(key, pattern);
    if (recent.size > REMEMBERED_PATTERNS) recent.delete([...recent.keys()][0]);
    return pattern;
  };
}
