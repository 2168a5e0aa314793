import { checkPictureFile, notAPictureError, undecodablePictureError } from '@embroidery/engine/formats';
import { sizeWithin, WORKING_SIDE_PX } from '@embroidery/engine/lib';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { svgWorkingCopy } from './svg-picture';

export async function chooseFromGallery(): Promise<ImagePickerAsset | undefined> {
  // The picker rejects only a file that the browser does not take for a picture.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] }).catch(() =>
    Promise.reject(notAPictureError()),
  );
  return assets?.[0];
}

/** The browser scales it: on the web expo-image-manipulator would loop over every pixel in JavaScript. */
export async function workingCopy({ uri }: ImagePickerAsset): Promise<Uint8Array<ArrayBuffer>> {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const bytes = new Uint8Array(await blob.arrayBuffer());
  const file = checkPictureFile(bytes);
  if (file.format === 'SVG') return svgWorkingCopy(bytes);
  const upright = await createImageBitmap(blob).catch(() => Promise.reject(undecodablePictureError(file)));
  const { width, height } = sizeWithin(upright, WORKING_SIDE_PX);
  const canvas = new OffscreenCanvas(width, height);
  // In software, so that the same file gives the same pixels whatever the graphics card.
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  return new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer());
}
