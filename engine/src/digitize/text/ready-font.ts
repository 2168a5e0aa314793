import type { Task } from '../../lib/tasks/task';
import { inWeight, openFont, type Font } from './open-font';
import { readShapingRules } from './read-shaping-rules';

const BYTES_PER_CHUNK = 65_536;

/** The font last used. Its tables and glyphs stay decoded, so each keystroke and then the stitching start warm. */
let last: { bytes: Uint8Array; font: Font; weighted?: { weight: string; font: Font } } | undefined;

function agreeFrom(one: Uint8Array, other: Uint8Array, start: number): boolean {
  for (let i = start, end = Math.min(one.length, start + BYTES_PER_CHUNK); i < end; i++) {
    if (one[i] !== other[i]) return false;
  }
  return true;
}

function* areSame(one: Uint8Array, other: Uint8Array): Task<boolean> {
  if (one === other) return true;
  if (one.length !== other.length) return false;
  for (let start = 0; start < one.length; start += BYTES_PER_CHUNK, yield) {
    if (!agreeFrom(one, other, start)) return false;
  }
  return true;
}

/** Opens a font, and reads what its first layout would, a little at a time. */
export function* readyFont(bytes: Uint8Array, weight?: string): Task<Font> {
  let kept = last;
  if (!kept || !(yield* areSame(kept.bytes, bytes))) {
    kept = { bytes, font: openFont(bytes) };
    yield;
    yield* readShapingRules(kept.font);
    last = kept;
  }
  if (weight === undefined) return kept.font;
  if (kept.weighted?.weight !== weight) kept.weighted = { weight, font: inWeight(kept.font, weight) };
  return kept.weighted.font;
}
