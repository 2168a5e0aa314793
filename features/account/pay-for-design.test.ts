import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { callApi } from '@/services/api/client';
import { createStandIn } from '@/test/credits-stand-in';
import { signOut } from './account-actions';
import { isPaid, payForDesign } from './pay-for-design';
import { currentSession, sessions } from './stores/sessions';
import { balanceOf, inWallet, walletOf, wallets } from './stores/wallets';
import { syncAccount } from './sync-account';

jest.mock('@/services/api/client');
jest.mock('@/services/api/browser-sign-in', () => ({}));
jest.mock('@/services/secure-store', () => {
  const { getItem, setItem } = jest.requireMock('@react-native-async-storage/async-storage');
  return { readSecret: getItem, writeSecret: setItem };
});

const hash = (digit) => String(digit).repeat(64);
const settle = () => syncAccount().catch(() => {});
let server;

async function signInAs(accountId) {
  server.accountOf(accountId).isSignedOut = false;
  await sessions.commit(({ ending }) => ({ current: { accountId, token: accountId }, ending }));
  await settle();
}

async function restart() {
  await settle();
  wallets.use.setState({}, true);
  sessions.use.setState({ current: null, ending: [] });
  await Promise.all([sessions.load(), wallets.load()]);
}

async function install(balance?) {
  await settle();
  await AsyncStorage.clear();
  await Promise.all([sessions.load(), wallets.load()]);
  server = createStandIn(balance);
  callApi.mockImplementation(server.callApi);
  await signInAs('ann');
}

beforeEach(() => install());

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

test('a voucher that another phone used first is made up for with a credit', async () => {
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

test('whatever the network does, each design kept is charged exactly once', async () => {
  const step = fc.record({ network: fc.constantFrom('up', 'down', 'deaf'), design: fc.nat(7), restarts: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4 }), async (steps) => {
      await install(20);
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
