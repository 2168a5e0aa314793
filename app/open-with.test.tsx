import { PatternBuilder } from '@embroidery/engine/design';
import { JOBS } from '@embroidery/engine/jobs';
import { finish } from '@embroidery/engine/lib';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { zipSync } from 'fflate';
import { Linking, Platform } from 'react-native';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { useProjectList } from '@/features/projects/stores/project-list';
import { disk } from '@/test/phone-disk';
import { Root } from './root';

const PATIENT = { timeout: 60_000 };
const IS_IOS = Platform.OS === 'ios';
const linkTo = (name) =>
  IS_IOS ? `file:///documents/Inbox/${name}` : `content://downloads/raw%3A%2FDownload%2F${name}`;

const builder = new PatternBuilder();
for (let hole = 0; hole < 40; hole++) builder.hole(hole * 2, (hole % 2) * 30);
const pattern = builder.build([{ rgb: '#000000', name: '', code: '', brand: '' }]);
const fileIn = (format) => finish(JOBS.write({ pattern, format, name: '' })).files[0].bytes;

const findButton = (name) => screen.findByRole('button', { name, disabled: false }, PATIENT);
const press = async (name) => fireEventAsync.press(await findButton(name));
const projects = () => useProjectList.getState().summaries;

function send(url, bytes) {
  if (bytes) disk.files.set(url, bytes);
  return act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
}

beforeEach(() => {
  disk.reset();
  Linking.addEventListener.mockClear();
  useSewingDefaults.setState({ isMachineChosen: true });
});

test('the file that launched the app opens after the first question, in the format of its bytes, and can be saved', async () => {
  const url = linkTo('My%20rose.pes');
  disk.files.set(url, fileIn('JEF'));
  Linking.getInitialURL.mockResolvedValueOnce(url);
  useSewingDefaults.setState({ isMachineChosen: false });
  await renderAsync(<Root />);
  await press('Save');
  await press('Export');
  expect(projects()).toMatchObject([{ name: 'My rose', sourceFormat: 'JEF' }]);
  // The inbox holds a copy; on Android it is the user's own file.
  expect(disk.files.has(url)).toBe(!IS_IOS);

  await press(IS_IOS ? 'Save to USB or folder' : 'Save to files');
  await screen.findByText(/^Saved as My_rose\.pes\. Eject/, {}, PATIENT);
  expect(Buffer.from(disk.files.get('content://stick/My_rose.pes').subarray(0, 4)).toString()).toBe('#PES');
});

test('a ZIP without a name that arrives later asks which design', async () => {
  await renderAsync(<Root />);
  await send(linkTo('1042'), zipSync({ 'a/tulip.dst': fileIn('DST'), 'b/tulip.vp3': fileIn('VP3') }));
  await press(/tulip\.vp3/);
  await findButton('Export');
  expect(projects()).toMatchObject([{ name: 'tulip', sourceFormat: 'VP3' }]);
});

test('a sign-in link and the app’s own files are left alone, and a withdrawn file makes no project', async () => {
  await renderAsync(<Root />);
  await send('photoembroidery://signed-in?code=1');
  await send('file:///documents/own.pes', fileIn('PES'));
  expect(screen.queryByText('Resize or convert', { exact: false })).toBeNull();
  await send(linkTo('gone.pes'));
  await screen.findByText(/could not be read: the app that sent it/, {}, PATIENT);
  expect([projects(), disk.files.has('file:///documents/own.pes')]).toEqual([[], true]);
});
