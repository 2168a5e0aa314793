import type { File } from 'expo-file-system';

/** On Android, a write to a nearly full disk keeps the bytes that fit and reports no error. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  if (file.size !== bytes.length) throw new Error('This device is out of space. Free some and try again.');
}
