import type { Artwork, StitchSettings } from './model/artwork';
import { InputError } from './model/input-error';
import type { Pattern } from './model/pattern';
import { stitchPainting } from './painting/stitch-painting';
import { resizeImport } from './resize/resize-import';
import { stitchShapes } from './stitch/stitch-shapes';
import type { Task } from './tasks/task';

/** Makes the stitches anew for a scale, a fabric and a choice of threads. */
export function* stitchArtwork(artwork: Artwork, settings: StitchSettings): Task<Pattern> {
  if (artwork.threads.every((_, index) => settings.droppedThreads.includes(index))) {
    throw new InputError('Keep at least one thread.');
  }
  switch (artwork.kind) {
    case 'imported':
      return yield* resizeImport(artwork, settings);
    case 'shapes':
      return yield* stitchShapes(artwork, settings);
    case 'painting':
      return yield* stitchPainting(artwork, settings);
  }
}
