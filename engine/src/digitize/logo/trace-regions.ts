import type { ColourBin } from '../../lib/colour/colour-histogram';
import type { PictureColour } from '../../lib/colour/picture-colour';
import { transformRing } from '../../lib/geometry/rings';
import type { Picture } from '../../lib/raster/picture';
import type { Task } from '../../lib/tasks/task';
import type { DigitizeOptions } from '../picture/digitize-options';
import { subjectShare } from '../picture/pixels';
import { countColourChanges } from '../trace/colour-changes';
import { calmedContrasts, labelColours, type Detail } from '../trace/detail';
import { CROWD_LIMITS, dissolveSlivers, FRINGE_LIMITS } from '../trace/dissolve-slivers';
import { findColours } from '../trace/find-colours';
import { borderPixels, MARGIN_PX, type LabelMap } from '../trace/label-map';
import { labelPixels } from '../trace/label-pixels';
import { mendLines } from '../trace/mend-lines';
import { outlineRegions, type OutlinedRegion } from '../trace/outline-regions';
import { removeSpecks } from '../trace/remove-specks';
import { edgeStepPx, settleEdges } from '../trace/settle-edges';
import { settleLoneMarks } from '../trace/settle-lone-marks';
import { workingPicture, workingSidePx } from '../trace/working-picture';

export interface Tracing {
  /** In the subject's pixels. */
  regions: OutlinedRegion[];
  /** By label, less one. */
  colours: PictureColour[];
}

/**
 * A colour that covers less is not worth a change of thread, unless the whole design is tiny.
 * A logo's dots measure smaller than they are, since their blended rims are not counted.
 */
const LEAST_COLOUR_MM2 = { logo: 0.4, drawing: 2 };
const MOST_TRACE_SHARE = 0.02;
/** A piece by itself costs a trim. A drawing's dots are judged later, by where they lie. */
const LEAST_ISLAND_MM2 = { logo: 1.2, drawing: 0.1 };
/** A crowd of small patches is texture, which would sew as lumps and trims, so it is simplified further. */
const MOST_SMALL_REGIONS = 60;
const CROWD_STRICTNESS = 2;

/** With more changes of colour than this along its rows, a picture is texture or noise and is traced at half size. */
const MOST_COLOUR_CHANGES = 90_000;

export function* traceRegions(subject: Picture, options: DigitizeOptions, sidePx?: number): Task<Tracing> {
  const sourceSidePx = Math.max(subject.width, subject.height);
  const workingPx = sidePx ?? workingSidePx(sourceSidePx, options.sizeMm);
  const enlargement = workingPx / sourceSidePx;
  yield { step: 'Finding colours', fraction: 0 };
  const picture = yield* workingPicture(subject, workingPx);
  const pxPerMm = workingPx / options.sizeMm;
  const subjectMm2 = (subjectShare(picture) * picture.width * picture.height) / pxPerMm ** 2;
  const isDrawing = options.style === 'drawing';
  const kind = isDrawing ? 'drawing' : 'logo';
  const leastMm2 = LEAST_COLOUR_MM2[kind];
  const limits = { count: options.threadCount, leastShare: Math.min(MOST_TRACE_SHARE, leastMm2 / subjectMm2) };
  const colours = yield* findColours(enlargement > 1 ? subject : picture, limits);

  yield { step: 'Finding shapes', fraction: 0.2 };
  const labs = colours.map(({ lab }) => lab);
  const labels = yield* labelPixels(picture, labs);
  if ((yield* countColourChanges(labels)) > MOST_COLOUR_CHANGES)
    return yield* traceRegions(subject, options, workingPx >> 1);
  const detail: Detail = {
    ...labelColours(labs),
    pxPerMm,
    sourcePixelPx: Math.max(1, enlargement),
    isDrawing,
    leastIslandMm2: LEAST_ISLAND_MM2[kind],
  };
  yield* simplify(labels, picture, detail, colours);

  yield { step: 'Tracing outlines', fraction: 0.75 };
  const shift = -MARGIN_PX / enlargement;
  const outlined = yield* outlineRegions(labels, detail);
  const regions = (isDrawing ? yield* settleLoneMarks(outlined, pxPerMm) : outlined).map(
    ({ label, rings, areaPx }) => ({
      label,
      areaPx: areaPx / enlargement ** 2,
      rings: rings.map((ring) => transformRing(ring, 1 / enlargement, shift, shift)),
    }),
  );
  return { regions, colours };
}

function* simplify(labels: LabelMap, picture: Picture, detail: Detail, colours: ColourBin[]): Task<void> {
  const border = yield* borderPixels(labels, Math.min(4, 2 * edgeStepPx(detail)));
  yield* settleEdges(labels, picture, border, detail);
  yield* mendLines(labels, picture, border, detail);
  yield { step: 'Simplifying', fraction: 0.5 };
  yield* dissolveSlivers(labels, detail, FRINGE_LIMITS);
  const smallRegions = yield* removeSpecks(labels, detail);
  if (detail.isDrawing || smallRegions <= MOST_SMALL_REGIONS) return;
  const calmed = { ...detail, contrasts: calmedContrasts(detail, colours) };
  yield* dissolveSlivers(labels, calmed, CROWD_LIMITS);
  yield* removeSpecks(labels, calmed, CROWD_STRICTNESS);
}
