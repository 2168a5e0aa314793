import { artworkFromPattern, patternBounds } from '@embroidery/engine/design';
import { stitchArtwork } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { strFromU8 } from 'fflate';
import { hasMatchingStitches, openSavedStitches } from '@/features/projects/design';
import { createProject, openProject, updateProject } from '@/features/projects/repository';
import { BLUE, cornerArtwork, RED } from '@/test/designs';
import { disk } from '@/test/phone-disk';
import { openEditorSession } from '../hooks/use-editor-session';

// Drawing has its own tests; here a thumbnail only tells what it was made from.
jest.mock('@/components/stitches/render-thumbnail', () => ({
  renderThumbnail: async (pattern, fabric, clothRgb) =>
    jest.requireActual('fflate').strToU8([pattern.threads[0].name, fabric, clothRgb].join()),
}));

const stitchedWith = { scalePct: 100, fabric: 'woven', droppedThreads: [] };
const ARTWORK = cornerArtwork(40, 30);
const PATTERN = finish(stitchArtwork(ARTWORK, stitchedWith));
const widthOf = (pattern) => patternBounds(pattern).maxX - patternBounds(pattern).minX;

async function start(sourceType = 'image', pattern = PATTERN) {
  const artwork = sourceType === 'file' ? artworkFromPattern(pattern) : ARTWORK;
  const design = { id: 'design', threads: ARTWORK.threads, stitchedWith };
  const { id } = await createProject(
    { name: 'Corners', sourceType, design },
    { artwork, pattern, thumbnail: Uint8Array.of(1) },
  );
  const session = await openEditorSession(id);
  return { id, state: session.getState, ...session.getState() };
}

beforeEach(() => disk.reset());

test('moving and turning save themselves, survive a restart and make no new stitches', async () => {
  const { id, state, change, settle, stitched } = await start();
  change({ xMm: -12.5, angleDeg: 30 });
  await settle();
  expect(state().stitched).toBe(stitched);
  expect((await openEditorSession(id)).getState().history.present).toMatchObject({ xMm: -12.5, angleDeg: 30 });
});

test('after a burst of changes, Export gets the stitches of the last one', async () => {
  const { id, state, change, settle } = await start();
  for (const scalePct of [60, 180, 150]) change({ scalePct });
  change({ fabric: 'knit' });
  expect(state().progress).toBeDefined();
  expect(await settle()).toBe(true);

  const saved = await openSavedStitches(id);
  expect(hasMatchingStitches(saved.project)).toBe(true);
  expect(saved.pattern).toEqual(finish(stitchArtwork(ARTWORK, { ...stitchedWith, scalePct: 150, fabric: 'knit' })));
  expect(state().stitched).toEqual({ pattern: saved.pattern, scalePct: 150 });
});

test('waiting for Export tells when the design was changed meanwhile', async () => {
  const { change, settle } = await start();
  change({ scalePct: 120 });
  const settled = settle();
  change({ xMm: 45 });
  expect(await settled).toBe(false);
});

test('undo brings back the very stitches that were saved, and redo the change', async () => {
  const olderEngines = { ...PATTERN, x: PATTERN.x.map((x) => x >> 1) };
  const { id, state, change, undo, redo, settle } = await start('image', olderEngines);
  change({ scalePct: 150 });
  await settle();
  undo();
  await settle();
  expect((await openSavedStitches(id)).pattern).toEqual(olderEngines);
  redo();
  await settle();
  expect(widthOf(state().stitched.pattern)).toBeGreaterThan(595);
});

test('digits typed into one field are one step of undo', async () => {
  const { state, change, undo, settle } = await start();
  for (const xMm of [1, 12, 12.5]) change({ xMm }, 'xMm');
  change({ yMm: 3 }, 'yMm');
  undo();
  expect(state().history.present).toMatchObject({ xMm: 12.5, yMm: 0 });
  undo();
  expect(state().history).toMatchObject({ past: [], present: { xMm: 0 } });
  await settle();
});

test('on an opened file the fabric changes no stitch, and the thumbnail follows fabric, cloth and threads', async () => {
  const { id, state, change, settle } = await start('file');
  change({ fabric: 'towel', clothRgb: '#123456' });
  change({ threads: [BLUE, RED] });
  await settle();
  expect(state().stitched.pattern.x).toEqual(PATTERN.x);
  expect(strFromU8((await openProject(id, 'thumbnail')).thumbnail)).toBe('Blue,towel,#123456');
});

test('a failed save is shown, holds up Export, and loses nothing', async () => {
  const { id, state, change, retry, settle } = await start();
  disk.changesLeft = 0;
  change({ yMm: 7 });
  await expect(settle()).rejects.toThrow('could not be saved');
  disk.changesLeft = Infinity;
  retry();
  await settle();
  expect(state().saveError).toBeUndefined();
  expect((await openProject(id)).project.placement.yMm).toBe(7);
});

test('a design whose stitches cannot be made still opens, so that the change can be taken back', async () => {
  const { id } = await start();
  await updateProject(id, ({ placement }) => ({ placement: { ...placement, droppedThreads: [0, 1] } }));
  const { change, settle } = (await openEditorSession(id)).getState();
  await expect(settle()).rejects.toThrow('at least one thread');
  change({ droppedThreads: [1] });
  expect(await settle()).toBe(true);
});

test('stitches that finish after Prepare has made a new design do not replace it', async () => {
  const { id, change, settle } = await start();
  change({ scalePct: 200 });
  const artwork = cornerArtwork(20, 20);
  const pattern = finish(stitchArtwork(artwork, stitchedWith));
  await updateProject(id, ({ placement }) => ({ placement: { ...placement, scalePct: 100 } }), { artwork, pattern });
  await settle();
  expect((await openSavedStitches(id)).pattern).toEqual(pattern);
});
