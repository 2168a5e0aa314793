import type { SizeMm } from '@embroidery/engine/design';
import {
  BlendMode,
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkRuntimeEffect,
  type SkVertices,
} from '@shopify/react-native-skia';
import type { Light } from './light';
import type { StitchBatch } from './stitch-mesh';

export const SHADOW_REACH_MM = 0.55;
/** Up to this many, a phone's GPU draws every stitch anew for each frame. */
export const MOST_LIVE_HOLES = 60_000;
/** A snapshot may be enlarged this much before it looks soft. */
const MOST_ENLARGEMENT = 1.3;

/** An image of a pattern, centred on the pattern's origin. */
export interface Snapshot {
  image: SkImage;
  pxPerMm: number;
  widthPx: number;
  heightPx: number;
}

/** A pattern, ready to draw in one look. It holds no per-stitch JavaScript data, so a worklet can capture it. */
export interface LiveStitches {
  batches: StitchBatch<SkVertices>[];
  effect: SkRuntimeEffect;
  holeCount: number;
  /** The box about the origin that holds the stitches and their shadow. */
  size: SizeMm;
}

/** With the snapshots that let it follow a finger, once they are taken. */
export interface StitchArt extends LiveStitches {
  snapshot?: Snapshot;
  /** Only the thread look has one. */
  shadow?: Snapshot;
}

export interface StitchView {
  /** Device pixels to a millimetre of the pattern. */
  pxPerMm: number;
  light: Light;
  /** How far the stitching has got. */
  holesSewn: number;
}

export function drawSnapshot(canvas: SkCanvas, { image, pxPerMm, widthPx, heightPx }: Snapshot): void {
  'worklet';
  canvas.save();
  canvas.scale(1 / pxPerMm, 1 / pxPerMm);
  canvas.drawImageOptions(image, -widthPx / 2, -heightPx / 2, FilterMode.Linear, MipmapMode.Linear, null);
  canvas.restore();
}

/** Has the GPU draw every stitch anew, with one call a batch. */
export function drawLiveStitches(canvas: SkCanvas, { batches, effect }: LiveStitches, view: StitchView): void {
  'worklet';
  const { light, pxPerMm, holesSewn } = view;
  const paint = Skia.Paint();
  for (const { vertices, colour, firstHole } of batches) {
    if (firstHole >= holesSewn) break;
    const shader = effect.makeShader([
      colour[0],
      colour[1],
      colour[2],
      light.x,
      light.y,
      1 / pxPerMm,
      holesSewn - firstHole,
    ]);
    paint.setShader(shader);
    canvas.drawVertices(vertices, BlendMode.Modulate, paint);
    shader.dispose();
  }
  paint.dispose();
}

/** Draws a pattern on a canvas whose units are its millimetres: from the snapshot if allowed and sharp enough. */
export function drawStitches(canvas: SkCanvas, art: StitchArt, view: StitchView, mayUseSnapshot: boolean): void {
  'worklet';
  const isWhole = view.holesSewn >= art.holeCount;
  if (art.shadow && isWhole) {
    canvas.save();
    canvas.translate(-view.light.x * SHADOW_REACH_MM, -view.light.y * SHADOW_REACH_MM);
    drawSnapshot(canvas, art.shadow);
    canvas.restore();
  }
  if (mayUseSnapshot && isWhole && art.snapshot && view.pxPerMm <= art.snapshot.pxPerMm * MOST_ENLARGEMENT) {
    drawSnapshot(canvas, art.snapshot);
  } else {
    drawLiveStitches(canvas, art, view);
  }
}
