import AsyncStorage from '@react-native-async-storage/async-storage';
import { useUserFonts } from '@/features/lettering/stores/user-fonts';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useAppearance } from '@/store/appearance';

const hoop = { id: 'custom', name: 'Custom', shape: 'oval', stitchWMm: 140, stitchHMm: 90, formatOverride: 'DST' };
const machine = { machineId: 'janome', hoop };
const font = { id: 'ab12', family: 'Lobster', filePath: 'fonts/ab12', addedAt: '2027-01-02T03:04:05.000Z' };

async function openFirstRelease(store, name, state) {
  await AsyncStorage.setItem(name, JSON.stringify({ state, version: 1 }));
  await store.persist.rehydrate();
  return store.getState();
}

test("the first release's appearance opens", async () => {
  expect(await openFirstRelease(useAppearance, 'appearance', { choice: 'dark' })).toMatchObject({ choice: 'dark' });
});

test("the first release's fonts open", async () => {
  expect(await openFirstRelease(useUserFonts, 'user-fonts', { fonts: [font] })).toMatchObject({ fonts: [font] });
});

test("the first release's sewing defaults open", async () => {
  const saved = { isMachineChosen: true, machine, fabric: 'towel' };
  const opened = await openFirstRelease(useSewingDefaults, 'sewing-defaults', { ...saved, chartId: 'sulky' });
  expect(opened).toMatchObject({ ...saved, threads: 'sulky' });
});
