import type { Fabric } from './fabric';
import type { PaintingArtwork } from './painting-artwork';
import type { Pattern } from './pattern';
import type { ShapeArtwork } from './shape-artwork';
import type { Thread } from './thread';

/** The stitches of an opened machine file. */
export interface ImportedArtwork {
  kind: 'imported';
  threads: Thread[];
  stitches: Omit<Pattern, 'threads'>;
}

/** What to sew at the digitized size, before scale and fabric. It is saved, so it holds only plain data and typed arrays. */
export type Artwork = ShapeArtwork | PaintingArtwork | ImportedArtwork;

export const MIN_SCALE_PCT = 50;
export const MAX_SCALE_PCT = 200;

/** Everything that the user can change for free and that makes the stitches anew. */
export interface StitchSettings {
  scalePct: number;
  fabric: Fabric;
  /** Indices into the Artwork's threads. */
  droppedThreads: number[];
}

export function artworkFromPattern({ threads, ...stitches }: Pattern): ImportedArtwork {
  return { kind: 'imported', threads, stitches };
}
