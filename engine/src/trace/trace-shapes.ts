import { longestSide, type Bounds } from '../geometry/bounds';
import { transformRing } from '../geometry/rings';
import { outlineSizeMm } from '../model/design-box';
import type { DigitizeOptions } from '../model/digitize-options';
import { InputError } from '../model/input-error';
import type { Picture } from '../model/picture';
import type { ShapeArtwork } from '../model/shape-artwork';
import { pictureWithin } from '../picture/subject-bounds';
import type { Task } from '../tasks/task';
import { boundsOfRegions } from './mark-groups';
import { traceRegions, type Tracing } from './trace-regions';

/** When dropping specks leaves less of the picture's length than this, its detail was judged at the wrong scale. */
const LEAST_KEPT_LENGTH = 0.8;

/** Traces a logo or drawing, already cropped to its subject, into shapes of real threads. */
export function* traceShapes(subject: Picture, options: DigitizeOptions): Task<ShapeArtwork> {
  const tracing = yield* traceRegions(subject, options);
  const kept = tracedBounds(tracing);
  if (longestSide(kept) >= LEAST_KEPT_LENGTH * Math.max(subject.width, subject.height))
    return artworkOf(tracing, options);
  const closer = pictureWithin(subject, {
    minX: Math.floor(kept.minX),
    minY: Math.floor(kept.minY),
    maxX: Math.ceil(kept.maxX),
    maxY: Math.ceil(kept.maxY),
  });
  return artworkOf(yield* traceRegions(closer, options), options);
}

function tracedBounds({ regions }: Tracing): Bounds {
  if (regions.length === 0) throw new InputError('Nothing to stitch: the subject is too fine to sew.');
  return boundsOfRegions(regions);
}

function artworkOf(tracing: Tracing, options: DigitizeOptions): ShapeArtwork {
  const bounds = tracedBounds(tracing);
  const scale = outlineSizeMm(options.sizeMm, options.fabric) / longestSide(bounds);
  const shiftX = (-scale * (bounds.minX + bounds.maxX)) / 2;
  const shiftY = (-scale * (bounds.minY + bounds.maxY)) / 2;
  const largestFirst = [...tracing.regions].sort((one, other) => other.areaPx - one.areaPx);
  const used = [...new Set(largestFirst.map(({ label }) => label))];
  return {
    kind: 'shapes',
    source: options.style === 'drawing' ? 'drawing' : 'logo',
    threads: used.map((label) => tracing.spools[label - 1]),
    shapes: largestFirst.map(({ label, rings }) => ({
      threadIndex: used.indexOf(label),
      rings: rings.map((ring) => transformRing(ring, scale, shiftX, shiftY)),
    })),
  };
}
