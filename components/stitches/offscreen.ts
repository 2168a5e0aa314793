import {
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRect,
  type SkRuntimeEffect,
  type SkSurface,
} from '@shopify/react-native-skia';

export const OFFSCREEN_SIDE_PX = 1536;

type Draw = (canvas: SkCanvas) => void;

// One surface serves every picture: in a browser each new one takes a WebGL context, and a page may have few.
let gpuSurface: SkSurface | null = null;

function snapshot(surface: SkSurface, area: SkRect, draw: Draw): SkImage {
  const canvas = surface.getCanvas();
  const depth = canvas.save();
  canvas.clipRect(area, ClipOp.Intersect, false);
  canvas.clear(Skia.Color('transparent'));
  draw(canvas);
  canvas.restoreToCount(depth);
  surface.flush();
  return surface.makeImageSnapshot(area);
}

/** A GPU may be short of memory, or barred to an app in the background. Skia then gives null on a phone, and throws in a browser. */
function tryOnGpu(area: SkRect, draw: Draw): SkImage | null {
  try {
    gpuSurface ??= Skia.Surface.MakeOffscreen(OFFSCREEN_SIDE_PX, OFFSCREEN_SIDE_PX);
    const texture = gpuSurface && snapshot(gpuSurface, area, draw);
    const image = texture?.makeNonTextureImage() ?? null;
    texture?.dispose();
    return image;
  } catch {
    return null;
  }
}

function drawOnCpu(area: SkRect, draw: Draw): SkImage {
  const surface = Skia.Surface.Make(area.width, area.height);
  if (!surface) throw new Error('This device has no room to draw the stitches');
  try {
    return snapshot(surface, area, draw);
  } finally {
    surface.dispose();
  }
}

/** Draws on the GPU if it can, and returns an image in ordinary memory, which any thread and any canvas can use. */
export function drawOffscreen(widthPx: number, heightPx: number, draw: Draw): SkImage {
  const area = { x: 0, y: 0, width: widthPx, height: heightPx };
  const image = tryOnGpu(area, draw);
  if (image) return image;
  // It may have lost its context, so the next picture asks for a new one.
  gpuSurface = null;
  return drawOnCpu(area, draw);
}

const effects = new Map<string, SkRuntimeEffect>();

export function compiledShader(source: string): SkRuntimeEffect {
  const effect = effects.get(source) ?? Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error('A shader did not compile');
  effects.set(source, effect);
  return effect;
}
