import { deleteFile, deleteFolder, listFolder } from '@/services/files';
import { projectSchema, type AttachmentNames, type Attachments, type Project } from '../types';
import { DamagedProjectError, NewerFormatError } from './errors';
import { hashedName, pathInProject, PROJECTS_FOLDER, readChecked, writeUnlessWhole } from './hashed-files';
import { CODINGS, FORMAT_VERSION, parseSaved, unwrap, wrap } from './saved-format';
import { migrateVersion1 } from './version-1/migrate';

// A save counts from the moment its numbered record appears, so a kill or a full disk leaves the state before it whole.
const RECORD_NAME = /^record-(\d+)\.\w+\.bin$/;

/** A project, with the files that it names and that are not on the disk yet. */
export interface ProjectFiles {
  project: Project;
  unwritten: Map<string, Uint8Array>;
}

export function listProjectIds(): Promise<string[]> {
  return listFolder(PROJECTS_FOLDER);
}

async function recordsNewestFirst(projectId: string): Promise<{ name: string; revision: number }[]> {
  return (await listFolder(pathInProject(projectId)))
    .map((name) => ({ name, revision: Number(RECORD_NAME.exec(name)?.[1]) }))
    .filter(({ revision }) => revision > 0)
    .sort((a, b) => b.revision - a.revision);
}

/** Adds attachments to the unwritten files, and gives their names. */
export async function nameAttachments(
  attachments: Partial<Attachments>,
  unwritten: ProjectFiles['unwritten'],
): Promise<AttachmentNames> {
  const names: AttachmentNames = {};
  async function add<Kind extends keyof Attachments>(kind: Kind): Promise<void> {
    const content = attachments[kind];
    if (!content) return;
    const bytes = CODINGS[kind].write(content);
    unwritten.set((names[kind] = await hashedName(kind, CODINGS[kind].extension, bytes)), bytes);
  }
  for (const kind of Object.keys(CODINGS) as (keyof Attachments)[]) await add(kind);
  return names;
}

/** An older project is migrated in memory, so opening it needs no room. Its files stay as they are until it is changed. */
async function readOneRecord(projectId: string, name: string): Promise<ProjectFiles> {
  const readContent = async (file: string): Promise<unknown> => unwrap(await readChecked(projectId, file)).content;
  const { formatVersion, content } = unwrap(await readChecked(projectId, name));
  const unwritten: ProjectFiles['unwritten'] = new Map();
  if (formatVersion === FORMAT_VERSION) return { project: parseSaved(projectSchema, content), unwritten };
  const project = await migrateVersion1(content, readContent, (attachments) => nameAttachments(attachments, unwritten));
  return { project, unwritten };
}

/** The newest record that is whole. Undefined if the project's first save never finished. */
export async function readRecord(projectId: string): Promise<ProjectFiles | undefined> {
  const records = await recordsNewestFirst(projectId);
  let failure: unknown;
  for (const { name } of records) {
    try {
      return await readOneRecord(projectId, name);
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
      failure = error;
    }
  }
  if (records.length > 0) throw new DamagedProjectError(failure);
  return undefined;
}

export async function readAttachment<Kind extends keyof Attachments>(
  { project, unwritten }: ProjectFiles,
  kind: Kind,
  name: string | undefined,
): Promise<Attachments[Kind]> {
  if (!name) throw new DamagedProjectError();
  return CODINGS[kind].read(unwritten.get(name) ?? (await readChecked(project.id, name)));
}

function namesInUse({ holdings, draft, thumbnail }: Project): (string | undefined)[] {
  const held = [...Object.values(holdings), ...(draft ? [draft.holding] : [])];
  return [thumbnail, ...held.flatMap(({ source, cutOut, artwork, stitches }) => [source, cutOut, artwork, stitches])];
}

export async function writeProject({ project, unwritten }: ProjectFiles): Promise<void> {
  // A record that could not be read back must never replace one that can.
  const record = wrap(parseSaved(projectSchema, project));
  const inUse = namesInUse(project);
  for (const [name, bytes] of unwritten) if (inUse.includes(name)) await writeUnlessWhole(project.id, name, bytes);
  const [previous] = await recordsNewestFirst(project.id);
  const writeRecord = async (step: number): Promise<string> => {
    const name = await hashedName(`record-${(previous?.revision ?? 0) + step}`, 'bin', record);
    await writeUnlessWhole(project.id, name, record);
    return name;
  };
  const recordName = await writeRecord(1);
  // The save has counted. A spare record guards against damage, and what cannot be cleared now goes with the next save.
  await writeRecord(2)
    .then((spareName) => deleteAllBut(project.id, [recordName, spareName, ...inUse]))
    .catch(() => undefined);
}

async function deleteAllBut(projectId: string, keptNames: (string | undefined)[]): Promise<void> {
  for (const name of await listFolder(pathInProject(projectId))) {
    if (!keptNames.includes(name)) await deleteFile(pathInProject(projectId, name));
  }
}

export async function deleteProjectFolder(projectId: string): Promise<void> {
  // Records go first, so that a kill half-way leaves a folder that the next start clears, not a broken project.
  for (const { name } of (await recordsNewestFirst(projectId)).reverse())
    await deleteFile(pathInProject(projectId, name));
  await deleteFolder(pathInProject(projectId));
}
