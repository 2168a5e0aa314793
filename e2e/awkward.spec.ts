import { awkwardPictures } from '../test/awkward-pictures';
import { expectBalance, signUp } from './support/account';
import { button, chooseMachine, expect, shown, test } from './support/app';
import { continueButton, SAMPLE_PHOTO, startWith } from './support/designs';

const MIME_TYPES = { jpg: 'image/jpeg', png: 'image/png', webp: 'image/webp', heic: 'image/heic' };
const ROUGH_NOTE = /only be removed roughly/;

let pictures;

test.beforeAll(async () => {
  pictures = await awkwardPictures();
});

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await signUp(page);
  await chooseMachine(page);
});

/** The browser takes the type from the name, as it does for a real file. */
const fileNamed = (name) => ({ name, mimeType: MIME_TYPES[name.split('.').pop()], buffer: pictures[name] });
const open = (page, name) => startWith(page, 'Image from gallery', fileNamed(name));

async function stitchedAspect(page) {
  await expect(continueButton(page)).toBeEnabled();
  const subtitle = await shown(page, /^[\d.]+ × [\d.]+ mm · /).textContent();
  const [widthMm, heightMm] = subtitle.match(/[\d.]+/g).map(Number);
  return widthMm / heightMm;
}

async function backToHome(page) {
  await button(page, 'Back').click();
  await expect(button(page, 'New design')).toBeVisible();
}

test('turned, misnamed, large and screenshot pictures all give the same upright design', async ({ page }) => {
  for (const name of ['exif-turned.jpg', 'really-png.jpg', 'lossy.webp', 'twelve-megapixels.jpg', 'screenshot.jpg']) {
    await open(page, name);
    expect(await stitchedAspect(page), name).toBeCloseTo(0.88, 1);
    await expect(page.getByRole('checkbox', { name: /^White/ }), name).toBeAttached();
    await backToHome(page);
  }
});

test('a tiny icon and a long strip are stitched, each with its note', async ({ page }) => {
  await open(page, 'icon.png');
  await expect(shown(page, /picture is very small/)).toBeVisible();
  await backToHome(page);
  await open(page, 'strip.png');
  await expect(shown(page, /too small to stitch/)).toBeVisible();
  expect(await stitchedAspect(page)).toBeGreaterThan(40);
});

test('an empty picture has nothing to stitch and costs nothing', async ({ page }) => {
  for (const name of ['all-clear.png', 'one-colour.png']) {
    await open(page, name);
    await expect(shown(page, /^Nothing to stitch/)).toBeVisible();
    await expect(button(page, 'Continue')).toBeDisabled();
    if (name === 'one-colour.png') {
      await page.getByRole('switch', { name: 'Remove background' }).click();
      expect(await stitchedAspect(page)).toBeCloseTo(4 / 3, 1);
    }
    await backToHome(page);
  }
  await expectBalance(page, 3);
  // Only the picture that got stitches is kept as a draft.
  await expect(button(page, /^More for/)).toHaveCount(1);
});

test('a file that cannot be used is refused with its reason, and makes no project', async ({ page }) => {
  const reasons = { 'oversized.png': /limit is 120/, 'phone.heic': /HEIC pictures/, 'letter.jpg': /not a picture/ };
  for (const [name, reason] of Object.entries(reasons)) {
    await open(page, name);
    await expect(shown(page, reason)).toBeVisible();
    await backToHome(page);
  }
  await expect(shown(page, 'No projects yet')).toBeVisible();
});

test('a photo is cut out by the model, in a worker from our own origin', async ({ page, baseURL }) => {
  const worker = page.waitForEvent('worker', (each) => each.url().includes('cutout-model'));
  await startWith(page, 'Image from gallery', SAMPLE_PHOTO);
  expect((await worker).url()).toBe(`${baseURL}/cutout-model/worker.js`);
  expect(await stitchedAspect(page)).toBeLessThan(1.42);
  await expect(page.getByText(ROUGH_NOTE)).toHaveCount(0);
});

test('when the model cannot load, a rougher cut-out lets the user finish, or try again', async ({ page, context }) => {
  await context.route('**/cutout-model/worker.js', (route) => route.abort());
  await startWith(page, 'Image from gallery', SAMPLE_PHOTO);
  await expect(shown(page, ROUGH_NOTE)).toBeVisible();
  await expect(continueButton(page)).toBeEnabled();
  await context.unrouteAll();
  await button(page, 'Try again').dispatchEvent('click');
  await expect(page.getByText(ROUGH_NOTE)).toHaveCount(0);
  await expect(continueButton(page)).toBeEnabled();
});
