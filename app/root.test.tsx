import { PatternBuilder } from '@embroidery/engine/design';
import { encodePattern } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { pickPicture } from '@/services/pictures';
import { disk } from '@/test/phone-disk';
import { Root } from './root';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/services/pictures', () => ({ ...jest.requireActual('@/services/pictures'), pickPicture: jest.fn() }));
jest.mock('@/features/account/hooks/use-account', () => ({
  ...jest.requireActual('@/features/account/hooks/use-account'),
  useIsSignedIn: () => true,
}));
jest.mock('fontkit', () => {
  throw new Error('The font reader slows the start. Load it only with the screens that set text.');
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

test('a picked file goes through the editor to a USB stick, on the phone’s own modules', async () => {
  const builder = new PatternBuilder();
  for (let hole = 0; hole < 40; hole++) builder.hole(hole * 2, (hole % 2) * 30);
  const pattern = builder.build([{ rgb: '#000000', name: '', code: '', brand: '' }]);
  disk.files.set('file:///cache/picked', finish(encodePattern(pattern, { format: 'DST', name: '' })).files[0].bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'BAR.DST', uri: 'file:///cache/picked' }] });

  await press('Embroidery file');
  await press('Export');
  await press('Save to USB or folder');
  await screen.findByText('Saved as BAR.pes', {}, PATIENT);
  expect(Buffer.from(disk.files.get('content://stick/BAR.pes').subarray(0, 4)).toString()).toBe('#PES');
  expect(disk.files.has('file:///cache/picked')).toBe(false);
});
