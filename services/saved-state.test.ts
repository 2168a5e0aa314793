import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs, savedList } from './saved-state';

const schema = z.object({ sizeMm: z.number(), names: savedList(z.string()) });

async function open(saved, migrations?) {
  await AsyncStorage.setItem('store', JSON.stringify(saved));
  const first = { sizeMm: 100, names: ['first'], isOpen: false };
  const store = create<typeof first>()(persist(() => first, savedAs('store', schema, migrations)));
  await store.persist.rehydrate();
  return store;
}

test('a damaged field or entry costs only itself', async () => {
  const store = await open({ version: 1, state: { sizeMm: 'large', names: ['Ann', 7, 'Bo'], isOpen: 'yes' } });
  expect(store.getState()).toEqual({ sizeMm: 100, names: ['Ann', 'Bo'], isOpen: false });
});

test.each([null, 'text', []])('a save of %j leaves the first values', async (state) => {
  expect((await open({ version: 1, state })).getState()).toMatchObject({ sizeMm: 100, names: ['first'] });
});

test('a save passes through the migrations after its version, and is written back', async () => {
  const migrations = [
    ({ inches, ...rest }) => ({ ...rest, cm: inches * 2.54 }),
    ({ cm, ...rest }) => ({ ...rest, sizeMm: cm * 10 }),
  ];
  expect((await open({ version: 2, state: { cm: 3 } }, migrations)).getState().sizeMm).toBe(30);
  await open({ version: 1, state: { inches: 1, names: [] } }, migrations);
  expect(JSON.parse((await AsyncStorage.getItem('store'))!)).toEqual({
    version: 3,
    state: { sizeMm: 25.4, names: [] },
  });
});
