import { readFileSync } from 'node:fs';
import { signUp } from './support/account';
import { button, chooseMachine, expect, pickFiles, shown, test } from './support/app';
import { continueButton, continueToEditor, exportAs, readBack, startWith } from './support/designs';

const FONT = 'node_modules/@expo-google-fonts/oswald/300Light/Oswald_300Light.ttf';
const VARIABLE_FONT = 'node_modules/source-sans/VF/SourceSans3VF-Upright.ttf';

const field = (page, label) => page.getByLabel(label).filter({ visible: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** From the editor to Text entry. The rows lie low in their sheets. */
async function editText(page) {
  await button(page, /^Back to Prepare/).dispatchEvent('click');
  await button(page, /^Edit text and font/).dispatchEvent('click');
}

async function slideToEnd(page, label) {
  const slider = page.getByRole('slider', { name: label });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 2, y: height / 2 } });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await chooseMachine(page);
  await startWith(page, 'Text');
});

async function addFont(page, file) {
  await button(page, /^Font: /).click();
  await pickFiles(page, button(page, 'Add font'), file);
}

test('text in an added font is exported, and is still edited in it once the font is deleted', async ({ page }) => {
  await page.getByLabel('Your text').fill('HÉ');
  await addFont(page, FONT);
  await addFont(page, FONT);
  await page.getByLabel('Height of a capital').fill('20,5');
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  const { widthMm, heightMm } = readBack(await exportAs(page));
  expect(heightMm).toBeGreaterThan(20.5);
  expect(widthMm).toBeLessThan(heightMm * 1.1);

  await page.reload();
  await startWith(page, 'Text');
  await button(page, /^Font: /).click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(9);
  await button(page, 'Delete Oswald Light').click();
  await button(page, 'Delete font').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(8);

  await page.reload();
  await button(page, /^HÉ/).click();
  await editText(page);
  await expect(button(page, 'Font: Oswald Light')).toBeVisible();
  await expect(shown(page, 'Kept with this design')).toBeVisible();
  await field(page, 'Height of a capital').fill('41');
  await button(page, 'Preview stitches').click();
  await expect(continueButton(page)).toHaveText(/free/i);
  await continueToEditor(page);
  expect(readBack(await exportAs(page)).widthMm / widthMm).toBeCloseTo(2, 1);
});

test('Text entry says what cannot be sewn, before any charge', async ({ page }) => {
  const text = page.getByLabel('Your text');
  for (const [typed, message] of [
    ['   ', 'Type at least one letter'],
    ['Hi 永', 'Montserrat has no “永”'],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ]) {
    await text.fill(typed);
    await expect(shown(page, message)).toBeVisible();
    await expect(button(page, 'Preview stitches')).toBeDisabled();
  }
  await text.fill('Happy birthday');
  await expect(shown(page, 'too large for your 100 × 100 mm hoop')).toBeVisible();
  await page.getByLabel('Height of a capital').fill('6');
  await page.getByRole('radio', { name: 'Towel' }).click();
  await expect(shown(page, /at least \d+ mm/)).toBeVisible();
  await button(page, /^Use \d+ mm/).click();
  await expect(shown(page, /at least \d+ mm/)).toBeHidden();

  await page.getByLabel('Height of a capital').fill('200');
  await button(page, 'Preview stitches').click();
  await expect(shown(page, /from 3 to 150/i).first()).toBeVisible();
  await expect(text).toBeVisible();

  await addFont(page, { name: 'half.ttf', mimeType: 'font/ttf', buffer: readFileSync(FONT).subarray(0, 9000) });
  await expect(shown(page, 'This font file is cut short')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(text).toHaveValue('Happy birthday');
});

test('a line with a heart is bent into a full circle, and stays bent after a restart', async ({ page }) => {
  await page.getByLabel('Your text').fill('WE LOVE YOU MUM ❤️');
  await page.getByLabel('Height of a capital').fill('9');
  await choice(page, 'Arc').click();
  await slideToEnd(page, 'Bend');
  await expect(shown(page, 'Full circle')).toBeVisible();
  await expect(shown(page, 'fits your 100 × 100 mm hoop')).toBeVisible();
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);

  await page.reload();
  await button(page, /^WE LOVE/).click();
  const { widthMm, heightMm } = readBack(await exportAs(page));
  expect(widthMm).toBeGreaterThan(50);
  expect(heightMm / widthMm).toBeCloseTo(1, 1);
});

test("a monogram is set in a variable font's weight, and another shape costs nothing more", async ({ page }) => {
  await page.getByLabel('Your text').fill('ABCD');
  await addFont(page, VARIABLE_FONT);
  await expect(choice(page, 'Semibold')).toBeChecked();
  await choice(page, 'Black').click();
  await choice(page, 'Monogram').click();
  await expect(shown(page, 'A monogram has up to three letters.')).toBeVisible();
  await page.getByLabel('Your text').fill('ABC');
  await choice(page, 'Ring').click();
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  const ring = readBack(await exportAs(page));
  expect(ring.heightMm).toBeCloseTo(ring.widthMm, 0);

  await page.reload();
  await button(page, /^ABC/).click();
  await editText(page);
  await expect(choice(page, 'Black')).toBeChecked();
  await choice(page, 'Straight').click();
  await button(page, 'Preview stitches').click();
  await expect(continueButton(page)).toHaveText(/free/i);
});

test('what is changed in Prepare is still there after going back to the text', async ({ page }) => {
  await page.getByLabel('Your text').fill('Ana');
  await button(page, 'Preview stitches').click();
  await expect(continueButton(page)).toBeEnabled();
  await field(page, 'Height of a capital').fill('22');
  await choice(page, 'Towel').dispatchEvent('click');
  await choice(page, 'Arc').dispatchEvent('click');
  await expect(shown(page, /· towel ·/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Height of a capital')).toHaveValue('22');
  await expect(choice(page, 'Towel')).toBeChecked();
  await expect(choice(page, 'Arc')).toBeChecked();
  await button(page, 'Preview stitches').click();
  await expect(shown(page, /· towel ·/)).toBeVisible();
});

test('a finished text is reworded at the size that the editor gave it, or left as it was', async ({ page }) => {
  await page.getByLabel('Your text').fill('Ana');
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  await page.getByLabel('Scale (%)').fill('80');
  await page.keyboard.press('Enter');
  await editText(page);
  await expect(field(page, 'Height of a capital')).toHaveValue('12');
  await page.getByLabel('Your text').fill('Bob');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await editText(page);
  await expect(page.getByLabel('Your text')).toHaveValue('Ana');
  await page.getByLabel('Your text').fill('HEH');
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  expect(readBack(await exportAs(page)).heightMm).toBeCloseTo(12, 0);
});
