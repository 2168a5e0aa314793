import { Command } from '../../design/pattern';
import { readRecords, signedView, type FormatReader, type SourceFile } from '../reading/format-reader';
import type { StitchCollector } from '../reading/stitch-collector';
import { cutShort, damaged, unknownFormat } from '../reading/unreadable';
import { ESCAPE, SIGNED_ESCAPE } from '../signed-bytes';
import { Code } from './exp-layout';
import { infColours } from './read-inf';

const SAMPLE_BYTES = 4096;
const MOST_DRIFT_SHARE = 0.1;
const STEADY = { leastBytes: 16, leastShare: 0.75, slackUnits: 3 };
const LONGEST_LOCK_UNITS = 20;
const SAME_HOLE_UNITS = 1.5;
/** How many stitches back the hole may lie. */
const LOCK_RETURNS = [1, 2, 3, 4];

const MAY_BE_INCOMPLETE =
  'This file may be incomplete: it stops in the middle of a line of stitches. Compare it with the seller’s picture.';
const INF_NOT_USED = 'The INF file does not match this design’s colour blocks, so its colours were not used.';

/** Sewing goes back and forth, while text read as moves runs off in one direction. */
function goesBackAndForth(moves: Int8Array): boolean {
  const net = moves.reduce((sum, move) => sum + move, 0);
  return Math.abs(net) < MOST_DRIFT_SHARE * moves.reduce((sum, move) => sum + Math.abs(move), 0);
}

/** A line or a border can run off too, but each of its stitches is like the one before the last. */
function isSteady(moves: Int8Array): boolean {
  const alike = moves.filter((move, at) => Math.abs(move - moves[at - 4]) <= STEADY.slackUnits);
  return moves.length >= STEADY.leastBytes && alike.length >= STEADY.leastShare * (moves.length - 4);
}

/** Any bytes are EXP records, so this only rules out what cannot be a design. Nearly every design opens with a jump. */
function recognises({ bytes, namedFormat }: SourceFile): boolean {
  const sample = bytes.subarray(0, SAMPLE_BYTES);
  if (sample.some((byte, at) => byte === ESCAPE && at % 2 === 0)) return true;
  const moves = signedView(sample);
  if (namedFormat === 'EXP') return goesBackAndForth(moves) || isSteady(moves);
  return bytes.length > SAMPLE_BYTES && goesBackAndForth(moves);
}

function opensWithJump(moves: Int8Array): boolean {
  return moves[0] === SIGNED_ESCAPE && (moves[1] === Code.Jump || moves[1] === Code.OtherJump);
}

function readChunk(moves: Int8Array, from: number, limit: number, out: StitchCollector): number {
  let at = from;
  for (; at < limit; at += 2) {
    if (moves[at] !== SIGNED_ESCAPE) {
      out.stitch(moves[at], -moves[at + 1]);
      continue;
    }
    const code = moves[at + 1] & 0xff;
    if (code === Code.ColourChange) out.colourChange();
    else if (code !== Code.Jump && code !== Code.OtherJump && code !== Code.Trim)
      throw out.slot > 0 || opensWithJump(moves) ? damaged() : unknownFormat();
    at += 2;
    if (at + 2 > moves.length) throw cutShort();
    if (code === Code.Trim) out.trim();
    else out.jump(moves[at], -moves[at + 1]);
  }
  return at;
}

/** A finished run ends with a lock, which goes back into a hole that it has just made, or where it began. */
function stopsInMidRun({ x, y, commands }: ReturnType<StitchCollector['holes']>): boolean {
  const last = x.length - 1;
  const apart = (one: number, other: number): number => Math.hypot(x[one] - x[other], y[one] - y[other]);
  let first = last;
  while (commands[first] === Command.Stitch) first--;
  const isLocked =
    apart(last, last - 1) <= LONGEST_LOCK_UNITS &&
    LOCK_RETURNS.some((back) => apart(last, last - back) <= SAME_HOLE_UNITS);
  return !isLocked && apart(last, first) > SAME_HOLE_UNITS;
}

export const expReader: FormatReader = {
  format: 'EXP',
  cuttingJumps: 3,
  recognises,
  *read({ bytes, inf }, out) {
    const moves = signedView(bytes);
    yield* readRecords(0, bytes.length - 1, (at, limit) => readChunk(moves, at, limit, out));
    // Most programs end with a return to the origin, which damage anywhere before it would miss.
    const isHome = out.x === 0 && out.y === 0;
    const colours = inf && infColours(inf, out);
    const notes = [];
    if (!isHome && out.isSewing && stopsInMidRun(out.holes())) notes.push(MAY_BE_INCOMPLETE);
    if (inf && !colours) notes.push(INF_NOT_USED);
    return { colours: colours ?? [], notes, isWhole: (isHome && !out.isSewing) || undefined };
  },
};
