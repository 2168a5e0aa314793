import { z } from 'zod';
import { createDurableStore } from './durable-store';

function storeOn(disk, migrations = [] as any[]) {
  return createDurableStore({
    schema: z.object({ names: z.array(z.string()) }),
    migrations,
    empty: { names: [] },
    read: async () => (disk.isLocked ? Promise.reject(new Error('Locked')) : disk.json),
    write: async (json) => void (disk.json = json),
  });
}

const addBo = ({ names }) => ({ names: [...names, 'Bo'] });

test('a save with no version is version 1, and is migrated once', async () => {
  const disk = { json: '{"name":"Ann"}' };
  const migrations = [({ name }) => ({ names: [name] })];
  await storeOn(disk, migrations).commit(addBo);
  const reopened = storeOn(disk, migrations);
  await reopened.load();
  expect(reopened.use.getState()).toEqual({ names: ['Ann', 'Bo'] });
});

test('a save that could not be read at launch is not written over', async () => {
  const disk = { json: '{"names":["Ann"]}', isLocked: true };
  const store = storeOn(disk);
  await store.load();
  await expect(store.commit(addBo)).rejects.toThrow('Locked');
  disk.isLocked = false;
  await store.commit(addBo);
  expect(store.use.getState()).toEqual({ names: ['Ann', 'Bo'] });
});
