import { readFileSync } from 'node:fs';
import { unzipSync, zipSync } from 'fflate';
import { signUp } from './support/account';
import { button, chooseMachine, download, expect, pickFiles, shown, test } from './support/app';
import { continueButton, exportAs, readBack, startWith, stitchFile } from './support/designs';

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

  expect(file.name).toBe('ZoesRose.pes');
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
  await page.getByLabel('Name', { exact: true }).fill('a'.repeat(63));
  await expect(shown(page, 'A name has at most 60 characters. Remove 3.')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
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
  expect((await download(page, button(page, 'Share'))).name).toBe('rose.zip');
  expect((await download(page, button(page, 'Share the thread list'))).bytes.toString()).toContain('1. Black');

  await page.reload();
  await expect(shown(page, /^PES to EXP · .* · Exported$/)).toBeVisible();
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

test('a download is opened from its ZIP, exported under a typed name, and printed', async ({ page }) => {
  const [dst, pes] = [boughtDesign, stitchFile('rose.pes', 'convert', boughtDesign)].map((path) => readFileSync(path));
  const zip = zipSync({ 'DST/Ёлка.dst': dst, 'PES/4x4/Ёлка.pes': pes, '__MACOSX/PES/._Ёлка.pes': dst });
  await page.goto('/');
  await chooseMachine(page);
  await startWith(page, 'Embroidery file', {
    name: 'order.zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zip),
  });
  const choices = page.getByRole('dialog').getByRole('button', { name: /Ёлка/ });
  await expect(choices).toHaveText([/Ёлка.pes.*4x4/, /Ёлка.dst/]);
  await choices.first().click();
  await button(page, 'Export').click();

  const name = page.getByLabel('File name');
  await expect(name).toHaveValue('Elka');
  await name.fill('../tree');
  await expect(button(page, 'Save to files')).toBeDisabled();
  await name.fill('Tree_4x4');
  await page.getByRole('radio', { name: 'VP3' }).click();
  expect((await download(page, button(page, 'Save to files'))).name).toBe('Tree_4x4.vp3');
  const sheet = await download(page, button(page, 'Sheet to print (PDF)'));
  expect([sheet.name, sheet.bytes.subarray(0, 5).toString()]).toEqual(['Tree_4x4.pdf', '%PDF-']);

  await button(page, 'Back').click();
  await button(page, 'Export').click();
  await expect(page.getByRole('radio', { name: 'VP3' })).toBeChecked();
  await expect(name).toHaveValue('Tree_4x4');
});

test('a file with a blank sector is refused, and one that may be cut short opens with a note', async ({ page }) => {
  const file = (buffer) => ({ name: 'rose.exp', mimeType: 'application/octet-stream', buffer });
  const exp = readFileSync(stitchFile('rose.exp', 'convert', boughtDesign));
  await page.goto('/');
  await chooseMachine(page);
  await startWith(page, 'Embroidery file', file(Buffer.from(exp).fill(0, 512, 1024)));
  await expect(shown(page, /could not be read: it is damaged/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'No projects yet')).toBeVisible();
  const sewing = [0x80, 4, 0, 0, 0, 0, ...Array.from({ length: 60 }, (_, i) => [2, i % 2 ? 30 : -30]).flat()];
  await openDesign(page, file(Buffer.from(sewing)));
  await button(page, 'Export').click();
  await expect(page.getByRole('alert').filter({ hasText: 'may be incomplete' })).toBeVisible();
});

test('an SVG logo that is opened as a file is a new design', async ({ page }) => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><circle cx="4" cy="4" r="3" fill="red"/></svg>';
  await page.goto('/');
  await signUp(page);
  await chooseMachine(page);
  await startWith(page, 'Embroidery file', { name: 'dot.svg', mimeType: 'image/svg+xml', buffer: Buffer.from(svg) });
  await expect(continueButton(page)).toHaveText(/1 credit/);
});
