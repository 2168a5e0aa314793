import AsyncStorage from '@react-native-async-storage/async-storage';
import { cornerArtwork } from '@/test/designs';
import { disk } from '@/test/phone-disk';
import {
  createProject,
  deleteProject,
  loadProjectList,
  openAttachment,
  openProject,
  updateProject,
} from './repository';
import { useProjectList } from './stores/project-list';

const holding = (_, names) => ({ holdings: { first: names } });
const create = (name) =>
  createProject({ name, sourceType: 'file' }, holding, { artwork: cornerArtwork(10, 10), source: Uint8Array.of(7) });
const read = (id, kind) => openAttachment(id, kind, ({ holdings }) => holdings.first);
const withArtwork = ({ holdings }, names) => ({ name: 'new', holdings: { first: { ...holdings.first, ...names } } });
const filesOf = (id, stem = '') => [...disk.files.keys()].filter((uri) => uri.includes(`/${id}/${stem}`));

async function namesAfterRestart() {
  disk.changesLeft = Infinity;
  await loadProjectList();
  return useProjectList
    .getState()
    .summaries.map(({ name }) => name)
    .sort();
}

beforeEach(async () => {
  disk.reset();
  await AsyncStorage.clear();
});

test('a project comes back whole, typed arrays included', async () => {
  const project = await create('Rose 🌹');
  expect(await openProject(project.id)).toEqual(project);
  expect([await read(project.id, 'artwork'), await read(project.id, 'source')]).toEqual([
    cornerArtwork(10, 10),
    Uint8Array.of(7),
  ]);
});

test('a save stopped at any step leaves the old state or the new, never a mix', async () => {
  const outcomes = new Set();
  for (let step = 0; step < 16; step++) {
    disk.reset();
    const { id } = await create('old');
    disk.changesLeft = step;
    const failure = await updateProject(id, withArtwork, { artwork: cornerArtwork(20, 10) }).then(
      () => undefined,
      (error) => error,
    );
    const expected = failure ? 'old' : 'new';
    if (failure) expect(failure.message).toMatch(/could not be saved/);
    expect(await namesAfterRestart()).toEqual([expected]);
    expect(await read(id, 'artwork')).toEqual(cornerArtwork(failure ? 10 : 20, 10));
    await updateProject(id, () => ({}));
    expect(filesOf(id)).toHaveLength(4);
    outcomes.add(expected);
  }
  expect([...outcomes]).toEqual(['old', 'new']);
});

test('a first save that never finished leaves nothing behind', async () => {
  disk.changesLeft = 4;
  await expect(create('half')).rejects.toThrow(/could not be saved/);
  expect(await namesAfterRestart()).toEqual([]);
  expect(disk.files.size).toBe(0);
});

test('a lost or garbled index is rebuilt from the files', async () => {
  await create('a');
  await create('b');
  const [first, second] = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeItem(first);
  await AsyncStorage.setItem(second, '{"na');
  expect(await namesAfterRestart()).toEqual(['a', 'b']);
});

test('one damaged record loses nothing, and a wholly damaged project does not hide the others', async () => {
  await create('good');
  const { id } = await create('hurt');
  const [record, spare] = filesOf(id, 'record');
  disk.files.get(spare)[30] ^= 1;
  expect((await openProject(id)).name).toBe('hurt');
  disk.files.set(record, new Uint8Array());
  await AsyncStorage.clear();
  expect(await namesAfterRestart()).toEqual(['Damaged project', 'good']);
  await expect(openProject(id)).rejects.toThrow(/damaged/);
});

test('changes asked for together are all kept', async () => {
  const { id } = await create('');
  await Promise.all([...'abc'].map((letter) => updateProject(id, ({ name }) => ({ name: name + letter }))));
  expect((await openProject(id)).name).toBe('abc');
});

test('deleting removes every file and the index entry', async () => {
  await deleteProject((await create('gone')).id);
  expect([disk.files.size, await AsyncStorage.getAllKeys()]).toEqual([0, []]);
});
