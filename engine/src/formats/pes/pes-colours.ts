import type { Thread } from '../../design/thread';
import { quickDifferenceSquared } from '../../lib/colour/difference';
import { labOfHex } from '../../lib/colour/lab';
import { sumOf } from '../../lib/sum';
import { ByteReader, readOptional } from '../bytes/byte-reader';
import type { FileColours } from '../reading/format-reader';
import { editorThreads } from './editor-threads';
import { PEC_PALETTE, PEC_THREADS, PecOffset } from './pes-layout';

const FIRST_VERSION_WITH_RGB = 50;
const TRAILER_INDEX_BYTES = 128;
const TRAILER_PICTURE_BYTES = 144;
/** Without a thread list to go by, blue first must fit the palette indices this much better. */
const CLEARLY_NEARER = 0.25;

/** The exact colours that versions from 5 on keep after the thumbnails, behind a second copy of the indices. */
function trailerColours(pec: ByteReader, thumbnailsAt: number, indices: Uint8Array): string[] | undefined {
  const thumbnailBytes = pec.seek(PecOffset.ThumbnailSize).uint8() * pec.uint8();
  const copy = pec.seek(thumbnailsAt + thumbnailBytes * (indices.length + 1)).bytes(TRAILER_INDEX_BYTES);
  if (copy[0] !== indices.length - 1 || indices.some((index, block) => index !== copy[block + 1])) return undefined;
  pec.skip(TRAILER_PICTURE_BYTES * indices.length);
  return Array.from(indices, () => pec.rgb());
}

/** Some writers store the trailer blue first. The thread list tells which, or where it cannot, the palette indices. */
function inRightOrder(stored: string[], listed: Thread[], entries: FileColours): string[] {
  const swapped = stored.map((rgb) => rgb.replace(/#(..)(..)(..)/, '#$3$2$1'));
  const listedCount = (rgbs: string[]): number => rgbs.filter((rgb) => listed.some((each) => each.rgb === rgb)).length;
  const misfit = (rgbs: string[]): number =>
    sumOf(rgbs.map((rgb, block) => quickDifferenceSquared(labOfHex(rgb), labOfHex(entries[block]?.rgb ?? rgb))));
  const gain = listedCount(swapped) - listedCount(stored);
  return gain > 0 || (gain === 0 && misfit(swapped) < CLEARLY_NEARER * misfit(stored)) ? swapped : stored;
}

/** Each block's colour: exact and named where the file says, otherwise Brother's for its index. */
export function pesColours(file: Uint8Array, pec: ByteReader, thumbnailsAt: number, indices: Uint8Array): FileColours {
  const entries: FileColours = Array.from(indices, (index) => PEC_PALETTE[index - 1]);
  const version = Number(new ByteReader(file).skip(4).text(4));
  const stored = version >= FIRST_VERSION_WITH_RGB && readOptional(() => trailerColours(pec, thumbnailsAt, indices));
  if (!stored) return entries;
  const listed = readOptional(() => editorThreads(file, version)) ?? [];
  // Some writers take the steps' indices for orange, cream and pink. An appliqué has more than one step.
  const isApplique = new Set(entries.map((entry) => entry?.appliqueStep).filter(Boolean)).size > 1;
  return inRightOrder(stored, listed, entries).map((rgb, block) =>
    isApplique && entries[block]?.appliqueStep
      ? { ...entries[block], rgb }
      : ([...listed, PEC_THREADS[indices[block] - 1]].find((thread) => thread?.rgb === rgb) ?? { rgb }),
  );
}
