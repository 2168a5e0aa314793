import type { ShapeArtwork } from '../../design/artwork';
import { outlineSizeMm } from '../../design/design-box';
import { reframed } from '../../design/source-place';
import { centreOf, joinBounds, longestSide, transformBounds, type Bounds } from '../../lib/geometry/bounds';
import { ringBounds, transformRing } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import type { Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { BARE } from '../trace/label-map';
import { letteringNotes } from '../trace/lettering-notes';
import { standing } from '../trace/patchwork';
import { outlinePatches } from './outline-patches';
import { tracePatches, type TracedPatches } from './trace-patches';

/** When dropping specks leaves less of the picture's length than this, its detail was judged at the wrong scale. */
const LEAST_KEPT_LENGTH = 0.8;

export interface LogoOptions extends DigitizeOptions {
  /** Where the whole source lies, in the subject's pixels. */
  sourcePx: Bounds;
}

function keptBounds({ patchwork }: TracedPatches): Bounds {
  const sewn = standing(patchwork).filter(({ label }) => label !== BARE);
  if (sewn.length === 0) throw new InputError('Nothing to stitch: the subject is too fine to sew.');
  return joinBounds(sewn.map(({ bounds }) => bounds));
}

/** The patches, and the part of the subject that they were traced from. */
function* traceKept(subject: Picture, options: DigitizeOptions): Task<{ traced: TracedPatches; boxPx: Bounds }> {
  const whole = boundsOfPicture(subject);
  const traced = yield* tracePatches(subject, options);
  const kept = reframed(keptBounds(traced), traced.subjectPx, whole);
  if (longestSide(kept) >= LEAST_KEPT_LENGTH * longestSide(whole)) return { traced, boxPx: whole };
  const boxPx = {
    minX: Math.floor(kept.minX),
    minY: Math.floor(kept.minY),
    maxX: Math.ceil(kept.maxX),
    maxY: Math.ceil(kept.maxY),
  };
  return { traced: yield* tracePatches(pictureWithin(subject, boxPx), options), boxPx };
}

/** Traces a logo or other flat art, already cropped to its subject, into Parts. */
export function* traceLogo(subject: Picture, options: LogoOptions): Task<ShapeArtwork> {
  const { sizeMm, groundRgb, sourcePx } = options;
  const { traced, boxPx } = yield* traceKept(subject, options);
  keptBounds(traced);
  yield { step: 'Tracing outlines', fraction: 0.75 };
  const parts = yield* outlinePatches(traced, groundRgb);
  const bounds = joinBounds(parts.filter(({ leftOut }) => !leftOut).map(({ rings }) => ringBounds(rings[0])));
  const scale = outlineSizeMm(sizeMm) / longestSide(bounds);
  const centre = centreOf(bounds);
  const boxMm = transformBounds(traced.subjectPx, centre, scale);
  const words = traced.rows.map((row) => row.map((letter) => transformBounds(letter.bounds, centre, scale)));
  const pixelMm = longestSide(boxMm) / longestSide(boxPx);
  return {
    kind: 'shapes',
    source: 'logo',
    frameMm: reframed(boundsOfPicture(subject), boxPx, boxMm),
    notes: letteringNotes(words, { sizeMm, pixelMm, sourceMm: reframed(sourcePx, boxPx, boxMm) }),
    parts: parts.map((part) => ({
      ...part,
      rings: part.rings.map((ring) => transformRing(ring, scale, -scale * centre.x, -scale * centre.y)),
    })),
  };
}
