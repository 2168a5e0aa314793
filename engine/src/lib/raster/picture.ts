import type { Bounds } from '../geometry/bounds';

/** Upright sRGB pixels, four bytes each, alpha not premultiplied. After the cut-out, alpha marks the subject. */
export interface Picture {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** The app and the command scale a picture down to this longest side before the engine sees it. */
export const WORKING_SIDE_PX = 1024;

export function boundsOfPicture({ width, height }: Pick<Picture, 'width' | 'height'>): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height };
}
