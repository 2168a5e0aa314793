import { readFileSync } from 'node:fs';
import { openAttachment, updateProject } from '@/features/projects/repository';
import { addFont, deleteFont } from './font-library';
import { useUserFonts } from './stores/user-fonts';
import { openTextEntry, saveTextDraft } from './text-project';

const OSWALD = new Uint8Array(readFileSync('node_modules/@expo-google-fonts/oswald/300Light/Oswald_300Light.ttf'));
const RED = { rgb: '#ed171f', name: 'Red', code: '800', brand: 'Brother' };

const picked = (bytes) => ({ name: 'font.ttf', sizeBytes: bytes.length, read: async () => bytes });

async function startText(text, more = {}) {
  const { saved, place } = await openTextEntry();
  const font = await addFont(picked(OSWALD));
  const project = await saveTextDraft({ ...saved, font, recipe: { ...saved.recipe, text }, ...more }, place);
  return { projectId: project.id, font };
}

async function reword(projectId, text) {
  const { saved, place } = await openTextEntry({ projectId });
  return saveTextDraft({ ...saved, recipe: { ...saved.recipe, text } }, place);
}

test("a draft's name follows its text until the user renames it", async () => {
  const { projectId } = await startText('Ana');
  expect((await reword(projectId, 'Anna')).name).toBe('Anna');
  await updateProject(projectId, () => ({ name: 'Birthday towel' }));
  expect((await reword(projectId, 'Hanna')).name).toBe('Birthday towel');
});

test('a text keeps its own copy of a font that was deleted', async () => {
  const { projectId, font } = await startText('Ana');
  await deleteFont(font);
  expect((await openTextEntry({ projectId })).saved.font).toMatchObject({ family: 'Oswald', style: 'Light' });
  const { draft } = await reword(projectId, 'Anna');
  expect(draft.element.recipe.fontId).toBe(font.id);
  const copy = await openAttachment(projectId, 'source', (project) => project.draft.holding);
  expect(Buffer.compare(copy, OSWALD)).toBe(0);
});

test('new words keep the thread, and lose the edits of single letters', async () => {
  const { projectId } = await startText('Ana', { thread: RED });
  const dropped = { target: { place: { x: 0.1, y: 0.5 }, rgb: '#000000', reach: 'part' }, choice: { isSewn: false } };
  await updateProject(projectId, ({ draft }) => ({
    draft: { ...draft, element: { ...draft.element, edits: [...draft.element.edits, dropped] } },
  }));
  expect((await reword(projectId, 'Ana')).draft.element.edits).toHaveLength(2);
  expect((await reword(projectId, 'Bob')).draft.element.edits.map(({ choice }) => choice)).toEqual([{ spool: RED }]);
});

test('a font with damaged widths is not added', async () => {
  const bytes = OSWALD.slice();
  const widths = new DataView(bytes.buffer).getUint32(Buffer.from(bytes).indexOf('hmtx') + 8);
  const before = useUserFonts.getState().fonts;
  await expect(addFont(picked(bytes.fill(0xff, widths + 400, widths + 800)))).rejects.toThrow(/widths are damaged/);
  expect(useUserFonts.getState().fonts).toBe(before);
});
