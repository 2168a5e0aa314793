import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { install, restart, server, setClock, settle, signInAs } from '@/test/account-phone';
import { redeemCoupon, signOut } from './account-actions';
import { isPaid, payForDesign } from './pay-for-design';
import { balanceOf } from './standing';
import { currentSession, sessions } from './stores/sessions';
import { inWallet, walletOf, wallets } from './stores/wallets';

jest.mock('@/services/api/client');
jest.mock('@/services/api/browser-sign-in', () => ({}));

const hash = (digit) => String(digit).repeat(64);

beforeEach(() => install().then(() => signInAs('ann')));
afterEach(() => jest.useRealTimers());

test.each(['up', 'down'])('two taps at once cost one credit with the network %s', async (network) => {
  server.network = network;
  expect(await Promise.all([payForDesign(hash(1)), payForDesign(hash(1))])).toEqual([{ paid: true }, { paid: true }]);
  expect(balanceOf(walletOf('ann'))).toBe(2);
});

test('a refusal names its remedy', async () => {
  for (const digit of [1, 2, 3]) await payForDesign(hash(digit));
  expect(await payForDesign(hash(4))).toMatchObject({ message: 'You have no credits left', remedy: 'shop' });
  server.network = 'down';
  expect(await payForDesign(hash(4))).toMatchObject({ message: 'Go online to make a new design', remedy: null });
  expect(await payForDesign(hash(1))).toEqual({ paid: true });
});

test('offline spends outlive a restart, and go before a later online one', async () => {
  server.network = 'down';
  for (const digit of [1, 2, 3]) await payForDesign(hash(digit));
  await restart();
  expect([isPaid(hash(1)), balanceOf(walletOf('ann'))]).toEqual([true, 0]);
  server.network = 'up';
  expect(await payForDesign(hash(4))).toMatchObject({ reason: 'no-credits' });
  expect(server.accountOf('ann').spent).toEqual([1, 2, 3].map(hash));
});

test('a queued spend goes to the account that made it, whoever is signed in', async () => {
  server.network = 'down';
  await payForDesign(hash(1));
  await signOut();
  expect(await payForDesign(hash(1))).toEqual({ paid: true });
  await restart();
  server.network = 'up';
  await signInAs('bob');
  expect(server.accountOf('ann')).toMatchObject({ spent: [hash(1)], isSignedOut: true });
  expect([server.accountOf('bob').spent, isPaid(hash(1)), sessions.use.getState().ending]).toEqual([[], false, []]);
});

test('an expired session keeps its designs, and its queue for the next sign-in', async () => {
  server.network = 'down';
  await payForDesign(hash(1));
  await settle();
  server.network = 'up';
  server.accountOf('ann').isSignedOut = true;
  expect(await payForDesign(hash(2))).toMatchObject({ remedy: 'sign-in' });
  expect([currentSession(), isPaid(hash(1))]).toEqual([null, true]);
  await signInAs('ann');
  expect(server.accountOf('ann').spent).toEqual([hash(1)]);
});

test('a voucher that the server rejects is made up for with a credit', async () => {
  server.network = 'down';
  await payForDesign(hash(1));
  server.accountOf('ann').usedIds.push(walletOf('ann').queue[0].voucher.id);
  server.network = 'up';
  await settle();
  expect([server.accountOf('ann').spent, walletOf('ann').queue]).toEqual([[hash(1)], []]);
});

test("another account's voucher is not accepted", async () => {
  await signInAs('bob');
  server.network = 'down';
  await wallets.commit(inWallet('bob', () => ({ vouchers: walletOf('ann').vouchers })));
  expect(await payForDesign(hash(1))).toMatchObject({ reason: 'offline' });
});

test('a full disk refuses an offline spend and keeps its voucher, but not one the server granted', async () => {
  server.network = 'down';
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  expect(await payForDesign(hash(1))).toMatchObject({ reason: 'disk-full' });
  expect([isPaid(hash(1)), walletOf('ann').vouchers.length]).toEqual([false, 3]);

  await settle();
  server.network = 'up';
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  expect(await payForDesign(hash(1))).toEqual({ paid: true });
});

test('a damaged wallet is rebuilt from the server', async () => {
  await payForDesign(hash(1));
  await settle();
  await AsyncStorage.setItem('wallets', '{"ann":');
  await wallets.load();
  await settle();
  expect([isPaid(hash(1)), balanceOf(walletOf('ann'))]).toEqual([true, 2]);
});

test('a design too old for the ledger shown is still free on a second phone', async () => {
  Object.assign(server.accountOf('ann'), { spent: [hash(1)], summary: { ledger: [], olderLineCount: 1 } });
  await settle();
  expect(isPaid(hash(1))).toBe(true);
});

test("offline after the daily cap, the limit is explained, and tomorrow's vouchers work from midnight", async () => {
  setClock('2030-01-10T23:59:00Z');
  server.accountOf('bob').voucherTerms = { usableFrom: '2030-01-11T00:00:00.000Z' };
  await signInAs('bob');
  server.network = 'down';
  expect((await payForDesign(hash(1))).message).toMatch(/^Daily limit reached.*at midnight.*top-up or a 7-day pass/);
  setClock('2030-01-11T00:00:00Z');
  expect(await payForDesign(hash(1))).toEqual({ paid: true });
});

test("offline, credits lapse and a plan's next month begins on time", async () => {
  setClock('2030-01-10');
  const [passEnd, monthEnd] = ['2030-01-17T00:00:00.000Z', '2030-02-01T00:00:00.000Z'];
  const credits = [
    { count: 5, startsAt: null, expiresAt: passEnd },
    { count: 30, startsAt: monthEnd, expiresAt: '2030-03-01T00:00:00.000Z' },
    { count: 3, startsAt: null, expiresAt: null },
  ];
  server.accountOf('ann').summary = { balance: 8, credits };
  await settle();
  server.network = 'down';
  await payForDesign(hash(1));
  const balanceOn = (time) => balanceOf(walletOf('ann'), Date.parse(time));
  expect(['2030-01-16', passEnd, monthEnd].map(balanceOn)).toEqual([7, 3, 33]);
});

test('a coupon whose reply was lost succeeds on the retry, across a restart, and then no more', async () => {
  server.network = 'deaf';
  await expect(redeemCoupon('AB12-CD34')).rejects.toThrow('could not be reached');
  await restart();
  server.network = 'up';
  expect(await redeemCoupon('ab12 cd34')).toBe(5);
  await expect(redeemCoupon('AB12-CD34')).rejects.toThrow('Code not valid');
});

test("the first release's session and wallet open whole, and its queue is sent", async () => {
  const {
    vouchers: [used, ...vouchers],
    voucherKey,
  } = walletOf('ann');
  const queue = [{ voucher: used, contentHash: hash(1), spentAt: '2027-01-01T00:00:00.000Z', timeZone: 'UTC' }];
  const summary = { balance: 3, plan: null, ledger: [], recoverable: true, testPurchases: true };
  await AsyncStorage.multiSet([
    ['sessions', JSON.stringify({ current: { accountId: 'ann', token: 'ann' }, ending: [] })],
    ['wallets', JSON.stringify({ ann: { summary, vouchers, voucherKey, queue, paidHashes: [hash(1)] } })],
  ]);
  server.network = 'down';
  await restart();
  expect([isPaid(hash(1)), balanceOf(walletOf('ann'))]).toEqual([true, 2]);
  expect(await payForDesign(hash(2))).toEqual({ paid: true });
  server.network = 'up';
  await settle();
  expect(server.accountOf('ann').spent).toEqual([hash(1), hash(2)]);
});

test('whatever the network does, each design kept is charged exactly once', async () => {
  const step = fc.record({ network: fc.constantFrom('up', 'down', 'deaf'), design: fc.nat(7), restarts: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
      await install(20);
      await signInAs('ann');
      const kept = new Set();
      for (const { network, design, restarts } of steps) {
        server.network = network;
        if ((await payForDesign(hash(design))).paid) kept.add(hash(design));
        if (restarts) await restart();
      }
      server.network = 'up';
      await settle();
      const { spent } = server.accountOf('ann');
      expect(spent).toEqual(expect.arrayContaining([...kept]));
      // A spend whose reply was lost with no voucher at hand is free to repeat.
      expect(spent.every(isPaid)).toBe(true);
      expect([walletOf('ann').queue, balanceOf(walletOf('ann'))]).toEqual([[], 20 - new Set(spent).size]);
    }),
    { numRuns: 25 },
  );
});
