import type { Face } from '../../design/face';
import { longestSide } from '../../lib/geometry/bounds';
import { distanceBetween, type Point } from '../../lib/geometry/point';
import { heading, pointBetween } from '../../lib/geometry/vectors';
import { bandAlong, closed, evenlySpaced, smoothed } from './curves';
import type { Sheet } from './sheet';
import { valueAt, type Study } from './study';

/** A face with less than this between its eyes has room for only one line to each feature. */
const LEAST_FULL_SPAN_MM = 11;
/** Two lines nearer than this at their widest are drawn as one. */
const LEAST_OPENING_MM = 1.3;
/** As shares of an eye's width: the iris, and how far it may look aside. */
const IRIS_RADIUS_SHARE = 0.21;
const GAZE_SHARES = [-0.16, -0.12, -0.08, -0.04, 0, 0.04, 0.08, 0.12, 0.16];
const LEAST_IRIS_RADIUS_MM = 0.6;
const IRIS_POINTS = 12;
/** The mesh guesses at the brow's place even under a fringe or a frame, so little else is drawn this near a feature. */
const HALO_SHARE = 0.1;
/** The jaw runs from ear to ear, over this part of the face's oval. */
const JAW_SHARES = [0.25, 0.75];

/** A ring's two sides, both from its first point to its middle one. */
function sidesOf(ring: Point[]): [upper: Point[], lower: Point[]] {
  const middle = ring.length / 2;
  return [ring.slice(0, middle + 1), closed(ring).slice(middle).reverse()];
}

const lineBetween = (one: Point[], other: Point[]): Point[] =>
  one.map((point, i) => pointBetween(point, other[i], 0.5));
const flowing = (line: Point[], reach = 3): Point[] => smoothed(evenlySpaced(line, 1), reach);

function openingPx(one: Point[], other: Point[]): number {
  return distanceBetween(one[one.length >> 1], other[other.length >> 1]);
}

/** A disc at the darkest place between the lids, no taller than they allow. */
function irisOf({ fineTone, cover, pixelMm }: Study, upper: Point[], lower: Point[]): Point[] {
  const [outer, inner] = [upper[0], upper[upper.length - 1]];
  const [widthPx, way] = [distanceBetween(outer, inner), heading(outer, inner)];
  const middle = pointBetween(upper[upper.length >> 1], lower[lower.length >> 1], 0.45);
  const aside = (share: number): Point => ({
    x: middle.x + share * widthPx * way.x,
    y: middle.y + share * widthPx * way.y,
  });
  const toneAt = ({ x, y }: Point): number => (valueAt(cover, x, y) > 0.5 ? valueAt(fineTone, x, y) : Infinity);
  // Read on both sides of the middle too, where a glint may lie.
  const toneOf = (share: number): number =>
    toneAt(aside(share - 0.13)) + toneAt(aside(share)) + toneAt(aside(share + 0.13));
  const centre = aside(GAZE_SHARES.reduce((best, share) => (toneOf(share) < toneOf(best) ? share : best), 0));
  const radiusPx = Math.max(IRIS_RADIUS_SHARE * widthPx, LEAST_IRIS_RADIUS_MM / pixelMm);
  const tallPx = Math.min(radiusPx, Math.max(0.55 * openingPx(upper, lower), LEAST_IRIS_RADIUS_MM / pixelMm));
  return Array.from({ length: IRIS_POINTS }, (_, i) => {
    const angle = (2 * Math.PI * i) / IRIS_POINTS;
    const [along, down] = [radiusPx * Math.cos(angle), tallPx * Math.sin(angle)];
    return { x: centre.x + along * way.x - down * way.y, y: centre.y + along * way.y + down * way.x };
  });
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
    sheet.drawSolid([irisOf(study, upper, lower)]);
  }
  for (const brow of brows) {
    const middle = flowing(lineBetween(brow.slice(0, brow.length / 2), brow.slice(brow.length / 2).reverse()), 6);
    if (isFull) sheet.drawBoldLine(middle);
    else sheet.drawLine(middle);
  }
  sheet.drawLine(flowing(isFull ? nose : nose.slice(2, -2)));
  drawMouth(sheet, face, leastOpeningPx, isFull);
  for (const ring of [...eyes, ...brows, lips, nose]) {
    sheet.reserve(ring);
    sheet.reserve(bandAlong(closed(ring), HALO_SHARE * spanPx));
  }
}
