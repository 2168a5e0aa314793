import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { decode, encode, SAMPLE } from '../../engine/test/formats/designs';

const folder = mkdtempSync(join(tmpdir(), 'chart-'));
const at = (name) => join(folder, name);
afterAll(() => rmSync(folder, { recursive: true }));

function convertWith(name, palette) {
  writeFileSync(at('in.vp3'), encode(SAMPLE, 'VP3')[0]);
  writeFileSync(at(`${name}.gpl`), palette);
  const words = ['convert', at('in.vp3'), '--chart', at(`${name}.gpl`), '-o', at(`${name}.vp3`)];
  return spawnSync(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...words], { encoding: 'utf8' });
}

it("recolours a file to a palette's spools", () => {
  convertWith('drawer', 'GIMP Palette\nName: Acme\n0 0 0 Black 10\n160 20 30 Ruby 20\n20 30 110 Navy 30\n');
  expect(decode(readFileSync(at('drawer.vp3'))).threads).toEqual([
    { rgb: '#a0141e', name: 'Ruby', code: '20', brand: 'Acme' },
    { rgb: '#141e6e', name: 'Navy', code: '30', brand: 'Acme' },
  ]);
});

it('refuses a bad palette in one line that names the line, and leaves no file', () => {
  const { status, stderr } = convertWith('bad', 'GIMP Palette\n0 0 0 Black\nRuby\n');
  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining('Line 3')]]);
  expect(existsSync(at('bad.vp3'))).toBe(false);
});
