import { CENTRED, sewSettings, withElement } from '@embroidery/engine/design';
import { JOBS } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { DEFAULT_THREAD_SET } from '@embroidery/engine/spools';
import { createProject, updateProject } from '@/features/projects/repository';

const RECIPES = {
  imported: { kind: 'file' },
  logo: { kind: 'picture', removeBackground: true, style: 'auto' },
  lettering: { kind: 'text', text: 'Ada', fontId: 'font', capHeightMm: 8 },
};

const elementOf = (artwork, id) => ({ id, recipe: RECIPES[artwork.source ?? artwork.kind], edits: [], pose: CENTRED });

/** An Artwork's stitches at 100% on woven cloth in Brother's threads, unless `changes` say otherwise. */
export function sewn(artwork, changes = {}) {
  const settings = sewSettings({ fabric: 'woven', threadSet: DEFAULT_THREAD_SET }, elementOf(artwork, ''));
  return finish(JOBS.sew({ artwork, settings: { ...settings, ...changes } }));
}

/** Saves an Artwork as a finished Element: in a new project, or in the one given. */
export function saveElement(artwork, { id = 'first', projectId, stitches = sewn(artwork) } = {}) {
  const add = ({ design, holdings }, { thumbnail, ...names }) => ({
    design: withElement(design, elementOf(artwork, id)),
    holdings: { ...holdings, [id]: names },
    thumbnail,
  });
  const attachments = { source: Uint8Array.of(7), artwork, stitches, thumbnail: Uint8Array.of(1) };
  if (projectId) return updateProject(projectId, add, attachments);
  return createProject(
    { name: 'Corners', sourceType: artwork.kind === 'imported' ? 'file' : 'image' },
    add,
    attachments,
  );
}
