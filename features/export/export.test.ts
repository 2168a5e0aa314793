import { importedArtwork, PatternBuilder } from '@embroidery/engine/design';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { formatFor, machineById, usualChoice } from '@/features/machines/catalogue';
import { openStitched } from '@/features/projects/design';
import { loadProjectList, openProject, updateProject } from '@/features/projects/repository';
import { pickFolder } from '@/services/sharing';
import { disk } from '@/test/phone-disk';
import { saveElement } from '@/test/projects';
import { startingChoice } from './export-choice';
import { saveDesignTo, shareDesign, writeDesign } from './export-design';
import { shareSheet } from './share-papers';
import { machineWarnings, offsetAdvice } from './warnings';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@/services/assets', () => ({
  readAsset: async () =>
    new Uint8Array(
      jest
        .requireActual('node:fs')
        .readFileSync('node_modules/@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf'),
    ),
}));

const IS_IOS = Platform.OS === 'ios';

function stripes(blockCount) {
  const builder = new PatternBuilder();
  for (let block = 0; block < blockCount; block++) {
    builder.startBlock(block % 2);
    for (const x of [-30, 0, 30]) builder.hole(x, block);
  }
  return builder.build(['#000000', '#ff0000'].map((rgb) => ({ rgb, name: '', code: '', brand: '' })));
}

async function request(format, { name = '../Rosé 🌹', blockCount = 2, xMm = 0, machineId = 'brother' } = {}) {
  const { id } = await saveElement(importedArtwork(stripes(blockCount)));
  const { hoop } = usualChoice(machineById(machineId));
  await updateProject(id, ({ design }) => ({
    name,
    machineId,
    design: { ...design, hoop, elements: design.elements.map((each) => ({ ...each, pose: { ...each.pose, xMm } })) },
  }));
  const stitched = await openStitched(id);
  return { ...stitched, ...startingChoice(stitched.project), format };
}

const reopened = async ({ project }) => startingChoice(await openProject(project.id));
const exportsOf = async ({ project }) => (await openProject(project.id)).exports;

const onStick = () =>
  new Directory('content://stick')
    .list()
    .map(({ name }) => name)
    .sort();

beforeEach(async () => {
  disk.reset();
  jest.restoreAllMocks();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await loadProjectList();
});

test('a share hands over a local file with a machine-safe name, and is an export where it is known to be sent', async () => {
  const pes = await request('PES');
  await shareDesign(pes);
  const url = 'file:///cache/outbox/Rose.pes';
  if (IS_IOS) expect(Share.share).toHaveBeenCalledWith({ url });
  else expect(shareAsync).toHaveBeenCalledWith(url, expect.objectContaining({ mimeType: 'application/octet-stream' }));
  expect(await exportsOf(pes)).toMatchObject(IS_IOS ? [{ format: 'PES', fileName: 'Rose.pes' }] : []);
});

test('a cancelled share is no export', async () => {
  Share.share.mockResolvedValue({ action: Share.dismissedAction });
  const pes = await request('PES');
  await shareDesign(pes);
  expect(await exportsOf(pes)).toEqual([]);
});

test('a file that was saved is not called unsaved when the phone has no room to note it', async () => {
  const pes = await request('PES');
  const folder = await pickFolder();
  disk.changesLeft = 2;
  expect(await saveDesignTo(folder, pes)).toBe('Rose.pes');
  expect([onStick(), await exportsOf(pes)]).toEqual([['Rose.pes'], []]);
});

test('Export reopens on the last format and typed name, until the machine takes another format', async () => {
  const dst = await request('DST');
  await shareDesign({ ...dst, baseName: 'For_Mum' });
  expect(await reopened(dst)).toEqual({ format: 'DST', baseName: 'For_Mum' });
  await updateProject(dst.project.id, () => ({ machineId: 'janome' }));
  expect((await reopened(dst)).format).toBe('JEF');
});

test('a second project of the same name gets another file name, and the first keeps its own', async () => {
  const first = await request('PES');
  await saveDesignTo(await pickFolder(), first);
  expect([(await request('PES')).baseName, (await reopened(first)).baseName]).toEqual(['Rose-2', 'Rose']);
});

test('the sheet is a PDF', async () => {
  await shareSheet(await request('PES'));
  expect(Buffer.from(disk.files.get('file:///cache/outbox/Rose.pdf')).toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s$/);
});

test('saving to a stick overwrites nothing, and keeps companions under one name', async () => {
  disk.files.set('content://stick/ROSE.INF', Uint8Array.of(1));
  await saveDesignTo(await pickFolder(), await request('EXP'));
  expect(onStick()).toEqual(['ROSE.INF', 'Rose-2.bmp', 'Rose-2.exp', 'Rose-2.inf']);
});

test('a stick that fails half-way is left without a part of the design', async () => {
  const folder = await pickFolder();
  const { createFile } = Directory.prototype;
  jest
    .spyOn(Directory.prototype, 'createFile')
    .mockImplementationOnce(createFile)
    .mockImplementationOnce(() => {
      throw new Error('No space');
    });
  await expect(saveDesignTo(folder, await request('EXP'))).rejects.toThrow(/stick may be full/);
  expect(onStick()).toEqual([]);
});

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'backing out of the folder picker (%s) is no error',
  async (code) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(Object.assign(new Error(), { code }));
    expect(await pickFolder()).toBeUndefined();
  },
);

test('a hoop can override its brand’s format', () => {
  const singer = machineById('singer');
  expect(formatFor(usualChoice(singer))).toBe('XXX');
  expect(formatFor({ machineId: 'singer', hoop: singer.hoops.find(({ id }) => id === 'singer-170x100') })).toBe('VP3');
});

test('the limits of the brand’s models warn, and those of the format prevent', async () => {
  expect(machineWarnings(await request('JEF', { blockCount: 13, machineId: 'janome' }))).toEqual([]);
  expect(machineWarnings(await request('JEF', { blockCount: 14, machineId: 'janome' }))).toEqual([
    expect.stringContaining('12 colour changes'),
  ]);
  await expect(shareDesign(await request('PES', { blockCount: 256 }))).rejects.toThrow('cannot hold');
});

test('an offset is told in words, with whether the file keeps it', async () => {
  const advice = async (format, xMm) => offsetAdvice(await writeDesign(await request(format, { xMm }), format));
  expect(await advice('DST', 0.4)).toBeUndefined();
  expect(await advice('DST', -12)).toMatch(/^The design lies 12 mm left/);
  expect(await advice('PES', -12)).toMatch(/written centred.*12 mm left/);
});

test('a design outside the hoop is warned about in the editor’s words', async () => {
  expect(machineWarnings(await request('PES', { xMm: 47 }))).toEqual([]);
  expect(machineWarnings(await request('PES', { xMm: 47.1 }))[0]).toMatch(/outside the stitchable area/);
});
