import { expect, test } from 'vitest';
import { importedArtwork } from '../../src/design/parts';
import { patternFacts } from '../../src/design/pattern-facts';
import { paletteNotes, shownColours } from '../../src/formats/palette-notes';
import { fileThreads } from '../../src/formats/reading/file-threads';
import { chroma } from '../../src/lib/colour/difference';
import { labOfHex } from '../../src/lib/colour/lab';
import { THREAD_CHARTS } from '../../src/spools/charts';
import { trueColourThread } from '../../src/spools/true-colour';
import { blockColours, design, patch, roundTrip, threadOf, withBlocks } from '../formats/designs';
import { colourEdit, dropColour, sew } from '../support/sew';

const brother = (name) => THREAD_CHARTS.brother.threads.find((thread) => thread.name === name);
const namesIn = ({ threads, blockThreads }) => blockThreads.map((index) => threads[index].name);
const inColours = (...rgbs) => {
  const different = [...new Set(rgbs)];
  const steps = rgbs.flatMap((rgb, block) => [{ thread: different.indexOf(rgb) }, ...patch(50 * block, 0)]);
  return design(steps, different.map(trueColourThread));
};
const opened = (pattern, changes?) => sew(importedArtwork(pattern), { threadSet: undefined, ...changes }).pattern;

const DRAWER = { kind: 'own', spools: ['#000000', '#ffffff', '#2040c0', '#e02020', '#208030'].map(trueColourThread) };

test('a file keeps its colours until it is matched to a set', () => {
  const file = inColours('#0000ff', '#b10525', '#00ff00');
  expect(blockColours(opened(file))).toEqual(['#0000ff', '#b10525', '#00ff00']);
  expect(blockColours(opened(file, { threadSet: { kind: 'true' } }))).toEqual(['#0000ff', '#b10525', '#00ff00']);
  expect(blockColours(opened(file, { threadSet: DRAWER }))).toEqual(['#2040c0', '#e02020', '#208030']);
});

test('an appliqué step is never matched to a spool', () => {
  const step = { ...threadOf('#ff9900'), appliqueStep: 'material' };
  const { threads } = opened(withBlocks(2, [step, threadOf('#ff9900')]), { threadSet: DRAWER });
  expect(threads).toEqual([step, DRAWER.spools[3]]);
});

test.each(['PES', 'JEF', 'VP3'])('two threads swapped to one spool are one block and one colour in %s', (format) => {
  const edits = ['#0000ff', '#ff0000'].map((rgb) => colourEdit(rgb, { spool: brother('Blue') }));
  const file = inColours('#0000ff', '#ff0000');
  const pattern = opened(file, { edits });
  expect(patternFacts(pattern)).toMatchObject({ colourCount: 1, colourChangeCount: 0, stitchCount: file.x.length });
  expect(roundTrip(pattern, format).blockThreads).toHaveLength(1);
});

test('blocks of one spool join when the colour between them is dropped', () => {
  const pattern = opened(inColours('#0000ff', '#ff0000', '#0000ff'), { edits: [dropColour('#ff0000')] });
  expect(blockColours(pattern)).toEqual(['#0000ff']);
});

test("a file's own stop is kept through a swap", () => {
  const edits = [colourEdit('#808080', { spool: brother('Blue') })];
  const pattern = opened(inColours('#808080', '#808080'), { edits });
  expect(patternFacts(pattern)).toMatchObject({ colourCount: 1, colourChangeCount: 1 });
});

test('the stop after a placement line is kept when both lines get one spool', () => {
  const square = [0, 1, 3, 2, 0].map((corner) => [100 * (corner & 1), 100 * (corner >> 1)]);
  const file = design([{ thread: 0 }, ...square, { thread: 1 }, ...square]);
  const pattern = opened(file, { threadSet: { kind: 'own', spools: [brother('Red')] } });
  expect(namesIn(pattern)).toEqual(['Red', 'Red']);
});

test.each(['PES', 'JEF'])('pure blue stays blue in %s', (format) => {
  for (const rgb of ['#0000ff', '#0033cc']) {
    expect(namesIn(roundTrip(inColours(rgb, '#ff0000'), format))).toEqual([
      expect.stringMatching(/Blue|Ultramarine/),
      'Red',
    ]);
  }
});

test("Brother's black, white and red keep their names in JEF", () => {
  const names = ['Black', 'White', 'Red'];
  expect(namesIn(roundTrip(withBlocks(3, names.map(brother)), 'JEF'))).toEqual(names);
});

test('a spool of the palette keeps its entry, though a near colour comes just before it', () => {
  const pattern = withBlocks(2, [threadOf('#ec1820'), brother('Red')]);
  expect(namesIn(roundTrip(pattern, 'PES'))[1]).toBe('Red');
});

test('a stop in JEF takes another grey, and a note says so', () => {
  const pattern = inColours('#808080', '#808080');
  const back = roundTrip(pattern, 'JEF');
  expect(new Set(blockColours(back)).size).toBe(2);
  for (const rgb of blockColours(back)) expect(chroma(labOfHex(rgb))).toBeLessThan(10);
  expect(paletteNotes(pattern, 'JEF').pop()).toContain(`block 2 shows as ${namesIn(back)[1]}. Keep Grey threaded`);
  expect(paletteNotes(pattern, 'PES').join()).not.toContain('block 2');
});

test('a note says when the machine will show other names, and only then', () => {
  const ownSpools = withBlocks(2, ['Black', 'Blue'].map(brother));
  expect(paletteNotes(ownSpools, 'PES')).toEqual([]);
  expect(paletteNotes(ownSpools, 'VP3')).toEqual([]);
  expect(paletteNotes(ownSpools, 'JEF')).toEqual([expect.stringContaining("only Janome's colours")]);
});

test.each(['PES', 'JEF'])('the names promised for %s are the names written', (format) => {
  const pattern = inColours('#5d4037', '#6d4c41', '#6d4c41', '#123456', '#5d4037');
  expect(shownColours(pattern, format).map(({ name }) => name)).toEqual(namesIn(roundTrip(pattern, format)));
});

test("a file's bare colour gets a plain name, and two spools of one colour keep their own", () => {
  const madeira = (code) => ({ rgb: '#000000', name: 'Black', code, brand: 'Madeira' });
  const { threads } = fileThreads([{ rgb: '#0000ff' }, madeira('1000'), madeira('1800'), undefined]);
  expect(threads.map(({ brand, code, name }) => [brand, code, name].join(' ').trim())).toEqual([
    'Deep blue',
    'Madeira 1000 Black',
    'Madeira 1800 Black',
    'Colour 4',
  ]);
});
