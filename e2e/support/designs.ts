import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { patternBounds } from '../../engine/src/design/pattern';
import { decodeFile } from '../../engine/src/formats/decode';
import { finish } from '../../engine/src/lib/tasks/task';
import { button, download, expect, pickFiles } from './app';

export const SAMPLE_LOGO = 'samples/logo-monkey.png';
export const SAMPLE_PHOTO = 'samples/photo-cat-closeup.jpg';

/** Runs the `stitch` command and gives the path of the file that it wrote. */
export function stitchFile(fileName, ...words) {
  const path = join(mkdtempSync(join(tmpdir(), 'stitch-')), fileName);
  execFileSync('npm', ['run', '-s', 'stitch', '--', ...words, '-o', path]);
  return path;
}

export function readBack(file) {
  const { name, bytes } = typeof file === 'string' ? { name: file, bytes: readFileSync(file) } : file;
  const { pattern } = finish(decodeFile(new Uint8Array(bytes), { fileName: name }));
  const { minX, minY, maxX, maxY } = patternBounds(pattern);
  return { ...pattern, widthMm: (maxX - minX) / 10, heightMm: (maxY - minY) / 10 };
}

/** From Home. */
export async function startWith(page, choice, files) {
  await button(page, 'New design').click();
  const card = button(page, new RegExp(`^${choice} `));
  await (files ? pickFiles(page, card, files) : card.click());
}

/** From Home to Prepare. */
export async function prepareText(page, text) {
  await startWith(page, 'Text');
  await page.getByLabel('Your text').fill(text);
  await button(page, 'Preview stitches').click();
}

/** Enabled only once the stitches are ready. */
export const continueButton = (page) => button(page, /^Continue · /);

export async function continueToEditor(page) {
  await continueButton(page).click();
  await expect(button(page, 'Export')).toBeVisible();
}

/** From the editor. */
export async function exportAs(page, format?) {
  await button(page, 'Export').click();
  if (format) await page.getByRole('radio', { name: format }).click();
  return download(page, button(page, 'Save to files'));
}

/** Goes back screen by screen, without the reload that being offline rules out. */
export async function returnHome(page) {
  const homeTab = page.getByRole('tab', { name: 'Home' });
  await expect(async () => {
    if (!(await homeTab.isVisible())) await button(page, 'Back').click({ timeout: 5000 });
    await expect(homeTab).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000, intervals: [0] });
  await homeTab.click();
}
