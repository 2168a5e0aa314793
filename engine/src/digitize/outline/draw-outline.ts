import type { ShapeArtwork } from '../../design/artwork';
import { DEFAULT_DETAIL_PCT } from '../../design/choices';
import { outlineSizeMm } from '../../design/design-box';
import { mapMarks, petEyes } from '../../design/face-marks';
import type { PictureRecipe } from '../../design/recipe';
import { centreOf, joinBounds, longestSide, transformBounds } from '../../lib/geometry/bounds';
import type { Point } from '../../lib/geometry/point';
import { ringBounds, signedRingArea, transformRing } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import type { Picture } from '../../lib/raster/picture';
import { traceContours } from '../../lib/raster/trace-contours';
import type { Task } from '../../lib/tasks/task';
import { findPetEyes } from '../eyes/find-pet-eyes';
import { MARGIN_PX } from '../eyes/fine-study';
import type { DigitizeOptions } from '../picture/digitize-options';
import { chooseLines } from './choose-lines';
import { closed, evenlySpaced, pointsOfRing, smoothed } from './curves';
import { drawFace } from './draw-face';
import { drawPets } from './draw-pets';
import { findEdges } from './edge-field';
import { followEdges } from './follow-edges';
import { mapInterest } from './interest';
import { Sheet } from './sheet';
import { sheetParts } from './sheet-parts';
import { studySubject, type Study } from './study';

const STEP = 'Drawing the outline';
const NO_FACE = 'No face was found to draw. If this is a pet, mark its eyes.';
const SILHOUETTE_SMOOTHING_PX = 8;
/** A smaller piece or hole would be sewn shut by its own outline. */
const LEAST_RING_PX = 120;
/** A hole under this share of its piece would draw the eye if it were bold. */
const LEAST_BOLD_HOLE_SHARE = 0.015;

function* drawSilhouette(sheet: Sheet, { cover }: Study): Task<void> {
  for (const rings of yield* traceContours(cover, 0.5)) {
    const areasPx = rings.map((ring) => Math.abs(signedRingArea(ring)));
    for (const [index, ring] of rings.entries()) {
      if (areasPx[index] < LEAST_RING_PX) continue;
      const points = evenlySpaced(closed(pointsOfRing(ring)), 1).slice(1);
      yield;
      const line = closed(smoothed(points, SILHOUETTE_SMOOTHING_PX, true));
      if (index === 0 || areasPx[index] >= LEAST_BOLD_HOLE_SHARE * areasPx[0]) sheet.drawBoldLine(line);
      else sheet.drawLine(line);
      yield;
    }
  }
}

/** Draws a photo's subject, which its alpha marks, in one thread: the silhouette, the face and the main inner edges. */
export function* drawOutline(
  subject: Picture,
  options: DigitizeOptions,
  { detailPct = DEFAULT_DETAIL_PCT, eyes: markedEyes }: Pick<PictureRecipe, 'detailPct' | 'eyes'>,
): Task<ShapeArtwork> {
  const { sizeMm } = options;
  yield { step: STEP, fraction: 0 };
  const study = yield* studySubject(subject, sizeMm);
  const { scale, pixelMm } = study;
  const toStudy = ({ x, y }: Point): Point => ({ x: x * scale + MARGIN_PX, y: y * scale + MARGIN_PX });
  const marks = mapMarks(options.marks ?? { faces: [], eyes: [] }, toStudy);

  yield { step: STEP, fraction: 0.35 };
  const sheet = new Sheet(study);
  yield* drawSilhouette(sheet, study);
  if (sheet.boldLines.length === 0) throw new InputError('Nothing to stitch: the subject is too small to outline.');
  for (const face of marks.faces) {
    drawFace(sheet, study, face);
    yield;
  }
  const isKnown = markedEyes !== undefined || marks.faces.length > 0;
  const found = isKnown ? undefined : yield* findPetEyes(subject);
  const pets = yield* drawPets(sheet, study, found?.isSure ? found.eyes.map(toStudy) : petEyes(marks));

  yield { step: STEP, fraction: 0.5 };
  const edges = yield* findEdges(study, yield* mapInterest(study, marks.faces, pets));
  yield* chooseLines(sheet, edges, yield* followEdges(edges), detailPct);

  yield { step: STEP, fraction: 0.9 };
  const parts = yield* sheetParts(sheet, pixelMm);
  const drawn = joinBounds(parts.map(({ rings }) => ringBounds(rings[0])));
  const [centre, fit] = [centreOf(drawn), outlineSizeMm(sizeMm) / longestSide(drawn)];
  const [least, most] = [toStudy({ x: 0, y: 0 }), toStudy({ x: subject.width, y: subject.height })];
  const subjectMm = transformBounds(
    { minX: least.x, minY: least.y, maxX: most.x, maxY: most.y },
    { x: 0, y: 0 },
    pixelMm,
  );
  return {
    kind: 'shapes',
    source: 'drawing',
    frameMm: transformBounds(subjectMm, centre, fit),
    notes: isKnown || pets.length > 0 ? [] : [{ message: NO_FACE }],
    parts: parts.map((part) => ({
      ...part,
      rings: part.rings.map((ring) => transformRing(ring, fit, -fit * centre.x, -fit * centre.y)),
    })),
  };
}
