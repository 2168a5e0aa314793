import type { PaintingArtwork } from '../../design/artwork';
import { outlineSizeMm } from '../../design/design-box';
import { centreOf, transformBounds } from '../../lib/geometry/bounds';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { strengthenAccents } from './accent-shades';
import { findCatchlights } from './catchlights';
import { findFeatures } from './features';
import { frameSubject } from './frame-subject';
import { findGrain } from './grain';
import { findKeyColours } from './key-colours';
import { findShades } from './shades';
import { findTones } from './tones';
import { colourAlong } from './whiskers';

/** Studies a photo, whose alpha marks the subject, for everything that `stitchPainting` needs. */
export function* paintPhoto(subject: Picture, { sizeMm }: Omit<DigitizeOptions, 'style'>): Task<PaintingArtwork> {
  yield { step: 'Studying the photo', fraction: 0 };
  const framed = yield* frameSubject(subject, outlineSizeMm(sizeMm));
  const tones = yield* findTones(framed);
  const { spots, focus } = yield* findFeatures(tones.lightness, framed.outline);
  yield { step: 'Following the shapes', fraction: 0.45 };
  const grain = yield* findGrain(framed, tones.lab);
  yield { step: 'Finding the shades', fraction: 0.7 };
  const shades = yield* findShades(tones, framed.outline, focus);
  yield* strengthenAccents(shades);
  const keyColours = yield* findKeyColours(shades);
  const { outline, bounds, pixelMm } = framed;
  return {
    kind: 'painting',
    keyColours,
    frameMm: transformBounds(framed.subjectPx, centreOf(bounds), pixelMm),
    notes: [],
    widthMm: (bounds.maxX - bounds.minX) * pixelMm,
    heightMm: (bounds.maxY - bounds.minY) * pixelMm,
    pixelMm,
    outline,
    shades: shades.shades,
    shadeTable: shades.shadeTable,
    grain,
    catchlights: findCatchlights(tones.lightness, spots),
    whiskers: framed.whiskers.map((line) => ({ line, lab: colourAlong(line, framed.picture) })),
  };
}
