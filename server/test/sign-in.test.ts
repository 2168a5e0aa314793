import { describe, expect, test } from 'vitest';
import { normalizeCode } from '../src/contract';
import * as schema from '../src/db/schema';
import { buildApp } from '../src/http/build-app';
import { hashSecret, randomToken } from '../src/secrets';
import { developmentSettings, productionSettings } from '../src/settings';
import { call, ENVIRONMENT, hashOf, request, startTestServer } from './support/harness';

const server = startTestServer();
const APP_REDIRECT = 'photoembroidery://signed-in';
const PRODUCTION = {
  VOUCHER_SECRET_KEY: ENVIRONMENT.VOUCHER_SECRET_KEY,
  DATABASE_URL: 'postgres://unused',
  PUBLIC_URL: 'https://credits.example',
  REDIRECT_URIS: `${APP_REDIRECT}, https://app.example/`,
};

async function start(app = server.app, redirectUri = APP_REDIRECT) {
  const codeVerifier = randomToken();
  const reply = await call(app, 'startSignIn', { redirectUri, codeChallenge: hashSecret(codeVerifier), state: 's1' });
  return { ...reply, codeVerifier, attemptId: reply.pagePath?.split('#')[1] };
}

const onPage = (step, body, app = server.app) => request(app, 'POST', `/sign-in/${step}`, body);
const authorizationOf = ({ redirectUrl }) => new URL(redirectUrl).searchParams.get('code');

async function signIn(code?) {
  const { attemptId, codeVerifier } = await start();
  const page = await onPage(code ? 'existing' : 'new', { attemptId, code });
  return page.redirectUrl ? call(server.app, 'verifySignIn', { code: authorizationOf(page), codeVerifier }) : page;
}

const as = ({ token }, name, body?) => call(server.app, name, body, token);

describe('sign-in', () => {
  test('the authorization works once, in time, and only with its verifier', async () => {
    const { attemptId, codeVerifier } = await start();
    const page = await onPage('new', { attemptId });
    expect(page.redirectUrl).toMatch(/^photoembroidery:\/\/signed-in\?code=.+&state=s1$/);
    const verify = (verifier) =>
      call(server.app, 'verifySignIn', { code: authorizationOf(page), codeVerifier: verifier });
    expect((await onPage('new', { attemptId })).reason).toBe('sign-in-expired');
    expect((await verify(randomToken())).reason).toBe('sign-in-expired');
    expect((await verify(codeVerifier)).account.balance).toBe(3);
    expect((await verify(codeVerifier)).reason).toBe('sign-in-expired');

    const late = await start();
    server.setClock(server.now.getTime() + 16 * 60_000);
    expect((await onPage('new', { attemptId: late.attemptId })).reason).toBe('sign-in-expired');
  });

  test('an old code lasts until the next is confirmed or used, and the welcome is not repeated', async () => {
    const first = await signIn();
    await signIn(first.nextSignInCode);
    const again = await signIn(first.nextSignInCode);
    expect(again).toMatchObject({ accountId: first.accountId, account: { balance: 3, recoverable: true } });
    await as(again, 'confirmSignInCode', { code: again.nextSignInCode });
    expect((await signIn(first.nextSignInCode)).message).toBe('Code not valid');

    const { code } = await as(again, 'serveSignInCode', {});
    expect((await signIn(code)).accountId).toBe(first.accountId);
    expect((await signIn(again.nextSignInCode)).message).toBe('Code not valid');
  });

  test("buying needs a confirmed code, and another account's will not do", async () => {
    const [user, other] = [await signIn(), await signIn()];
    const buy = () => as(user, 'testPurchase', { productId: 'pass7', purchaseId: user.accountId });
    expect((await as(user, 'confirmSignInCode', { code: other.nextSignInCode })).reason).toBe('invalid-code');
    expect((await buy()).reason).toBe('needs-saved-sign-in');
    await as(user, 'confirmSignInCode', { code: user.nextSignInCode });
    expect((await buy()).account.balance).toBe(8);
  });

  test('a malformed or unknown passkey is refused', async () => {
    const { attemptId } = await start();
    for (const step of ['new', 'existing']) {
      expect((await onPage(step, { attemptId, passkey: { id: 'AAAA' } })).reason).toBe('invalid-passkey');
    }
  });

  test('a session ends at sign-out or when left idle, and a refresh prolongs it', async () => {
    const [leaving, idle, busy] = [await signIn(), await signIn(), await signIn()];
    await as(leaving, 'signOut', {});
    expect((await as(leaving, 'getAccount')).status).toBe(401);
    server.setClock('2030-06-01');
    await as(busy, 'refreshVouchers', {});
    server.setClock('2030-09-01');
    expect([(await as(idle, 'getAccount')).status, (await as(busy, 'getAccount')).status]).toEqual([401, 200]);
  });

  test('secrets are stored only as hashes, and deleting an account leaves nothing of it', async () => {
    const everything = async () =>
      JSON.stringify(await Promise.all(Object.values(schema).map((table) => server.db.select().from(table))));
    const user = await signIn();
    await as(user, 'refreshVouchers', {});
    await as(user, 'spend', { contentHash: hashOf('a') });
    const stored = await everything();
    expect(stored).toContain(user.accountId);
    for (const secret of [user.token, user.nextSignInCode, normalizeCode(user.nextSignInCode)]) {
      expect(stored).not.toContain(secret);
    }
    await as(user, 'deleteAccount');
    expect(await everything()).not.toContain(user.accountId);
  });
});

describe('safe defaults', () => {
  test.each(Object.keys(PRODUCTION))('production does not start without %s', (name) => {
    expect(() => productionSettings({ ...PRODUCTION, [name]: '' })).toThrow(name);
  });

  test('production has no test purchases, and only its listed redirects and origins', async () => {
    const app = await buildApp(server.db, productionSettings(PRODUCTION));
    const { token, accountId } = await server.newUser();
    expect((await call(app, 'testPurchase', { productId: 'pass7', purchaseId: accountId }, token)).status).toBe(404);
    expect((await call(app, 'getAccount', undefined, token)).testPurchases).toBe(false);
    expect((await start(app)).status).toBe(200);
    expect((await start(app, 'http://localhost:8081/')).reason).toBe('redirect-not-allowed');
    const allowed = async (origin) =>
      (await app.inject({ url: '/health', headers: { origin } })).headers['access-control-allow-origin'];
    expect([await allowed('https://app.example'), await allowed('null')]).toEqual(['https://app.example', undefined]);
  });

  test.each([
    ['exp://192.168.1.20:8081/--/signed-in', true],
    ['http://localhost:8081/', true],
    ['http://localhost.example/', false],
    ['http://localhost@elsewhere.example/', false],
    ['javascript://localhost/%0aalert(1)', false],
    ['otherapp://signed-in', false],
  ])('development allows %s: %s', (uri, isAllowed) => {
    expect(developmentSettings(ENVIRONMENT).allowsRedirect(uri)).toBe(isAllowed);
  });

  test('sign-ups, sign-ins and coupon tries are limited', async () => {
    const app = await buildApp(server.db, productionSettings(PRODUCTION), () => server.now);
    const { token } = await server.newUser();
    const attemptId = async () => (await start()).attemptId;
    for (const attempt of [
      async () => onPage('new', { attemptId: await attemptId() }, app),
      async () => onPage('existing', { attemptId: await attemptId(), code: 'wrong' }, app),
      () => call(app, 'redeemCoupon', { code: 'wrong' }, token),
    ]) {
      for (let tried = 0; tried < 10; tried++) expect((await attempt()).status).not.toBe(429);
      expect(await attempt()).toMatchObject({ status: 429, reason: 'too-many-tries' });
    }
  });

  test('bodies are checked and capped, and a call without a session is refused', async () => {
    const user = await server.newUser();
    const contentHash = hashOf('a');
    for (const body of [{}, { contentHash: 'abc' }, { contentHash, name: 'Ann' }]) {
      expect(await user.call('spend', body)).toMatchObject({ status: 400, reason: 'bad-request' });
    }
    expect((await user.call('spend', { contentHash: 'a'.repeat(20_000) })).status).toBe(413);
    expect((await call(server.app, 'spend', { contentHash })).status).toBe(401);
    expect(await user.balance()).toBe(3);
  });
});
