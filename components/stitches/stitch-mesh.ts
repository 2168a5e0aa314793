import { colourBlocks, type Pattern } from '@embroidery/engine/design';
import { rgbOfHex, type Task } from '@embroidery/engine/lib';
import { HOLES_PER_BATCH, stitchQuads, type Quads } from './stitch-quads';

/** Consecutive stitches of one thread, drawn with one call. */
export interface StitchBatch<Vertices> {
  vertices: Vertices;
  /** Red, green and blue, from 0 to 1. */
  colour: number[];
  firstHole: number;
}

export function shaderColour(hex: string): number[] {
  return rgbOfHex(hex).map((byte) => byte / 255);
}

/** The pattern's stitches in sewing order, in whatever form `upload` keeps a batch of quads. */
export function* buildStitchMesh<Vertices>(
  pattern: Pattern,
  upload: (quads: Quads) => Vertices,
): Task<StitchBatch<Vertices>[]> {
  const batches: StitchBatch<Vertices>[] = [];
  for (const { thread, start, end } of colourBlocks(pattern)) {
    const colour = shaderColour(thread.rgb);
    for (let firstHole = start; firstHole < end; firstHole += HOLES_PER_BATCH) {
      const quads = stitchQuads(pattern, firstHole, Math.min(end, firstHole + HOLES_PER_BATCH));
      if (quads.indices.length > 0) batches.push({ vertices: upload(quads), colour, firstHole });
      yield;
    }
  }
  return batches;
}
