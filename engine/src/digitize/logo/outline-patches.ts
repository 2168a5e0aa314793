import type { ShapePart } from '../../design/artwork';
import type { StitchType } from '../../design/choices';
import { hexOfRgb } from '../../lib/colour/lab';
import { ovalIn, type Bounds } from '../../lib/geometry/bounds';
import { ringBounds, signedRingArea, type Ring } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import { labelColours } from '../trace/detail';
import { BARE } from '../trace/label-map';
import { outlineRegions } from '../trace/outline-regions';
import { paintPatches } from '../trace/patchwork';
import type { Speck } from './drop-specks';
import { enlargeLabels } from './enlarge-labels';
import { stitchedLetters } from './lettering';
import type { TracedPatches } from './trace-patches';

/** Edges are placed on a grid of about this pitch and at least this side, between the pixels if need be. */
const OUTLINE_PX_PER_MM = 9;
const LEAST_OUTLINE_SIDE_PX = 560;
const MOST_OUTLINE_SIDE_PX = 1300;
const MOST_ENLARGEMENT = 8;
/** Of each kind of thing that is left out, the largest this many can be brought back. */
const MOST_LEFT_OUT = 40;
const LEAST_SPECK_MM2 = 0.08;
/** Placing edges between the pixels can pinch this much off a thin shape. */
const CRUMB_MM2 = 0.11;
const SPECK_CORNERS = 8;
const SAME_BOX_PX = 2.5;
/** The ground reaches this far round the design. */
const GROUND_MARGIN_MM = 3;

function speckParts(specks: Speck[], pxPerMm: number): ShapePart[] {
  return specks
    .filter(({ areaPx }) => areaPx >= LEAST_SPECK_MM2 * pxPerMm ** 2)
    .sort((one, other) => other.areaPx - one.areaPx)
    .slice(0, MOST_LEFT_OUT)
    .map(({ rgb, bounds, isLone }) => ({
      rgb: hexOfRgb(...rgb),
      rings: [Float32Array.from(ovalIn(bounds, SPECK_CORNERS).flatMap(({ x, y }) => [x, y]))],
      leftOut: isLone ? 'speck' : 'too-small',
    }));
}

function frameRound(rings: Ring[], marginPx: number): Ring {
  const { minX, minY, maxX, maxY } = ringBounds(rings.flatMap((ring) => [...ring]));
  const [left, top, right, bottom] = [minX - marginPx, minY - marginPx, maxX + marginPx, maxY + marginPx];
  return Float32Array.of(left, top, right, top, right, bottom, left, bottom);
}

/** Finds the stitch of the letter that has a label and about a box. */
function letterStitches({ rows, patchwork }: TracedPatches): (label: number, box: Bounds) => StitchType | undefined {
  const letters = rows.flatMap((row) => stitchedLetters(row, patchwork.pxPerMm));
  const sides = ['minX', 'minY', 'maxX', 'maxY'] as const;
  return (label, box) =>
    letters.find(
      ({ letter }) =>
        letter.label === label && sides.every((side) => Math.abs(letter.bounds[side] - box[side]) < SAME_BOX_PX),
    )?.stitchType;
}

/** The patches as Parts in the label map's pixels, largest first, and then what was left out. */
export function* outlinePatches(traced: TracedPatches, groundRgb?: string): Task<ShapePart[]> {
  const { labels, slopes, patchwork, colours, sidePx, sourcePixelPx } = traced;
  const { pxPerMm } = patchwork;
  const wantedPx = Math.max(LEAST_OUTLINE_SIDE_PX, (OUTLINE_PX_PER_MM * sidePx) / pxPerMm);
  const factor = Math.max(
    1,
    Math.min(MOST_ENLARGEMENT, Math.round(wantedPx / sidePx), Math.floor(MOST_OUTLINE_SIDE_PX / sidePx)),
  );
  const groundLabel = groundRgb ? colours.length + 1 : BARE;
  yield* paintPatches(patchwork, labels, groundLabel);
  const fine = yield* enlargeLabels(labels, slopes, factor);
  // Outlining needs a bare frame.
  fine.values.fill(BARE, 0, fine.width).fill(BARE, -fine.width);
  for (let at = fine.width; at < fine.values.length; at += fine.width) fine.values[at - 1] = fine.values[at] = BARE;

  const { labs, contrasts } = labelColours(colours.map(({ lab }) => lab));
  for (const row of contrasts) row.push(row[BARE]);
  contrasts.push(contrasts[BARE]);
  colours.forEach(({ fadesInto }, index) => fadesInto.forEach((other) => (contrasts[index + 1][other] = 0)));
  const detail = {
    labs,
    contrasts,
    pxPerMm: pxPerMm * factor,
    sourcePixelPx: factor * sourcePixelPx,
    isDrawing: false,
    leastIslandMm2: 0,
  };
  const isCrumb = (ring: Ring): boolean => Math.abs(signedRingArea(ring)) < CRUMB_MM2 * detail.pxPerMm ** 2;
  const outlined = yield* outlineRegions(fine, detail);
  const hasMore = outlined.some(({ label, rings }) => label !== groundLabel && !isCrumb(rings[0]));
  const regions = hasMore ? outlined.filter(({ rings }) => !isCrumb(rings[0])) : outlined;
  for (const region of regions)
    region.rings = region.rings
      .filter((ring, i) => i === 0 || !hasMore || !isCrumb(ring))
      .map((ring) => ring.map((value) => value / factor));
  const [outside, ...holes] = regions.filter(({ label }) => label === groundLabel);
  const largestFirst = (some: typeof regions): typeof regions => some.sort((one, other) => other.areaPx - one.areaPx);
  const stitchOf = letterStitches(traced);
  const hexOf = (label: number): string => hexOfRgb(...colours[label - 1].rgb);
  const parts = largestFirst(regions.filter(({ label }) => label !== groundLabel)).map(
    ({ label, rings }): ShapePart => {
      const { isFlat, fadesInto } = colours[label - 1];
      const stitchType = stitchOf(label, ringBounds(rings[0]));
      return {
        rgb: hexOf(label),
        rings,
        isShading: !isFlat,
        ...(stitchType && { stitchType }),
        ...(fadesInto.length > 0 && { fadesInto: fadesInto.map(hexOf) }),
      };
    },
  );
  if (outside && parts.length > 0) {
    outside.rings[0] = frameRound(outside.rings.slice(1), GROUND_MARGIN_MM * pxPerMm);
    const grounds = [outside, ...largestFirst(holes).slice(0, MOST_LEFT_OUT)];
    parts.push(...grounds.map(({ rings }): ShapePart => ({ rgb: groundRgb!, rings, leftOut: 'ground' })));
  }
  return [...parts, ...speckParts(traced.specks, pxPerMm)];
}
