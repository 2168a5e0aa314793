import type { TextRecipe } from '../../design/recipe';
import { centreOf } from '../../lib/geometry/bounds';
import { divideRing } from '../../lib/geometry/polyline';
import { ringBounds, type Ring } from '../../lib/geometry/rings';
import { mapInTurns, type Task } from '../../lib/tasks/task';
import type { Piece } from './set-line';
import { alignedStart, type StackedLine } from './stack-lines';

/** A full circle keeps the gap of a wide space between its end and its start. */
const CLOSING_GAP_CAPS = 0.7;
/** Joined writing is measured along the middle of its small letters, where it joins. */
const JOIN_HEIGHT_CAPS = 0.3;
/** What lies inside the measuring circle is squeezed, so the radius is at least this many times its depth. */
const LEAST_RADIUS_DEPTHS = 2.5;
const LEAST_RADIUS_CAPS = 0.6;
/** Anything wider is several letters that touch, and bends with the circle. */
const WIDEST_LETTER_CAPS = 1.8;
const LONGEST_BENT_EDGE_MM = 1;

/** A line on its circle, whose centre is the origin. */
interface Track {
  line: StackedLine;
  /** 1 for an arch, -1 for a smile. */
  side: number;
  /** The height in the line that lies on the circle. */
  levelMm: number;
  radiusMm: number;
  /** The angle from the top of an arch, or the bottom of a smile, at each x of the line. */
  angleAt: (xMm: number) => number;
}

/** Separate letters keep their spacing on the side that faces the centre, and fan out from there. */
function measuringLevelMm({ isJoined }: StackedLine, side: number, capHeightMm: number): number {
  return -capHeightMm * (isJoined ? JOIN_HEIGHT_CAPS : side > 0 ? 0 : 1);
}

function layTracks(lines: StackedLine[], { arcDeg = 0, capHeightMm, align }: TextRecipe): Track[] {
  const side = Math.sign(arcDeg);
  const wantedRad = (Math.abs(arcDeg) * Math.PI) / 180;
  const gapMm = CLOSING_GAP_CAPS * capHeightMm;
  const levels = lines.map((line) => measuringLevelMm(line, side, capHeightMm));
  // How far each line lies outside a baseline at y = 0.
  const risesMm = lines.map(({ baselineMm }, i) => -side * (baselineMm + levels[i]));
  const leastRadii = lines.map(({ widthMm, bounds }, i) => {
    const depthMm = side > 0 ? bounds.maxY - levels[i] : levels[i] - bounds.minY;
    const roomyMm = Math.max(LEAST_RADIUS_DEPTHS * depthMm, LEAST_RADIUS_CAPS * capHeightMm);
    return Math.max(widthMm / wantedRad, (widthMm + gapMm) / (2 * Math.PI), roomyMm);
  });
  const baseRadiusMm = Math.max(...leastRadii.map((radiusMm, i) => radiusMm - risesMm[i]));
  const spansRad = lines.map(({ widthMm }, i) => widthMm / (baseRadiusMm + risesMm[i]));
  const widestRad = Math.max(...spansRad);
  return lines.map((line, i) => {
    const radiusMm = baseRadiusMm + risesMm[i];
    const startRad = alignedStart(spansRad[i], widestRad, align);
    const angleAt = (xMm: number): number => startRad + (xMm - line.bounds.minX) / radiusMm;
    return { line, side, levelMm: levels[i], radiusMm, angleAt };
  });
}

/** With a pivot the ring is turned whole, to stand upright at that x. Without one, each point is its own pivot. */
function placeRing(ring: Ring, { side, levelMm, radiusMm, angleAt }: Track, pivotMm?: number): Ring {
  const placed = new Float32Array(ring.length);
  for (let i = 0; i < ring.length; i += 2) {
    const angleRad = angleAt(pivotMm ?? ring[i]);
    const [sin, cos] = [Math.sin(angleRad), Math.cos(angleRad)];
    const alongMm = ring[i] - (pivotMm ?? ring[i]);
    const outMm = radiusMm - side * (ring[i + 1] - levelMm);
    placed[i] = outMm * sin + alongMm * cos;
    placed[i + 1] = side * (alongMm * sin - outMm * cos);
  }
  return placed;
}

function bendLine(track: Track, capHeightMm: number): Task<Piece[]> {
  const { pieces, isJoined } = track.line;
  const boxes = pieces.map(([outer]) => ringBounds(outer));
  const tallestFirst = [...boxes].sort((a, b) => b.maxY - b.minY - (a.maxY - a.minY));
  return mapInTurns([...pieces.entries()], ([index, rings]) => {
    // A dot or an accent turns with the letter under it.
    const { x } = centreOf(boxes[index]);
    const letter = tallestFirst.find(({ minX, maxX }) => minX <= x && x <= maxX)!;
    const bends = isJoined || letter.maxX - letter.minX > WIDEST_LETTER_CAPS * capHeightMm;
    return rings.map((ring) =>
      bends ? placeRing(divideRing(ring, LONGEST_BENT_EDGE_MM), track) : placeRing(ring, track, centreOf(letter).x),
    );
  });
}

/** Sets lines on circles round one centre. Separate letters keep their shapes; joined writing bends, and so stays joined. */
export function* bendLines(lines: StackedLine[], recipe: TextRecipe): Task<Piece[]> {
  const pieces: Piece[] = [];
  for (const track of layTracks(lines, recipe)) pieces.push(...(yield* bendLine(track, recipe.capHeightMm)));
  return pieces;
}
