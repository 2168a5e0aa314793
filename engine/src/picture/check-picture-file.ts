import { imageSize } from 'image-size';
import { InputError } from '../model/input-error';

export const MAX_MEGAPIXELS = 120;

const READABLE_TYPES = ['jpg', 'png', 'webp', 'gif', 'bmp'];
const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'hevx', 'heif', 'mif1', 'msf1', 'avif'];

export interface PictureFile {
  /** Only some platforms decode HEIC and its relative AVIF. */
  isHeif: boolean;
}

function readHeader(bytes: Uint8Array): { width: number; height: number; type?: string } | undefined {
  try {
    return imageSize(bytes);
  } catch {
    return undefined;
  }
}

/** Tells a picture's type from its bytes, and refuses what is no picture or too large, without decoding anything. */
export function checkPictureFile(bytes: Uint8Array): PictureFile {
  const { width = 0, height = 0, type = '' } = readHeader(bytes) ?? {};
  if (![...READABLE_TYPES, ...HEIF_BRANDS].includes(type)) {
    throw new InputError('This file is not a picture that can be read. Use a JPEG, PNG, WebP, GIF or BMP.');
  }
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new InputError(
      `This picture has ${Math.ceil(megapixels)} megapixels, and the limit is ${MAX_MEGAPIXELS}. Use a smaller copy.`,
    );
  }
  return { isHeif: HEIF_BRANDS.includes(type) };
}

/** What to tell the user when a file passed the check but would not decode. */
export function undecodablePictureError({ isHeif }: PictureFile): InputError {
  return new InputError(
    isHeif
      ? 'HEIC and AVIF pictures cannot be read here. Save it as a JPEG or PNG and try again.'
      : 'This picture is damaged and could not be read.',
  );
}
