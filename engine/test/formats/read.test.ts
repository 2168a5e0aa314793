import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { importedArtwork } from '../../src/design/parts';
import { Command, MAX_STITCHES, patternBounds } from '../../src/design/pattern';
import { decodeFile } from '../../src/formats/decode';
import { checkFileSize, MAX_DESIGN_MM, MAX_FILE_BYTES } from '../../src/formats/limits';
import { MACHINE_FORMATS } from '../../src/formats/machine-format';
import { InputError } from '../../src/lib/input-error';
import { finish } from '../../src/lib/tasks/task';
import { sew } from '../support/sew';
import { repeat } from './checkers/walk';
import {
  blockColours,
  decode,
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
} from './designs';

const UNREADABLE = /^This file could not be read: [^\n]+\.$/;
const hex = (text: string) => Buffer.from(text.replace(/ /g, ''), 'hex');
const pathIn = (bytes: Uint8Array, fileName?: string) => pathOf(holesOf(decode(bytes, { fileName })));

/** A file either opens as a sound pattern or is refused in plain words. */
function expectSoundOrRefused(bytes: Uint8Array, options?: { fileName?: string; inf?: Uint8Array }) {
  let pattern;
  try {
    pattern = decode(bytes, options);
  } catch (error) {
    expect(error).toBeInstanceOf(InputError);
    expect((error as Error).message).toMatch(UNREADABLE);
    return;
  }
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  expect(Math.max(-minX, -minY, maxX, maxY)).toBeLessThanOrEqual(MAX_DESIGN_MM * 5);
  expect(pattern.x.length).toBeLessThanOrEqual(bytes.length / 2);
  expect(pattern.commands[0]).toBe(Command.ColourChange);
  expect(pattern.commands.filter((command) => command === Command.ColourChange)).toHaveLength(
    pattern.blockThreads.length,
  );
  expect(blockColours(pattern).join('')).toMatch(/^(#[0-9a-f]{6})+$/);
}

describe.each(MACHINE_FORMATS)('reading %s', (format) => {
  const [file] = encode(SAMPLE, format);

  it('trusts the bytes over the name', () => {
    for (const fileName of [undefined, 'DESIGN', 'a.txt', ...MACHINE_FORMATS.map((other) => `A.${other}`)]) {
      expect(pathIn(file, fileName)).toBe(pathOf(holesOf(SAMPLE)));
    }
  });

  it('tells the format, and has no doubts', () => {
    expect(finish(decodeFile(file))).toMatchObject({ format, notes: [] });
  });

  it('centres the design', () => {
    const hoop = { shape: 'rect', stitchWMm: 140, stitchHMm: 200, jefHoopCode: 2 } as const;
    expect(patternBounds(decode(encode(design(patch(200, 300)), format, { hoop })[0]))).toEqual({
      minX: -15,
      minY: -5,
      maxX: 15,
      maxY: 5,
    });
  });

  it('survives any damage', () => {
    const place = fc.oneof(
      fc.nat(file.length - 1),
      fc.nat(130),
      fc.nat(400).map((back) => Math.max(0, file.length - 1 - back)),
    );
    const value = fc.oneof(fc.nat(255), fc.constantFrom(0, 0x7d, 0x7f, 0x80, 0xfe, 0xff));
    const edits = fc.array(fc.tuple(place, fc.array(value, { minLength: 1, maxLength: 4 })), { maxLength: 5 });
    fc.assert(
      fc.property(edits, fc.option(fc.nat(file.length), { freq: 2 }), (changes, cutAt) => {
        const damaged = Buffer.from(file);
        for (const [at, values] of changes) Buffer.from(values).copy(damaged, at);
        expectSoundOrRefused(damaged.subarray(0, cutAt ?? undefined), { fileName: `a.${format}` });
      }),
      { numRuns: 1000 },
    );
  });

  it('survives noise behind its own opening bytes', () => {
    fc.assert(
      fc.property(fc.nat(600), fc.uint8Array({ maxLength: 900, size: 'max' }), (kept, noise) =>
        expectSoundOrRefused(Buffer.concat([file.subarray(0, kept), noise]), { inf: noise }),
      ),
      { numRuns: 200 },
    );
  });
});

describe('a file that cannot be read', () => {
  it.each([
    ['empty', Buffer.alloc(0)],
    ['zeros', Buffer.alloc(5000)],
    ['a short note', Buffer.from('hello, world\n')],
    ['a note with accents', Buffer.from('Fête à Noël, déjà. '.repeat(9))],
    ['a web page', Buffer.from('<!doctype html><p>Not found</p>'.repeat(400))],
    ['a picture', encode(SAMPLE, 'EXP')[2]],
    ['an .inf alone', encode(SAMPLE, 'EXP')[1]],
    ['noise', fc.sample(fc.uint8Array({ minLength: 9000, maxLength: 9000 }), 1)[0]],
  ])('is refused under any name when it is %s', (_, bytes) => {
    for (const format of MACHINE_FORMATS) expect(() => decode(bytes, { fileName: `a.${format}` })).toThrow(UNREADABLE);
  });

  // EXP has no header or end marker, so nothing shows that one was cut between two records.
  it.each([
    ['PES', 800],
    ['JEF', 100],
    ['VP3', 100],
    ['XXX', 200],
    ['ZHS', 100],
    ['DST', 100],
  ] as const)('is refused as a truncated %s', (format, lost) => {
    const [file] = encode(SAMPLE, format);
    expect(() => decode(file.subarray(0, -lost))).toThrow('cut short');
    for (let length = 1; length < file.length - lost; length += 37) {
      expect(() => decode(file.subarray(0, length), { fileName: `a.${format}` })).toThrow(UNREADABLE);
    }
  });

  it.each([
    ['a.bin', '5bafc800', 'HUS'],
    ['a', '5dfcc800', 'HUS'],
    ['a.pes', '5dfc9001', 'VIP'],
    ['a', '32021000', 'PCS'],
    ['a', '23504843', 'PHC'],
    ['a.sew', '0500', 'SEW'],
    ['a.ART60', 'd0cf11e0', 'ART'],
    ['a.emb', 'd0cf11e0', 'EMB'],
    ['a.exp', '0000000100000008', 'INF'],
    ['a.dst', '255044462d', 'PDF'],
  ])('is named for what it is: %s opening with %s', (fileName, opening, name) => {
    expect(() => decode(Buffer.concat([hex(opening), encode(SAMPLE, 'EXP')[0]]), { fileName })).toThrow(
      new RegExp(`^This file could not be read: it is [^.]*${name}`),
    );
  });

  it('is refused when a ZHS checksum is wrong', () => {
    const [file] = encode(SAMPLE, 'ZHS');
    file[file.readUInt32LE(0x0f) + 61] ^= 4;
    expect(() => decode(file)).toThrow('damaged');
  });

  it('is refused past 32 MB or 2 million stitches', () => {
    expect(() => checkFileSize(MAX_FILE_BYTES)).not.toThrow();
    expect(() => decode(new Uint8Array(MAX_FILE_BYTES + 1))).toThrow(
      'This file could not be read: it is larger than 32 MB.',
    );
    const exp = (stitches: number) => Buffer.concat([hex('80040000'), Buffer.alloc(2 * stitches, hex('0500fb00'))]);
    expect(decode(exp(MAX_STITCHES)).x).toHaveLength(MAX_STITCHES);
    expect(() => decode(exp(MAX_STITCHES + 1))).toThrow('more than 2 million stitches');
  });

  it.each([
    ['EXP', hex('80040000'), '0500fb00'],
    ['DST', Buffer.from('LA:'.padEnd(512)), '010003020003'],
  ])('is refused from its size as a %s far past 2 million stitches', (_, head, records) => {
    const task = decodeFile(Buffer.concat([head, Buffer.alloc(7_500_000, hex(records))]));
    task.next();
    expect(() => task.next()).toThrow('more than 2 million stitches');
  });

  it.each(['8004', '800405', '8001', '808007'])('is refused as an EXP that ends in the part record %s', (part) => {
    expect(() => decode(hex(`80040000 0a00 000a ${part}`))).toThrow('cut short');
  });

  it('is refused when it is nothing but colour changes', () => {
    expect(() => decode(Buffer.alloc(120_000, hex('80010000 0500 80010000 fb00')))).toThrow('colour blocks');
  });
});

describe('colours', () => {
  it('are shared by the blocks that have the same one', () => {
    expect(roundTrip(withBlocks(6), 'VP3').blockThreads).toEqual([0, 1, 2, 3, 0, 1]);
  });

  it('are distinct stand-ins where the file has none', () => {
    const { threads, blockThreads } = roundTrip(withBlocks(40), 'DST');
    expect(blockThreads).toEqual(repeat(40, (block) => block));
    expect(new Set(threads.filter(({ isStandIn }) => isStandIn).map(({ rgb }) => rgb)).size).toBe(40);
  });

  it("come from an EXP's .inf, and one that is damaged or of another design is set aside with a note", () => {
    const [file, inf] = encode(withBlocks(1, [{ ...threadOf('#123456', 'Deep Sea'), brand: 'Sulky' }]), 'EXP');
    expect(finish(decodeFile(file, { inf }))).toMatchObject({
      pattern: { threads: [{ rgb: '#123456', name: 'Deep Sea', code: '', brand: 'Sulky' }] },
      notes: [],
    });
    for (const other of [inf.subarray(0, 20), encode(withBlocks(3), 'EXP')[1]]) {
      expect(finish(decodeFile(file, { inf: other }))).toMatchObject({
        pattern: { threads: [{ isStandIn: true }] },
        notes: [{ message: expect.stringContaining('INF file does not match') }],
      });
    }
  });

  it('get a name where the file gives only a value', () => {
    expect(roundTrip(withBlocks(1, [threadOf('#020101')]), 'XXX').threads[0].name).toBe('Black');
  });
});

describe("other programs' habits", () => {
  it('DST: no end record, junk after it, and a thread list in the header', () => {
    const [file] = encode(SAMPLE, 'DST');
    file.write('TC:#FF8800,Amber,1024\r', 124);
    for (const bytes of [file.subarray(0, -4), Buffer.concat([file, hex('00 00 00 01 02')])]) {
      expect(pathIn(bytes)).toBe(pathOf(holesOf(SAMPLE)));
      expect(decode(bytes).threads).toMatchObject([
        { rgb: '#ff8800', name: 'Amber', code: '1024' },
        { isStandIn: true },
      ]);
    }
  });

  it('EXP: the other jump code, three jumps as a trim, an empty block and an odd last byte', () => {
    const pattern = decode(hex('80020505 0000 0a00 80010000 80010000 0001 80040100 80040100 80040100 0000 07'));
    expect([pathOf(holesOf(pattern)), [...pattern.commands]]).toEqual(['0,0 10,0 10,-1 13,-1', [3, 0, 3, 2]]);
  });

  it('EXP: nothing but stitches', () => {
    expect(pathIn(hex('0a00 000a f600 00f6'), 'a.exp')).toBe('0,0 0,-10 -10,-10 -10,0');
    expect(decode(Buffer.alloc(200, hex('0eec')), { fileName: 'diagonal.exp' }).x).toHaveLength(100);
  });

  it('JEF: index 0 for a pause, an unknown index, and extra data before the records', () => {
    const [file] = encode(withBlocks(3), 'JEF');
    file.writeInt32LE(0, 120);
    file.writeInt32LE(300, 124);
    const longer = Buffer.concat([file.subarray(0, 140), Buffer.alloc(50), file.subarray(140)]);
    longer.writeInt32LE(190, 0);
    expect(decode(longer)).toMatchObject({
      blockThreads: [0, 0, 1],
      threads: [{ brand: 'Janome' }, { isStandIn: true }],
    });
  });

  it('XXX: long forms, and a return to a numbered colour', () => {
    const records = hex(
      '0000 7d2c010000 7f080000 7e0000c800 0000 7f090000 0500 7f180000 7f7f0380 0000 00112233 00445566',
    );
    const pattern = decode(Buffer.concat([Buffer.alloc(256), records]));
    expect([pathOf(holesOf(pattern)), blockColours(pattern)]).toEqual([
      '0,0 300,0 300,-200 305,-200',
      ['#112233', '#445566', '#112233'],
    ]);
  });

  describe('PES', () => {
    const [file] = encode(SAMPLE, 'PES');
    const pecAt = file.readUInt32LE(8);
    const withStream = (stream: string) => {
      const bytes = Buffer.concat([file.subarray(0, pecAt + 528), hex(stream)]);
      bytes.writeUIntLE(16 + hex(stream).length, pecAt + 514, 3);
      return bytes;
    };

    it('opens with a short stitch, or with every flag set', () => {
      expect(pathIn(withStream('0102 7400 80ea80cc ff'))).toBe('0,0 -12,0 222,204');
      expect(pathIn(withStream('ffe0fff0 0000 0500 ff'))).toBe('0,0 5,0');
    });

    it('is never written with a short opening, even from the very corner', () => {
      expect(file.toString('hex', pecAt + 528, pecAt + 534)).toBe('900090000000');
    });

    it('may be a bare PEC', () => {
      expect(pathIn(Buffer.concat([Buffer.from('#PEC0001'), file.subarray(pecAt)]))).toBe(pathOf(holesOf(SAMPLE)));
    });

    /** The sample as version 5, with these palette indices, trailer and thread list. */
    function version5(indices: number[], trailerRgbs: string, listed: string[]) {
      const threads = listed.map((rgb) =>
        Buffer.concat([Buffer.from('\x041024'), hex(rgb), Buffer.from('\0\0\0\0\0\x03Ink\x05Sulky\0')]),
      );
      const editor = Buffer.concat([
        Buffer.from('#PES0050'),
        Buffer.alloc(8 + 5 + 24 + 1 + 24 + 6),
        Buffer.from([listed.length, 0]),
        ...threads,
      ]);
      editor.writeUInt32LE(editor.length, 8);
      const pec = Buffer.from(file.subarray(pecAt));
      pec.set(indices, 49);
      return decode(Buffer.concat([editor, pec, pec.subarray(48, 176), Buffer.alloc(288), hex(trailerRgbs)]));
    }

    it('takes exact colours from the trailer of version 5, and names from its thread list', () => {
      expect(version5([5, 2], '112233 445566', ['112233']).threads).toMatchObject([
        { rgb: '#112233', name: 'Ink', code: '1024', brand: 'Sulky' },
        { rgb: '#445566' },
      ]);
    });

    it.each([
      ['its thread list', [20, 20], '0000ff 00c0ff', ['ffc000', 'ff0000'], ['#ff0000', '#ffc000']],
      [
        'its indices, where the list fits both ways',
        [5, 2],
        '0000ff ff0000',
        ['ff0000', '0000ff'],
        ['#ff0000', '#0000ff'],
      ],
      ['nothing, when it is in order', [2, 5], '0000ff ff0000', ['ff0000', '0000ff'], ['#0000ff', '#ff0000']],
    ])('is shown to store blue first by %s', (_, indices, trailer, listed, rgbs) => {
      expect(blockColours(version5(indices, trailer, listed))).toEqual(rgbs);
    });

    it('names appliqué steps and keeps them through a resize, but not a lone orange that took their index', () => {
      const [steps] = encode(withBlocks(4), 'PES');
      steps.set([62, 63, 64, 5], steps.readUInt32LE(8) + 49);
      const { pattern } = sew(importedArtwork(decode(steps)), { scalePct: 110, threadSet: undefined });
      expect(pattern.threads.map(({ name }) => name.startsWith('Appliqué'))).toEqual([true, true, true, false]);
      expect(sewn(pattern, 'PES').colours).toEqual([62, 63, 64, 5]);
      expect(version5([62, 5], 'ff8800 ff0000', []).threads[0].appliqueStep).toBeUndefined();
      expect(version5([62, 63], 'ff8800 ff8800', []).threads.map(({ appliqueStep }) => appliqueStep)).toEqual([
        'material',
        'position',
      ]);
    });
  });
});
