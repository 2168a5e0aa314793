import { describe, expect, it } from 'vitest';
import { designExtent, designSizeMm } from '../../src/design/design-box';
import { smallLetterWarning } from '../../src/design/letter-size';
import { checkText, countCharacters, missingCharacters } from '../../src/digitize/text/check-text';
import { layOutText } from '../../src/digitize/text/lay-out-text';
import { previewText } from '../../src/digitize/text/preview-text';
import { textRuns } from '../../src/digitize/text/text-runs';
import { ringBounds } from '../../src/lib/geometry/rings';
import { finish } from '../../src/lib/tasks/task';
import { font, lettering, type FontName } from './fonts';

const extentOf = (text: string, name?: FontName, capHeightMm?: number) =>
  designExtent(lettering(text, name, capHeightMm), { fabric: 'woven', droppedThreads: [] });
const glyphsOf = (text: string, name: FontName) => finish(layOutText(text, font(name), 15)).lines[0];

describe('checking text', () => {
  it('counts characters as people do', () => {
    expect(['e\u0301', '🇩🇪', '👩‍👩‍👧', 'a\r\nb'].map(countCharacters)).toEqual([1, 1, 1, 3]);
  });

  it('takes 60 characters and refuses 61', () => {
    expect(checkText('e\u0301'.repeat(60), font('montserrat'))).toBe('é'.repeat(60));
    for (const text of ['a'.repeat(61), `a${'\u0301'.repeat(5000)}`]) {
      expect(() => checkText(text, font('montserrat'))).toThrow(/at most 60/);
    }
  });

  it.each(['', '   ', '\n \t', '\u00a0\u200b'])('refuses %j', (text) => {
    expect(() => lettering(text)).toThrow(/at least one/);
  });

  it('names each character that the font lacks, once', () => {
    expect(missingCharacters('A永😀永\u200d', font('oswald'))).toEqual(['永', '😀', '永\u200d']);
    expect(() => lettering('A永\u0007', 'oswald')).toThrow('Oswald has no “永”, U+0007.');
  });

  it.each([2.9, 151, NaN])('refuses capitals of %d mm', (capHeightMm) => {
    expect(() => lettering('A', 'montserrat', capHeightMm)).toThrow(/from 3 to 150 mm/);
  });

  it('refuses text that no hoop could hold', () => {
    expect(() => lettering('W'.repeat(60), 'montserrat', 150)).toThrow(/over 1000 mm/);
  });

  it('names the least size for the fabric', () => {
    expect(smallLetterWarning(5, 'woven')).toBeUndefined();
    expect(smallLetterWarning(7.9, 'towel')).toMatch(/at least 8 mm/);
  });
});

describe('setting text', () => {
  it.each(['montserrat', 'cff', 'variable', 'variableCff'] as const)('makes one H of the size asked in %s', (name) => {
    expect(extentOf('H', name, 22).heightMm).toBeCloseTo(22, 1);
    expect(lettering('HB', name).shapes.map(({ rings }) => rings.length)).toEqual([1, 3]);
  });

  it('previews the finished size', () => {
    const text = 'Ångström\nΩ Жук';
    const preview = previewText(text, font('cff'), { capHeightMm: 15, fabric: 'woven' });
    const { widthMm, heightMm } = designSizeMm(extentOf(text, 'cff'), 100);
    expect(preview.widthMm).toBeCloseTo(widthMm, 1);
    expect(preview.heightMm).toBeCloseTo(heightMm, 1);
    expect(preview.svgPath).toMatch(/^M/);
  });

  it('kerns', () => {
    const [a, v] = glyphsOf('AV', 'montserrat');
    expect(v.bounds.minX).toBeLessThan(a.bounds.maxX - 0.5);
  });

  it('uses ligatures', () => {
    expect(glyphsOf('fi', 'arabic')).toHaveLength(1);
  });

  it('merges a joined word into one shape', () => {
    expect(lettering('hello', 'pacifico').shapes).toHaveLength(1);
  });

  it('centres lines, in reading order, and keeps an empty one', () => {
    const [top, left, , right] = lettering('I\nIII').shapes.map(({ rings }) => ringBounds(rings[0]));
    expect(top.minX + top.maxX).toBeCloseTo(left.minX + right.maxX, 2);
    expect(left.minY).toBeGreaterThan(top.maxY);
    expect(extentOf('I\n\nI').heightMm).toBeGreaterThan(extentOf('I\nI').heightMm + 15);
  });

  it('keeps tails clear of the line below', () => {
    const [[tail], [accent]] = finish(layOutText('g\nÅ', font('pacifico'), 15)).lines;
    expect(accent.bounds.minY).toBeGreaterThan(tail.bounds.maxY);
  });

  it('joins Arabic and runs it from the right', () => {
    expect(lettering('سلم', 'arabic').shapes).toHaveLength(1);
    const [left, right] = glyphsOf('اد', 'arabic').map(({ bounds }) => bounds.maxY - bounds.minY);
    expect(right).toBeGreaterThan(left);
  });

  it('orders mixed directions, and mirrors brackets', () => {
    expect(textRuns('אב (ג) ab 12')).toEqual([
      { text: 'ab 12', direction: 'ltr' },
      { text: 'אב )ג( ', direction: 'rtl' },
    ]);
  });

  it('puts the Devanagari vowel sign before its consonant, also after Latin', () => {
    for (const text of ['कि', 'A कि']) {
      const [sign, consonant] = glyphsOf(text, 'devanagari').slice(-2);
      expect(sign.bounds.minY).toBeLessThan(consonant.bounds.minY - 2);
    }
  });
});
