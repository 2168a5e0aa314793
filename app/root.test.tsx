import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { pickPicture } from '@/services/pictures';
import { disk } from '@/test/phone-disk';
import { Root } from './root';

jest.mock('@/services/pictures', () => ({ ...jest.requireActual('@/services/pictures'), pickPicture: jest.fn() }));
jest.mock('@/features/account/hooks/use-account', () => ({
  ...jest.requireActual('@/features/account/hooks/use-account'),
  useIsSignedIn: () => true,
}));
jest.mock('fontkit', () => {
  throw new Error('The font reader slows the start. Load it only in the engine.');
});

const PATIENT = { timeout: 60_000 };
const press = async (label) =>
  fireEventAsync.press(await screen.findByRole('button', { name: label, disabled: false }, PATIENT));

beforeEach(async () => {
  disk.reset();
  useSewingDefaults.setState({ isMachineChosen: true });
  await renderAsync(<Root />);
});

test('a refused photo permission is explained, with a way to the settings', async () => {
  pickPicture.mockResolvedValue({ status: 'refused' });
  await press('Image from gallery');
  await press('Open settings');
  expect(screen.getByText(/may not see your photos/)).toBeTruthy();
  expect(Linking.openSettings).toHaveBeenCalled();
});
