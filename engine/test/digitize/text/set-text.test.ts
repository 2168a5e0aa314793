import { describe, expect, it } from 'vitest';
import { leastCapHeightMm, smallLetterWarning } from '../../../src/design/letter-size';
import { countCharacters } from '../../../src/digitize/text/characters';
import { checkText, missingCharacters } from '../../../src/digitize/text/check-text';
import { previewText } from '../../../src/digitize/text/preview-text';
import { boundsOfPieces, setLine } from '../../../src/digitize/text/set-line';
import { textRuns } from '../../../src/digitize/text/text-runs';
import { finish } from '../../../src/lib/tasks/task';
import { sew } from '../../support/sew';
import { boxesOf, BUILT_IN, font, fontBytes, lettering, recipeOf, sizeOf, type FontName } from './fonts';

const extentOf = (text: string, name?: FontName, capHeightMm?: number) => sizeOf(lettering(text, name, capHeightMm));
const glyphsOf = (text: string, name: FontName) =>
  finish(setLine(text, font(name), { capHeightMm: 15, spacingMm: 0 })).glyphs.map((pieces) => ({
    bounds: boundsOfPieces(pieces),
  }));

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

describe('the least size', () => {
  const leastMm = (text, name, fabric) => leastCapHeightMm(fabric, lettering(text, name).letterWidths);

  it('is larger where counters are narrow, or strokes thin', () => {
    expect(leastMm('Isabelle', 'montserrat', 'towel')).toBe(8);
    expect(leastMm('Isabelle', 'pacifico', 'towel')).toBeGreaterThanOrEqual(11);
    expect(leastMm('ILL', 'variable', 'woven')).toBeGreaterThanOrEqual(9);
    expect(leastMm('ISABELLE', 'oswald', 'woven')).toBeLessThan(leastMm('Isabelle', 'oswald', 'woven'));
  });

  it('comes with the stitches, at their scale', () => {
    const artwork = lettering('Isabelle', 'pacifico', 8);
    expect(sew(artwork, { fabric: 'towel' }).notes[0].message).toMatch(/lose its loops.* at least 1\d mm/);
    expect(sew(artwork, { fabric: 'towel', scalePct: 200 }).notes).toEqual([]);
  });
});

describe('symbols', () => {
  it.each(BUILT_IN)('sets “Mum ❤️” in %s, with a heart as tall as a capital', (name) => {
    const heart = boxesOf(lettering('Mum ❤️', name)).at(-1);
    expect(heart.maxY - heart.minY).toBeCloseTo(15, 0);
    expect(heart.minX).toBeGreaterThan(lettering('Mum', name).frameMm.minX);
  });

  it('draws each one about the size of a letter', () => {
    for (const symbol of '♡★☆✨♦●○♠♣🌸🐾🌙☀❄♪✝✓♾') {
      const { widthMm, heightMm } = extentOf(symbol, 'oswald');
      expect(Math.max(widthMm, heightMm)).toBeGreaterThan(8);
      expect(Math.max(widthMm, heightMm)).toBeLessThan(19);
    }
  });

  it('keeps its place in text that runs from the right', () => {
    const [star, alef] = boxesOf(lettering('ا★', 'arabic'));
    expect(star.maxX - star.minX).toBeGreaterThan(3 * (alef.maxX - alef.minX));
  });
});

describe('setting text', () => {
  it.each(['montserrat', 'cff', 'variable', 'variableCff'] as const)('makes one H of the size asked in %s', (name) => {
    expect(extentOf('H', name, 22).heightMm).toBeCloseTo(22, 1);
    expect(lettering('HB', name).parts.map(({ rings }) => rings.length)).toEqual([1, 3]);
  });

  it('previews the finished size', () => {
    const text = 'Ångström\nΩ Жук';
    const preview = finish(previewText({ font: fontBytes('cff'), recipe: recipeOf(text) }));
    const { widthMm, heightMm } = sew(lettering(text, 'cff')).extent;
    expect(sizeOf({ frameMm: preview.boundsMm })).toEqual({ widthMm, heightMm });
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
    expect(lettering('hello', 'pacifico').parts).toHaveLength(1);
  });

  it('centres lines, in reading order, and keeps an empty one', () => {
    const [top, left, , right] = boxesOf(lettering('I\nIII'));
    expect(top.minX + top.maxX).toBeCloseTo(left.minX + right.maxX, 2);
    expect(left.minY).toBeGreaterThan(top.maxY);
    expect(extentOf('I\n\nI').heightMm).toBeGreaterThan(extentOf('I\nI').heightMm + 15);
  });

  it('keeps tails clear of the line below', () => {
    const [tail, ...below] = boxesOf(lettering('g\nÅ', 'pacifico', 15, { lineSpacingPct: 70 }));
    expect(Math.min(...below.map(({ minY }) => minY))).toBeGreaterThan(tail.maxY);
  });

  it('joins Arabic and runs it from the right', () => {
    expect(lettering('سلم', 'arabic').parts).toHaveLength(1);
    const [left, right] = glyphsOf('اد', 'arabic').map(({ bounds }) => bounds.maxY - bounds.minY);
    expect(right).toBeGreaterThan(left);
  });

  it('orders mixed directions, and mirrors brackets', () => {
    expect(textRuns('אב (ג) ab 12')).toEqual([
      { text: 'ab 12', script: 'Latin', direction: 'ltr' },
      { text: 'אב )ג( ', script: 'Hebrew', direction: 'rtl' },
    ]);
  });

  it('puts the Devanagari vowel sign before its consonant, also after Latin', () => {
    for (const text of ['कि', 'A कि']) {
      const [sign, consonant] = glyphsOf(text, 'devanagari').slice(-2);
      expect(sign.bounds.minY).toBeLessThan(consonant.bounds.minY - 2);
    }
  });
});
