import { checkPictureSize } from '@embroidery/engine/formats';
import { chooseFromGallery, workingCopy } from './gallery';

export type PickOutcome =
  /** `png` is the upright picture at the working size, with none of the original's metadata. */
  | { status: 'picked'; png: Uint8Array<ArrayBuffer>; fileName?: string }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Lets the user choose a picture. Throws an InputError for one that cannot be used. */
export async function pickPicture(): Promise<PickOutcome> {
  const asset = await chooseFromGallery().catch((error: { code?: string }) =>
    /permission/i.test(error.code ?? '') ? ('refused' as const) : Promise.reject(error),
  );
  if (asset === 'refused') return { status: 'refused' };
  if (!asset) return { status: 'cancelled' };
  checkPictureSize(asset);
  return { status: 'picked', png: await workingCopy(asset), fileName: asset.fileName ?? undefined };
}
