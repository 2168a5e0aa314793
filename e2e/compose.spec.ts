import { colourBlocks, patternBounds } from '../engine/src/design/pattern';
import { expectBalance, signUp } from './support/account';
import { button, chooseMachine, expect, pickFiles, shown, test } from './support/app';
import {
  continueButton,
  continueToEditor,
  exportAs,
  readBack,
  returnHome,
  SAMPLE_LOGO,
  startWith,
} from './support/designs';
import { barsFile, canvas, drawn, field, findColour, openBars, tapInSheet } from './support/editor';
import { dragFingers } from './support/fingers';

const [BLUE, GREEN] = [
  [10, 85, 163],
  [0, 103, 62],
];
const radio = (page, name) => page.getByRole('radio', { name });

/** Each block of a file: its thread's name, and its box in millimetres. */
function blocksOf(file) {
  const pattern = readBack(file);
  return colourBlocks(pattern).map(({ thread, start, end }) => {
    const { minX, minY, maxX, maxY } = patternBounds(pattern, start, end);
    return { name: thread.name, left: minX / 10, top: minY / 10, right: maxX / 10, bottom: maxY / 10 };
  });
}

async function placeOf(page, rgb) {
  await expect.poll(async () => (await findColour(page, rgb)).count).toBeGreaterThan(200);
  // The view glides to its place.
  let place = await findColour(page, rgb);
  for (let before; before?.y !== place.y || before.count !== place.count;)
    [before, place] = [place, await findColour(page, rgb)];
  return place;
}

async function tapPart(page, { x, y }) {
  await expect(async () => {
    await page.touchscreen.tap(x, y);
    await expect(button(page, 'Leave out')).toBeVisible({ timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

async function pickSpool(page, name) {
  await button(page, /^Thread (?!set)/).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(name);
  await radio(page, new RegExp(name)).first().click();
}

test('a bought design gets a name under it for one credit, and outlasts a restart', async ({ page }) => {
  await openBars(page, 60);
  await button(page, 'Add').click();
  await button(page, /^Text /).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await returnHome(page);
  await signUp(page);
  await button(page, /^Bars/).first().click();
  await button(page, 'Add').click();
  await button(page, /^Text /).click();
  await page.getByLabel('Your text').fill('Ada');
  await button(page, 'Preview stitches').click();
  await expect(continueButton(page)).toHaveText('Continue · 1 credit');
  await continueToEditor(page);
  await expect(radio(page, '2. “Ada”')).toBeChecked();

  await button(page, 'Undo').click();
  await expect(canvas(page)).toHaveAccessibleName(/60 × 30 mm/);
  await button(page, 'Redo').click();
  const file = await exportAs(page);
  const [blue, green, name] = blocksOf(file);
  expect(name.name).toBe('Black');
  expect(name.top - green.bottom).toBeCloseTo(4, 0);
  expect(name.left + name.right).toBeCloseTo(blue.left + blue.right, 0);

  await page.reload();
  await expectBalance(page, 2);
  await button(page, /^Bars/).first().click();
  expect(readBack(await exportAs(page))).toEqual(readBack(file));
});

test('a guest adds a second file, taps and drags each by itself, and one spool is one block', async ({ page }) => {
  await openBars(page, 60);
  await button(page, 'Add').click();
  await pickFiles(page, button(page, /^Embroidery file /), barsFile(20));
  await expect(radio(page, '2. File')).toBeChecked();
  await field(page, 'Y (mm)').fill('32');
  await drawn(page);
  const { x, y } = await placeOf(page, BLUE);
  await page.touchscreen.tap(x + 60, y);
  await expect(radio(page, '1. File')).toBeChecked();
  await (
    await dragFingers(page, [
      { x, y },
      { x, y: y - 40 },
    ])
  ).lift();
  await expect.poll(async () => Number(await field(page, 'Y (mm)').inputValue())).toBeLessThan(-10);
  await radio(page, '2. File').click();
  await expect(field(page, 'Y (mm)')).toHaveValue('32');
  expect(blocksOf(await exportAs(page)).map(({ name }) => name)).toEqual(['Blue', 'Emerald Green']);
});

test('one patch goes round two files, in a thread of its own, and outlasts a restart', async ({ page }) => {
  await openBars(page, 40);
  await button(page, 'Add').click();
  await pickFiles(page, button(page, /^Embroidery file /), barsFile(20));
  await field(page, 'Y (mm)').fill('25');
  await radio(page, /^All$/).click();
  await tapInSheet(radio(page, 'Patch'));
  await pickSpool(page, 'Deep Rose');
  await drawn(page);
  await page.reload();
  await button(page, /^Bars/).first().click();
  await drawn(page);
  const blocks = blocksOf(await exportAs(page));
  const bars = ['Blue', 'Emerald Green'];
  expect(blocks.map(({ name }) => name)).toEqual(['Deep Rose', 'Deep Rose', ...bars, ...bars, 'Deep Rose']);
  expect(blocks[6].top).toBeLessThan(blocks[2].top - 5);
  expect(blocks[6].bottom).toBeGreaterThan(blocks[5].bottom + 5);
});

test('in an opened file a tapped piece is recoloured or left out, and the pen adds a line', async ({ page }) => {
  await openBars(page, 60);
  await tapInSheet(button(page, /^Correct a part/));
  await expect(button(page, 'Done')).toBeVisible();
  const blue = await placeOf(page, BLUE);
  await tapPart(page, blue);
  await pickSpool(page, 'Deep Gold');
  await expect(button(page, 'Thread Deep Gold')).toBeVisible();
  await radio(page, 'Pen').click();
  await (
    await dragFingers(page, [
      { x: blue.x - 50, y: blue.y + 60 },
      { x: blue.x + 50, y: blue.y + 60 },
    ])
  ).lift();
  await expect(button(page, 'Clear all pen marks')).toBeAttached();
  await button(page, 'Done').click();
  const blocks = blocksOf(await exportAs(page));
  expect(blocks.map(({ name }) => name)).toEqual(['Deep Gold', 'Emerald Green']);
  expect(blocks[0].bottom).toBeGreaterThan(-6);

  await button(page, 'Back').click();
  await button(page, 'Undo').click();
  await tapInSheet(button(page, /^Correct a part/));
  await tapPart(page, blue);
  await button(page, 'Leave out').click();
  await expect(button(page, 'Bring it back')).toBeVisible();
  await button(page, 'Done').click();
  expect(blocksOf(await exportAs(page)).map(({ name }) => name)).toEqual(['Emerald Green']);
});

test('a logo’s part gets another stitch and direction, and the design a patch’s edge', async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await chooseMachine(page);
  await startWith(page, 'Image from gallery', SAMPLE_LOGO);
  await page.getByLabel('Longest side').fill('40');
  await page.keyboard.press('Enter');
  await expect(shown(page, /× 40 mm/)).toBeVisible();
  await continueToEditor(page);
  const plain = readBack(await exportAs(page));
  await button(page, 'Back').click();

  await tapInSheet(button(page, /^Correct a part/));
  await tapPart(page, { x: 195, y: 300 });
  await radio(page, 'Outline').click();
  await expect(radio(page, 'Outline')).toBeChecked();
  await radio(page, 'Fill').click();
  await page.getByLabel(/^Direction/).fill('90');
  await button(page, 'Done').click();
  await tapInSheet(radio(page, 'Patch'));
  await expect(canvas(page)).toHaveAccessibleName(/× 52 mm/);
  const patch = readBack(await exportAs(page));
  expect(patch.heightMm).toBeCloseTo(52, 0);
  expect(patch.blockThreads.length).toBeGreaterThanOrEqual(plain.blockThreads.length + 2);
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the banner leaves the hoop in view', async ({ page }) => {
    await openBars(page, 130);
    const { y } = await placeOf(page, GREEN);
    expect((await page.getByRole('alert').boundingBox()).y).toBeGreaterThan(y + 60);
    await button(page, 'Fit to hoop').click();
    await expect(field(page, 'Scale (%)')).toHaveValue('76');
  });
});
