import {
  attachAuthenticator,
  buy,
  enterCode,
  expectBalance,
  openSignInPage,
  openTab,
  product,
  saveCode,
  signOut,
  signUp,
} from './support/account';
import { button, expect, shown, test } from './support/app';
import { COUPON_CREDITS, couponCode } from './support/credits-server';

test.beforeEach(({ page }) => page.goto('/'));

async function redeem(page, code) {
  await button(page, 'Redeem coupon').click();
  await page.getByLabel('Coupon code').fill(code);
  await button(page, 'Redeem').click();
}

test('acceptance 3: a new account has 3 credits, and its passkey opens it again', async ({ page }) => {
  const passkeys = [];
  await openTab(page, 'Account');
  const signUpPage = await openSignInPage(page);
  await attachAuthenticator(signUpPage, passkeys);
  await button(signUpPage, 'Create account with a passkey').click();
  await expectBalance(page, 3);
  const accountId = await button(page, /^Copy account ID/).textContent();

  await signOut(page);
  const signInPage = await openSignInPage(page);
  await attachAuthenticator(signInPage, passkeys);
  await button(signInPage, 'Sign in with a passkey').click();
  await expect(button(page, /^Copy account ID/)).toHaveText(accountId);
  await page.reload();
  await expectBalance(page, 3);
});

test('signing in with a code serves the next one, which ends the first only once its ending is typed', async ({
  page,
}) => {
  const first = await signUp(page);
  await signOut(page);
  await enterCode(await openSignInPage(page), first);
  await button(page.getByRole('dialog', { name: 'Save your new sign-in code' }), 'I have saved it').click();
  await button(page.getByRole('dialog'), 'Not now').click();

  await signOut(page);
  await enterCode(await openSignInPage(page), ` ${first.toLowerCase().replaceAll('-', ' ')} `);
  const second = await saveCode(page);

  await signOut(page);
  const signInPage = await openSignInPage(page);
  await enterCode(signInPage, first);
  await expect(signInPage.getByText('Code not valid')).toBeVisible();
  await enterCode(signInPage, second);
  await saveCode(page);
  await expectBalance(page, 3);
});

test('acceptance 7: the top-up needs an active plan', async ({ page }) => {
  await signUp(page);
  await button(page, '3 credits').click();
  await expect(product(page, 'Top-up')).toContainText('Needs an active plan');
  await expect(button(product(page, 'Top-up'), 'Buy')).toBeDisabled();

  await buy(page, '7-day pass');
  await expectBalance(page, 8);
  await expect(button(product(page, 'Top-up'), 'Buy')).toBeDisabled();

  await buy(page, 'Monthly plan');
  await buy(page, 'Top-up');
  await expectBalance(page, 48);
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  await expect(shown(page, /Active\. Renews on \d/)).toBeVisible();
  await button(page, 'Restore purchases').click();
  await expect(shown(page, 'Your purchases are up to date')).toBeVisible();
  await expectBalance(page, 48);
});

test('a cancelled or declined purchase changes nothing', async ({ page }) => {
  await signUp(page);
  await button(page, '3 credits').click();
  await buy(page, 'Yearly plan', 'Cancel');
  await buy(page, 'Yearly plan', 'Decline payment');
  await expect(shown(page, 'The payment was declined')).toBeVisible();
  await buy(page, '7-day pass');
  await expectBalance(page, 8);
});

test('buying waits until a sign-in code is saved', async ({ page }) => {
  await openTab(page, 'Account');
  await button(await openSignInPage(page), 'Create account with a code').click();
  await button(page, 'Later').click();
  await button(page, 'Shop').click();
  await expect(button(product(page, '7-day pass'), 'Buy')).toBeDisabled();
  await button(page, 'Get a code').click();
  await saveCode(page);
  await buy(page, '7-day pass');
  await expectBalance(page, 8);
});

test('acceptance 10: a coupon works once', async ({ page }, { repeatEachIndex, retry }) => {
  const code = couponCode(repeatEachIndex * 3 + retry);
  await signUp(page);
  await openTab(page, 'Account');
  await redeem(page, code.toLowerCase());
  await expectBalance(page, 3 + COUPON_CREDITS);
  await redeem(page, code);
  await expect(shown(page, 'Code not valid')).toBeVisible();
  await expectBalance(page, 3 + COUPON_CREDITS);
});

test('a deleted account cannot be opened again', async ({ page }) => {
  const code = await signUp(page);
  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await button(page.getByRole('dialog'), 'Delete account').click();
  const signInPage = await openSignInPage(page);
  await enterCode(signInPage, code);
  await expect(signInPage.getByText('Code not valid')).toBeVisible();
});

test('signing in without a connection says so', async ({ page, context }) => {
  await openTab(page, 'Account');
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'The server could not be reached')).toBeVisible();
});

test('a guest sees the prices', async ({ page }) => {
  await openTab(page, 'Account');
  await button(page, 'Shop').click();
  await expect(shown(page, 'Free in this test store')).toHaveCount(4);
});

test('a pass, a plan and the plan queued behind it are each shown, and neither plan is sold again', async ({
  page,
}) => {
  await signUp(page);
  await button(page, '3 credits').click();
  for (const name of ['7-day pass', 'Yearly plan', 'Monthly plan']) await buy(page, name);
  await expect(product(page, 'Monthly plan')).toContainText('Starts on');
  for (const name of ['Yearly plan', 'Monthly plan']) await expect(button(product(page, name), 'Buy')).toBeDisabled();
  await button(page, 'Back').click();
  await openTab(page, 'Account');
  for (const status of [/^Active\. Ends on/, /^Active until/, /^Starts on/])
    await expect(shown(page, status)).toBeVisible();
});

test('a plan bought offline waits through a restart for its own account', async ({ page }) => {
  await signUp(page);
  await page.route(/\/test\/purchases$/, (route) => route.abort());
  await button(page, '3 credits').click();
  await buy(page, 'Yearly plan');
  await expect(product(page, 'Yearly plan')).toContainText('It will be added when you are online');
  await page.unrouteAll();
  await page.reload();
  await expectBalance(page, 33);
});

test('an error shows above the dialog that it came from', async ({ page, context }) => {
  await signUp(page);
  await openTab(page, 'Account');
  await button(page, 'Delete account').click();
  await context.setOffline(true);
  await button(page.getByRole('dialog'), 'Delete account').click();
  // A trial click fails where anything lies over its target.
  await shown(page, 'The server could not be reached').click({ trial: true, timeout: 6000 });
});
