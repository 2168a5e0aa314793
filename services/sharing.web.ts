import { MACHINE_FILE_TYPE, type Delivery, type OutgoingFile } from './outgoing-file';

const DOWNLOAD_START_MS = 60_000;

export const CAN_SAVE_BY_SHARING = true;

/** Browsers share only a few file types, so this is a download. */
export async function shareFile({ name, bytes }: OutgoingFile, mimeType = MACHINE_FILE_TYPE): Promise<Delivery> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
  return 'downloaded';
}

export const pickFolder = undefined;
