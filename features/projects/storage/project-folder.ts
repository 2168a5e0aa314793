import { sha256Hex } from '@/services/crypto';
import { deleteFile, deleteFolder, listFolder, readFile, writeNewFile } from '@/services/files';
import type { Attachments, Project } from '../types';
import { DamagedProjectError, NewerFormatError } from './errors';
import { unwrap, wrap } from './saved-format';

// No file is ever overwritten. Each is named after its hash, which also shows damage, and a save counts from the
// moment its numbered record appears. So a kill or a full disk leaves the state before it whole.
const ROOT = 'projects';
const HASH_LENGTH = 16;
const RECORD_NAME = /^record-(\d+)\.\w+\.bin$/;
const EXTENSIONS: Record<keyof Attachments, string> = {
  source: 'raw',
  artwork: 'bin',
  pattern: 'bin',
  thumbnail: 'png',
};

export function pathInProject(projectId: string, name = ''): string {
  return `${ROOT}/${projectId}${name && `/${name}`}`;
}

export function listProjectIds(): Promise<string[]> {
  return listFolder(ROOT);
}

async function shortHash(bytes: Uint8Array): Promise<string> {
  return (await sha256Hex(bytes)).slice(0, HASH_LENGTH);
}

async function readChecked(projectId: string, name: string): Promise<Uint8Array> {
  const bytes = await readFile(pathInProject(projectId, name)).catch((cause: unknown) => {
    throw new DamagedProjectError(cause);
  });
  if (name.split('.')[1] !== (await shortHash(bytes))) throw new DamagedProjectError();
  return bytes;
}

async function writeHashed(projectId: string, stem: string, extension: string, bytes: Uint8Array): Promise<string> {
  const name = `${stem}.${await shortHash(bytes)}.${extension}`;
  const isThere = await readChecked(projectId, name).then(Boolean, () => false);
  if (!isThere) {
    await deleteFile(pathInProject(projectId, name));
    await writeNewFile(pathInProject(projectId, name), bytes);
  }
  return name;
}

async function recordsNewestFirst(projectId: string): Promise<{ name: string; revision: number }[]> {
  return (await listFolder(pathInProject(projectId)))
    .map((name) => ({ name, revision: Number(RECORD_NAME.exec(name)?.[1]) }))
    .filter(({ revision }) => revision > 0)
    .sort((a, b) => b.revision - a.revision);
}

/** The newest record that is whole. Undefined if the project's first save never finished. */
export async function readRecord(projectId: string): Promise<Project | undefined> {
  const records = await recordsNewestFirst(projectId);
  for (const { name } of records) {
    try {
      return unwrap<Project>(await readChecked(projectId, name));
    } catch (error) {
      if (error instanceof NewerFormatError) throw error;
    }
  }
  if (records.length > 0) throw new DamagedProjectError();
  return undefined;
}

export async function readAttachment<Kind extends keyof Attachments>(
  project: Project,
  kind: Kind,
): Promise<Attachments[Kind]> {
  const name = project.files[kind];
  if (!name) throw new DamagedProjectError();
  const bytes = await readChecked(project.id, name);
  return EXTENSIONS[kind] === 'bin' ? unwrap(bytes) : (bytes as Attachments[Kind]);
}

export async function writeProject(project: Project, attachments: Partial<Attachments>): Promise<Project> {
  const files = { ...project.files };
  for (const kind of Object.keys(EXTENSIONS) as (keyof Attachments)[]) {
    const content = attachments[kind];
    if (!content) continue;
    files[kind] = await writeHashed(
      project.id,
      kind,
      EXTENSIONS[kind],
      content instanceof Uint8Array ? content : wrap(content),
    );
  }
  const saved = { ...project, files };
  const [previous] = await recordsNewestFirst(project.id);
  const writeRecord = (step: number): Promise<string> =>
    writeHashed(project.id, `record-${(previous?.revision ?? 0) + step}`, 'bin', wrap(saved));
  const recordName = await writeRecord(1);
  // The save has counted. A spare record guards against damage, and what cannot be cleared now goes with the next save.
  await writeRecord(2)
    .then((spareName) => deleteAllBut(project.id, [recordName, spareName, ...Object.values(files)]))
    .catch(() => undefined);
  return saved;
}

async function deleteAllBut(projectId: string, keptNames: string[]): Promise<void> {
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
