import { readFileSync } from 'node:fs';
import { signUp } from './support/account';
import { button, chooseMachine, expect, pickFiles, shown, test } from './support/app';
import { continueToEditor, exportAs, readBack, startWith } from './support/designs';

const FONT = 'node_modules/@expo-google-fonts/oswald/300Light/Oswald_300Light.ttf';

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

test('text in an added font is exported, and still resizes once the font is deleted', async ({ page }) => {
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
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(7);
  await button(page, /^Delete Oswald/).click();
  await button(page, 'Delete font').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(6);

  await page.reload();
  await button(page, /^HÉ/).click();
  await page.getByLabel('Scale (%)').fill('150');
  await page.keyboard.press('Enter');
  expect(readBack(await exportAs(page)).heightMm / heightMm).toBeCloseTo(1.5, 1);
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
  await expect(shown(page, 'at least 8 mm')).toBeVisible();

  await addFont(page, { name: 'half.ttf', mimeType: 'font/ttf', buffer: readFileSync(FONT).subarray(0, 9000) });
  await expect(shown(page, 'This font file is cut short')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(text).toHaveValue('Happy birthday');
});

test('Prepare tells of the editor’s scale, and rewording a finished design makes a new one', async ({ page }) => {
  await page.getByLabel('Your text').fill('Ana');
  await page.getByLabel('Height of a capital').fill('8');
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  await page.getByLabel('Scale (%)').fill('50');
  await button(page, /^Back to Prepare/).dispatchEvent('click');
  await expect(shown(page, 'The hoop editor scales this to 50%')).toBeVisible();
  await expect(shown(page, 'at least 5 mm')).toBeVisible();

  await button(page, /^Edit text and font/).dispatchEvent('click');
  await expect(page.getByLabel('Your text')).toHaveValue('Ana');
  await page.getByLabel('Your text').fill('Anna');
  await button(page, 'Preview stitches').click();
  await continueToEditor(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Ann?a /)).toHaveCount(2);
});
