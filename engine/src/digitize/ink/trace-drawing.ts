import type { ShapeArtwork, ShapePart } from '../../design/artwork';
import { outlineSizeMm } from '../../design/design-box';
import { hexOfRgb } from '../../lib/colour/lab';
import { centreOf, joinBounds, longestSide, transformBounds, type Bounds } from '../../lib/geometry/bounds';
import { ringBounds, transformRing } from '../../lib/geometry/rings';
import { InputError } from '../../lib/input-error';
import { boundsOfPicture, type Picture } from '../../lib/raster/picture';
import { pictureWithin } from '../../lib/raster/subject-bounds';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { MARGIN_PX } from '../trace/label-map';
import { outlineRegions } from '../trace/outline-regions';
import { removeSpecks } from '../trace/remove-specks';
import { isCleanLineArt, labelCleanLines } from './clean-lines';
import { fineDetailNotes, smallWritingNotes } from './drawing-notes';
import { inkFieldOf } from './ink-field';
import { detailOf, labelDrawing } from './label-drawing';
import { leftOutParts } from './left-out-parts';
import type { PenStroke } from './pen-strokes';
import { scribbleDirectionDeg } from './scribble-direction';

/** Anything smaller is a stray pixel. */
const LEAST_MARK_MM2 = 0.1;
/** Among lines alone, holes and marks count from this share of the usual size, so that the eye of an e stays open. */
const LINE_DETAIL_SHARE = 0.5;
const MOST_SHOWN_SPECKS = 40;
const SPECK_RADIUS_MM = 0.5;

/** Turns the ink in `boxPx` of a lifted drawing into Parts, judging its detail at the size that it is sewn. */
export function* traceDrawing(lifted: Picture, boxPx: Bounds, options: DigitizeOptions): Task<ShapeArtwork> {
  const { sizeMm, threadCount } = options;
  yield { step: 'Finding the colouring', fraction: 0 };
  const subject = pictureWithin(lifted, boxPx);
  const field = yield* inkFieldOf(subject, sizeMm);
  const isClean = isCleanLineArt(subject);
  const { labels, colours, backgroundLabel, specks, isColouredIn } = yield* isClean
    ? labelCleanLines(field)
    : labelDrawing(field, threadCount);
  const notes = isClean ? yield* fineDetailNotes(labels, field.pxPerMm, sizeMm) : [];
  const detail = { ...detailOf(field, colours, LEAST_MARK_MM2), isDrawing: isColouredIn };
  const share = isColouredIn ? 1 : LINE_DETAIL_SHARE;
  yield* removeSpecks(labels, { ...detail, pxPerMm: share * field.pxPerMm }, 1 / share ** 2);

  yield { step: 'Tracing outlines', fraction: 0.7 };
  const regions = (yield* outlineRegions(labels, detail)).sort((one, other) => other.areaPx - one.areaPx);
  const drawn = regions.filter(({ label }) => label !== backgroundLabel);
  if (drawn.length === 0) throw new InputError('Nothing to stitch: the subject is too fine to sew.');
  const background = regions
    .filter(({ label }) => label === backgroundLabel)
    .map(({ label, rings }): ShapePart => ({ rgb: hexOfRgb(...colours[label - 1]), rings, leftOut: 'ground' }));
  const sewn = yield* mapInTurns(drawn, (region): ShapePart => {
    const directionDeg = isClean ? undefined : scribbleDirectionDeg(region, labels, field);
    const part = { rgb: hexOfRgb(...colours[region.label - 1]), rings: region.rings };
    return directionDeg === undefined ? part : { ...part, directionDeg };
  });
  const dirt = specks.slice(0, MOST_SHOWN_SPECKS).map((speck) => speckPart(speck, field.pxPerMm));

  const bounds = joinBounds(drawn.map(({ rings }) => ringBounds(rings[0])));
  const mmPerPx = outlineSizeMm(sizeMm) / longestSide(bounds);
  const centre = centreOf(bounds);
  const sourcePxPerMm = longestSide(boxPx) / sizeMm;
  const mmPerSourcePx = (mmPerPx * field.pxPerMm) / sourcePxPerMm;
  const sourceCentre = {
    x: boxPx.minX + ((centre.x - MARGIN_PX) * mmPerPx) / mmPerSourcePx,
    y: boxPx.minY + ((centre.y - MARGIN_PX) * mmPerPx) / mmPerSourcePx,
  };
  const inMm = (parts: ShapePart[], { x, y }: typeof centre, scale: number): ShapePart[] =>
    parts.map((part) => ({
      ...part,
      rings: part.rings.map((ring) => transformRing(ring, scale, -scale * x, -scale * y)),
    }));
  const sewnMm = inMm(sewn, centre, mmPerPx);
  const sourceMm = transformBounds(boundsOfPicture(lifted), sourceCentre, mmPerSourcePx);
  // Pen lines alone may be words, whose dots and commas must not be joined to their letters.
  const mayBeWriting = !isColouredIn && !isClean;
  if (mayBeWriting) notes.push(...smallWritingNotes(sewnMm, { sizeMm, pixelMm: mmPerSourcePx, sourceMm }));
  const leftOut = yield* leftOutParts(lifted, boxPx, sourcePxPerMm);
  return {
    kind: 'shapes',
    source: mayBeWriting ? 'writing' : 'drawing',
    frameMm: transformBounds(boxPx, sourceCentre, mmPerSourcePx),
    notes,
    parts: [
      ...sewnMm,
      ...inMm([...background, ...dirt], centre, mmPerPx),
      ...inMm(leftOut, sourceCentre, mmPerSourcePx),
    ],
  };
}

/** A slight mark as a dash from its first point to its last, wide enough to hold if it is brought back. */
function speckPart({ xs, ys, stretches }: PenStroke, pxPerMm: number): ShapePart {
  const last = xs.length - 1;
  const heading = Math.atan2(ys[last] - ys[0], xs[last] - xs[0]);
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((corner) => {
    const [end, turn] = [corner < 4 ? last : 0, heading + ((corner - 1.5) * Math.PI) / 4];
    return [xs[end] + SPECK_RADIUS_MM * pxPerMm * Math.cos(turn), ys[end] + SPECK_RADIUS_MM * pxPerMm * Math.sin(turn)];
  });
  return { rgb: hexOfRgb(...stretches[0].rgb), rings: [Float32Array.from(corners)], leftOut: 'speck' };
}
