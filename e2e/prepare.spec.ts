import { expectBalance, signUp } from './support/account';
import { button, chooseMachine, expect, shown, test } from './support/app';
import {
  continueButton,
  continueToEditor,
  exportAs,
  readBack,
  returnHome,
  SAMPLE_LOGO,
  startWith,
} from './support/designs';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await chooseMachine(page);
  await startWith(page, 'Image from gallery', SAMPLE_LOGO);
  await expect(continueButton(page)).toHaveText('Continue · 1 credit');
});

async function type(page, label, text) {
  await page.getByLabel(label).fill(text);
  await page.keyboard.press('Enter');
}

test('a picture becomes a PES file, and its project outlasts a reload', async ({ page }) => {
  await continueToEditor(page);
  const file = await exportAs(page);
  const design = readBack(file);
  expect(file.name).toBe('LogoMonk.pes');
  expect(design.heightMm).toBeCloseTo(90, 0);
  expect(design.x.length).toBeGreaterThan(4000);
  expect(design.threads.map(({ name }) => name)).toEqual(expect.arrayContaining(['Black', 'White']));

  const card = button(page, /^logo-monkey.* PES · .* Exported$/);
  await returnHome(page);
  await expect(card).toBeVisible();
  await page.reload();
  await card.click();
  expect(readBack(await exportAs(page))).toEqual(design);
});

test('a draft keeps its size and dropped thread, reopens in Prepare and costs nothing', async ({ page }) => {
  await type(page, 'Longest side', '40,5');
  await expect(shown(page, /× 40.5 mm/)).toBeVisible();
  await page.getByRole('checkbox', { name: /^White/ }).dispatchEvent('click');
  await button(page, 'Back').click();
  await expectBalance(page, 3);
  await button(page, /^logo-monkey.* Draft$/).click();
  await expect(page.getByLabel('Longest side')).toHaveValue('40.5');
  await expect(page.getByRole('checkbox', { name: /^White/ })).not.toBeChecked();
});

test('the last thread cannot be dropped', async ({ page }) => {
  await type(page, 'Longest side', '30');
  await expect(shown(page, /× 30 mm/)).toBeVisible();
  const kept = page.getByRole('checkbox', { checked: true });
  for (let count = await kept.count(); count > 1; count--) {
    await kept.first().dispatchEvent('click');
    await expect(kept).toHaveCount(count - 1);
  }
  await expect(continueButton(page)).toBeEnabled();
  await kept.dispatchEvent('click');
  await expect(shown(page, 'At least one thread must stay')).toBeVisible();
  await expect(kept).toHaveCount(1);
});

test('a crop is free, can be undone, and keeps the placement', async ({ page }) => {
  await continueToEditor(page);
  await type(page, 'X (mm)', '-2');
  await button(page, /Prepare/).dispatchEvent('click');
  await button(page, 'Touch up and crop').dispatchEvent('click');
  await page.getByRole('img', { name: 'Source picture' }).click();
  await button(page, 'Undo').click();
  await page.getByRole('radio', { name: 'Crop' }).click();
  const box = await page.getByRole('img', { name: 'Source picture' }).boundingBox();
  await page.mouse.move(box.width / 2, box.y + 4);
  await page.mouse.down();
  await page.mouse.move(box.width / 2, box.y + 184, { steps: 6 });
  await page.mouse.up();
  await button(page, 'Done').click();

  await expect(continueButton(page)).toHaveText('Continue · free');
  await continueToEditor(page);
  await expect(page.getByLabel('X (mm)')).toHaveValue('-2');
  const { widthMm, heightMm } = readBack(await exportAs(page));
  expect(widthMm).toBeCloseTo(90, 0);
  expect(heightMm).toBeLessThan(65);
  await expect(shown(page, /move it 2 mm left/)).toBeVisible();
});
