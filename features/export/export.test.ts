import { PatternBuilder } from '@embroidery/engine/design';
import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { formatFor, machineById, usualChoice } from '@/features/machines/catalogue';
import { createProject, openProject } from '@/features/projects/repository';
import { pickFolder } from '@/services/sharing';
import { disk } from '@/test/phone-disk';
import { saveDesignTo, shareDesign } from './export-design';
import { limitsPassed, offsetAdvice } from './warnings';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function stripes(blockCount, left = 0) {
  const builder = new PatternBuilder();
  for (let block = 0; block < blockCount; block++) {
    builder.startBlock(block % 2);
    for (const x of [-30, 0, 30]) builder.hole(left + x, 0);
  }
  return builder.build(['#000000', '#ff0000'].map((rgb) => ({ rgb, name: '', code: '', brand: '' })));
}

async function request(format, name = '../Rosé ✿') {
  const project = await createProject({ name, sourceType: 'file', design: { id: 'design' } }, {});
  return { project, placed: stripes(2), format };
}

const onStick = () =>
  new Directory('content://stick')
    .list()
    .map(({ name }) => name)
    .sort();

beforeEach(() => disk.reset());

test('a share hands over a local file with a machine-safe name, and is recorded', async () => {
  const pes = await request('PES');
  await shareDesign(pes);
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/outbox/Rose.pes',
    expect.objectContaining({ mimeType: 'application/octet-stream' }),
  );
  expect((await openProject(pes.project.id)).project.exports).toMatchObject([
    { format: 'PES', fileName: 'Rose.pes', designId: 'design' },
  ]);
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

test('the limits of the brand’s models warn, and those of the format prevent', () => {
  expect(limitsPassed(stripes(13), 'JEF', usualChoice(machineById('janome')))).toEqual([]);
  expect(limitsPassed(stripes(14), 'JEF', usualChoice(machineById('janome')))).toEqual([
    { preventsExport: false, message: expect.stringContaining('12 colour changes') },
  ]);
  expect(limitsPassed(stripes(256), 'PES', usualChoice(machineById('brother')))[0].preventsExport).toBe(true);
});

test('an offset is told in words, with whether the file keeps it', () => {
  const { hoop } = usualChoice(machineById('brother'));
  expect(offsetAdvice(stripes(1, 4), 'DST', hoop)).toBeUndefined();
  expect(offsetAdvice(stripes(1, -120), 'DST', hoop)).toMatch(/^The design lies 12 mm left/);
  expect(offsetAdvice(stripes(1, -120), 'PES', hoop)).toMatch(/written centred.*12 mm left/);
});

test('a design outside the hoop is warned about', () => {
  const brother = usualChoice(machineById('brother'));
  expect(limitsPassed(stripes(1, 470), 'PES', brother)).toEqual([]);
  expect(limitsPassed(stripes(1, 471), 'PES', brother)[0].message).toMatch(/outside the hoop/);
});
