import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { encode, SAMPLE } from '../../engine/test/formats/designs';

let folder: string;
const at = (name: string) => join(folder, name);
const stitch = (...words: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...words], { encoding: 'utf8' });

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'convert-'));
  writeFileSync(at('in'), encode(SAMPLE, 'VP3')[0]);
});
afterEach(() => rmSync(folder, { recursive: true }));

it("resizes, turns, and writes Bernina's three files, whose colours dump finds again", () => {
  expect(stitch('convert', at('in'), '-o', at('out.EXP'), '--scale', '120', '--angle', '90').status).toBe(0);
  expect(readdirSync(folder).sort()).toEqual(['in', 'out.EXP', 'out.bmp', 'out.inf']);
  const blocks: { rgb: string; points: number[][] }[] = JSON.parse(stitch('dump', at('out.EXP')).stdout).blocks;
  expect(blocks.map(({ rgb }) => rgb)).toEqual(['#ed171f', '#0a55a3']);
  const xs = blocks.flatMap(({ points }) => points.map(([x]) => x));
  expect(Math.max(...xs) - Math.min(...xs)).toBe(620);
});

it.each([
  ['an unreadable file', 'note.pes', 'out.pes', 'This file could not be read'],
  ['an unknown extension', 'in', 'out.png', 'extension must be one of'],
  ['a companion that cannot be written', 'in', 'taken.exp', 'Could not write'],
])('refuses %s in one line and leaves no file', (_, input, output, words) => {
  writeFileSync(at('note.pes'), 'not a design');
  mkdirSync(at('taken.inf'));
  const { status, stderr } = stitch('convert', at(input), '-o', at(output));
  expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(words)]]);
  expect(readdirSync(folder).sort()).toEqual(['in', 'note.pes', 'taken.inf']);
});
