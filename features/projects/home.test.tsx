import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { ProjectList } from './components/project-list';
import { createProject } from './repository';

jest.mock('@/hooks/use-app-navigation', () => ({ useAppNavigation: () => ({}) }));

const add = (name, sourceFormat) => createProject({ name, sourceType: 'file', sourceFormat }, () => ({}), {});

test('Home offers a search once there are many projects, blind to case and accents', async () => {
  for (let count = 1; count < 8; count++) await add(`Tulip ${count}`);
  await renderAsync(<ProjectList />);
  await screen.findByText('Tulip 7');
  expect(screen.queryByLabelText('Search projects')).toBeNull();

  await screen.unmountAsync();
  await add('Zoë’s Rose', 'DST');
  await renderAsync(<ProjectList />);
  await fireEventAsync.changeText(await screen.findByLabelText('Search projects'), 'rose ZOE');
  expect([screen.queryByText(/Tulip/), !!screen.getByText(/^DST · /)]).toEqual([null, true]);
  await fireEventAsync.changeText(screen.getByLabelText('Search projects'), 'daisy');
  expect(screen.getByText(/No project has that name/)).toBeTruthy();
});
