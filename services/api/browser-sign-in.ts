import axios from 'axios';
import { AuthRequest } from 'expo-auth-session';
import { Refusal, type CallReply } from '@embroidery/server/contract';
import { apiAddress, returnAddress } from './address';
import { callApi } from './client';

/** Opens the server's sign-in page. Gives nothing when the user closes it. */
export async function signInThroughBrowser(): Promise<CallReply<'verifySignIn'> | undefined> {
  const redirectUri = returnAddress();
  const request = new AuthRequest({ clientId: 'app', redirectUri, usePKCE: true });
  const { codeChallenge } = await request.getAuthRequestConfigAsync();
  const { pagePath } = await callApi('startSignIn', {
    redirectUri,
    codeChallenge: codeChallenge!,
    state: request.state,
  });

  const url = axios.getUri({ baseURL: apiAddress(), url: pagePath });
  // The page keeps no cookies, and a private session spares iOS users a consent alert.
  const result = await request.promptAsync({ authorizationEndpoint: url }, { url, preferEphemeralSession: true });
  if (result.type === 'error') throw new Refusal('sign-in-expired');
  if (result.type !== 'success') return undefined;
  return callApi('verifySignIn', { code: result.params.code, codeVerifier: request.codeVerifier! });
}
