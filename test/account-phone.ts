// One phone with the app's account code on it, against the stand-in. The test file mocks `callApi`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessions } from '@/features/account/stores/sessions';
import { wallets } from '@/features/account/stores/wallets';
import { syncAccount } from '@/features/account/sync-account';
import { callApi } from '@/services/api/client';
import { createStandIn } from './credits-stand-in';

export let server;

export const settle = () => syncAccount().catch(() => {});

export async function signInAs(accountId) {
  server.accountOf(accountId).isSignedOut = false;
  await sessions.commit(({ ending }) => ({ current: { accountId, token: accountId }, ending }));
  await settle();
}

export async function restart() {
  await settle();
  wallets.use.setState({}, true);
  sessions.use.setState({ current: null, ending: [] });
  await Promise.all([sessions.load(), wallets.load()]);
}

export async function install(balance?) {
  await settle();
  await AsyncStorage.clear();
  await Promise.all([sessions.load(), wallets.load()]);
  server = createStandIn(balance);
  callApi.mockImplementation(server.callApi);
}

/** Moves the date and leaves timers alone. */
export function setClock(time) {
  jest.useFakeTimers({ now: new Date(time), advanceTimers: true });
}
