import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { patternBounds } from '@embroidery/engine/design';
import { encodePattern } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { openPreparation } from '@/features/prepare/preparation';
import { disk } from '@/test/phone-disk';
import { openStitched } from './design';
import { loadProjectList, updateProject } from './repository';
import { useProjectList } from './stores/project-list';

// Skia takes seconds to draw one without a GPU.
jest.mock('@/components/stitches/render-thumbnail', () => ({ renderThumbnail: async () => Uint8Array.of(0) }));

// Written by the app itself and never to be written again: users hold projects just like these.
const FIXTURES = join(__dirname, 'fixtures/version-1');
const SAVED = require('./fixtures/version-1.json');

function widthOf(pattern) {
  const { minX, maxX } = patternBounds(pattern);
  return maxX - minX;
}

beforeEach(() => {
  disk.reset();
  for (const id of readdirSync(FIXTURES)) {
    for (const name of readdirSync(join(FIXTURES, id))) {
      disk.files.set(
        `file:///documents/user/projects/${id}/${name}`,
        new Uint8Array(readFileSync(join(FIXTURES, id, name))),
      );
    }
  }
});

test('Home lists every project saved in format version 1', async () => {
  await loadProjectList();
  const listed = useProjectList.getState().summaries.map(({ name, status }) => `${name} ${status}`);
  expect(listed.sort()).toEqual(['file digitized', 'logo digitized', 'photo digitized', 'text digitized']);
});

test.each(SAVED)(
  'the saved $name opens with its own stitches, exports and resizes',
  async ({ id, stitchCount, threads }) => {
    const { project, pattern } = await openStitched(id);
    expect([pattern.x.length, pattern.threads.map(({ rgb }) => rgb)]).toEqual([stitchCount, threads]);
    expect(finish(encodePattern(pattern, { format: 'DST', name: project.name })).files[0].bytes.length).toBeGreaterThan(
      3 * stitchCount,
    );

    await updateProject(id, ({ placement }) => ({ placement: { ...placement, scalePct: 150 } }));
    expect(widthOf((await openStitched(id)).pattern) / widthOf(pattern)).toBeCloseTo(1.5, 1);
  },
);

test.each(SAVED.filter(({ name }) => name !== 'file'))(
  'the saved $name reopens in Prepare as already paid for',
  async ({ id }) => {
    const { project, recipe, preview } = await openPreparation(id);
    expect((await preview(recipe, {})).contentHash).toBe(project.design.contentHash);
  },
);

test('damaged stitches are made again from the Artwork', async () => {
  const { id, threads } = SAVED.find(({ name }) => name === 'text');
  const [, bytes] = [...disk.files].find(([uri]) => uri.includes(`${id}/pattern`));
  bytes.fill(0, 100, 200);
  const { pattern } = await openStitched(id);
  expect(pattern.threads.map(({ rgb }) => rgb)).toEqual(threads);
  expect(pattern.x.length).toBeGreaterThan(100);
});
