import {
  artworkSchema,
  boundsOfParts,
  importedArtwork,
  layerParts,
  LETTER_RGB,
  pieceParts,
  placeOfPoint,
  shapeParts,
  WHOLE_SOURCE,
  type Artwork,
  type EditTarget,
  type Part,
} from '@embroidery/engine/design';
import { labOfHex } from '@embroidery/engine/lib';
import { parseSaved } from '../saved-format';
import type { OldArtwork } from './schemas';

export interface MigratedArtwork {
  artwork: Artwork;
  /** For each of the old threads. */
  partsOfThreads: Part[][];
  targetsOfThreads: EditTarget[][];
}

/** Version 1 kept only the spools' colours, so those stand for the source's, and match the same spools again. */
function todaysFields(old: OldArtwork): object {
  if (old.kind === 'imported') return importedArtwork({ ...old.stitches, threads: old.threads });
  if (old.kind === 'shapes') {
    const rgbOf = (index: number): string => (old.source === 'lettering' ? LETTER_RGB : old.threads[index].rgb);
    return { ...old, parts: old.shapes.map(({ threadIndex, rings }) => ({ rgb: rgbOf(threadIndex), rings })) };
  }
  const keyColours = {
    shadeTable: Float32Array.from(old.plannedRgb.flatMap((rgb) => [...labOfHex(rgb), 1])),
    weights: Float32Array.from(old.plannedRgb, () => 1 / old.plannedRgb.length),
  };
  return { ...old, keyColours };
}

function partsOf(artwork: Artwork, { threads }: OldArtwork): Part[] {
  if (artwork.kind === 'painting')
    return layerParts(
      artwork,
      threads.map(({ rgb }) => rgb),
    );
  return artwork.kind === 'shapes' ? shapeParts(artwork) : pieceParts(artwork);
}

function threadsOfParts(old: OldArtwork, parts: Part[]): number[] {
  if (old.kind === 'painting') return [...old.threads.keys()];
  return old.kind === 'shapes'
    ? old.shapes.map(({ threadIndex }) => threadIndex)
    : parts.map(({ block }) => old.stitches.blockThreads[block!]);
}

export function migrateArtwork(old: OldArtwork): MigratedArtwork {
  const unframed = parseSaved(artworkSchema, { notes: [], frameMm: WHOLE_SOURCE, ...todaysFields(old) });
  const parts = partsOf(unframed, old);
  // Where the picture lay around its subject was not kept.
  const frameMm = boundsOfParts(parts);
  const threadOfPart = threadsOfParts(old, parts);
  const partsOfThreads = old.threads.map((_, thread) => parts.filter((__, part) => threadOfPart[part] === thread));
  const targetsOfThreads = partsOfThreads.map((own) => {
    const ownsColour = parts.filter(({ rgb }) => rgb === own[0]?.rgb).length === own.length;
    const reach = ownsColour ? 'colour' : 'part';
    const named = ownsColour ? own.slice(0, 1) : own;
    return named.map(({ rgb, heartMm }): EditTarget => ({ place: placeOfPoint(heartMm(), frameMm), rgb, reach }));
  });
  return { artwork: { ...unframed, frameMm }, partsOfThreads, targetsOfThreads };
}
