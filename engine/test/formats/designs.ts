import fc from 'fast-check';
import type { Pattern } from '../../src/design/pattern';
import { PatternBuilder } from '../../src/design/pattern-builder';
import type { Thread } from '../../src/design/thread';
import { decodeFile, type DecodeOptions } from '../../src/formats/decode';
import { encodePattern, type EncodeOptions } from '../../src/formats/encode';
import type { MachineFormat } from '../../src/formats/machine-format';
import { finish } from '../../src/lib/tasks/task';
import { checkDst } from './checkers/dst';
import { checkExp } from './checkers/exp';
import { checkJef } from './checkers/jef';
import { checkPes } from './checkers/pes';
import { checkVp3 } from './checkers/vp3';
import { repeat, type Checked } from './checkers/walk';
import { checkXxx } from './checkers/xxx';
import { checkZhs } from './checkers/zhs';

export type Step = [x: number, y: number] | 'jump' | 'trim' | { thread: number };

export const threadOf = (rgb: string, name = 'Spool'): Thread => ({ rgb, name, code: '', brand: '' });
export const THREADS = ['#ed171f', '#0a55a3', '#70bc1f', '#000000'].map((rgb) => threadOf(rgb));

export function design(steps: Step[], threads = THREADS): Pattern {
  const builder = new PatternBuilder();
  for (const step of steps) {
    if (typeof step === 'string') builder[step]();
    else if (Array.isArray(step)) builder.hole(...step);
    else builder.startBlock(step.thread);
  }
  return builder.build(threads);
}

/** A few stitches in a box 3 mm wide and 1 mm high, with its top left corner at (x, y). */
export const patch = (x: number, y: number): Step[] => repeat(4, (i) => [x + 10 * i, y + 10 * (i % 2)]);

export function withBlocks(count: number, threads = THREADS): Pattern {
  const steps = repeat(count, (block) => [
    { thread: block % threads.length },
    ...patch(40 * (block % 16), 20 * (block >> 4)),
  ]);
  return design(steps.flat(), threads);
}

export const SAMPLE = design([
  ...repeat(120, (i): Step => [3 * i, (i % 2) * 70]),
  'trim',
  ...patch(0, 300),
  'jump',
  ...patch(180, 300),
  { thread: 1 },
  ...repeat(60, (i): Step => [(i % 2) * 50, 400 + 2 * i]),
]);

const within = (most: number) => fc.tuple(fc.integer({ min: -most, max: most }), fc.integer({ min: -most, max: most }));

/** Any design whose stitches each fit one record, with travel of every length, and anywhere near the origin. */
export const anyDesign = fc
  .array(
    fc.record({
      opening: fc.oneof(fc.constantFrom<Step>('jump', 'trim'), fc.record({ thread: fc.nat(THREADS.length - 1) })),
      travel: fc.oneof(within(0), within(130), within(400), within(2500)),
      stitches: fc.array(fc.oneof(within(120), within(66)), { maxLength: 60, size: 'max' }),
    }),
    { maxLength: 6 },
  )
  .map((runs) => {
    let [x, y] = [30, 10];
    const on = ([dx, dy]: number[]): Step => [(x += dx), (y += dy)];
    return design([
      ...patch(0, 0),
      ...runs.flatMap(({ opening, travel, stitches }) => [opening, ...[travel, ...stitches].map(on)]),
    ]);
  });

export function encode(pattern: Pattern, format: MachineFormat, options: Partial<EncodeOptions> = {}): Buffer[] {
  return finish(encodePattern(pattern, { format, name: 'test', ...options })).files.map(({ bytes }) =>
    Buffer.from(bytes),
  );
}

export const decode = (bytes: Uint8Array, options?: DecodeOptions): Pattern =>
  finish(decodeFile(bytes, options)).pattern;

export function roundTrip(pattern: Pattern, format: MachineFormat): Pattern {
  const [file, inf] = encode(pattern, format);
  return decode(file, { inf });
}

const CHECKERS = {
  PES: checkPes,
  JEF: checkJef,
  EXP: checkExp,
  VP3: checkVp3,
  XXX: checkXxx,
  ZHS: checkZhs,
  DST: checkDst,
};

/** Writes a design and has the format's own checker say what a machine would sew. */
export function sewn(pattern: Pattern, format: MachineFormat, options?: Partial<EncodeOptions>): Checked {
  const [file, inf, bmp] = encode(pattern, format, options);
  return CHECKERS[format](file, inf, bmp);
}

export const holesOf = ({ x, y }: Pattern) => Array.from(x, (_, i) => ({ x: x[i], y: y[i] }));
export const pathOf = (holes: { x: number; y: number }[]) =>
  holes.map(({ x, y }) => `${x - holes[0].x},${y - holes[0].y}`).join(' ');
export const blockColours = ({ threads, blockThreads }: Pattern) => blockThreads.map((index) => threads[index].rgb);
