import type { PaintingArtwork } from '../../design/artwork';
import { DEFAULT_TONE_FAMILY } from '../../design/choices';
import { outlineSizeMm } from '../../design/design-box';
import { mapMarks, type FaceMarks } from '../../design/face-marks';
import type { PictureRecipe } from '../../design/recipe';
import { placeOfPoint, pointOfPlace } from '../../design/source-place';
import { centreOf, transformBounds } from '../../lib/geometry/bounds';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import { findPetEyes } from '../eyes/find-pet-eyes';
import type { DigitizeOptions } from '../picture/digitize-options';
import { frameSubject } from './frame-subject';
import { findGrain } from './grain';
import { findKeyColours } from './key-colours';
import { findPixelColours } from './pixel-colours';
import { flatter, toTones } from './relight';
import { findShades } from './shades';
import { findZones } from './zones';

const NO_MARKS: FaceMarks = { faces: [], eyes: [] };

/** Studies a photo, whose alpha marks the subject, for everything that `stitchPainting` needs. */
export function* paintPhoto(
  subject: Picture,
  { sizeMm, marks = NO_MARKS }: Omit<DigitizeOptions, 'style'>,
  recipe: Partial<PictureRecipe> = {},
): Task<PaintingArtwork> {
  yield { step: 'Studying the photo', fraction: 0 };
  const framed = yield* frameSubject(subject, outlineSizeMm(sizeMm));
  const { outline, bounds, pixelMm, subjectPx } = framed;
  const colours = yield* findPixelColours(framed);
  const known = mapMarks(marks, (point) => pointOfPlace(placeOfPoint(point, boundsOfPicture(subject)), subjectPx));
  const guess = known.eyes.length > 0 ? { spots: [] } : yield* findPetEyes(framed.picture);
  const zones = yield* findZones({ ...known, ...guess }, colours, outline);
  yield { step: 'Following the shapes', fraction: 0.45 };
  const grain = yield* findGrain(framed, colours.lab, zones.skin);
  yield { step: 'Finding the shades', fraction: 0.7 };
  const shades = yield* findShades(colours, outline, zones);
  const toneFamily = recipe.style === 'tones' ? (recipe.toneFamily ?? DEFAULT_TONE_FAMILY) : undefined;
  if (recipe.flatters) flatter(shades, subject);
  yield;
  if (toneFamily) toTones(shades, toneFamily);
  return {
    kind: 'painting',
    keyColours: yield* findKeyColours(shades),
    frameMm: transformBounds(subjectPx, centreOf(bounds), pixelMm),
    notes: [],
    widthMm: (bounds.maxX - bounds.minX) * pixelMm,
    heightMm: (bounds.maxY - bounds.minY) * pixelMm,
    pixelMm,
    outline,
    shades: shades.shades,
    shadeTable: shades.shadeTable,
    skinShades: shades.skinShades,
    grain,
    toneFamily,
  };
}
