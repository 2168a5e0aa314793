import { boundsOverlap, distanceToBounds, type Bounds } from '../../lib/geometry/bounds';
import { PointGrid } from '../../lib/geometry/point-grid';
import { divideRing } from '../../lib/geometry/polyline';
import { ringBounds, type Ring } from '../../lib/geometry/rings';
import type { Task } from '../../lib/tasks/task';
import { pullBeside, roomyGapMm } from './pull';
import type { Station, StrokeNetwork } from './stroke-network';

/** Close enough that the distance to the nearest point is the distance to the wall. */
const WALL_STEP_MM = 0.3;
const STRAIGHT_COSINE = 0.95;
const SIDES = [
  [-1, 'leftPullMm'],
  [1, 'rightPullMm'],
] as const;

interface LetterPiece {
  /** Pieces of one letter share it. */
  shapeIndex: number;
  outline: Ring[];
  network?: StrokeNetwork;
}

function grownBy({ minX, minY, maxX, maxY }: Bounds, byMm: number): Bounds {
  return { minX: minX - byMm, minY: minY - byMm, maxX: maxX + byMm, maxY: maxY + byMm };
}

function wallsWithin(box: Bounds, rings: Ring[], reachMm: number): PointGrid {
  const walls = rings.map((ring) => divideRing(ring, WALL_STEP_MM));
  const grid = new PointGrid(
    box,
    reachMm,
    walls.reduce((sum, { length }) => sum + length / 2, 0),
  );
  for (const wall of walls) {
    for (let i = 0; i < wall.length; i += 2) {
      if (distanceToBounds(box, { x: wall[i], y: wall[i + 1] }) === 0) grid.add(wall[i], wall[i + 1]);
    }
  }
  return grid;
}

/** From a station's edge to the nearest wall, on its right (1) or its left (-1). */
function gapMm(walls: PointGrid, { x, y, acrossX, acrossY, widthMm }: Station, side: number): number {
  const edgeX = x + (side * acrossX * widthMm) / 2;
  const edgeY = y + (side * acrossY * widthMm) / 2;
  let leastSquared = Infinity;
  for (let found = walls.gather(edgeX, edgeY) - 1; found >= 0; found--) {
    const dx = walls.x[walls.near[found]] - edgeX;
    const dy = walls.y[walls.near[found]] - edgeY;
    leastSquared = Math.min(leastSquared, dx * dx + dy * dy);
  }
  return Math.sqrt(leastSquared);
}

function isStraight(stations: Station[]): boolean {
  const middle = stations[stations.length >> 1];
  return stations.every(
    ({ acrossX, acrossY }) => acrossX * middle.acrossX + acrossY * middle.acrossY > STRAIGHT_COSINE,
  );
}

function easeNetwork({ strokes, style }: StrokeNetwork, walls: PointGrid): void {
  for (const { stations } of strokes) {
    for (const [side, pull] of SIDES) {
      const limits = stations.map((station) => pullBeside(gapMm(walls, station, side), style));
      // A stem is eased along its whole length, or a round neighbour would put a dent in it.
      if (isStraight(stations)) limits.fill(Math.min(...limits));
      stations.forEach((station, i) => (station[pull] = Math.min(station[pull], limits[i])));
    }
  }
}

/** Eases the compensation, in place, where it would close the gap between two letters. */
export function* easeBetweenLetters(pieces: LetterPiece[]): Task<void> {
  const boxes = pieces.map(({ outline }) => ringBounds(outline[0]));
  for (const [index, { shapeIndex, network }] of pieces.entries()) {
    if (!network) continue;
    const reachMm = roomyGapMm(network.style);
    const box = grownBy(boxes[index], reachMm);
    const neighbours = pieces.filter((other, at) => other.shapeIndex !== shapeIndex && boundsOverlap(box, boxes[at]));
    if (neighbours.length === 0) continue;
    const rings = neighbours.flatMap(({ outline }) => outline);
    easeNetwork(network, wallsWithin(box, rings, reachMm));
    yield;
  }
}
