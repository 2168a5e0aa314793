/** Upright sRGB pixels, four bytes each, alpha not premultiplied. After the cut-out, alpha marks the subject. */
export interface Picture {
  width: number;
  height: number;
  rgba: Uint8Array;
}

/** The app and the command scale a picture down to this longest side before the engine sees it. */
export const WORKING_SIDE_PX = 1024;

export const PICTURE_STYLES = ['logo', 'drawing', 'photo'] as const;
export type PictureStyle = (typeof PICTURE_STYLES)[number];
