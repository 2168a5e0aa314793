import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { zipSync } from 'fflate';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { encode, SAMPLE, withBlocks } from '../../engine/test/formats/designs';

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

it("takes a ZIP's one design, and prints Export's warnings", () => {
  writeFileSync(at('one.zip'), zipSync({ 'rose/rose.pes': encode(withBlocks(16), 'PES')[0] }));
  const { status, stderr } = stitch('convert', at('one.zip'), '-o', at('out.xxx'));
  expect([status, stderr]).toEqual([0, expect.stringMatching(/^warning: Older Singer machines/)]);
});

it("lists a ZIP's designs, and takes the one that is named", () => {
  writeFileSync(
    at('two.zip'),
    zipSync({ 'a.pes': encode(SAMPLE, 'PES')[0], 'b/c.jef': encode(withBlocks(3), 'JEF')[0] }),
  );
  expect(stitch('dump', at('two.zip'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('"b/c.jef", "a.pes"'),
  });
  expect(JSON.parse(stitch('dump', at('two.zip'), '--entry', 'b/c.jef').stdout).blocks).toHaveLength(3);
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
