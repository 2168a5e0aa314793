import { imageSize } from 'image-size';
import { InputError } from '../../lib/input-error';
import { WORKING_SIDE_PX } from '../../lib/raster/picture';
import type { SizePx } from '../../lib/raster/resample';
import { isCutShort } from './is-cut-short';

const MAX_MEGAPIXELS = 120;

export type PictureFormat = 'JPEG' | 'PNG' | 'WebP' | 'GIF' | 'BMP' | 'HEIC' | 'AVIF' | 'TIFF' | 'SVG';

const FORMAT_OF_TYPE: Record<string, PictureFormat | undefined> = {
  jpg: 'JPEG',
  png: 'PNG',
  webp: 'WebP',
  gif: 'GIF',
  bmp: 'BMP',
  avif: 'AVIF',
  tiff: 'TIFF',
  svg: 'SVG',
  ...Object.fromEntries(['heic', 'heix', 'hevc', 'hevx', 'heif', 'mif1', 'msf1'].map((brand) => [brand, 'HEIC'])),
};
const PLATFORM_FORMATS: PictureFormat[] = ['HEIC', 'AVIF', 'TIFF'];

/** Its size is as stored, before any turn that its EXIF data asks for. */
export interface PictureFile extends SizePx {
  format: PictureFormat;
}

export function notAPictureError(): InputError {
  return new InputError('This file is not a picture that can be read. Use a JPEG, PNG, WebP, GIF, BMP or SVG.');
}

/** What to tell the user when a file passed the check but would not decode. */
export function undecodablePictureError({ format }: PictureFile): InputError {
  return new InputError(
    PLATFORM_FORMATS.includes(format)
      ? `${format} pictures cannot be read here. Save it as a JPEG or PNG and try again.`
      : 'This picture is damaged and could not be read.',
  );
}

export function checkPictureSize({ width, height }: SizePx): void {
  const megapixels = (width * height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new InputError(
      `This picture has ${Math.ceil(megapixels)} megapixels, and the limit is ${MAX_MEGAPIXELS}. Use a smaller copy.`,
    );
  }
}

const HEAD_BYTES = 4096;
/** Vector files that cannot be drawn here, by how they begin. Illustrator's own are PDFs. */
const UNREAD_FORMATS = [
  { name: 'PDF', start: /^\s*%PDF-/ },
  { name: 'EPS', start: /^(%!PS|\xc5\xd0\xd3\xc6)/ },
];

function headOf(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
}

export function isSvgFile(bytes: Uint8Array): boolean {
  const head = headOf(bytes);
  return /^(\xef\xbb\xbf)?\s*</.test(head) && /<(svg|!DOCTYPE svg)[\s>]/.test(head) && !/<html/i.test(head);
}

function readHeader(bytes: Uint8Array): SizePx & { type?: string } {
  const unread = UNREAD_FORMATS.find(({ start }) => start.test(headOf(bytes)));
  if (unread)
    throw new InputError(`${unread.name} files cannot be read here. Save the logo as an SVG or PNG and try again.`);
  // It is drawn at the working size, whatever its own.
  if (isSvgFile(bytes)) return { width: WORKING_SIDE_PX, height: WORKING_SIDE_PX, type: 'svg' };
  try {
    return imageSize(bytes);
  } catch {
    throw notAPictureError();
  }
}

/** Tells a picture's type from its bytes, and refuses what is no picture, too large or incomplete, undecoded. */
export function checkPictureFile(bytes: Uint8Array): PictureFile {
  const { width, height, type = '' } = readHeader(bytes);
  const format = FORMAT_OF_TYPE[type];
  if (!format) throw notAPictureError();
  checkPictureSize({ width, height });
  if (isCutShort(bytes, format)) throw new InputError('This picture is incomplete. Download or copy it again.');
  return { width, height, format };
}
