import { CENTRED, sewSettings, withElement, type Element } from '@embroidery/engine/design';
import { checkFileSize } from '@embroidery/engine/formats';
import { InputError } from '@embroidery/engine/lib';
import { newId } from '@/services/crypto';
import { runJob } from '@/services/engine';
import type { PickedDocument } from '@/services/picked-document';
import { projectNameOfFile } from './project-name';
import { createProject, updateProject, type Change } from './repository';
import { startingSewing } from './starting-choices';
import { handOver } from './stitch-maker';
import type { Project } from './types';

const COLOUR_FILE = /\.inf$/i;
const COMPANION_FILE = /\.(inf|bmp)$/i;

function readWithinLimit(document: PickedDocument): Promise<Uint8Array> {
  checkFileSize(document.sizeBytes);
  return document.read();
}

/** Makes a project of one machine file, or adds it to one. An EXP may come with its companions, whose `.inf` gives the colours. */
export async function importMachineFile(documents: PickedDocument[], projectId?: string): Promise<Project> {
  const designs = documents.length > 1 ? documents.filter(({ name }) => !COMPANION_FILE.test(name)) : documents;
  if (designs.length !== 1) throw new InputError('Choose one design at a time. An EXP may come with its INF file.');
  const [design] = designs;
  const colours = documents.find((document) => document !== design && COLOUR_FILE.test(document.name));
  const source = await readWithinLimit(design);
  const inf = colours && (await readWithinLimit(colours));
  const { artwork } = await runJob('read', { bytes: source, fileName: design.name, inf });
  const element: Element = { id: newId(), recipe: { kind: 'file' }, edits: [], pose: CENTRED };
  const sewn = await runJob('sew', { artwork, settings: sewSettings(startingSewing(), element) });
  const add: Change = (project, names) => ({
    design: withElement(project.design, element),
    holdings: { ...project.holdings, [element.id]: { ...names, source: names.source! } },
  });
  const attachments = { source, artwork, stitches: sewn };
  handOver({ elementId: element.id, artwork, sewn });
  if (projectId) return updateProject(projectId, add, attachments);
  return createProject({ name: projectNameOfFile(design.name), sourceType: 'file' }, add, attachments);
}
