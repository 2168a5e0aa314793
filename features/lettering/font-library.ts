import { checkFontSize } from '@embroidery/engine/text';
import { loadAsync } from 'expo-font';
import { SaveFailedError } from '@/features/projects/storage/errors';
import { readAsset } from '@/services/assets';
import { sha256Hex } from '@/services/crypto';
import { runJob } from '@/services/engine';
import { deleteFile, fileUri, readFile, writeNewFile } from '@/services/files';
import type { PickedDocument } from '@/services/picked-document';
import { rememberLast } from '@/utils/remember-last';
import { useUserFonts } from './stores/user-fonts';
import type { FontChoice, ListedFont, UserFont } from './types';

/** Checks a picked font and copies it in. */
export async function addFont(document: PickedDocument): Promise<UserFont> {
  checkFontSize(document.sizeBytes);
  const bytes = await document.read();
  const { family, style, bestWeight } = await runJob('checkFont', { font: bytes });
  const id = await sha256Hex(bytes);
  const font = { id, family, style, bestWeight, filePath: `fonts/${id}.ttf`, addedAt: new Date().toISOString() };
  await deleteFile(font.filePath);
  await writeNewFile(font.filePath, bytes).catch((cause: unknown) => {
    throw new SaveFailedError(cause);
  });
  useUserFonts.getState().list(font);
  return font;
}

/** Projects keep their own copy of their font, so none of them changes. */
export async function deleteFont({ id, filePath }: UserFont): Promise<void> {
  useUserFonts.getState().unlist(id);
  await deleteFile(filePath);
}

const lastRead = rememberLast<Uint8Array>();

/** The same array while the font stays the same, so that it crosses to the engine once. */
export async function readFontBytes(font: FontChoice): Promise<Uint8Array> {
  if ('bytes' in font) return font.bytes;
  return lastRead(font.id, () => ('assetId' in font ? readAsset(font.assetId) : readFile(font.filePath)));
}

export function fontLabel({ family, style }: FontChoice): string {
  return style ? `${family} ${style}` : family;
}

/** Loads a font for the screen, and gives the `fontFamily` that shows it. Its own name is kept out of style sheets. */
export async function loadScreenFont(font: ListedFont): Promise<string> {
  const fontFamily = `lettering-${font.id}`;
  await loadAsync(fontFamily, 'assetId' in font ? font.assetId : await fileUri(font.filePath));
  return fontFamily;
}
