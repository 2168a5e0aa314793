import { button, expect, shown } from './app';

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Taps "Sign in" and returns the server's page. */
export async function openSignInPage(page) {
  const opened = page.waitForEvent('popup');
  await button(page, 'Sign in').click();
  return opened;
}

/** Confirms the code on show, and returns it. */
export async function saveCode(page) {
  const dialog = page.getByRole('dialog', { name: /^Save your (new )?sign-in code$/ });
  const code = await dialog.getByText(/^(\w{4}-){5}\w{4}$/).textContent();
  const isReplacement = await dialog.getByText('This code is new').isVisible();
  await button(dialog, 'I have saved it').click();
  if (isReplacement) {
    await dialog.getByLabel('Last 4 characters').fill(code.slice(-4));
    await button(dialog, 'Replace the old code').click();
  }
  await expect(dialog).toBeHidden();
  return code;
}

/** From any screen with a "Sign in" button. Returns the account's sign-in code. */
export async function createAccount(page) {
  await button(await openSignInPage(page), 'Create account with a code').click();
  return saveCode(page);
}

/** From a tab to Home, with 3 credits and as many vouchers. Returns the account's sign-in code. */
export async function signUp(page) {
  await openTab(page, 'Account');
  const code = await createAccount(page);
  await expect(shown(page, '3 can be used offline')).toBeVisible();
  await openTab(page, 'Home');
  return code;
}

export async function enterCode(signInPage, code) {
  await signInPage.getByLabel('Sign-in code').fill(code);
  await button(signInPage, 'Sign in with the code').click();
}

export async function signOut(page) {
  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

/** Gives a page Chromium's virtual authenticator, holding these passkeys. Each new one is added to the list. */
export async function attachAuthenticator(page, passkeys) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  for (const credential of passkeys) await devTools.send('WebAuthn.addCredential', { authenticatorId, credential });
  devTools.on('WebAuthn.credentialAdded', ({ credential }) => passkeys.push(credential));
}

export async function expectBalance(page, credits) {
  // A button on Home, and a heading on Account and in the Shop.
  const name = new RegExp(`^${credits} credits?$`);
  await expect(button(page, name).or(page.getByRole('heading', { name }))).toBeVisible();
}

export const product = (page, name) => page.getByRole('group', { name });

/** From the Shop. */
export async function buy(page, name, answer = 'Confirm purchase') {
  await button(product(page, name), 'Buy').click();
  await button(page, answer).click();
}
