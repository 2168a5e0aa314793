import { writeFile } from 'node:fs/promises';
import type { Picture } from '@embroidery/engine/lib';
import { loadSkia, pictureInfo } from './skia';

/** Writes a PNG that is white where the picture is opaque, and black where it is clear. */
export async function writeMask(picture: Picture, path: string): Promise<void> {
  const skia = await loadSkia();
  const grey = picture.rgba.map((_, at) => (at % 4 === 3 ? 255 : picture.rgba[at | 3]));
  const png = skia.MakeImage(pictureInfo(skia, picture), grey, 4 * picture.width)?.encodeToBytes();
  if (!png) throw new Error('The mask could not be encoded.');
  await writeFile(path, png);
}
