import { readFileSync } from 'node:fs';
import { buy, openTab, signOut, signUp } from './support/account';
import { button, chooseMachine, expect, pickFiles, shown, test } from './support/app';
import { continueToEditor, exportAs, returnHome, SAMPLE_LOGO, startWith } from './support/designs';

const FONT = 'node_modules/@expo-google-fonts/zilla-slab/300Light_Italic/ZillaSlab_300Light_Italic.ttf';
const PRIVATE_WORDS = /Quillon|Marzipan|Heirloom|ZillaSlab_?300/i;

/** Every value that may be sent, by its field's name. None has room for content. */
const ALLOWED_VALUES = {
  contentHash: /^[0-9a-f]{64}$/,
  signature: /^[0-9a-f]{128}$/,
  id: /^[0-9a-f-]{36}$/,
  attemptId: /^[0-9a-f-]{36}$/,
  purchaseId: /^[0-9a-f-]{36}$/,
  productId: /^pass7$/,
  timeZone: /^Europe\/Lisbon$/,
  spentAt: /^[\d:.TZ-]{24}$/,
  expiresAt: /^([\d:.TZ-]{24}|null)$/,
  usableFrom: /^([\d:.TZ-]{24}|null)$/,
  redirectUri: /^http:\/\/localhost:\d+\/$/,
  state: /^\w{10}$/,
  code: /^[\w-]{29,43}$/,
  codeChallenge: /^[\w-]{43}$/,
  codeVerifier: /^\w{128}$/,
};

function expectAllowed(name, value) {
  if (value !== null && typeof value === 'object') {
    for (const [innerName, inner] of Object.entries(value)) expectAllowed(innerName, inner);
  } else {
    expect(String(value), name).toMatch(ALLOWED_VALUES[name] ?? /a field that is not expected/);
  }
}

test.use({ timezoneId: 'Europe/Lisbon' });

test('no request of a whole journey holds a picture, font, text or project name', async ({ page, context }) => {
  test.slow();
  const requests = [];
  const sockets = [];
  context.on('request', (request) => /^http/.test(request.url()) && requests.push(request));
  page.on('websocket', (socket) => sockets.push(socket.url()));

  await page.goto('/');
  await chooseMachine(page);
  await signUp(page);
  await button(page, '3 credits').click();
  await buy(page, '7-day pass');
  await returnHome(page);

  await startWith(page, 'Image from gallery', {
    name: 'Marzipan.png',
    mimeType: 'image/png',
    buffer: readFileSync(SAMPLE_LOGO),
  });
  await continueToEditor(page);
  await exportAs(page);
  await returnHome(page);

  await startWith(page, 'Text');
  await page.getByLabel('Your text').fill('Quillon');
  await button(page, /^Font: /).click();
  await pickFiles(page, button(page, 'Add font'), FONT);
  await expect(button(page, /^Font: Zilla Slab.*Light Italic/)).toBeVisible();
  await expect(button(page, 'Add font')).toBeHidden();
  await button(page, 'Preview stitches').click();
  await page.route(/\/spend$/, (route) => route.abort());
  await continueToEditor(page);
  await returnHome(page);

  await button(page, /^More .*Quillon/).click();
  await button(page, 'Rename').click();
  await page.getByLabel('Name', { exact: true }).fill('Heirloom');
  await button(page, 'Save').click();
  await openTab(page, 'Account');
  await expect(shown(page, /^Design made$/)).toHaveCount(2);
  await signOut(page);

  expect(sockets).toEqual([]);
  const paths = requests.map((request) => new URL(request.url()).pathname);
  expect(paths).toEqual(expect.arrayContaining(['/sign-in/new', '/auth/verify', '/spend', '/spend/sync']));
  for (const request of requests) {
    const url = new URL(request.url());
    expect(url.hostname).toBe('localhost');
    expect(JSON.stringify([url.href, request.headers(), request.postData()])).not.toMatch(PRIVATE_WORDS);
    expectAllowed('query', Object.fromEntries(url.searchParams));
    expectAllowed('body', JSON.parse(request.postData() ?? '{}'));
  }
});
