import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CROSS_OVERHANG_MM, layOutSheet, MARGIN_MM, SPOOL_ROW_MM } from '../../src/formats/sheet/sheet-layout';
import { writeSheet } from '../../src/formats/sheet/write-sheet';
import { finish } from '../../src/lib/tasks/task';
import { design, patch } from './designs';

const FONT = '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf';
const font = new Uint8Array(readFileSync(createRequire(import.meta.url).resolve(FONT)));
const pattern = design([...patch(100, 100), 'trim', ...patch(870, 590)]);

function sheet(title = 'Rose') {
  const facts = [{ label: 'Hoop', value: '100 × 100 mm' }];
  const spools = [{ rgb: '#ed171f', name: 'Red', detail: 'Brother 800' }];
  return Buffer.from(finish(writeSheet({ pattern, title, facts, spools, font })).bytes).toString('latin1');
}

/** Each line of text, as a reader copies it: through the font's table of characters. */
function linesOf(pdf) {
  const letters = /beginbfrange\n[^[]*\[(.*)\]/.exec(pdf)[1].match(/<.*?>/g);
  const letterOf = (glyph) =>
    String.fromCharCode(...letters[parseInt(glyph, 16)].match(/\w{4}/g).map((code) => parseInt(code, 16)));
  return pdf.match(/\[.*\] TJ/g).map((line) =>
    line
      .match(/(?<=<)\w+/g)
      .join('')
      .match(/.{4}/g)
      .map(letterOf)
      .join(''),
  );
}

it('is one A4 page with the design at true size, its jumps left out', () => {
  const pdf = sheet();
  expect(pdf.match(/\/MediaBox \[.*\]/g)).toEqual([expect.stringMatching(/0 0 595\.2\d* 841\.8\d*/)]);
  const beforeStitches = pdf.slice(0, pdf.indexOf('100 100 m\n')).replace(/q\n(?:(?!q\n)[^])*?Q\n/g, '');
  const pointsPerUnit = [...beforeStitches.matchAll(/^([\d.]+) .* cm$/gm)].reduce((all, [, scale]) => all * scale, 1);
  expect(100 * pointsPerUnit).toBeCloseTo((10 * 72) / 25.4, 3);
  expect(pdf).toContain('130 110 l\n870 590 m\n');
});

it("keeps the user's text as text, and spells what the font lacks", () => {
  const title = 'Ёлка (Zoë) \\ ) Tj /JS';
  expect(linesOf(sheet(title))).toEqual([
    title,
    'Hoop',
    '100 × 100 mm',
    expect.stringMatching(/^10 mm/),
    '1. Red',
    'Brother 800',
  ]);
  expect(linesOf(sheet('花 🌸'))[0].trim()).toBe('Hua');
});

it('finds room for any design and any number of spools', () => {
  const side = fc.integer({ min: 1, max: 600 });
  fc.assert(
    fc.property(side, side, fc.integer({ min: 1, max: 255 }), (widthMm, heightMm, spoolCount) => {
      const page = layOutSheet({ widthMm, heightMm }, 6, spoolCount);
      expect(page.designCentre.x - widthMm / 2).toBeGreaterThanOrEqual(MARGIN_MM);
      expect(page.designCentre.y + heightMm / 2 + CROSS_OVERHANG_MM).toBeLessThan(page.scaleTopMm);
      expect(page.spoolsTopMm + page.spoolRows * SPOOL_ROW_MM).toBeLessThanOrEqual(page.heightMm - MARGIN_MM + 1e-6);
      expect(Math.ceil(spoolCount / page.spoolRows) * page.spoolColumnMm).toBeLessThanOrEqual(page.widthMm);
    }),
  );
});
