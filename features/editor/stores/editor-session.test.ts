import { importedArtwork, patternBounds } from '@embroidery/engine/design';
import { waitFor } from '@testing-library/react-native';
import { openStitched } from '@/features/projects/design';
import { openAttachment, openProject } from '@/features/projects/repository';
import { refreshThumbnail } from '@/features/projects/thumbnails';
import { cornerArtwork } from '@/test/designs';
import { disk, File } from '@/test/phone-disk';
import { saveElement, sewn } from '@/test/projects';
import { openEditorSession } from '../hooks/use-editor-session';

jest.mock('@/features/projects/thumbnails', () => ({ refreshThumbnail: jest.fn() }));

const ARTWORK = cornerArtwork(40, 30);
const SEWN = sewn(ARTWORK);
const widthOf = ({ pattern }) => patternBounds(pattern).maxX - patternBounds(pattern).minX;
const savedStitches = (id) => openAttachment(id, 'stitches', ({ holdings }) => holdings.first);

async function start(artwork = ARTWORK, stitches = undefined) {
  const { id } = await saveElement(artwork, { stitches });
  const state = (await openEditorSession(id)).getState;
  const elements = () => state().history.present.elements;
  const move = (pose, field) =>
    state().change({ elements: elements().map((each) => ({ ...each, pose: { ...each.pose, ...pose } })) }, field);
  return { ...state(), id, state, elements, move };
}

beforeEach(() => disk.reset());

test('moving and turning save themselves, survive a restart and make no new stitches', async () => {
  const { id, state, move, settle, sewn: opened } = await start();
  move({ xMm: -12.5, angleDeg: 30 });
  await settle();
  expect(state().sewn.first).toBe(opened.first);
  expect((await openProject(id)).design.elements[0].pose).toMatchObject({ xMm: -12.5, angleDeg: 30 });
});

test('after a burst of changes, Export gets the stitches of the last one', async () => {
  const { id, state, change, move, settle } = await start();
  for (const scalePct of [60, 180, 150]) move({ scalePct });
  change({ fabric: 'knit' });
  expect(state().isBusy).toBe(true);
  expect(await settle()).toBe(true);
  expect(await savedStitches(id)).toEqual(sewn(ARTWORK, { scalePct: 150, fabric: 'knit' }));
  expect((await openStitched(id)).placed).toEqual(state().composed.pattern);
});

test('it is busy until a change is on the disk, however slow that is', async () => {
  const { state, move, settle } = await start();
  await settle();
  let letThrough;
  const slowDisk = new Promise((resolve) => (letThrough = resolve));
  const { move: rename } = File.prototype;
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async function (destination) {
    await slowDisk;
    return rename.call(this, destination);
  });
  move({ xMm: 7 });
  await waitFor(() => expect(state().composed.edit).toBe(state().history.present));
  expect(state().isBusy).toBe(true);
  letThrough();
  await settle();
  expect(state().isBusy).toBe(false);
});

test('waiting for Export tells when the design was changed meanwhile', async () => {
  const { move, settle } = await start();
  move({ scalePct: 120 });
  const settled = settle();
  move({ xMm: 45 });
  expect(await settled).toBe(false);
});

test('undo brings back the very stitches that were saved, and redo the change', async () => {
  const olderEngines = { ...SEWN, pattern: { ...SEWN.pattern, x: SEWN.pattern.x.map((x) => x >> 1) } };
  const { id, state, move, undo, redo, settle } = await start(ARTWORK, olderEngines);
  move({ scalePct: 150 });
  await settle();
  undo();
  await settle();
  expect(await savedStitches(id)).toEqual(olderEngines);
  redo();
  await settle();
  expect(widthOf(state().sewn.first)).toBeGreaterThan(595);
});

test('digits typed into one field are one step of undo', async () => {
  const { state, elements, move, undo, settle } = await start();
  for (const xMm of [1, 12, 12.5]) move({ xMm }, 'xMm');
  move({ yMm: 3 }, 'yMm');
  undo();
  expect(elements()[0].pose).toMatchObject({ xMm: 12.5, yMm: 0 });
  undo();
  expect([state().history.past, elements()[0].pose.xMm]).toEqual([[], 0]);
  await settle();
});

test('on an opened file the fabric changes no stitch, and the thumbnail follows fabric and cloth', async () => {
  const { id, state, change, settle, sewn: opened } = await start(importedArtwork(SEWN.pattern));
  change({ fabric: 'towel', clothRgb: '#123456' });
  await settle();
  expect(state().sewn.first).toBe(opened.first);
  expect(refreshThumbnail).toHaveBeenLastCalledWith(
    id,
    opened.first.pattern,
    expect.objectContaining({ fabric: 'towel', clothRgb: '#123456' }),
  );
});

test('a failed save is shown, holds up Export, and loses nothing', async () => {
  const { id, state, move, retry, settle } = await start();
  disk.changesLeft = 0;
  move({ yMm: 7 });
  await expect(settle()).rejects.toThrow('could not be saved');
  disk.changesLeft = Infinity;
  retry();
  await settle();
  expect(state().saveError).toBeUndefined();
  expect((await openProject(id)).design.elements[0].pose.yMm).toBe(7);
});

test('a copy is an Element of its own, also after a restart and without its original', async () => {
  const { id, state, elements, duplicate, changeElement, change, settle } = await start();
  duplicate(elements()[0]);
  const [, copy] = elements();
  changeElement({ ...copy, pose: { ...copy.pose, yMm: 40, scalePct: 50 } });
  await settle();
  expect((await openStitched(id)).elements.map(widthOf)).toEqual([
    widthOf(SEWN),
    widthOf(sewn(ARTWORK, { scalePct: 50 })),
  ]);
  expect(state().selectedId).toBe(copy.id);

  change({ elements: elements().slice(1) });
  await settle();
  const reopened = (await openEditorSession(id)).getState();
  reopened.change({ fabric: 'knit' });
  await reopened.settle();
  expect(Object.keys((await openProject(id)).holdings)).toEqual([copy.id]);
  expect((await openStitched(id)).elements).toHaveLength(1);
});

test('what another screen added is selected, and undo takes it out again', async () => {
  const { id, state, elements, adopt, undo, redo, settle } = await start();
  await adopt(await saveElement(cornerArtwork(12, 12), { id: 'second', projectId: id }));
  expect([elements().length, state().selectedId]).toEqual([2, 'second']);
  undo();
  await settle();
  expect((await openStitched(id)).elements).toHaveLength(1);
  redo();
  await settle();
  expect((await openStitched(id)).elements).toHaveLength(2);
});
