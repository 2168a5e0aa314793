import type { Thread } from './thread';

/** A photo as layers of thread, centred on the origin. */
export interface PaintingArtwork {
  kind: 'painting';
  threads: Thread[];
  widthMm: number;
  heightMm: number;
}
