import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { disk, File } from '@/test/phone-disk';
import { CAN_SAVE_BY_SHARING, pickFolder, shareFile } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const ROSE = { name: 'Rose.pes', bytes: Uint8Array.of(1, 2, 3, 4) };

beforeEach(() => {
  disk.reset();
  jest.restoreAllMocks();
});

test('a file is called saved once it reads back', async () => {
  expect((await pickFolder()).write([ROSE])).toBe('saved');
  expect(disk.files.get('content://stick/Rose.pes')).toEqual(ROSE.bytes);
});

test.each([
  ['cut short', Uint8Array.of(1, 2)],
  ['changed', Uint8Array.of(1, 2, 0, 4)],
])('a file that a stick silently %s is an error, and is removed', async (_, kept) => {
  jest.spyOn(File.prototype, 'write').mockImplementation(function () {
    disk.files.set(this.uri, kept);
  });
  const folder = await pickFolder();
  expect(() => folder.write([ROSE])).toThrow('could not be written');
  expect(disk.files.size).toBe(0);
});

test('a stick that is pulled out still gives the plain message', async () => {
  const folder = await pickFolder();
  disk.changesLeft = 1;
  expect(() => folder.write([ROSE])).toThrow('could not be written');
});

test('the share sheet never claims a save, and on Android is no way to one', async () => {
  const isIos = Platform.OS === 'ios';
  const sheet = isIos ? jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction }) : shareAsync;
  expect(await shareFile(ROSE)).toBe(isIos ? 'sent' : 'shared');
  expect(sheet).toHaveBeenCalledTimes(1);
  expect(CAN_SAVE_BY_SHARING).toBe(isIos);
});
