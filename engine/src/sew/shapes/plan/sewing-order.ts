import { sumOf } from '../../../lib/sum';
import type { Task } from '../../../lib/tasks/task';
import type { Border } from './borders';
import { findInlays } from './inlays';
import type { Piece } from './piece';
import { NO_PIECE } from './piece-map';
import { spareBlocks } from './spare-blocks';

// What it costs, for each millimetre of their border, to sew a piece before the neighbour that belongs under it.
const STROKE_UNDER_FILL = 1;
const LINE_UNDER_ANYTHING = 2;
const LETTER_UNDER_ANYTHING = 3;
const OVERLAY_UNDER_GROUND = 40;
const STROKE_UNDER_STROKE = 0.3;
const SMALL_FILL_UNDER_LARGE = 0.1;
/** In the same units: a thread is sewn a second time only to save more than this. */
const COLOUR_CHANGE_COST = 90;
/** In the same units: a piece with nothing later around it cannot be reached without a trim. Much more would bury dots. */
const TRIM_COST = 8;
/** A stroke this thin would be buried by a neighbour's compensation. */
const LINE_WIDTH_MM = 0.6;
/** Between two strokes, one this much darker is the outline, whatever their widths. */
const OUTLINE_LIGHTNESS_GAP = 25;

/** The pieces that are sewn between two colour changes. */
export type Block = Piece[];

/** For each piece and neighbour, what is gained by sewing the piece later than the neighbour: negative for a loss. */
type Gains = Map<number, number>[];

interface Scene {
  pieces: Piece[];
  /** By thread. */
  lightness: number[];
  /** By piece: the thread that it is set in, if it is an inlay. */
  groundThreads: (number | undefined)[];
}

/** The tracer gives small lettering its stitch. A stroke that the user chose one for belongs on top just as much. */
function isLetter({ network, stitchType }: Piece): boolean {
  return !!network && !!stitchType;
}

function liesOn({ overThreads }: Piece, { threadIndex }: Piece): boolean {
  return !!overThreads?.includes(threadIndex);
}

function gainOnTop(piece: Piece, other: Piece, { lightness, groundThreads }: Scene): number {
  if (liesOn(piece, other) !== liesOn(other, piece)) return (liesOn(piece, other) ? 1 : -1) * OVERLAY_UNDER_GROUND;
  if (isLetter(piece) !== isLetter(other)) return (isLetter(piece) ? 1 : -1) * LETTER_UNDER_ANYTHING;
  if (!piece.network && !other.network) return Math.sign(other.areaMm2 - piece.areaMm2) * SMALL_FILL_UNDER_LARGE;
  // The gaps between small letters are as thin as the letters, and may be darker, but they are no outlines.
  const inlaid =
    Number(groundThreads[piece.index] === other.threadIndex) - Number(groundThreads[other.index] === piece.threadIndex);
  if (inlaid !== 0 && piece.network && other.network) return inlaid * STROKE_UNDER_FILL;
  const widthMm = piece.network?.widthMm ?? Infinity;
  const otherWidthMm = other.network?.widthMm ?? Infinity;
  const thinner = Math.sign(otherWidthMm - widthMm);
  if (widthMm < LINE_WIDTH_MM !== otherWidthMm < LINE_WIDTH_MM) return thinner * LINE_UNDER_ANYTHING;
  if (!piece.network || !other.network) return thinner * STROKE_UNDER_FILL;
  const darkerBy = lightness[other.threadIndex] - lightness[piece.threadIndex];
  return (Math.abs(darkerBy) > OUTLINE_LIGHTNESS_GAP ? Math.sign(darkerBy) : thinner) * STROKE_UNDER_STROKE;
}

function gainsOf(piece: Piece, { sharedMm }: Border, scene: Scene): Map<number, number> {
  const { pieces } = scene;
  const gains = new Map<number, number>();
  const borderMm = [...sharedMm.values()].reduce((sum, lengthMm) => sum + lengthMm, 0);
  for (const [neighbour, lengthMm] of sharedMm) {
    if (neighbour === NO_PIECE || pieces[neighbour].threadIndex === piece.threadIndex) continue;
    gains.set(neighbour, lengthMm * (gainOnTop(piece, pieces[neighbour], scene) - (2 * TRIM_COST) / borderMm));
  }
  return gains;
}

/** For each piece, the place of its block in the sewing order. */
export function blockRanks(blocks: Block[]): Int32Array {
  const ranks = new Int32Array(blocks.reduce((count, block) => count + block.length, 0));
  blocks.forEach((block, rank) => block.forEach(({ index }) => (ranks[index] = rank)));
  return ranks;
}

function gainsBetween(blocks: Block[], gains: Gains): number[][] {
  const ranks = blockRanks(blocks);
  const between = blocks.map(() => blocks.map(() => 0));
  gains.forEach((row, piece) =>
    row.forEach((gain, neighbour) => {
      // Both sides measure a border, and their lengths may differ a little.
      between[ranks[piece]][ranks[neighbour]] += gain / 2;
      between[ranks[neighbour]][ranks[piece]] -= gain / 2;
    }),
  );
  return between;
}

/** Moves one block at a time to its best place, until none gains by moving. */
function arrange(blocks: Block[], gains: Gains): Block[] {
  const between = gainsBetween(blocks, gains);
  const order = blocks.map((_, rank) => rank);
  for (let hasMoved = true; hasMoved;) {
    hasMoved = false;
    for (const block of order.slice()) {
      const from = order.indexOf(block);
      order.splice(from, 1);
      const totals = [0];
      order.forEach((other, place) => totals.push(totals[place] + between[block][other]));
      const best = Math.max(...totals);
      const isBetter = best > totals[from] + 1e-6;
      order.splice(isBetter ? totals.indexOf(best) : from, 0, block);
      hasMoved ||= isBetter;
    }
  }
  return order.map((rank) => blocks[rank]);
}

/** Gives a second block to the strokes that later colours would bury, where that is worth a colour change. */
function raiseBuriedStrokes(blocks: Block[], gains: Gains): Block[] {
  const ranks = blockRanks(blocks);
  const gainAtEnd = ({ index }: Piece): number =>
    [...gains[index]].reduce((sum, [neighbour, gain]) => sum + (ranks[neighbour] > ranks[index] ? gain : 0), 0);
  const raised = blocks
    .map((block) => ({ block, buried: block.filter((piece) => piece.network && gainAtEnd(piece) > 0) }))
    .map(({ block, buried }) => ({ buried, gain: buried.length < block.length ? sumOf(buried.map(gainAtEnd)) : 0 }))
    .filter(({ gain }) => gain >= COLOUR_CHANGE_COST)
    .sort((one, other) => other.gain - one.gain)
    .slice(0, spareBlocks(blocks.length))
    .map(({ buried }) => buried);
  const moved = new Set(raised.flat());
  return [...blocks.map((block) => block.filter((piece) => !moved.has(piece))), ...raised];
}

/** A ground is sewn right under what lies on it, so that must come later, whatever it costs. */
function raiseOverlays(blocks: Block[], pieces: Piece[], borders: Border[]): Block[] {
  const ranks = blockRanks(blocks);
  const raised = blocks.map((): Block => []);
  const added: Block = [];
  for (const piece of blocks.flat()) {
    const grounds = [...borders[piece.index].sharedMm.keys()].filter(
      (other) => other !== NO_PIECE && liesOn(piece, pieces[other]),
    );
    const least = Math.max(ranks[piece.index], ...grounds.map((ground) => ranks[ground]));
    const rank = blocks.findIndex(([{ threadIndex }], place) => place >= least && threadIndex === piece.threadIndex);
    (raised[rank] ?? added).push(piece);
  }
  return [...raised.filter((block) => block.length > 0), ...blocksByThread(added)];
}

function joinSameThreads(blocks: Block[]): Block[] {
  const joined: Block[] = [];
  for (const block of blocks) {
    const continues = joined[joined.length - 1]?.[0].threadIndex === block[0].threadIndex;
    joined.push(continues ? joined.pop()!.concat(block) : block);
  }
  return joined;
}

function blocksByThread(pieces: Piece[]): Block[] {
  const areaMm2 = (block: Block): number => block.reduce((sum, piece) => sum + piece.areaMm2, 0);
  return [...new Set(pieces.map(({ threadIndex }) => threadIndex))]
    .map((threadIndex) => pieces.filter((piece) => piece.threadIndex === threadIndex))
    .sort((a, b) => areaMm2(b) - areaMm2(a));
}

/** Fills first and large before small, with outlines and details on top, in as few colour blocks as that allows. */
export function* orderBlocks(pieces: Piece[], borders: Border[], lightness: number[]): Task<Block[]> {
  const scene = { pieces, lightness, groundThreads: findInlays(pieces, borders) };
  yield;
  const gains = pieces.map((piece) => gainsOf(piece, borders[piece.index], scene));
  yield;
  const once = arrange(blocksByThread(pieces), gains);
  yield;
  const settled = (blocks: Block[]): Block[] => joinSameThreads(raiseOverlays(blocks, pieces, borders));
  const raised = settled(arrange(raiseBuriedStrokes(once, gains), gains));
  // Overlays may have used up the spare blocks already.
  return raised.length > once.length + spareBlocks(once.length) ? settled(once) : raised;
}
