import { button, download, expect, shown, test } from './support/app';
import { exportAs, readBack } from './support/designs';
import { canvas, drawn, field, findColour, openBars } from './support/editor';
import { dragFingers } from './support/fingers';

const findBlue = (page) => findColour(page, [10, 85, 163]);
const redPixels = async (page) => (await findColour(page, [194, 31, 31])).count;
const pose = (page) =>
  Promise.all(
    ['X (mm)', 'Y (mm)', 'Angle (°)', 'Scale (%)'].map(async (label) => Number(await field(page, label).inputValue())),
  );

test('acceptance 8: a 130 mm design in a 100 mm Brother hoop is red until it is fitted, and PES is preselected', async ({
  page,
}) => {
  await openBars(page, 130, 'JEF');
  await expect(canvas(page)).toHaveAccessibleName('Design, 130 × 30 mm, outside the stitchable area');
  await expect(page.getByRole('alert').filter({ hasText: 'outside the stitchable area' })).toBeVisible();
  await expect.poll(() => redPixels(page)).toBeGreaterThan(500);

  await button(page, 'Fit to hoop').click();
  await expect(field(page, 'Scale (%)')).toHaveValue('76');
  await expect(button(page, 'Fit to hoop')).toBeHidden();
  await expect.poll(() => redPixels(page)).toBe(0);

  await button(page, 'Export').click();
  await expect(page.getByRole('radio', { name: 'PES' })).toBeChecked();
  const { widthMm } = readBack(await download(page, button(page, 'Save to files')));
  expect(widthMm).toBeGreaterThan(98);
  expect(widthMm).toBeLessThanOrEqual(98.8);
});

test('two fingers move, turn and resize at once, and the outline is red before they lift', async ({ page }) => {
  await openBars(page, 60);
  const fingers = await dragFingers(
    page,
    [
      { x: 145, y: 300 },
      { x: 188, y: 243 },
    ],
    [
      { x: 245, y: 300 },
      { x: 302, y: 357 },
    ],
  );
  await expect(page.getByTestId('design-size')).toHaveValue('96.6 × 48.3 mm · 161% · 45°');
  await expect.poll(() => redPixels(page)).toBeGreaterThan(500);
  // React has not heard of the gesture yet.
  expect(await pose(page)).toEqual([0, 0, 0, 100]);

  await fingers.lift();
  await expect(button(page, 'Fit to hoop')).toBeVisible();
  const placed = await pose(page);
  expect(placed.slice(2)).toEqual([45, 161]);
  expect(placed[0]).toBeGreaterThan(2);

  await button(page, 'Undo').click();
  await expect.poll(() => pose(page)).toEqual([0, 0, 0, 100]);
  await button(page, 'Redo').click();
  await expect.poll(() => pose(page)).toEqual(placed);
});

test('the design stays under one finger, and snaps back to the centre', async ({ page }) => {
  await openBars(page, 40);
  await expect.poll(async () => (await findBlue(page)).count).toBeGreaterThan(500);
  const before = await findBlue(page);
  await (
    await dragFingers(page, [
      { x: 200, y: 300 },
      { x: 250, y: 270 },
    ])
  ).lift();
  await expect.poll(async () => Math.abs((await findBlue(page)).x - before.x - 50)).toBeLessThan(1.5);
  expect(Math.abs((await findBlue(page)).y - before.y + 30)).toBeLessThan(1.5);

  await (
    await dragFingers(page, [
      { x: 250, y: 270 },
      { x: 203, y: 298 },
    ])
  ).lift();
  await expect.poll(() => pose(page)).toEqual([0, 0, 0, 100]);
});

test('typed placement is refused past its limits, survives a restart, and is what is exported', async ({ page }) => {
  await openBars(page, 30);
  await field(page, 'Scale (%)').fill('500');
  await field(page, 'X (mm)').focus();
  await expect(shown(page, 'From 50 to 200')).toBeVisible();
  await field(page, 'Scale (%)').fill('200');
  await field(page, 'X (mm)').fill('-12,5');
  await field(page, 'Angle (°)').fill('270');
  await field(page, 'Y (mm)').focus();
  await expect.poll(() => pose(page)).toEqual([-12.5, 0, -90, 200]);
  const exported = readBack(await exportAs(page, 'DST'));
  await expect(shown(page, /12\.5 mm left/)).toBeVisible();
  expect(exported.heightMm).toBeCloseTo(60, 0);

  await page.reload();
  await button(page, /^Bars/).first().click();
  await expect.poll(() => pose(page)).toEqual([-12.5, 0, -90, 200]);
});

test('zooming in and tilting change the view and leave the design where it is', async ({ page }) => {
  await openBars(page, 60);
  await expect.poll(async () => (await findBlue(page)).count).toBeGreaterThan(500);
  const { count } = await findBlue(page);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await findBlue(page)).count).toBeGreaterThan(3.6 * count);
  const { y } = await findBlue(page);
  await (
    await dragFingers(page, [
      { x: 200, y: 300 },
      { x: 200, y: 360 },
    ])
  ).lift();
  await expect.poll(async () => (await findBlue(page)).y).toBeGreaterThan(y + 35);

  await page.getByRole('radio', { name: '3D' }).click();
  await drawn(page);
  await (
    await dragFingers(page, [
      { x: 120, y: 300 },
      { x: 300, y: 300 },
    ])
  ).lift();
  // The near end of the bar is the larger, so its weight lies to the left.
  await expect.poll(async () => (await findBlue(page)).x).toBeLessThan(185);
  await expect(button(page, 'Undo')).toBeDisabled();
});

test('the slider plays the stitching through', async ({ page }) => {
  await openBars(page, 60);
  const slider = page.getByRole('slider', { name: 'Stitching order' });
  const { x, y, width, height } = await slider.boundingBox();
  const at = (share) => ({ x: x + width * share, y: y + height / 2 });
  await (await dragFingers(page, [at(0.97), at(0)])).lift();
  await expect(shown(page, /^0 of 602 stitches/)).toBeVisible();
  await expect.poll(async () => (await findBlue(page)).count).toBe(0);
  await button(page, 'Play the stitching').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play the stitching')).toBeVisible();
  expect((await findBlue(page)).count).toBeGreaterThan(500);
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('a design that does not fit is exported only on a second tap, or once the hoop is changed', async ({ page }) => {
    await openBars(page, 130);
    await button(page, 'Export').click();
    await button(page, 'Export anyway').click();
    await expect(button(page, 'Save to files')).toBeVisible();
    await button(page, 'Back').click();

    await button(page, /^Machine and hoop/).click();
    await page.getByRole('radio', { name: /130 x 180 mm/ }).click();
    await button(page, 'Save').click();
    await expect(canvas(page)).toHaveAccessibleName(/inside the stitchable area/);
    expect(readBack(await exportAs(page)).widthMm).toBe(130);
  });

  test('stand-in colours are marked and can be swapped, and a dropped thread leaves the file', async ({ page }) => {
    await openBars(page, 60, 'DST');
    await expect(shown(page, /This file holds no colours/)).toBeVisible();
    await button(page, /^Swap /)
      .first()
      .click();
    await page.getByRole('textbox', { name: 'Search' }).fill('Deep Gold');
    await page
      .getByRole('radio', { name: /Deep Gold/ })
      .first()
      .click();
    await page.getByRole('checkbox', { name: /Stand-in/ }).click();
    const exported = readBack(await exportAs(page));
    expect(exported.threads.map(({ name }) => name)).toEqual(['Deep Gold']);
    expect(exported.heightMm).toBe(5);
  });
});
