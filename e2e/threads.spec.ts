import { PatternBuilder } from '../engine/src/design/pattern-builder';
import { encodePattern } from '../engine/src/formats/encode';
import { finish } from '../engine/src/lib/tasks/task';
import { openTab, signUp } from './support/account';
import { button, chooseMachine, expect, pickFiles, shown, test } from './support/app';
import {
  continueButton,
  continueToEditor,
  exportAs,
  prepareText,
  readBack,
  SAMPLE_LOGO,
  startWith,
} from './support/designs';

const fileOf = (name, content) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
const DRAWER =
  'GIMP Palette\nName: Acme\n0 0 0 Ink 10\n255 255 255 Snow 20\n200 20 30 Ruby 30\n20 50 170 Sapphire 40\n';

/** Three bars of satin, in blue, red and charcoal. */
function boughtDesign() {
  const builder = new PatternBuilder();
  const threads = ['#0000ff', '#ff0000', '#303030'].map((rgb) => ({ rgb, name: '', code: '', brand: '' }));
  for (const bar of threads.keys()) {
    builder.startBlock(bar);
    for (let hole = 0; hole < 200; hole++) builder.hole(100 * bar + 60 * (hole % 2), 2 * hole);
  }
  const { files } = finish(encodePattern(builder.build(threads), { format: 'VP3', name: 'bought' }));
  return fileOf('bought.vp3', files[0].bytes);
}

const radio = (page, name) => page.getByRole('radio', { name });
const row = (page, name) => page.getByRole('checkbox', { name });

async function readDrawer(page) {
  await openTab(page, 'Settings');
  await button(page, /^My spools/).click();
  await pickFiles(page, button(page, /^Read a palette file/), fileOf('drawer.gpl', DRAWER));
  await button(page, 'Add them all').click();
}

async function chooseSet(page, name) {
  await button(page, /^Thread set/).click();
  await radio(page.getByRole('dialog'), name).click();
}

async function sewFromDrawer(page) {
  await readDrawer(page);
  await button(page, 'Back').click();
  await button(page, /^Machine settings/).click();
  await chooseSet(page, /^My spools/);
  await button(page, 'Save').click();
  await openTab(page, 'Home');
}

test.beforeEach(({ page }) => page.goto('/'));

test('spools are read from a palette, ticked and typed, and outlast a reload', async ({ page }) => {
  await readDrawer(page);
  await pickFiles(page, button(page, /^Read a palette file/), fileOf('bad.gpl', `${DRAWER}Moss 50\n`));
  await expect(shown(page, /^Line 7 of the palette/)).toBeVisible();
  await button(page, 'Close').click();

  await button(page, /^Tick spools/).click();
  await radio(page, 'Sulky').click();
  await page.getByLabel('Search').fill('cornsilk');
  await row(page, /Sulky 502/).click();
  await expect(row(page, /Sulky 502/)).toBeChecked();
  await button(page, 'Close').click();

  await button(page, /^Add a spool/).click();
  await page.getByLabel('Number').fill('77');
  await page.getByLabel('Colour code').fill('green');
  await button(page, 'Add').click();
  await expect(shown(page, /^Six digits/)).toBeVisible();
  await page.getByLabel('Colour code').fill('228B22');
  await button(page, 'Add').click();
  await button(page, 'Remove Snow').click();

  await page.reload();
  await openTab(page, 'Settings');
  await button(page, 'My spools 5 spools').click();
  await expect(button(page, 'Remove Green')).toBeVisible();
});

test("a bought design is matched to the user's spools, and two threads swapped to one are one block", async ({
  page,
}) => {
  await sewFromDrawer(page);
  await startWith(page, 'Embroidery file', boughtDesign());
  await expect(row(page, /^Deep blue/)).toBeAttached();
  await page.getByRole('switch', { name: /^Match to my threads/ }).click();
  await expect(page.getByRole('checkbox')).toHaveText([/Acme 40/, /Acme 30/, /Acme 10/]);

  await button(page, 'Swap Ruby').click();
  await expect(radio(page, 'My spools')).toBeChecked();
  await page.getByLabel('Search').fill('40');
  await radio(page, /^Sapphire/).click();
  await expect(shown(page, /^2 spools, 1 colour change\./)).toBeVisible();
  const { threads, blockThreads } = readBack(await exportAs(page, 'VP3'));
  expect(blockThreads.map((index) => threads[index].name)).toEqual(['Sapphire', 'Ink']);
});

test('a logo that the drawer does not suit gets three previews, and one tap chooses', async ({ page }) => {
  await signUp(page);
  await sewFromDrawer(page);
  await startWith(page, 'Image from gallery', SAMPLE_LOGO);
  const previews = page.getByRole('radiogroup', { name: 'Threads to sew with' });
  await expect(previews.getByRole('radio')).toHaveText(['Your threads', /^Plus \d spools$/, 'True colours']);
  await radio(previews, 'True colours').click();
  await expect(shown(page, /^Robison-Anton \d+$/).first()).toBeAttached();
  await expect(radio(previews, 'True colours')).toBeChecked();
  await expect(continueButton(page)).toHaveText('Continue · 1 credit');
});

test('black letters on black cloth raise a warning, and a swap ends it', async ({ page }) => {
  await signUp(page);
  await chooseMachine(page);
  await prepareText(page, 'Polo');
  await expect(continueButton(page)).toBeEnabled();
  await radio(page.getByRole('radiogroup', { name: 'Cloth colour' }), 'Black').click();
  await expect(shown(page, 'Black will hardly show on this cloth.')).toBeAttached();
  await expect(button(page, 'Let the cloth show')).toHaveCount(0);
  await button(page, 'Swap it').click();
  await page.getByLabel('Search').fill('white');
  await radio(page, /^White Brother 001/).click();
  await continueToEditor(page);
  await expect(shown(page, /will hardly show/)).toHaveCount(0);
  expect(readBack(await exportAs(page)).threads.map(({ name }) => name)).toEqual(['White']);
});

test('the cloth stands for a colour, whose row keeps its place', async ({ page }) => {
  await chooseMachine(page);
  await startWith(page, 'Embroidery file', boughtDesign());
  await radio(page.getByRole('radiogroup', { name: 'Cloth colour' }), 'Black').click();
  await button(page, 'Let the cloth show').click();
  await expect(page.getByRole('checkbox')).toHaveText([/^Deep blue/, /^Red/, /^Charcoal.*left to the cloth/]);
  expect(readBack(await exportAs(page)).blockThreads).toHaveLength(2);
});
