import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { MACHINE_FILE_TYPE, type Delivery, type OutgoingFile, type PickedFolder } from './outgoing-file';
import { writeWhole } from './write-whole';

/** An iPhone's share sheet has "Save to Files". Android's lists only apps, so there a save needs `pickFolder`. */
export const CAN_SAVE_BY_SHARING = Platform.OS === 'ios';

export async function shareFile({ name, bytes }: OutgoingFile, mimeType = MACHINE_FILE_TYPE): Promise<Delivery> {
  // The last file stays until the next share, since the app that receives it may read it late.
  const outbox = new Directory(Paths.cache, 'outbox');
  if (outbox.exists) outbox.delete();
  const file = new File(outbox, name);
  file.create({ intermediates: true });
  writeWhole(file, bytes);
  // The same sheet as expo-sharing opens, which keeps to itself how it was closed.
  if (Platform.OS === 'ios')
    return (await Share.share({ url: file.uri })).action === Share.sharedAction ? 'sent' : 'cancelled';
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
  return 'shared';
}

function holds(file: File, bytes: Uint8Array): boolean {
  const readBack = file.bytesSync();
  return readBack.length === bytes.length && readBack.every((byte, index) => byte === bytes[index]);
}

function discard(file: File): void {
  try {
    file.delete();
  } catch {
    // The stick is gone, and the failed write is the error to show.
  }
}

function writeAll(folder: Directory, files: OutgoingFile[]): Delivery {
  const created: File[] = [];
  try {
    for (const { name, bytes } of files) {
      const file = folder.createFile(name, MACHINE_FILE_TYPE);
      created.push(file);
      file.write(bytes);
      if (!holds(file, bytes)) throw new Error(`${name} did not read back as it was written`);
    }
    return 'saved';
  } catch (cause) {
    created.forEach(discard);
    throw new Error('The file could not be written there. The stick may be full, locked or unplugged.', { cause });
  }
}

async function pickPhoneFolder(): Promise<PickedFolder | undefined> {
  try {
    const folder = await Directory.pickDirectoryAsync();
    return {
      // At the top of a stick, Android puts the volume's id and a colon before each name.
      fileNames: folder.list().map(({ name }) => name.slice(name.lastIndexOf(':') + 1)),
      write: (files) => writeAll(folder, files),
    };
  } catch (error) {
    if (/cancel/i.test((error as { code?: string }).code ?? '')) return undefined;
    throw error;
  }
}

/** Asks for a folder, which may be on a USB stick. Resolves to undefined if the user backs out. Absent in a browser. */
export const pickFolder: typeof pickPhoneFolder | undefined = pickPhoneFolder;
