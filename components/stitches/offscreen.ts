import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkSurface,
} from '@shopify/react-native-skia';

export const OFFSCREEN_SIDE_PX = 1536;

// One surface serves every picture: in a browser each new one takes a WebGL context, and a page may have few.
let surface: SkSurface | null = null;

/** Draws on the GPU and returns an image in ordinary memory, which any thread and any canvas can use. */
export function drawOffscreen(widthPx: number, heightPx: number, draw: (canvas: SkCanvas) => void): SkImage {
  surface ??= Skia.Surface.MakeOffscreen(OFFSCREEN_SIDE_PX, OFFSCREEN_SIDE_PX);
  if (!surface) throw new Error('This device has no room to draw the stitches');
  const area = { x: 0, y: 0, width: widthPx, height: heightPx };
  const canvas = surface.getCanvas();
  const depth = canvas.save();
  canvas.clipRect(area, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  draw(canvas);
  canvas.restoreToCount(depth);
  surface.flush();
  const texture = surface.makeImageSnapshot(area);
  const image = texture.makeNonTextureImage();
  texture.dispose();
  if (!image) throw new Error('The drawn stitches could not be read back');
  return image;
}

const effects = new Map<string, SkRuntimeEffect>();

export function compiledShader(source: string): SkRuntimeEffect {
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A shader did not compile');
  effects.set(source, effect);
  return effect;
}
