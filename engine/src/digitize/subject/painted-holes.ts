import type { Rgb } from '../../lib/colour/lab';
import type { Component, Components } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { inChunks, type Task } from '../../lib/tasks/task';
import { commonestColour, rgbAt } from '../picture/pixels';
import { componentAt, nestingOf, type Nesting } from './nesting';

/** What tells a letter or a wheel from a penguin or a badge. All but `holeCount` run from 0 to 1. */
interface PieceTraits {
  /** Its share of all pieces' area. */
  size: number;
  /** How much of its outline is not holes. */
  solidity: number;
  /** How much of its box its outline fills. */
  boxiness: number;
  /** How much of it, with all that lies within it, has one colour. */
  plainness: number;
  holeCount: number;
  /** How much of their boxes its holes fill. */
  holeBoxiness: number;
  /** How much of its holes is covered by other pieces, such as pupils. */
  islandShare: number;
}

/** A hole under this share of its piece is a glint or noise. */
const GLINT_SHARE = 0.0015;
/** Where two outlines touch, they pinch off a bit of background: this small, and behind a wall this thin. */
const NOTCH_SHARE = 0.005;
const NOTCH_WALL_SHARE = 0.04;
const COMPASS = Array.from({ length: 12 }, (_, hour) => [
  Math.sin((hour * Math.PI) / 6),
  Math.cos((hour * Math.PI) / 6),
]);
const SAME_COLOUR_GAP = 44;
const SAMPLES_PER_SIDE = 64;
/** Nearer to an edge, a colour is mixed with the backdrop's. */
const SAMPLE_MARGIN_PX = 3;

function holesArePaint(piece: PieceTraits): boolean {
  const { size, solidity, boxiness, plainness, holeCount, holeBoxiness, islandShare } = piece;
  const hasIslands = islandShare >= 0.025;
  const isFace = hasIslands && (solidity > 0.63 || (plainness < 0.94 && solidity > 0.25));
  if (isFace) return true;
  const isOneColour = plainness >= 0.93;
  const isLetter = holeCount <= 2 && holeBoxiness >= 0.48 && (isOneColour || size < 0.3);
  const isCompact = boxiness > 0.74;
  const isBadge = isCompact && solidity > 0.63;
  // Spokes leave wedges, where a football has plump panels.
  const isSpoked = holeCount >= 5 && !isBadge && !(isCompact && holeBoxiness > 0.58);
  const isWireFrame = solidity < (isSpoked ? 0.78 : 0.5);
  if (isLetter || isWireFrame) return false;
  return isBadge || !isOneColour;
}

/** The holes with all that lies within them: nothing shows through paint. */
function withContents(holes: number[], { around }: Nesting): number[] {
  const painted = new Set(holes);
  around.forEach((outer, id) => painted.has(outer) && painted.add(id));
  return [...painted];
}

function isNotch(hole: number, found: Components, { around, filledPx, subjectPx }: Nesting): boolean {
  const { components, width, height, runs } = found;
  const piecePx = filledPx[around[hole]];
  if (filledPx[hole] > NOTCH_SHARE * piecePx || subjectPx[hole] > 0) return false;
  const wallPx = Math.round(NOTCH_WALL_SHARE * Math.sqrt(piecePx));
  const isOutside = (pixel: number): boolean => {
    const id = pixel >= 0 && pixel < width * height ? componentAt(found, pixel) : hole;
    return around[id] < 0 && !components[id].value;
  };
  const probes = COMPASS.map(([x, y]) => Math.round(x * wallPx) + Math.round(y * wallPx) * width);
  const { minY, maxY } = components[hole].bounds;
  return [minY, maxY - 1].some((y) => {
    const tip = runs.starts[runs.owners.indexOf(hole, runs.firstOfRow[y])];
    return probes.some((offset) => isOutside(tip + offset));
  });
}

/** Colours from a lattice of points, listed for each piece and for the pieces around it. */
function* colourSamples(picture: Picture, found: Components, { around }: Nesting): Task<Rgb[][]> {
  const { components, width, height, runs } = found;
  const samples = components.map((): Rgb[] => []);
  const stepPx = Math.ceil(Math.sqrt(width * height) / SAMPLES_PER_SIDE);
  yield* inChunks(Math.ceil(height / stepPx), 8, (firstRow, lastRow) => {
    for (let y = firstRow * stepPx; y < lastRow * stepPx; y += stepPx) {
      for (let run = runs.firstOfRow[y]; run < runs.firstOfRow[y + 1]; run++) {
        if (!components[runs.owners[run]].value) continue;
        const [from, to] = [runs.starts[run] + SAMPLE_MARGIN_PX, runs.starts[run + 1] - SAMPLE_MARGIN_PX];
        for (let pixel = Math.ceil(from / stepPx) * stepPx; pixel < to; pixel += stepPx) {
          const colour = rgbAt(picture, pixel);
          for (let id = runs.owners[run]; id >= 0; id = around[id]) samples[id].push(colour);
        }
      }
    }
  });
  return samples;
}

function boxAreaPx({ bounds }: Component): number {
  return (bounds.maxX - bounds.minX) * (bounds.maxY - bounds.minY);
}

function sumOver(ids: number[], valueOf: (id: number) => number): number {
  return ids.reduce((sum, id) => sum + valueOf(id), 0);
}

/** The holes that are paint of the backdrop's colour, like the white of an eye, rather than gaps, like the inside of an O. */
export function* paintedHoles(picture: Picture, found: Components): Task<number[]> {
  const { components } = found;
  const nesting = nestingOf(found);
  const { around, filledPx, subjectPx } = nesting;
  const painted: number[] = [];
  const holesOfPiece = new Map<number, number[]>();
  yield* inChunks(components.length, 64, (first, last) => {
    for (let id = first; id < last; id++) {
      const piece = around[id];
      if (components[id].value || piece < 0 || isNotch(id, found, nesting)) continue;
      if (filledPx[id] < GLINT_SHARE * filledPx[piece]) painted.push(id);
      else holesOfPiece.set(piece, [...(holesOfPiece.get(piece) ?? []), id]);
    }
  });
  if (holesOfPiece.size === 0) return withContents(painted, nesting);

  const samples = yield* colourSamples(picture, found, nesting);
  const allPiecesPx = components.reduce((sum, { value, areaPx }) => sum + value * areaPx, 0);
  for (const [piece, holes] of holesOfPiece) {
    const holesPx = sumOver(holes, (id) => filledPx[id]);
    const traits: PieceTraits = {
      size: subjectPx[piece] / allPiecesPx,
      solidity: subjectPx[piece] / filledPx[piece],
      boxiness: filledPx[piece] / boxAreaPx(components[piece]),
      plainness: samples[piece].length > 0 ? commonestColour(samples[piece], SAME_COLOUR_GAP).share : 1,
      holeCount: holes.length,
      holeBoxiness: holesPx / sumOver(holes, (id) => boxAreaPx(components[id])),
      islandShare: sumOver(holes, (id) => subjectPx[id]) / holesPx,
    };
    if (holesArePaint(traits)) painted.push(...holes);
    yield;
  }
  return withContents(painted, nesting);
}
