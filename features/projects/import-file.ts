import { CENTRED, sewSettings, withElement, type Element, type Note } from '@embroidery/engine/design';
import { checkDownloadSize, isZip, type ZippedDesign } from '@embroidery/engine/formats';
import { InputError } from '@embroidery/engine/lib';
import { formatFor } from '@/features/machines/catalogue';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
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

export interface MachineFile {
  fileName: string;
  bytes: Uint8Array;
  inf?: Uint8Array;
}

function readWithinLimit(document: PickedDocument): Promise<Uint8Array> {
  checkDownloadSize(document.sizeBytes);
  return document.read();
}

/**
 * The one design among what was picked: a file, an EXP with its companions, or a ZIP. `askWhich` settles a ZIP of
 * several. Undefined if the user backs out of that.
 */
export async function chooseMachineFile(
  documents: PickedDocument[],
  askWhich: (choices: ZippedDesign[]) => Promise<string | undefined>,
): Promise<MachineFile | undefined> {
  const designs = documents.length > 1 ? documents.filter(({ name }) => !COMPANION_FILE.test(name)) : documents;
  if (designs.length !== 1) throw new InputError('Choose one design at a time. An EXP may come with its INF file.');
  const [design] = designs;
  const colours = documents.find((document) => document !== design && COLOUR_FILE.test(document.name));
  const file = { fileName: design.name, bytes: await readWithinLimit(design) };
  if (!isZip(file.bytes)) return { ...file, inf: colours && (await readWithinLimit(colours)) };
  let opened = await runJob('unzip', { ...file, preferredFormat: formatFor(useSewingDefaults.getState().machine) });
  while ('choices' in opened) {
    const path = await askWhich(opened.choices);
    if (path === undefined) return undefined;
    opened = await runJob('unzip', { ...file, path });
  }
  return opened;
}

/** Makes a project of a machine file, or adds it to one. `notes` are the reader's doubts. */
export async function importMachineFile(
  file: MachineFile,
  projectId?: string,
): Promise<{ project: Project; notes: Note[] }> {
  const { artwork, format } = await runJob('read', file);
  const element: Element = { id: newId(), recipe: { kind: 'file' }, edits: [], pose: CENTRED };
  const sewn = await runJob('sew', { artwork, settings: sewSettings(startingSewing(), element) });
  const add: Change = (project, names) => ({
    design: withElement(project.design, element),
    holdings: { ...project.holdings, [element.id]: { ...names, source: names.source! } },
  });
  const attachments = { source: file.bytes, artwork, stitches: sewn };
  handOver({ elementId: element.id, artwork, sewn });
  const fields = { name: projectNameOfFile(file.fileName), sourceType: 'file', sourceFormat: format } as const;
  const saving = projectId ? updateProject(projectId, add, attachments) : createProject(fields, add, attachments);
  return { project: await saving, notes: artwork.notes };
}
