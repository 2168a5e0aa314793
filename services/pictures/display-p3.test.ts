import { BRICK, iccChunk, P3_CODE_CHUNK, pngOf } from '@/test/display-p3';
import { decodeAsStored, decodePicture } from './skia-pictures';

const PIXELS = [...BRICK.p3, 255, 128, 128, 128, 255, 0, 0, 0, 0];

// A phone's Skia reads pixels with no colour space, so it converts nothing. The browser's, used here, asks for sRGB.
beforeEach(() => {
  const decode = CanvasKit.MakeImageFromEncoded;
  jest.spyOn(CanvasKit, 'MakeImageFromEncoded').mockImplementation((bytes) => {
    const image = decode(bytes);
    const read = image.readPixels.bind(image);
    image.readPixels = (x, y, info) => read(x, y, { ...info, colorSpace: image.getColorSpace() });
    return image;
  });
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['a profile', iccChunk('p3')],
  ['a code', P3_CODE_CHUNK],
])('a picture marked as Display P3 by %s is sewn from sRGB colours', (_, mark) => {
  const { rgba } = decodePicture(pngOf(PIXELS, mark));
  const expected = [...BRICK.srgb, ...PIXELS.slice(3)];
  expected.forEach((level, index) => expect(Math.abs(rgba[index] - level)).toBeLessThanOrEqual(1));
});

test('the pixels that are hashed stay as they were stored', () => {
  expect([...decodeAsStored(pngOf(PIXELS, iccChunk('p3'))).rgba]).toEqual(PIXELS);
});

test.each([
  ['no profile', []],
  ["sRGB's profile", [iccChunk('srgb')]],
  ['a damaged profile', [iccChunk('p3').fill(7, 20, 60)]],
])('a picture with %s keeps its pixels', (_, chunks) => {
  expect([...decodePicture(pngOf(PIXELS, ...chunks)).rgba]).toEqual(PIXELS);
});
