import { readFileSync } from 'node:fs';
import { allFit, colourBlocks, withChoice } from '@embroidery/engine/design';
import { payForDesign } from '@/features/account/pay-for-design';
import { useSewingDefaults } from '@/features/machines/stores/sewing-defaults';
import { openStitched } from '@/features/projects/design';
import { reopenElement, startDraft } from '@/features/projects/drafts';
import { openProject } from '@/features/projects/repository';
import { askModel } from '@/services/cutout-model';
import { decodeAsStored, pictureImage } from '@/services/pictures';
import { BLUE, cornerArtwork } from '@/test/designs';
import { P3_CODE_CHUNK } from '@/test/display-p3';
import { disk } from '@/test/phone-disk';
import { saveElement } from '@/test/projects';
import { pictureHash } from './content-hash';
import { keepDesign } from './keep-design';
import { openPreparation } from './preparation';

jest.mock('@/services/cutout-model', () => ({ askModel: jest.fn() }));
jest.mock('@/features/account/pay-for-design', () => ({ payForDesign: jest.fn() }));

/** A brown ball on mottled grass. */
function photo() {
  const rgba = new Uint8Array(4 * 96 * 96);
  for (let i = 0; i < 96 * 96; i++) {
    const isBall = Math.hypot((i % 96) - 48, i / 96 - 48) < 28;
    rgba.set(isBall ? [150 + (i % 96), 90, 40, 255] : [60, 120 + ((i * i) % 61), 50, 255], 4 * i);
  }
  const recipe = { kind: 'picture', removeBackground: true, style: 'photo', sizeMm: 20 };
  return { recipe, edits: [], source: pictureImage({ width: 96, height: 96, rgba }).encodeToBytes() };
}

async function prepare(projectId, change = (choices) => choices) {
  const preparation = await openPreparation(projectId);
  return { preparation, preview: await preparation.preview(change(preparation.draft), {}) };
}

beforeEach(() => {
  disk.reset();
  askModel.mockReset().mockRejectedValue(new Error('The cut-out model gave no answer.'));
  payForDesign.mockReset().mockResolvedValue({ paid: true });
});

test('a paid design keeps its outline through later changes, until "Try again" asks the model anew', async () => {
  const { id } = await startDraft({ name: 'Ball' }, photo());
  const first = await prepare(id);
  expect(first.preview.sewn.notes.map(({ message }) => message)).toContainEqual(
    expect.stringContaining('gave no answer'),
  );
  await keepDesign(first.preparation, first.preview);

  askModel.mockClear();
  await reopenElement(id, (await openProject(id)).design.elements[0].id);
  const resized = ({ element, sewing }) => ({
    sewing: { ...sewing, fabric: 'knit' },
    element: { ...element, recipe: { ...element.recipe, sizeMm: 24 } },
  });
  const { preparation, preview } = await prepare(id, resized);
  expect(preview.cutOut).toEqual(first.preview.cutOut);
  expect(askModel).not.toHaveBeenCalled();

  await keepDesign(preparation, preview);
  expect(payForDesign).toHaveBeenCalledTimes(1);
  expect((await openProject(id)).design).toMatchObject({ fabric: 'knit', elements: [{ recipe: { sizeMm: 24 } }] });
  preparation.forgetCutOut();
  await preparation.preview(preview.choices, {});
  expect(askModel).toHaveBeenCalled();
});

test('a swap is in the stitches that are previewed and kept, and only a kept fabric becomes the default', async () => {
  useSewingDefaults.setState({ fabric: 'woven' });
  const { id } = await startDraft({ name: 'Ball' }, photo());
  const { preparation, preview } = await prepare(id);
  const { element, sewing } = preview.choices;
  expect(preview.sewn.rows).toHaveLength(new Set(preview.sewn.pattern.blockThreads).size);
  const edits = withChoice([], preview.sewn.rows[0].targets, { spool: BLUE });
  const swapped = await preparation.preview(
    { element: { ...element, edits }, sewing: { ...sewing, fabric: 'denim' } },
    {},
  );
  expect(useSewingDefaults.getState().fabric).toBe('woven');
  await keepDesign(preparation, swapped);
  expect(colourBlocks((await openStitched(id)).placed).map(({ thread }) => thread)).toContainEqual(BLUE);
  expect(useSewingDefaults.getState().fabric).toBe('denim');
});

test('a picture that is added is charged by its own hash, and stays a draft while that is refused', async () => {
  const { id } = await saveElement(cornerArtwork(40, 30));
  await startDraft({ projectId: id }, photo());
  const { preparation, preview } = await prepare(id);
  payForDesign.mockResolvedValueOnce({ paid: false });
  await keepDesign(preparation, preview);
  expect(await openProject(id)).toMatchObject({
    design: { elements: [{ id: 'first' }] },
    draft: { holding: { cutOut: expect.any(String) } },
  });

  await keepDesign(preparation, preview);
  expect(payForDesign.mock.calls).toEqual([[preview.contentHash], [preview.contentHash]]);
  const { design, draft } = await openProject(id);
  expect([design.elements.map(({ id: elementId }) => elementId), draft]).toEqual([
    ['first', preview.choices.element.id],
    undefined,
  ]);
});

test.each([
  [30, false],
  [80, true],
])('a name under a design %i mm tall fits the hoop (the design moves up: %s)', async (heightMm, movesUp) => {
  const { id } = await saveElement(cornerArtwork(20, heightMm));
  const source = new Uint8Array(
    readFileSync('node_modules/@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf'),
  );
  const recipe = { kind: 'text', text: 'I', capHeightMm: 10, fontId: 'oswald' };
  await startDraft({ projectId: id }, { recipe, edits: [], source });
  const { preparation, preview } = await prepare(id);
  await keepDesign(preparation, preview);
  const { project, elements } = await openStitched(id);
  expect(allFit(elements, project.design.hoop)).toBe(true);
  expect(elements[0].pose.yMm < 0).toBe(movesUp);
  expect(elements[1].pose.yMm - elements[0].pose.yMm).toBeCloseTo(heightMm / 2 + 9.4, 0);
});

test('a Display P3 picture is hashed as it was stored, not as it is sewn', async () => {
  const { source, ...plain } = photo();
  const HEADER_BYTES = 33;
  const marked = Uint8Array.from([
    ...source.subarray(0, HEADER_BYTES),
    ...P3_CODE_CHUNK,
    ...source.subarray(HEADER_BYTES),
  ]);
  const { preparation, preview } = await prepare((await startDraft({ name: 'Ball' }, { ...plain, source: marked })).id);
  expect(preview.contentHash).toBe(await pictureHash(decodeAsStored(marked), true));
  expect(preview.contentHash).not.toBe(await pictureHash(preparation.picture.source, true));
});
