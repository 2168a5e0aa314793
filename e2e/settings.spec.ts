import { button, chooseMachine, expect, shown, test } from './support/app';

test('the machine, a custom hoop and the theme outlast a reload', async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await chooseMachine(page, 'Janome', /Custom size/);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(page, /^Machine settings/).click();
  await page.getByLabel('Stitchable width').fill('123,5');
  await button(page, 'Save').click();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(shown(page, 'Janome, 123.5 × 140 mm')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a custom hoop outlasts a second tap on its brand, and a turn as a round one', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Machine settings/).click();
  await page.getByRole('radio', { name: /Custom size/ }).click();
  await page.getByLabel('Stitchable width').fill('127');
  await page.getByLabel('Stitchable height').fill('178');
  for (const name of ['Brother', 'Round', 'Rectangular']) await page.getByRole('radio', { name, exact: true }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Brother, 127 × 178 mm')).toBeVisible();
});
