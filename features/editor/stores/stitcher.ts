import { sewSettings, sharedEdge, type SewnElement } from '@embroidery/engine/design';
import type { JobResult } from '@embroidery/engine/jobs';
import type { RunOptions } from '@embroidery/engine/lib';
import { placedElement } from '@/features/projects/design';
import { createStitchMaker, keepStitches, type StitchMaker } from '@/features/projects/stitch-maker';
import { runJob } from '@/services/engine';
import type { Edit } from '../types';

/** By Element id. */
export type SewnElements = Record<string, SewnElement>;

export interface Stitcher {
  makerOf: (elementId: string) => StitchMaker;
  /** Lets a copy of an Element use the Parts and stitches of the original. */
  share: (elementId: string, copyId: string) => void;
  /** The stitches as saved, which the Elements' choices may have moved on from. Damaged ones are made again. */
  open: (edit: Edit, options?: RunOptions) => Promise<SewnElements>;
  /** Stitches only the Elements whose choices have changed. */
  sew: (edit: Edit, options: RunOptions) => Promise<SewnElements>;
  compose: (edit: Edit, sewn: SewnElements, options: RunOptions) => Promise<JobResult<'compose'>>;
  /** Saves those that are not the saved ones. */
  keep: (sewn: SewnElements) => Promise<void>;
}

export function createStitcher(projectId: string): Stitcher {
  const makers = new Map<string, StitchMaker>();
  const saved = new Map<string, SewnElement | undefined>();

  function makerOf(elementId: string): StitchMaker {
    if (!makers.has(elementId)) makers.set(elementId, createStitchMaker(projectId, elementId));
    return makers.get(elementId)!;
  }

  async function stitchesOf(edit: Edit, acceptsSaved: boolean, options?: RunOptions): Promise<SewnElements> {
    const sewn: SewnElements = {};
    for (const element of edit.elements) {
      const maker = makerOf(element.id);
      const opened = await maker.opened();
      if (!saved.has(element.id)) saved.set(element.id, opened);
      sewn[element.id] = (acceptsSaved && opened) || (await maker.sew(sewSettings(edit, element), options));
    }
    return sewn;
  }

  return {
    makerOf,
    share(elementId, copyId) {
      makers.set(copyId, makerOf(elementId));
      saved.set(copyId, saved.get(elementId));
    },
    open: (edit, options) => stitchesOf(edit, true, options),
    sew: (edit, options) => stitchesOf(edit, false, options),
    compose(edit, sewn, options) {
      const elements = edit.elements.map((element) => placedElement(element, sewn[element.id]));
      return runJob('compose', { elements, edge: sharedEdge(edit) }, options);
    },
    async keep(sewn) {
      for (const [elementId, stitches] of Object.entries(sewn)) {
        if (saved.get(elementId) === stitches) continue;
        saved.set(elementId, stitches);
        await keepStitches(projectId, elementId, stitches);
      }
    },
  };
}
