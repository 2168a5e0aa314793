import { sha256Hex } from '@/services/crypto';
import { deleteFile, readFile, writeNewFile } from '@/services/files';
import { DamagedProjectError } from './errors';

// Each file of a project is named after its hash, which shows damage and means that none is ever overwritten.
export const PROJECTS_FOLDER = 'projects';
const HASH_LENGTH = 16;

export function pathInProject(projectId: string, name = ''): string {
  return `${PROJECTS_FOLDER}/${projectId}${name && `/${name}`}`;
}

export async function hashedName(stem: string, extension: string, bytes: Uint8Array): Promise<string> {
  return `${stem}.${(await sha256Hex(bytes)).slice(0, HASH_LENGTH)}.${extension}`;
}

export async function readChecked(projectId: string, name: string): Promise<Uint8Array> {
  const bytes = await readFile(pathInProject(projectId, name)).catch((cause: unknown) => {
    throw new DamagedProjectError(cause);
  });
  const [stem, , extension] = name.split('.');
  if (name !== (await hashedName(stem, extension, bytes))) throw new DamagedProjectError();
  return bytes;
}

export async function writeUnlessWhole(projectId: string, name: string, bytes: Uint8Array): Promise<void> {
  if (await readChecked(projectId, name).then(Boolean, () => false)) return;
  await deleteFile(pathInProject(projectId, name));
  await writeNewFile(pathInProject(projectId, name), bytes);
}
