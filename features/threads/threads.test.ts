import { MAX_OWN_SPOOLS, THREAD_CHARTS, trueColourThread } from '@embroidery/engine/spools';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { startingSewing } from '@/features/projects/starting-choices';
import { setName } from './set-choices';
import { shelvesFor } from './spool-shelves';
import { useMySpools } from './stores/my-spools';

const [black, white, red] = THREAD_CHARTS.brother.threads;
const mine = () => useMySpools.getState();

beforeEach(() => mine().clear());

test('a spool is listed once, and a list that would grow too long stays as it was', () => {
  mine().add([black, white]);
  mine().add([{ ...black }]);
  const many = Array.from({ length: MAX_OWN_SPOOLS }, (_, code) => ({ ...red, code: String(code) }));
  expect(() => mine().add(many)).toThrow('at most');
  expect(mine().spools).toEqual([black, white]);
});

test('a damaged saved spool costs only itself', async () => {
  const spools = [black, { rgb: 'teal' }, red];
  await AsyncStorage.setItem('my-spools', JSON.stringify({ state: { spools }, version: 1 }));
  await useMySpools.persist.rehydrate();
  expect(mine().spools).toEqual([black, red]);
});

test('a design keeps its spools when the list changes, and an emptied list falls back to a chart', () => {
  useSewingDefaults.setState({ threads: 'own' });
  mine().add([black, white]);
  const { threadSet } = startingSewing();
  expect(setName(threadSet, mine().spools)).toBe('My spools');
  mine().remove(white);
  expect(threadSet).toEqual({ kind: 'own', spools: [black, white] });
  expect(setName(threadSet, mine().spools)).toBe("This design's spools");
  mine().clear();
  expect(startingSewing().threadSet).toEqual({ kind: 'chart', chartId: 'brother' });
});

test.each([
  [{ kind: 'chart', chartId: 'sulky' }, 'Sulky'],
  [{ kind: 'own', spools: [black] }, 'My spools'],
  [{ kind: 'own', spools: [trueColourThread('#123456')] }, 'This design'],
  [{ kind: 'true' }, 'All charts'],
])("the picker starts in the design's own set: %#", (set, label) => {
  expect(shelvesFor(set, [black])[0].label).toBe(label);
});
