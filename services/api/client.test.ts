import axios from 'axios';
import { TurboModuleRegistry } from 'react-native';
import { callApi } from './client';
import { Unreachable } from './errors';

jest.mock('axios', () => ({ request: jest.fn() }));
jest.mock('expo-auth-session', () => ({}));

beforeAll(() => {
  const scriptURL = 'http://192.168.1.20:8081/index.bundle?platform=ios';
  jest.spyOn(TurboModuleRegistry.getEnforcing('SourceCode'), 'getConstants').mockReturnValue({ scriptURL });
});

test("a debug build, which has no manifest, calls Metro's host with the token, and waits 10 s", async () => {
  axios.request.mockResolvedValue({ status: 200, data: { code: 'A' } });
  expect(await callApi('serveSignInCode', {}, 'secret')).toEqual({ code: 'A' });
  expect(axios.request.mock.lastCall[0]).toMatchObject({
    baseURL: 'http://192.168.1.20:8787',
    headers: { Authorization: 'Bearer secret' },
    timeout: 10_000,
  });
});

test('a refusal keeps its reason', async () => {
  axios.request.mockResolvedValue({ status: 422, data: { reason: 'invalid-code', message: '' } });
  await expect(callApi('redeemCoupon', { code: 'A' })).rejects.toThrow('Code not valid');
});

test.each([
  [200, '<html>Hotel Wi-Fi</html>'],
  [401, 'Proxy sign-in needed'],
  [500, { message: 'The server failed. Try again' }],
])('a reply of %d outside the contract counts as no reply', async (status, data) => {
  axios.request.mockResolvedValue({ status, data });
  await expect(callApi('getAccount', undefined)).rejects.toBeInstanceOf(Unreachable);
});
