import { readFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';

/** Fails any test in which the page throws. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await run(page);
    expect(errors).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/** Screens lower in the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function chooseMachine(page, brand = 'Brother', hoop?) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Machine settings/).click();
  await page.getByRole('radio', { name: brand }).click();
  if (hoop) await page.getByRole('radio', { name: hoop }).click();
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Home' }).click();
}

export async function pickFiles(page, trigger, files) {
  const chooser = page.waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(files);
}

export async function download(page, trigger) {
  const started = page.waitForEvent('download');
  await trigger.click();
  const file = await started;
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}
