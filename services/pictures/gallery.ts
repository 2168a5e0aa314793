import { checkPictureFile, undecodablePictureError, type PictureFile } from '@embroidery/engine/formats';
import { sizeWithin, WORKING_SIDE_PX } from '@embroidery/engine/lib';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { svgWorkingCopy } from './svg-picture';

const DECODED_SIDE_PX = 2 * WORKING_SIDE_PX;

/** Neither phone's picker needs a permission: each runs outside the app, and hands over only what the user chose. */
export async function chooseFromGallery(): Promise<ImagePickerAsset | undefined> {
  // Full quality hands over the file as it is. Anything less would make a JPEG of it and lose its transparency.
  return (await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
}

/** The manipulator alone would hold a 48-megapixel photo in 192 MB. expo-image shrinks it while decoding. */
async function uprightImage(uri: string, { width, height, format }: PictureFile): Promise<ImageRef> {
  const mayBeAnimated = format === 'GIF' || format === 'WebP';
  const isLarge = Math.max(width, height) > DECODED_SIDE_PX && !mayBeAnimated;
  const source = isLarge ? await Image.loadAsync(uri, { maxWidth: DECODED_SIDE_PX, maxHeight: DECODED_SIDE_PX }) : uri;
  const context = ImageManipulator.manipulate(source);
  try {
    return await context.renderAsync();
  } finally {
    context.release();
    if (typeof source !== 'string') source.release();
  }
}

async function saveAtWorkingSize(upright: ImageRef): Promise<File> {
  const context = ImageManipulator.manipulate(upright).resize(sizeWithin(upright, WORKING_SIDE_PX));
  const scaled = await context.renderAsync();
  try {
    return new File((await scaled.saveAsync({ format: SaveFormat.PNG })).uri);
  } finally {
    for (const native of [scaled, context, upright]) native.release();
  }
}

/** The picture upright and at the working size, as PNG bytes. No copy of it stays in the cache. */
export async function workingCopy({ uri }: ImagePickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const copies = [new File(uri)];
  try {
    const bytes = await copies[0].bytes();
    const file = checkPictureFile(bytes);
    if (file.format === 'SVG') return await svgWorkingCopy(bytes);
    const upright = await uprightImage(uri, file).catch(() => Promise.reject(undecodablePictureError(file)));
    copies.push(await saveAtWorkingSize(upright));
    return await copies[1].bytes();
  } finally {
    for (const copy of copies) if (copy.uri.startsWith(Paths.cache.uri) && copy.exists) copy.delete();
    // `loadAsync` keeps what it loads on disk, and has no setting against it.
    await Image.clearDiskCache();
  }
}
