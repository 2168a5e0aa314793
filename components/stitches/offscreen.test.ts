import { Skia } from '@shopify/react-native-skia';
import { drawOffscreen } from './offscreen';

const drawRed = () => drawOffscreen(2, 2, (canvas) => canvas.drawColor(Skia.Color('red')));

function unreadableSurface() {
  const surface = Skia.Surface.Make(2, 2);
  surface.makeImageSnapshot = () => ({ makeNonTextureImage: () => null, dispose() {} });
  return surface;
}

function noContext() {
  throw new Error('Could not make a graphics context');
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['gives no surface', () => null],
  ['has no context', noContext],
  ['loses what was drawn', unreadableSurface],
])('where the GPU %s, the picture is drawn without it, and it is tried again next time', (_, makeSurface) => {
  const makeOffscreen = jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(makeSurface);
  for (const image of [drawRed(), drawRed()]) expect([...image.readPixels().slice(0, 4)]).toEqual([255, 0, 0, 255]);
  expect(makeOffscreen).toHaveBeenCalledTimes(2);
});
