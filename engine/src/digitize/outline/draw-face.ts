import type { Face } from '../../design/face';
import { longestSide } from '../../lib/geometry/bounds';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { heading, pointBetween } from '../../lib/geometry/vectors';
import { sumOf } from '../../lib/sum';
import { toneAt } from '../eyes/fine-study';
import { bestOf, pointOfOval, ringOfOval, spread, type Oval } from '../eyes/ovals';
import { bandAlong, closed, flowing } from './curves';
import { drawBeard } from './draw-beard';
import type { Sheet } from './sheet';
import type { Study } from './study';

/** A face with less than this between its eyes has room for only one line to each feature. */
const LEAST_FULL_SPAN_MM = 11;
/** Two lines nearer than this at their widest are drawn as one. */
const LEAST_OPENING_MM = 1.3;
/** As a share of the eye's width. */
const IRIS_RADIUS_SHARE = 0.21;
/** How far it may look aside, in its own radii. */
const GAZES = spread(-0.75, 0.75, 9);
/** How much plainer in tone a glance of one radius must be, since most people look at the camera. */
const ASIDE_TONE = 20;
const LEAST_IRIS_RADIUS_MM = 0.6;
/** The mesh guesses at the brow's place even under a fringe or a frame, so little else is drawn this near a feature. */
const HALO_SHARE = 0.1;
/** How far each point of the nose's line moves towards its tip, from the middle outwards. */
const NOSE_LIFTS = [0, 0.25, 0.05, -0.05, 0, 0.2];
/** The jaw runs from temple to temple, over this part of the face's oval. */
const JAW_SHARES = [1 / 6, 5 / 6];

/** A ring's two sides, both from its first point to its middle one. */
function sidesOf(ring: Point[]): [upper: Point[], lower: Point[]] {
  const middle = ring.length / 2;
  return [ring.slice(0, middle + 1), closed(ring).slice(middle).reverse()];
}

const lineBetween = (one: Point[], other: Point[]): Point[] =>
  one.map((point, i) => pointBetween(point, other[i], 0.5));

function openingPx(one: Point[], other: Point[]): number {
  return distanceBetween(one[one.length >> 1], other[other.length >> 1]);
}

/** Where the iris of an eye that looks straight ahead lies, no taller than the lids allow. */
function irisAhead(lids: Point[], way: Point, leastPx: number): Oval {
  const [upper, lower] = sidesOf(lids);
  const halfWidthPx = Math.max(IRIS_RADIUS_SHARE * distanceBetween(upper[0], upper[upper.length - 1]), leastPx);
  const halfHeightPx = Math.min(halfWidthPx, Math.max(0.55 * openingPx(upper, lower), leastPx));
  return {
    centre: pointBetween(upper[upper.length >> 1], lower[lower.length >> 1], 0.45),
    way,
    halfWidthPx,
    halfHeightPx,
  };
}

/** Both irises move together, to where they are darkest beside the whites. */
function irisesOf(study: Study, { eyes, lines }: Face): Point[][] {
  const irises = lines.eyes.map((lids) => irisAhead(lids, heading(...eyes), LEAST_IRIS_RADIUS_MM / study.pixelMm));
  const toneAlong = (places: number[]): number =>
    sumOf(irises.flatMap((iris) => places.map((along) => toneAt(study, pointOfOval(iris, along, 0))))) /
    (2 * places.length);
  const gaze = bestOf(
    GAZES,
    (at) => toneAlong([at - 1.4, at + 1.4]) - toneAlong([at - 0.6, at, at + 0.6]) - ASIDE_TONE * Math.abs(at),
  );
  return irises.map((iris) => ringOfOval({ ...iris, centre: pointOfOval(iris, gaze, 0) }));
}

/** The base of the nose, lifted over each nostril. As the mesh has it, it reads as a box. */
function withNostrils({ lines, nose: tip }: Face): Point[] {
  const middle = (lines.nose.length - 1) / 2;
  return lines.nose.map((point, i) => pointBetween(point, tip, NOSE_LIFTS[Math.abs(i - middle)]));
}

function drawMouth(sheet: Sheet, { lines }: Face, leastOpeningPx: number, isFull: boolean): void {
  const [top, bottom] = sidesOf(lines.lips);
  const [upper, lower] = sidesOf(lines.betweenLips).map((side) => [top[0], ...side.slice(1, -1), top[top.length - 1]]);
  const isOpen = openingPx(upper, lower) >= leastOpeningPx;
  for (const line of isOpen ? [upper, lower] : [lineBetween(upper, lower)]) sheet.drawLine(flowing(line));
  if (!isFull) return;
  if (openingPx(top, upper) >= leastOpeningPx) sheet.drawLine(flowing(top, 2));
  if (openingPx(bottom, lower) >= leastOpeningPx) sheet.drawLine(flowing(bottom));
}

/** Draws a person's features from the face mesh, which knows them better than any edge does. */
export function drawFace(sheet: Sheet, study: Study, face: Face): void {
  const { oval, eyes, brows, nose, lips } = face.lines;
  const spanPx = distanceBetween(...face.eyes);
  const isFull = spanPx * study.pixelMm >= LEAST_FULL_SPAN_MM;
  const leastOpeningPx = LEAST_OPENING_MM / study.pixelMm;
  const jaw = flowing(oval.slice(JAW_SHARES[0] * oval.length, JAW_SHARES[1] * oval.length + 1), 8);
  for (const stretch of sheet.stretchesWithRoom(jaw)) {
    if (stretch.length < longestSide(face.box) / 8) continue;
    sheet.drawLine(
      flowing([...sheet.bridgeFrom([...stretch].reverse()).reverse(), ...stretch, ...sheet.bridgeFrom(stretch)]),
    );
  }
  for (const lids of eyes) {
    const [upper, lower] = sidesOf(lids);
    sheet.drawLine(flowing(upper));
    if (isFull && openingPx(upper, lower) >= leastOpeningPx) sheet.drawLine(flowing(lower));
  }
  for (const iris of irisesOf(study, face)) sheet.drawSolid([iris]);
  for (const brow of brows) {
    const middle = flowing(lineBetween(brow.slice(0, brow.length / 2), brow.slice(brow.length / 2).reverse()), 6);
    if (isFull) sheet.drawBoldLine(middle);
    else sheet.drawLine(middle);
  }
  sheet.drawLine(flowing(isFull ? withNostrils(face) : nose.slice(2, -2), 4));
  drawMouth(sheet, face, leastOpeningPx, isFull);
  for (const ring of [...eyes, ...brows, lips, nose]) {
    sheet.reserve(ring);
    sheet.reserve(bandAlong(closed(ring), HALO_SHARE * spanPx));
  }
  if (isFull) drawBeard(sheet, study, face, jaw);
}
