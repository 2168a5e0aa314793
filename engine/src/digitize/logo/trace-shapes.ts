import type { ShapeArtwork } from '../../design/artwork';
import { outlineSizeMm } from '../../design/design-box';
import { hexOfRgb, rgbOfLab } from '../../lib/colour/lab';
import { centreOf, longestSide, transformBounds, type Bounds } from '../../lib/geometry/bounds';
import { transformRing } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { boundsOfRegions } from '../trace/mark-groups';
import { traceRegions, type Tracing } from './trace-regions';

/** When dropping specks leaves less of the picture's length than this, its detail was judged at the wrong scale. */
const LEAST_KEPT_LENGTH = 0.8;

/** Traces a logo or drawing, already cropped to its subject, into Parts. */
export function* traceShapes(subject: Picture, options: DigitizeOptions): Task<ShapeArtwork> {
  const tracing = yield* traceRegions(subject, options);
  const kept = tracedBounds(tracing);
  if (longestSide(kept) >= LEAST_KEPT_LENGTH * Math.max(subject.width, subject.height))
    return artworkOf(tracing, boundsOfPicture(subject), options);
  const box = {
    minX: Math.floor(kept.minX),
    minY: Math.floor(kept.minY),
    maxX: Math.ceil(kept.maxX),
    maxY: Math.ceil(kept.maxY),
  };
  const subjectPx = transformBounds(boundsOfPicture(subject), { x: box.minX, y: box.minY }, 1);
  return artworkOf(yield* traceRegions(pictureWithin(subject, box), options), subjectPx, options);
}

function tracedBounds({ regions }: Tracing): Bounds {
  if (regions.length === 0) throw new InputError('Nothing to stitch: the subject is too fine to sew.');
  return boundsOfRegions(regions);
}

function artworkOf(tracing: Tracing, subjectPx: Bounds, options: DigitizeOptions): ShapeArtwork {
  const bounds = tracedBounds(tracing);
  const scale = outlineSizeMm(options.sizeMm) / longestSide(bounds);
  const shiftX = (-scale * (bounds.minX + bounds.maxX)) / 2;
  const shiftY = (-scale * (bounds.minY + bounds.maxY)) / 2;
  const largestFirst = [...tracing.regions].sort((one, other) => other.areaPx - one.areaPx);
  return {
    kind: 'shapes',
    source: options.style === 'drawing' ? 'drawing' : 'logo',
    frameMm: transformBounds(subjectPx, centreOf(bounds), scale),
    notes: [],
    parts: largestFirst.map(({ label, rings }) => ({
      rgb: hexOfRgb(...rgbOfLab(tracing.colours[label - 1].lab)),
      isShading: !tracing.colours[label - 1].isFlat,
      rings: rings.map((ring) => transformRing(ring, scale, shiftX, shiftY)),
    })),
  };
}
