import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { minVersion, satisfies } from 'semver';
import { afterAll, beforeAll, expect, test } from 'vitest';
import lock from '../../package-lock.json';
import root from '../../package.json';
import cli from '../package.json';

const folder = mkdtempSync(join(tmpdir(), 'stitch-package-'));
afterAll(() => rmSync(folder, { recursive: true }));

/** As an install would, but with no registry: the packed files, and only the dependencies that they declare. */
beforeAll(() => {
  const packed = execFileSync('npm', ['pack', '-s', '-w', 'cli', '--pack-destination', folder], { encoding: 'utf8' });
  execFileSync('tar', ['xf', packed.trim().split('\n').pop()], { cwd: folder });
  for (const name of Object.keys(cli.dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }
});

function stitch(...words) {
  const { status, stderr } = spawnSync(join(folder, 'package', cli.bin.stitch), words, {
    cwd: folder,
    encoding: 'utf8',
  });
  expect(status, stderr).toBe(0);
  return stderr;
}

test('outside the checkout, the package sets text in its default font', () => {
  stitch('text', 'Ann', '-o', 'name.pes');
  expect(readFileSync(join(folder, 'name.pes'), 'latin1')).toMatch(/^#PES/);
});

test('outside the checkout, the package cuts a photo out with its model', () => {
  const notes = stitch('image', resolve('samples/photo-cat-closeup.jpg'), '-o', 'cat.dst', '--size', '40');
  expect(notes).not.toMatch(/rough/i);
  expect(statSync(join(folder, 'cat.dst')).size).toBeGreaterThan(2000);
});

test("the root's package declares what the command needs, at the same versions", () => {
  expect(root.dependencies).toMatchObject(cli.dependencies);
  expect([cli.version, cli.engines]).toEqual([root.version, root.engines]);
});

test('every locked package runs on the oldest Node that `engines` allows', () => {
  const oldest = minVersion(root.engines.node);
  const tooNew = Object.entries(lock.packages).filter(([, { engines }]) => !satisfies(oldest, engines?.node ?? '*'));
  expect(tooNew.map(([path]) => path)).toEqual([]);
});
