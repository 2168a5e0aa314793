import { Directory, File, Paths } from 'expo-file-system';
import { writeWhole } from './write-whole';

// Paths are relative to this folder, because iOS moves the app's own folder on every update.
// plugins/without-cloud-backup.js names it too.
function userFolder(): Directory {
  return new Directory(Paths.document, 'user');
}

/** Writes under a passing name and then renames, so the file is whole or absent. It must not exist yet. */
export async function writeNewFile(path: string, bytes: Uint8Array): Promise<void> {
  const file = new File(userFolder(), path);
  const partial = new File(userFolder(), `${path}.partial`);
  partial.create({ intermediates: true, overwrite: true });
  writeWhole(partial, bytes);
  await partial.move(file);
}

export async function readFile(path: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(userFolder(), path).bytes();
}

/** The names of the files and folders directly inside a folder; none if it is missing. */
export async function listFolder(path: string): Promise<string[]> {
  const folder = new Directory(userFolder(), path);
  return folder.exists ? folder.list().map(({ name }) => name) : [];
}

export async function deleteFile(path: string): Promise<void> {
  const file = new File(userFolder(), path);
  if (file.exists) file.delete();
}

export async function deleteFolder(path: string): Promise<void> {
  const folder = new Directory(userFolder(), path);
  if (folder.exists) folder.delete();
}

/** An address that images and fonts can load the file from. */
export async function fileUri(path: string): Promise<string> {
  return new File(userFolder(), path).uri;
}
