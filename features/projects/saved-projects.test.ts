import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { colourBlocks, patternBounds } from '@embroidery/engine/design';
import { openPreparation } from '@/features/prepare/preparation';
import { runJob } from '@/services/engine';
import { disk } from '@/test/phone-disk';
import { pack, unpack } from '@/utils/packing';
import { openStitched } from './design';
import { reopenElement } from './drafts';
import { loadProjectList, openProject, updateProject } from './repository';
import { hashedName } from './storage/hashed-files';
import { useProjectList } from './stores/project-list';

// Written by the app itself and never to be written again: users hold projects just like these.
const VERSIONS = { 1: require('./fixtures/version-1.json'), 2: require('./fixtures/version-2.json') };
const SAVED = Object.entries(VERSIONS).flatMap(([version, list]) => list.map((saved) => ({ ...saved, version })));
const old = (wanted) => VERSIONS[1].find(({ name }) => name === wanted);

const folderOf = (id) => `file:///documents/user/projects/${id}`;
const filesOf = (id, stem = '') => [...disk.files].filter(([uri]) => uri.startsWith(`${folderOf(id)}/${stem}`));
const contentOf = (id, stem) => unpack(filesOf(id, stem)[0][1]).content;
const widthOf = (pattern) => patternBounds(pattern).maxX - patternBounds(pattern).minX;
const coloursOf = (pattern) => [...new Set(colourBlocks(pattern).map(({ thread }) => thread.rgb))].sort();

/** Rewrites a record as another state of the app would have left it. */
async function changeRecord(id, change, formatVersion = 1) {
  const bytes = pack({ formatVersion, content: change(contentOf(id, 'record')) });
  for (const [uri] of filesOf(id, 'record')) disk.files.delete(uri);
  disk.files.set(`${folderOf(id)}/${await hashedName('record-9', 'bin', bytes)}`, bytes);
}

const scaleTo = (id, scalePct) =>
  updateProject(id, ({ design }) => ({
    design: {
      ...design,
      elements: design.elements.map((element) => ({ ...element, pose: { ...element.pose, scalePct } })),
    },
  }));

beforeEach(() => {
  disk.reset();
  for (const { id, version } of SAVED) {
    const folder = join(__dirname, `fixtures/version-${version}`, id);
    for (const name of readdirSync(folder))
      disk.files.set(`${folderOf(id)}/${name}`, new Uint8Array(readFileSync(join(folder, name))));
  }
});

test('Home lists every saved project', async () => {
  await loadProjectList();
  const listed = useProjectList.getState().summaries.map(({ name, status }) => `${name} ${status}`);
  expect(listed.sort()).toEqual(SAVED.map(({ name, status = 'digitized' }) => `${name} ${status}`).sort());
});

test.each(SAVED)(
  'the version $version $name opens with its own stitches, exports and resizes',
  async ({ id, name, version, stitchCount, threads }) => {
    const { project, elements, placed } = await openStitched(id);
    const { pattern } = elements[0];
    expect([pattern.x.length, pattern.threads.map(({ rgb }) => rgb)]).toEqual([stitchCount, threads]);
    const { files } = await runJob('write', { pattern: placed, format: 'DST', name: project.name });
    expect(files[0].bytes.length).toBeGreaterThan(3 * stitchCount);

    await scaleTo(id, 150);
    const resized = (await openStitched(id)).elements[0].pattern;
    expect(widthOf(resized) / widthOf(pattern)).toBeCloseTo(1.5, 1);
    // A later painting is blended anew whenever it is stitched, so only the number of its threads is kept.
    if (version !== '1' && name === 'photo')
      expect(coloursOf(resized).length).toBeGreaterThanOrEqual(coloursOf(pattern).length);
    else expect(coloursOf(resized)).toEqual(coloursOf(pattern));
  },
);

test.each(SAVED.filter(({ name }) => name !== 'file'))(
  'the version $version $name reopens in Prepare as already paid for',
  async ({ id }) => {
    const [{ id: elementId }] = (await openProject(id)).design.elements;
    const { holdings } = await reopenElement(id, elementId);
    const { draft, preview } = await openPreparation(id);
    expect((await preview(draft, {})).contentHash).toBe(holdings[elementId].contentHash);
  },
);

describe('a version 1 project', () => {
  const PINK = { rgb: '#f993bc', name: 'Pink', code: '085', brand: 'Brother' };

  test.each(VERSIONS[1])(
    '$name keeps every hole, its placement, exports and hash, and opens on a full disk',
    async ({ id }) => {
      const exports = [
        { id: 'e', designId: 'd', format: 'JEF', fileName: 'a.jef', exportedAt: '2026-12-01T00:00:00.000Z' },
      ];
      const pose = { xMm: -3.5, yMm: 2, angleDeg: 15, scalePct: 100 };
      await changeRecord(id, (record) => ({
        ...record,
        exports,
        clothRgb: '#1d1d20',
        placement: { ...record.placement, ...pose },
      }));
      const [record, saved] = [contentOf(id, 'record'), contentOf(id, 'pattern')];
      const expectWhole = async () => {
        const { project, elements } = await openStitched(id);
        const { machineId, hoop, fabric } = record.placement;
        expect(elements).toMatchObject([{ pattern: { ...saved, threads: record.design.threads }, pose }]);
        expect(project).toMatchObject({
          name: record.name,
          machineId,
          exports,
          design: { hoop, fabric, clothRgb: '#1d1d20' },
        });
        expect(Object.values(project.holdings).map(({ contentHash }) => contentHash)).toEqual([
          record.design.contentHash,
        ]);
      };
      disk.changesLeft = 0;
      await expectWhole();
      disk.changesLeft = Infinity;
      await updateProject(id, () => ({}));
      expect(filesOf(id, 'pattern')).toEqual([]);
      await expectWhole();
    },
  );

  test.each(['logo', 'photo'])('%s keeps a dropped and a swapped thread when it is stitched again', async (name) => {
    const { id, threads } = old(name);
    await changeRecord(id, ({ design, placement, ...record }) => ({
      ...record,
      design: { ...design, threads: design.threads.map((thread, index) => (index === 0 ? PINK : thread)) },
      placement: { ...placement, droppedThreads: [2] },
    }));
    const { placed } = await openStitched(id);
    expect(coloursOf(placed)).toEqual([PINK.rgb, threads[1], ...threads.slice(3)].sort());
  });

  test.each(['logo', 'text'])('%s that is still a draft reopens in Prepare with its choices', async (name) => {
    const { id } = old(name);
    const swapped = name === 'text' ? contentOf(id, 'record').recipe.thread : contentOf(id, 'artwork').threads[0];
    await changeRecord(id, ({ design, files, recipe, ...record }) => ({
      ...record,
      files: { source: files.source },
      recipe: { ...recipe, fabric: 'denim', swaps: { [`${swapped.brand} ${swapped.code}`]: PINK } },
    }));
    const { draft, preview } = await openPreparation(id);
    const { sewn } = await preview(draft, {});
    expect([sewn.settings.fabric, sewn.unapplied]).toEqual(['denim', []]);
    expect(coloursOf(sewn.pattern)).toContain(PINK.rgb);
  });

  test('whose stitches are damaged has them made again from its Artwork', async () => {
    const { id, threads } = old('text');
    filesOf(id, 'pattern')[0][1].fill(0, 100, 200);
    const { placed } = await openStitched(id);
    expect(coloursOf(placed)).toEqual(threads);
    expect(placed.x.length).toBeGreaterThan(100);
  });
});

test('a record of the wrong shape is damaged, and one from a newer app is left as it is', async () => {
  const [{ id }, newer] = VERSIONS[2];
  await changeRecord(id, (record) => ({ ...record, design: { ...record.design, fabric: 'silk' } }), 2);
  await expect(openProject(id)).rejects.toThrow(/damaged/);
  await changeRecord(newer.id, (record) => record, 3);
  await expect(updateProject(newer.id, () => ({}))).rejects.toThrow(/newer version/);
});
