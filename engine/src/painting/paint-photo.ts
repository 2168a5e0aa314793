import { outlineSizeMm } from '../model/design-box';
import type { DigitizeOptions } from '../model/digitize-options';
import type { PaintingArtwork } from '../model/painting-artwork';
import type { Picture } from '../model/picture';
import type { Task } from '../tasks/task';
import { strengthenAccents } from './accent-shades';
import { findCatchlights } from './catchlights';
import { chooseThreads } from './choose-threads';
import { findFeatures } from './features';
import { frameSubject } from './frame-subject';
import { findGrain } from './grain';
import { findKeyColours } from './key-colours';
import { findShades } from './shades';
import { findTones } from './tones';
import { colourAlong } from './whiskers';

const DEFAULT_THREAD_COUNT = 12;

/** Studies a photo, whose alpha marks the subject, for everything that `stitchPainting` needs. */
export function* paintPhoto(subject: Picture, options: Omit<DigitizeOptions, 'style'>): Task<PaintingArtwork> {
  const { sizeMm, fabric, chart, threadCount = DEFAULT_THREAD_COUNT } = options;
  yield { step: 'Studying the photo', fraction: 0 };
  const framed = yield* frameSubject(subject, outlineSizeMm(sizeMm, fabric));
  const tones = yield* findTones(framed);
  const { spots, focus } = yield* findFeatures(tones.lightness, framed.outline);
  yield { step: 'Following the shapes', fraction: 0.45 };
  const grain = yield* findGrain(framed, tones.lab);
  yield { step: 'Choosing threads', fraction: 0.7 };
  const shades = yield* findShades(tones, framed.outline, focus);
  yield* strengthenAccents(shades);
  const threads = yield* chooseThreads(yield* findKeyColours(shades), chart.matchable, threadCount);
  const { outline, bounds, pixelMm } = framed;
  return {
    kind: 'painting',
    threads,
    plannedRgb: threads.map(({ rgb }) => rgb),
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
