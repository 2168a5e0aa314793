import { patternBounds, UNITS_PER_MM, type Pattern, type SizeMm } from '@embroidery/engine/design';
import type { Task } from '@embroidery/engine/lib';
import { Skia, VertexMode, type SkCanvas, type SkVertices } from '@shopify/react-native-skia';
import { drawLiveStitches, drawSnapshot, type LiveStitches, type Snapshot, type StitchArt } from './draw-stitches';
import { RESTING_LIGHT } from './light';
import { compiledShader, drawOffscreen, OFFSCREEN_SIDE_PX } from './offscreen';
import { shadowFilter, throughFilter } from './shadow';
import { buildStitchMesh, type StitchBatch } from './stitch-mesh';
import type { Quads } from './stitch-quads';
import { PLAN_SHADER, THREAD_SHADER } from './stitch-shaders';

export type StitchLook = 'plan' | 'thread';

const FINEST_PX_PER_MM = 24;
const SHADOW_PX_PER_MM = 5;
const BORDER_MM = 2;

const meshes = new WeakMap<Pattern, StitchBatch<SkVertices>[]>();

function upload({ positions, textures, indices }: Quads): SkVertices {
  return Skia.MakeVertices(VertexMode.Triangles, positions, textures, undefined, indices);
}

function drawnSizeMm(pattern: Pattern): SizeMm {
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  const side = (min: number, max: number): number => 2 * (Math.max(0, -min, max) / UNITS_PER_MM + BORDER_MM);
  return { widthMm: side(minX, maxX), heightMm: side(minY, maxY) };
}

function takeSnapshot(size: SizeMm, pxPerMm: number, draw: (canvas: SkCanvas) => void): Snapshot {
  const widthPx = Math.round(size.widthMm * pxPerMm);
  const heightPx = Math.round(size.heightMm * pxPerMm);
  const image = drawOffscreen(widthPx, heightPx, (canvas) => {
    canvas.translate(widthPx / 2, heightPx / 2);
    canvas.scale(pxPerMm, pxPerMm);
    draw(canvas);
  });
  return { image, pxPerMm, widthPx, heightPx };
}

/** Does all the per-stitch work of drawing a pattern, once. */
export function* makeLiveStitches(pattern: Pattern, look: StitchLook): Task<LiveStitches> {
  const batches = meshes.get(pattern) ?? (yield* buildStitchMesh(pattern, upload));
  meshes.set(pattern, batches);
  const effect = compiledShader(look === 'plan' ? PLAN_SHADER : THREAD_SHADER);
  return { batches, effect, holeCount: pattern.x.length, size: drawnSizeMm(pattern) };
}

/** `sidePx` bounds the snapshot. */
export function* makeStitchArt(pattern: Pattern, look: StitchLook, sidePx = OFFSCREEN_SIDE_PX): Task<StitchArt> {
  const live = yield* makeLiveStitches(pattern, look);
  const { size, holeCount } = live;
  const pxPerMm = Math.min(FINEST_PX_PER_MM, sidePx / Math.max(size.widthMm, size.heightMm));
  yield;
  const snapshot = takeSnapshot(size, pxPerMm, (canvas) =>
    drawLiveStitches(canvas, live, { pxPerMm, light: RESTING_LIGHT, holesSewn: holeCount }),
  );
  if (look === 'plan') return { ...live, snapshot };
  yield;
  const shadow = takeSnapshot(size, Math.min(pxPerMm, SHADOW_PX_PER_MM), (canvas) =>
    throughFilter(canvas, shadowFilter(), () => drawSnapshot(canvas, snapshot)),
  );
  return { ...live, snapshot, shadow };
}
