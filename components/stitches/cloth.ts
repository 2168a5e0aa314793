import type { Fabric } from '@embroidery/engine/design';
import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkRuntimeEffect,
  type SkShader,
} from '@shopify/react-native-skia';
import { CLOTH_SHADER, CLOTH_TILE_MM, weaveShader } from './cloth-shaders';
import type { Light } from './light';
import { compiledShader, drawOffscreen } from './offscreen';
import { shaderColour } from './stitch-mesh';

const TILE_PX = 768;
/** The keyboard or the picker comes first. */
const ARRIVAL_MS = 700;

export interface Cloth {
  effect: SkRuntimeEffect;
  tile: SkShader;
  colour: number[];
}

/** Covers everything that the canvas shows. */
function fillWithShader(canvas: SkCanvas, shader: SkShader): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setShader(shader);
  canvas.drawPaint(paint);
  paint.dispose();
  shader.dispose();
}

const tiles = new Map<Fabric, SkShader>();

function weaveTile(fabric: Fabric): SkShader {
  const woven = tiles.get(fabric);
  if (woven) return woven;
  const weave = compiledShader(weaveShader(fabric)).makeShader([TILE_PX]);
  const image = drawOffscreen(TILE_PX, TILE_PX, (canvas) => fillWithShader(canvas, weave));
  const tile = image.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.Linear);
  tiles.set(fabric, tile);
  return tile;
}

/** Weaves it while the user picks or types. A failure shows when the preview meets it too. */
export function warmCloth(fabric: Fabric): void {
  new Promise((resume) => setTimeout(resume, ARRIVAL_MS)).then(() => weaveTile(fabric)).catch(() => undefined);
}

export function makeCloth(fabric: Fabric, rgb: string): Cloth {
  return { effect: compiledShader(CLOTH_SHADER), tile: weaveTile(fabric), colour: shaderColour(rgb) };
}

/** Covers a canvas whose units are millimetres. */
export function drawCloth(canvas: SkCanvas, { effect, tile, colour }: Cloth, light: Light): void {
  'worklet';
  const uniforms = [colour[0], colour[1], colour[2], light.x, light.y, TILE_PX / CLOTH_TILE_MM];
  fillWithShader(canvas, effect.makeShaderWithChildren(uniforms, [tile]));
}
