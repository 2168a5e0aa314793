import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { HoopField } from '../../src/design/design';
import { Command } from '../../src/design/pattern';
import { encodePattern } from '../../src/formats/encode';
import { fileOffset } from '../../src/formats/file-offset';
import { exceededLimits } from '../../src/formats/limits';
import { MACHINE_FORMATS } from '../../src/formats/machine-format';
import { InputError } from '../../src/lib/input-error';
import { finish } from '../../src/lib/tasks/task';
import { THREAD_CHARTS } from '../../src/spools/charts';
import { checkBitmap } from './checkers/bitmap';
import { checkJef } from './checkers/jef';
import { checkPes } from './checkers/pes';
import { extentsOf, repeat } from './checkers/walk';
import { checkZhs } from './checkers/zhs';
import {
  anyDesign,
  blockColours,
  design,
  encode,
  holesOf,
  patch,
  pathOf,
  roundTrip,
  SAMPLE,
  sewn,
  threadOf,
  withBlocks,
  type Step,
} from './designs';

const HOOP: HoopField = { shape: 'rect', stitchWMm: 140, stitchHMm: 200, jefHoopCode: 2 };
const box = (width: number, height: number) => design([...patch(0, 0), 'trim', ...patch(width - 30, height - 10)]);

describe.each(MACHINE_FORMATS)('writing %s', (format) => {
  it('gives a file whose every count, length, offset, extent and checksum is right, and that sews the design', () => {
    fc.assert(
      fc.property(anyDesign, (pattern) => {
        const { holes, colours } = sewn(pattern, format);
        expect(pathOf(holes)).toBe(pathOf(holesOf(pattern)));
        const opensBlock = holes.map(({ block }, i) => block !== holes[i - 1]?.block);
        expect(opensBlock).toEqual(Array.from(pattern.commands, (command) => command === Command.ColourChange));
        if (typeof colours?.[0] === 'string') expect(colours).toEqual(blockColours(pattern));
        expect(pathOf(holesOf(roundTrip(pattern, format)))).toBe(pathOf(holes));
      }),
      { numRuns: 40 },
    );
  });

  it('centres a design that came from a corner', () => {
    const { minX, minY, maxX, maxY } = extentsOf(
      sewn(design([...patch(3000, -900), 'trim', ...patch(3400, -500)]), format).holes,
    );
    expect([minX, minY, maxX, maxY]).toEqual(format === 'PES' ? [0, 0, 430, 410] : [-215, -205, 215, 205]);
  });

  it('is not shifted by a long name with accents and emoji', () => {
    const name = 'Éléonore 🌸 fête\r\n%s 誕生日 '.repeat(3).slice(0, 60);
    const pattern = { ...SAMPLE, threads: [threadOf('#ed171f', name), threadOf('#0a55a3', '🌸')] };
    expect(sewn(pattern, format, { name }).holes).toEqual(sewn(SAMPLE, format).holes);
  });

  it('does not drift over ten round trips', () => {
    const first = roundTrip(SAMPLE, format);
    let last = first;
    for (let trip = 1; trip < 10; trip++) last = roundTrip(last, format);
    expect([last.x, last.y, last.commands, blockColours(last)]).toEqual([
      first.x,
      first.y,
      first.commands,
      blockColours(first),
    ]);
    expect(pathOf(holesOf(last))).toBe(pathOf(holesOf(SAMPLE)));
  });

  it('keeps a long stitch that it can hold, and splits others into stitches, not into jumps that a machine would cut', () => {
    const pattern = design([
      [0, 0],
      [122, 0],
      [122, 500],
      [-278, 100],
    ]);
    const parts = { DST: [2, 5, 4], JEF: [1, 4, 4], EXP: [1, 4, 4], ZHS: [1, 4, 4] }[format] ?? [1, 1, 1];
    const ends = [0, parts[0], parts[0] + parts[1], parts[0] + parts[1] + parts[2]];
    const { holes } = sewn(pattern, format);
    expect(pathOf(ends.map((i) => holes[i]))).toBe(pathOf(holesOf(pattern)));
    expect(holes.slice(1).filter(({ isCutBefore }) => isCutBefore)).toEqual([]);
    expect(pathOf(holesOf(roundTrip(pattern, format)))).toBe(pathOf(holes));
    const { stitchCount, warnings } = finish(encodePattern(pattern, { format, name: '' }));
    expect([stitchCount, holes.length]).toEqual([ends[3] + 1, ends[3] + 1]);
    expect(warnings.some((warning) => warning.includes('fringe'))).toBe(holes.length > 4);
  });

  it.each([
    ['in a row', repeat(60, (i): Step => [500 + (i % 3), 500])],
    ['that it keeps coming back to', repeat(600, (i): Step => (i % 2 ? [500, 500] : [440 + (i % 120), 560]))],
  ])('refuses a pile of stitches %s', (_, pile) => {
    expect(() => encode(design([...patch(0, 0), 'trim', ...pile]), format)).toThrow('break the needle');
  });

  it('writes a wheel of spokes', () => {
    const rim = (i: number): Step => [Math.round(80 * Math.cos(i / 23)), Math.round(80 * Math.sin(i / 23))];
    expect(sewn(design(repeat(144, (i): Step => (i % 2 ? [0, 0] : rim(i)))), format).holes).toHaveLength(144);
  });

  it('refuses a design with no stitches', () => {
    expect(() => encode(design([]), format)).toThrow(new InputError('This design has no stitches.'));
  });

  it('writes a run longer than a work chunk or a PES segment', () => {
    const pattern = design(
      repeat(34_000, (i): Step => [(i % 2) * 40 + (i >> 8), i % 256 < 128 ? i % 128 : 127 - (i % 128)]),
    );
    expect(pathOf(sewn(pattern, format).holes)).toBe(pathOf(holesOf(pattern)));
  });
});

describe.each(MACHINE_FORMATS.filter((format) => format !== 'ZHS'))('trims in %s', (format) => {
  const hop = (command: Step, units: number) => design([...patch(0, 0), command, ...patch(30 + units, 10)]);

  it.each([0, 5, 121, 250, 3000])('keeps one before travel of %i units', (units) => {
    expect(sewn(hop('trim', units), format).holes[4].isCutBefore).toBe(true);
    expect(roundTrip(hop('trim', units), format).commands[4]).toBe(Command.Trim);
  });

  it.each([0, 5, 121, 242, 250, 363])('adds none to a hop of %i units', (units) => {
    expect(sewn(hop('jump', units), format).holes[4].isCutBefore).toBe(false);
    expect(roundTrip(hop('jump', units), format).commands[4]).toBeLessThan(Command.Trim);
  });
});

it('does not drift through all seven formats in turn', () => {
  const last = [...MACHINE_FORMATS, ...MACHINE_FORMATS].reduce(roundTrip, SAMPLE);
  expect(pathOf(holesOf(last))).toBe(pathOf(holesOf(SAMPLE)));
});

describe('palettes', () => {
  const reds = ['#ed171f', '#ec1820', '#ee161e'].map((rgb) => threadOf(rgb));

  it.each(['PES', 'JEF'] as const)(
    'give neighbouring %s colours different indices, so that the machine stops',
    (format) => {
      const { colours = [] } = sewn(withBlocks(7, reds), format);
      expect(colours.filter((index, block) => index === colours[block - 1])).toEqual([]);
    },
  );

  it('pause between blocks of one thread in the way each machine understands', () => {
    const twice = withBlocks(2, reds.slice(0, 1));
    expect(sewn(twice, 'PES').colours).toEqual([5, 5]);
    expect(new Set(sewn(twice, 'JEF').colours).size).toBe(2);
  });

  it.each([
    ['PES', 'brother'],
    ['JEF', 'janome'],
  ] as const)('keep every spool of the maker in %s', (format, chart) => {
    const { threads } = THREAD_CHARTS[chart];
    const back = roundTrip(withBlocks(threads.length, threads), format);
    expect(back.threads.map(({ code }) => code)).toEqual(threads.map(({ code }) => code));
  });

  it('never name a Bernina thread as a cutting needle', () => {
    expect(encode(withBlocks(1, [threadOf('#102030', 'Cut 1')]), 'EXP')[1].toString('latin1')).toContain(
      'RGB(16,32,48)',
    );
  });
});

describe('hoops', () => {
  it.each([
    [40, 40, 0],
    [1100, 1100, 0],
    [1101, 1100, 3],
    [1100, 1101, 2],
    [1400, 2000, 2],
    [1401, 900, 4],
    [2000, 2000, 4],
    [2001, 300, -1],
    [2000, 2800, -1],
  ])('JEF never names one smaller than a design of %i × %i', (width, height, code) =>
    expect(checkJef(encode(box(width, height), 'JEF')[0]).hoopCode).toBe(code),
  );

  it("JEF names the user's own, unless the design is too large for it", () => {
    const hoop = { ...HOOP, stitchWMm: 50, stitchHMm: 50, jefHoopCode: 1 };
    expect(checkJef(encode(box(200, 200), 'JEF', { hoop })[0]).hoopCode).toBe(1);
    expect(checkJef(encode(box(1300, 200), 'JEF', { hoop })[0]).hoopCode).toBe(2);
  });

  it("ZHS names the first that holds the design, and none larger than the user's", () => {
    const tall = design([...patch(-15, -880), 'trim', ...patch(-15, 870)]);
    expect(checkZhs(encode(box(900, 900), 'ZHS')[0]).hoop).toEqual(['HS20', 1000, 1000]);
    expect(checkZhs(encode(tall, 'ZHS')[0]).hoop).toEqual(['HR40', 2500, 1600]);
    const hoop: HoopField = { shape: 'rect', stitchWMm: 120, stitchHMm: 180 };
    expect(checkZhs(encode(tall, 'ZHS', { hoop })[0]).hoop).toEqual(['0000', 1800, 1200]);
  });
});

describe('a design placed off-centre', () => {
  const placed = design(patch(-135, 295));

  it.each(MACHINE_FORMATS)('keeps its place in %s unless that starts from a corner', (format) => {
    const result = finish(encodePattern(placed, { format, name: '', hoop: HOOP }));
    expect(result).toMatchObject({ offsetMm: { x: -12, y: 30 }, keepsOffset: format !== 'PES' });
    expect(sewn(placed, format, { hoop: HOOP }).holes[0]).toMatchObject(
      format === 'PES' ? { x: 0, y: 0 } : { x: -135, y: 295 },
    );
  });

  it.each([
    ['a JEF hoop has no known code', 'JEF', { ...HOOP, jefHoopCode: undefined }],
    ['it leaves the hoop', 'DST', { ...HOOP, stitchHMm: 60 }],
    ['it lies in the corner that an oval lacks', 'DST', { shape: 'oval', stitchWMm: 30, stitchHMm: 64 }],
  ] as const)('is centred where %s', (_, format, hoop) => {
    expect(fileOffset(placed, format, hoop)).toEqual({ offsetMm: { x: -12, y: 30 }, keepsOffset: false });
    expect(sewn(placed, format, { hoop }).holes[0]).toMatchObject({ x: -15, y: -5 });
  });
});

describe('limits', () => {
  it.each(['PES', 'VP3', 'ZHS'] as const)('give a message for 256 colour blocks in %s, and allow 255', (format) => {
    const message = `${format} cannot hold more than 255 colour blocks. This design has 256.`;
    expect(exceededLimits(withBlocks(256), format)).toEqual([{ preventsExport: true, message }]);
    expect(() => encode(withBlocks(256), format)).toThrow(new InputError(message));
    expect(roundTrip(withBlocks(255), format).blockThreads).toHaveLength(255);
  });

  it.each(['JEF', 'EXP', 'XXX', 'DST'] as const)('allow 256 colour blocks in %s', (format) => {
    expect(sewn(withBlocks(256), format).holes.pop()?.block).toBe(255);
  });

  it('refuse more colours than ZHS lists', () => {
    expect(() => encode(withBlocks(63, THREAD_CHARTS.janome.threads), 'ZHS')).toThrow('more than 62 colours');
  });

  it('only warn of what some machines refuse', () => {
    const large = design(repeat(100_001, (i): Step => [i % 2, 0]));
    const message = 'Small Brother machines may refuse more than 100,000 stitches. This design has 100,001.';
    expect(exceededLimits(large, 'PES')).toEqual([{ preventsExport: false, message }]);
    expect(exceededLimits(withBlocks(16), 'XXX')).toMatchObject([{ preventsExport: false }]);
    expect(exceededLimits(box(2010, 100), 'JEF')[0].message).toContain('DST');
    expect(MACHINE_FORMATS.flatMap((format) => exceededLimits(SAMPLE, format))).toEqual([]);
  });
});

describe('menu pictures', () => {
  const topThenLeft = design([[0, 0], [100, 0], { thread: 1 }, [0, 10], [0, 100], 'jump', [100, 100]]);

  it('show each PES block alone, upright and at one scale, without jumps', () => {
    const [, top, left] = checkPes(encode(topThenLeft, 'PES')[0]).thumbnails;
    expect(top).toEqual(repeat(30, (i) => `${9 + i},4`));
    expect(left).toEqual([...repeat(27, (i) => `9,${7 + i}`), '38,33']);
  });

  it("show Bernina's in colour on white", () => {
    const pixels = checkBitmap(encode(topThenLeft, 'EXP')[2], 100, 100, 32);
    expect([pixels[2][50], pixels[50][2], pixels[97][50]]).toEqual(['#ed171f', '#0a55a3', '#ffffff']);
  });
});
