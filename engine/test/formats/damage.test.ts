import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { decodeFile } from '../../src/formats/decode';
import { MACHINE_FORMATS } from '../../src/formats/machine-format';
import { seededRandom } from '../../src/lib/geometry/random';
import { finish } from '../../src/lib/tasks/task';
import { disc, fill, onGrid, run, satin, turned } from '../sew/imported/sections';
import { repeat } from './checkers/walk';
import { decode, design, encode, holesOf, pathOf, type Step } from './designs';

const SECTOR_BYTES = 512;
/** Headers are allowed to be this far out, so a loss at the very end cannot be told. */
const SLACK_STITCHES = 12;

const BOUGHT = design([
  ...onGrid(fill(40, disc(20))),
  { thread: 1 },
  ...onGrid(turned(satin(60, 9), 0.4)),
  'trim',
  ...onGrid(satin(50, 2)),
  { thread: 2 },
  ...onGrid(turned(fill(24, disc(12)), 1)),
]);
const WHOLE_PATH = pathOf(holesOf(BOUGHT));

const FILLS = {
  zeros: () => () => 0,
  'erased memory': () => () => 0xff,
  junk: (seed) => {
    const random = seededRandom(seed);
    return () => Math.floor(256 * random());
  },
};

/** Refused, or else opened with a note or with the stitches that were saved. */
function expectNoSilentHarm(bytes, format) {
  let opened;
  try {
    opened = finish(decodeFile(bytes, { fileName: `a.${format}` }));
  } catch (error) {
    expect(error.message).toMatch(/^This file could not be read: .+\.$/);
    return;
  }
  if (opened.notes.length > 0 && format === 'EXP') return;
  expect(opened.pattern.x.length).toBeGreaterThanOrEqual(BOUGHT.x.length - SLACK_STITCHES);
  expect(WHOLE_PATH.startsWith(pathOf(holesOf(opened.pattern).slice(0, -SLACK_STITCHES)))).toBe(true);
}

describe.each(MACHINE_FORMATS)('a damaged %s', (format) => {
  const [file] = encode(BOUGHT, format);
  const sector = fc.nat(Math.floor(file.length / SECTOR_BYTES) - 1).map((index) => index * SECTOR_BYTES);

  it.each(Object.keys(FILLS))('does no silent harm with a sector, or all from there on, of %s', (kind) => {
    fc.assert(
      fc.property(sector, fc.boolean(), fc.nat(), (start, isTail, seed) => {
        const next = FILLS[kind](seed);
        const isHit = (at) => at >= start && (isTail || at < start + SECTOR_BYTES);
        expectNoSilentHarm(
          file.map((byte, at) => (isHit(at) ? next() : byte)),
          format,
        );
      }),
      { numRuns: 40 },
    );
  });

  it('does no silent harm when it is cut', () => {
    fc.assert(
      fc.property(sector, (length) => expectNoSilentHarm(file.subarray(0, length), format)),
      { numRuns: 30 },
    );
  });

  it('is not what a design of long, erratic stitches is taken for', () => {
    const random = seededRandom(1);
    const nest = design(repeat(400, (): Step => [Math.round(120 * random()), Math.round(120 * random())]));
    expect(decode(encode(nest, format)[0]).x).toHaveLength(400);
  });
});

it.each([
  ['JEF', 36],
  ['XXX', 0x2d],
] as const)('opens a sound %s whose header has the wrong size', (format, sizeAt) => {
  const [file] = encode(BOUGHT, format);
  file.set([5, 0, 0, 0], sizeAt);
  expect(pathOf(holesOf(decode(file)))).toBe(WHOLE_PATH);
});

describe('an EXP that does not return to its origin', () => {
  const notesOf = (holes) => {
    const steps = onGrid(holes);
    const moves = steps.slice(1).flatMap(([x, y], i) => [x - steps[i][0], y - steps[i][1]]);
    return finish(decodeFile(Uint8Array.from([0x80, 4, 9, 9, 0, 0, ...moves]))).notes.map(({ message }) => message);
  };

  it('may be incomplete if it stops in mid-run', () => {
    expect(notesOf(satin(20, 3))).toEqual([expect.stringContaining('may be incomplete')]);
  });

  it('is whole if it ends with a lock, or closes its outline', () => {
    expect(notesOf([...satin(20, 3), [20, 0.8], [20, 0]])).toEqual([]);
    expect(
      notesOf(
        run([
          [0, 0],
          [20, 0],
          [20, 20],
          [0, 0],
        ]),
      ),
    ).toEqual([]);
  });
});
