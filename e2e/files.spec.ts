import { unzipSync } from 'fflate';
import { button, chooseMachine, download, expect, pickFiles, shown, test } from './support/app';
import { exportAs, readBack, startWith, stitchFile } from './support/designs';

let boughtDesign;
test.beforeAll(() => {
  boughtDesign = stitchFile('Zoë’s rose.DST', 'text', 'Rose', '--size', '15');
});

async function openDesign(page, files = boughtDesign) {
  await startWith(page, 'Embroidery file', files);
  await expect(button(page, 'Export')).toBeVisible();
}

test('acceptance 1: a guest resizes a DST to 120% and exports it as PES, offline', async ({ page, context }) => {
  await page.goto('/');
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Embroidery file').click();
  await pickFiles(page, button(page, 'Save'), boughtDesign);
  await page.getByLabel('Scale (%)').fill('120');
  await page.keyboard.press('Enter');
  const file = await exportAs(page, 'PES');

  expect(file.name).toBe('Zoes_ros.pes');
  expect(file.bytes.subarray(0, 4).toString()).toBe('#PES');
  const [before, after] = [readBack(boughtDesign), readBack(file)];
  expect(Math.abs(after.widthMm - before.widthMm * 1.2)).toBeLessThan(0.6);
  expect(after.x.length).toBeGreaterThan(before.x.length * 1.1);
  await expect(shown(page, /Sign in/)).toHaveCount(0);
});

test('acceptance 11: deleting the only project shows the empty state', async ({ page }) => {
  await page.goto('/');
  await chooseMachine(page);
  await openDesign(page);
  await button(page, 'Back').click();
  await button(page, /^More for/).click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('<b>Mum</b> 🌹');
  await button(page, 'Save').click();
  await button(page, 'More for <b>Mum</b> 🌹').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete project').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('a file that is no design says so and makes no project', async ({ page }) => {
  await page.goto('/');
  await chooseMachine(page);
  await startWith(page, 'Embroidery file', {
    name: 'rose.pes',
    mimeType: 'text/html',
    buffer: Buffer.from('<p>Not found</p>'),
  });
  await expect(shown(page, 'This file could not be read')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('Bernina’s three files travel together, and open again with their colours', async ({ page }) => {
  await page.goto('/');
  await chooseMachine(page, 'Bernina');
  await openDesign(page, stitchFile('rose.pes', 'text', 'Rose'));
  const files = unzipSync((await exportAs(page)).bytes);
  expect(Object.keys(files).sort()).toEqual(['rose.bmp', 'rose.exp', 'rose.inf']);
  expect((await download(page, button(page, 'Share'))).name).toBe('rose-2.zip');
  expect((await download(page, button(page, 'Share the thread list'))).bytes.toString()).toContain('1. Black');

  await page.reload();
  await expect(shown(page, /^EXP · .* · Exported$/)).toBeVisible();
  await openDesign(
    page,
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
  await button(page, 'Export').click();
  await expect(shown(page, '1. Black')).toBeVisible();
  await page.getByRole('radio', { name: 'ZHS' }).click();
  await button(page, 'Use DST').click();
  await expect(page.getByRole('radio', { name: 'DST' })).toBeChecked();
});
