import { AlphaType, ColorType } from '@shopify/react-native-skia';

export const RED = { rgb: '#ed171f', name: 'Red', code: '800', brand: 'Brother' };
export const BLUE = { rgb: '#0a55a3', name: 'Blue', code: '405', brand: 'Brother' };

const square = (x, y, dx, dy) => Float32Array.of(x, y, x + dx, y, x + dx, y + dy, x, y + dy);

/** A square in each corner of the box, where a stitch is likeliest to leave the hoop: two red, then two blue. */
export function cornerArtwork(widthMm, heightMm) {
  const sideMm = Math.min(8, widthMm / 3, heightMm / 3);
  const parts = [
    [-1, -1],
    [1, 1],
    [1, -1],
    [-1, 1],
  ].map(([x, y], index) => ({
    rgb: [RED, BLUE][index >> 1].rgb,
    rings: [square((x * widthMm) / 2, (y * heightMm) / 2, -x * sideMm, -y * sideMm)],
  }));
  const frameMm = { minX: -widthMm / 2, minY: -heightMm / 2, maxX: widthMm / 2, maxY: heightMm / 2 };
  return { kind: 'shapes', source: 'logo', parts, frameMm, notes: [] };
}

export function pixelsOf(image) {
  const info = {
    width: image.width(),
    height: image.height(),
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const bytes = image.readPixels(0, 0, info);
  return (x, y) => [...bytes.subarray(4 * (y * info.width + x)).subarray(0, 4)];
}
