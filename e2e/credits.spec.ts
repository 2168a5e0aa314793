import { buy, createAccount, expectBalance, openTab, signOut, signUp } from './support/account';
import { button, chooseMachine, download, expect, shown, test } from './support/app';
import {
  continueButton,
  continueToEditor,
  exportAs,
  prepareText,
  readBack,
  returnHome,
  SAMPLE_PHOTO,
  startWith,
} from './support/designs';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await chooseMachine(page);
});

async function makeText(page, text) {
  await prepareText(page, text);
  await continueToEditor(page);
  await returnHome(page);
}

/** Waits until the server has every spend, then checks its ledger. */
async function expectLedger(page, { spends, balance }) {
  await openTab(page, 'Account');
  await expect(shown(page, 'waiting to sync')).toHaveCount(0);
  await expect(shown(page, /^Design made$/)).toHaveCount(spends);
  await expectBalance(page, balance);
}

test('acceptance 2: a guest who picks a picture is asked to sign in, and then goes on', async ({ page }) => {
  await startWith(page, 'Image from gallery');
  await expect(page.getByRole('heading', { name: 'Sign in to make new designs' })).toBeVisible();
  const chooser = page.waitForEvent('filechooser');
  await createAccount(page);
  await (await chooser).setFiles(SAMPLE_PHOTO);
  await expect(page.getByRole('heading', { name: 'Prepare' })).toBeVisible();
});

test('acceptance 4 and acceptance 5: a photo costs one credit, whatever is done with it', async ({ page }) => {
  test.slow();
  await signUp(page);
  await startWith(page, 'Image from gallery', SAMPLE_PHOTO);
  await expect(continueButton(page)).toHaveText('Continue · 1 credit', { timeout: 180_000 });
  await continueToEditor(page);
  await page.getByRole('checkbox').last().click();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(1);
  await page.getByRole('radio', { name: 'Denim' }).click();
  await expect(page.getByRole('radio', { name: 'Denim' })).toBeChecked();
  const jef = await exportAs(page, 'JEF');
  await page.getByRole('radio', { name: 'VP3' }).click();
  const vp3 = await download(page, button(page, 'Save to files'));
  expect([jef.name, vp3.name]).toEqual([expect.stringMatching(/\.jef$/i), expect.stringMatching(/\.vp3$/i)]);
  expect(readBack(vp3).widthMm).toBeCloseTo(readBack(jef).widthMm, 0);
  await returnHome(page);
  await expectBalance(page, 2);

  await startWith(page, 'Image from gallery', SAMPLE_PHOTO);
  await expect(continueButton(page)).toHaveText('Continue · free', { timeout: 180_000 });
  await continueToEditor(page);
  await returnHome(page);
  await expectLedger(page, { spends: 1, balance: 2 });
});

test.describe('at midday', () => {
  // The daily cap would lift if the run crossed midnight. The sign of an Etc zone is reversed.
  const hoursFromNoon = new Date().getUTCHours() - 12;
  test.use({ timezoneId: `Etc/GMT${hoursFromNoon < 0 ? '' : '+'}${hoursFromNoon}` });

  test('acceptance 6: with only a plan, the seventh design of a day is refused', async ({ page }) => {
    test.slow();
    await signUp(page);
    for (const letter of 'ABC') await makeText(page, letter);
    await prepareText(page, 'D');
    await continueButton(page).click();
    await expect(shown(page, 'You have no credits left')).toBeVisible();
    await button(page, 'Open the Shop').click();
    await buy(page, 'Monthly plan');
    await expectBalance(page, 30);
    await button(page, 'Back').click();
    await continueToEditor(page);
    await returnHome(page);

    for (const letter of 'EFGHI') await makeText(page, letter);
    await prepareText(page, 'J');
    await continueButton(page).click();
    await expect(shown(page, /Daily limit reached.*midnight/)).toBeVisible();
    await page.reload();
    await expectLedger(page, { spends: 9, balance: 24 });
  });
});

test('acceptance 9: offline, two vouchers make two designs, which reach the ledger later', async ({
  page,
  context,
}) => {
  await signUp(page);
  await makeText(page, 'A');
  await openTab(page, 'Account');
  await expect(shown(page, '2 can be used offline')).toBeVisible();
  await openTab(page, 'Home');

  // A phone has its fonts in the bundle, while a browser would fetch them.
  await page.route('/assets/**', (route) =>
    route.fulfill({ path: `dist${decodeURIComponent(new URL(route.request().url()).pathname)}` }),
  );
  await context.setOffline(true);
  for (const letter of 'BC') await makeText(page, letter);
  await prepareText(page, 'D');
  await continueButton(page).click();
  await expect(shown(page, 'Go online to make a new design')).toBeVisible();
  await returnHome(page);
  await openTab(page, 'Account');
  await expect(shown(page, 'waiting to sync')).toHaveCount(2);

  await context.setOffline(false);
  await expectLedger(page, { spends: 3, balance: 0 });
});

test('a spend whose replies are lost is charged once, across a restart', async ({ page }) => {
  await signUp(page);
  await page.route(/\/spend(\/sync)?$/, (route) => route.fetch().then(() => route.abort()));
  await makeText(page, 'A');
  await openTab(page, 'Account');
  await expect(shown(page, 'waiting to sync')).toHaveCount(1);
  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await expectLedger(page, { spends: 1, balance: 2 });
});

test('a server that never answers gives way to a voucher', async ({ page }) => {
  await signUp(page);
  await page.route(/\/spend$/, () => {});
  await makeText(page, 'A');
  await expectLedger(page, { spends: 1, balance: 2 });
});

test('a double tap on Continue costs one credit, and signing out keeps the design', async ({ page }) => {
  await signUp(page);
  await prepareText(page, 'Twice');
  await continueButton(page).dblclick();
  await expect(button(page, 'Export')).toBeVisible();
  await page.reload();
  await expectLedger(page, { spends: 1, balance: 2 });

  await signOut(page);
  await openTab(page, 'Home');
  await button(page, /^Twice/).click();
  expect(readBack(await exportAs(page)).widthMm).toBeGreaterThan(10);
});
