import type { Rgb } from '../../lib/colour/lab';
import type { Bounds } from '../../lib/geometry/bounds';
import type { Components } from '../../lib/raster/components';
import type { Picture } from '../../lib/raster/picture';
import { sumOf } from '../../lib/sum';
import { inChunks, type Task } from '../../lib/tasks/task';
import { channelGap, commonestColour, rgbAt } from '../picture/pixels';
import { componentAt, nestingOf, type Nesting } from './nesting';

/** What tells a letter, a wheel or a ring from a penguin or a badge. Shares run from 0 to 1. */
interface PieceTraits {
  /** Its share of all pieces' area, with those within it. */
  size: number;
  /** How much of its outline it fills itself, and with the pieces within it. */
  wallShare: number;
  solidity: number;
  /** Its outline is a disc, shield or plate, which a row enters only once. */
  isPlate: boolean;
  /** Its width over its height. */
  aspect: number;
  /** Of it and all within it: 1, 2, or 3 for more. */
  colourCount: number;
  /** It has two colours, and so has another piece beside it. */
  isOutlinedLetter: boolean;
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
const SAME_COLOUR_GAP = 48;
/** What is left of a piece's colours once its main ones are counted may be this share. */
const STRAY_COLOUR_SHARE = 0.06;
const SAMPLES_PER_SIDE = 96;
/** With a larger step to a neighbour, a colour is a blend. */
const PURE_STEP = 30;
const PLATE = { leastBoxiness: 0.68, mostEntriesPerRow: 1.5 };

/** Ground is left bare, unless it is plainly paint. */
function holesArePaint(piece: PieceTraits): boolean {
  const { size, wallShare, solidity, isPlate, aspect, colourCount, holeCount, holeBoxiness, islandShare } = piece;
  if (piece.isOutlinedLetter && !(isPlate && islandShare > 0)) return false;
  const hasIslands = islandShare >= 0.025;
  // Eyes in a face or an emblem on a field, as against letters in a ring or the eyes of a QR code.
  if (hasIslands && colourCount > 1 && solidity > 0.75) return true;
  if (hasIslands) return wallShare > [0, 0.6, 0.35, 0.1][colourCount] && (colourCount > 1 || size > 0.3);
  const areCounters = holeBoxiness >= 0.48 && (holeCount <= 2 || !isPlate);
  const isLetter = areCounters && (colourCount === 1 || size < 0.3 || aspect > 2.2 || (colourCount === 2 && !isPlate));
  const isBadge = isPlate && solidity > 0.63 && (colourCount > 1 || size > 0.2);
  // Spokes leave wedges, where a football has plump panels.
  const isSpoked = holeCount >= 5 && !isBadge && !(isPlate && holeBoxiness > 0.58);
  if (isLetter || solidity < (isSpoked ? 0.78 : 0.5)) return false;
  return isBadge || colourCount > 1;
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
  const isPure = (pixel: number): boolean =>
    [1, -1, width, -width].every(
      (step) => channelGap(rgbAt(picture, pixel), rgbAt(picture, pixel + step)) <= PURE_STEP,
    );
  yield* inChunks(Math.ceil(height / stepPx), 8, (firstRow, lastRow) => {
    for (let y = firstRow * stepPx; y < lastRow * stepPx; y += stepPx) {
      for (let run = runs.firstOfRow[y]; run < runs.firstOfRow[y + 1]; run++) {
        if (!components[runs.owners[run]].value) continue;
        for (let pixel = Math.ceil(runs.starts[run] / stepPx) * stepPx; pixel < runs.starts[run + 1]; pixel += stepPx) {
          if (!isPure(pixel)) continue;
          const colour = rgbAt(picture, pixel);
          for (let id = runs.owners[run]; id >= 0; id = around[id])
            if (around[id] >= 0 || components[id].value) samples[id].push(colour);
        }
      }
    }
  });
  return samples;
}

function mainColours(samples: Rgb[]): Rgb[] {
  const colours: Rgb[] = [];
  for (let rest = samples; colours.length < 3 && rest.length > STRAY_COLOUR_SHARE * samples.length;) {
    const { rgb } = commonestColour(rest, SAME_COLOUR_GAP);
    colours.push(rgb);
    rest = rest.filter((colour) => channelGap(colour, rgb) > SAME_COLOUR_GAP);
  }
  return colours;
}

function areAlike(some: Rgb[], others: Rgb[]): boolean {
  return (
    some.length === others.length &&
    some.every((one) => others.some((other) => channelGap(one, other) <= SAME_COLOUR_GAP))
  );
}

/** For each piece, how often a row enters it from outside. */
function countEntries({ runs: { owners }, components }: Components, { around }: Nesting): Int32Array {
  const entries = new Int32Array(components.length);
  for (let run = 1; run < owners.length; run++) if (around[owners[run - 1]] !== owners[run]) entries[owners[run]]++;
  return entries;
}

function areaOf({ minX, minY, maxX, maxY }: Bounds): number {
  return (maxX - minX) * (maxY - minY);
}

/** The holes that are paint of the backdrop's colour, like the white of an eye, rather than gaps, like the inside of an O. */
export function* paintedHoles(picture: Picture, found: Components): Task<number[]> {
  const { components } = found;
  const nesting = nestingOf(found);
  const { around, filledPx, subjectPx } = nesting;
  const holesOfPiece = new Map<number, number[]>();
  components.forEach(({ value }, id) => {
    if (value || around[id] < 0) return;
    if (!holesOfPiece.has(around[id])) holesOfPiece.set(around[id], []);
    holesOfPiece.get(around[id])!.push(id);
  });
  if (holesOfPiece.size === 0) return [];

  const samples = yield* colourSamples(picture, found, nesting);
  const entries = countEntries(found, nesting);
  const allPiecesPx = sumOf(components.map(({ value, areaPx }) => value * areaPx));
  const isSibling = (piece: number, other: number): boolean => {
    const [own, its] = [components[piece].bounds, components[other].bounds];
    const isLevel =
      Math.min(own.maxY, its.maxY) - Math.max(own.minY, its.minY) >
      Math.min(own.maxY - own.minY, its.maxY - its.minY) / 2;
    return other !== piece && around[other] === around[piece] && isLevel && filledPx[other] > filledPx[piece] / 8;
  };
  const painted = new Set<number>();
  for (const [piece, allHoles] of holesOfPiece) {
    const { bounds, areaPx } = components[piece];
    const holes = allHoles.filter((id) => filledPx[id] >= GLINT_SHARE * filledPx[piece]);
    const holesPx = sumOf(holes.map((id) => filledPx[id]));
    const heightPx = bounds.maxY - bounds.minY;
    const colours = mainColours(samples[piece]);
    const traits: PieceTraits = {
      size: subjectPx[piece] / allPiecesPx,
      wallShare: areaPx / filledPx[piece],
      solidity: subjectPx[piece] / filledPx[piece],
      isPlate:
        filledPx[piece] > PLATE.leastBoxiness * areaOf(bounds) && entries[piece] < PLATE.mostEntriesPerRow * heightPx,
      aspect: (bounds.maxX - bounds.minX) / heightPx,
      colourCount: Math.max(1, colours.length),
      isOutlinedLetter:
        colours.length === 2 &&
        components.some((_, other) => isSibling(piece, other) && areAlike(colours, mainColours(samples[other]))),
      holeCount: holes.length,
      holeBoxiness: holesPx / sumOf(holes.map((id) => areaOf(components[id].bounds))),
      islandShare: sumOf(holes.map((id) => subjectPx[id])) / holesPx,
    };
    const isPainted = holes.length > 0 ? holesArePaint(traits) : traits.colourCount > 1 || traits.isPlate;
    if (isPainted) for (const hole of allHoles) if (traits.isPlate || !isNotch(hole, found, nesting)) painted.add(hole);
    yield;
  }
  // Nothing shows through paint.
  around.forEach((outer, id) => painted.has(outer) && painted.add(id));
  return [...painted];
}
