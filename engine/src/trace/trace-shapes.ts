import { colourDifference } from '../colour/difference';
import type { Lab } from '../colour/lab';
import { joinBounds } from '../geometry/bounds';
import { ringBounds, signedRingArea, transformRing } from '../geometry/rings';
import { outlineSizeMm } from '../model/design-box';
import type { DigitizeOptions } from '../model/digitize-options';
import { InputError } from '../model/input-error';
import type { Picture } from '../model/picture';
import type { ShapeArtwork } from '../model/shape-artwork';
import type { Thread } from '../model/thread';
import { pictureWithin } from '../picture/subject-bounds';
import { resamplePicture, sizeWithLongestSide } from '../raster/resample';
import type { Task } from '../tasks/task';
import { findColours } from '../threads/find-colours';
import { matchSpools } from '../threads/match-spools';
import type { Detail } from './detail';
import { MARGIN_PX } from './label-map';
import { labelPixels } from './label-pixels';
import { outlineRegions, type OutlinedRegion } from './outline-regions';
import { removeSpecks } from './remove-specks';

const BARE_CONTRAST = 100;

/** Traces a logo or drawing, already cropped to its subject, into shapes of real threads. */
export function* traceShapes(subject: Picture, options: DigitizeOptions): Task<ShapeArtwork> {
  const sourcePx = Math.max(subject.width, subject.height);
  const sidePx = Math.min(1024, Math.max(sourcePx, Math.min(6 * sourcePx, 600)));
  const scaled = yield* resamplePicture(subject, sizeWithLongestSide(subject, sidePx));
  const maxX = 4 * Math.ceil(scaled.width / 4) + MARGIN_PX;
  const picture = pictureWithin(scaled, { minX: -MARGIN_PX, minY: -MARGIN_PX, maxX, maxY: scaled.height + MARGIN_PX });

  yield { step: 'Choosing threads', fraction: 0.1 };
  const limits = { count: options.threadCount, leastShare: 2 / options.sizeMm ** 2 };
  const colours = yield* findColours(sourcePx < sidePx ? subject : scaled, limits);
  const spools = yield* matchSpools(colours, options.chart, { allDistinct: options.threadCount !== undefined });
  const labs: Lab[] = [[0, 0, 0], ...colours.map(({ lab }) => lab)];
  const detail: Detail = {
    pxPerMm: sidePx / options.sizeMm,
    sourcePixelPx: sidePx / sourcePx,
    labs,
    contrasts: labs.map((one, i) => labs.map((other, j) => (i && j ? colourDifference(one, other) : BARE_CONTRAST))),
    isDrawing: options.style === 'drawing',
  };

  yield { step: 'Finding shapes', fraction: 0.3 };
  const labelled = colours.map(({ lab }, index) => ({ lab, label: spools.indexOf(spools[index]) + 1 }));
  const labels = yield* labelPixels(picture, labelled, Math.max(1, Math.round(detail.sourcePixelPx / 2)));
  yield* removeSpecks(labels, detail);

  yield { step: 'Tracing outlines', fraction: 0.7 };
  const regions = yield* outlineRegions(labels, detail);
  if (regions.length === 0) throw new InputError('Nothing to stitch: the subject is too fine to sew.');
  return artworkOf(regions, spools, options);
}

function artworkOf(regions: OutlinedRegion[], spools: Thread[], options: DigitizeOptions): ShapeArtwork {
  const { minX, minY, maxX, maxY } = joinBounds(regions.map(({ rings }) => ringBounds(rings[0])));
  const scale = outlineSizeMm(options.sizeMm, options.fabric) / Math.max(maxX - minX, maxY - minY);
  const backToFront = regions
    .map((region) => ({ ...region, area: region.rings.reduce((sum, ring) => sum + signedRingArea(ring), 0) }))
    .sort((one, other) => other.area - one.area);
  const used = [...new Set(backToFront.map(({ label }) => label))];
  return {
    kind: 'shapes',
    source: options.style === 'drawing' ? 'drawing' : 'logo',
    threads: used.map((label) => spools[label - 1]),
    shapes: backToFront.map(({ label, rings }) => ({
      threadIndex: used.indexOf(label),
      rings: rings.map((ring) =>
        transformRing(ring, scale, (-scale * (minX + maxX)) / 2, (-scale * (minY + maxY)) / 2),
      ),
    })),
  };
}
