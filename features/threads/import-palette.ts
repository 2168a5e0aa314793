import type { Thread } from '@embroidery/engine/design';
import { checkPaletteSize, readPalette } from '@embroidery/engine/spools';
import { pickDocuments } from '@/services/documents';

/** The spools of a `.gpl` file that the user picks, or undefined if they back out. */
export async function pickPalette(): Promise<Thread[] | undefined> {
  const [file] = await pickDocuments({ multiple: false });
  if (!file) return undefined;
  checkPaletteSize(file.sizeBytes);
  return readPalette(new TextDecoder().decode(await file.read()), file.name.replace(/\.[^.]*$/, ''));
}
