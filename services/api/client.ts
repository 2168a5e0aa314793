import axios from 'axios';
import { CALLS, Refusal, refusalReplySchema } from '@embroidery/server/contract';
import type { CallBody, CallName, CallReply } from '@embroidery/server/contract';
import { apiAddress } from './address';
import { Unreachable } from './errors';

const TIMEOUT_MS = 10_000;

/** Throws `Refusal` or `Unreachable`. Any reply outside the contract, such as a Wi-Fi login page, is the latter. */
export async function callApi<Name extends CallName>(
  name: Name,
  body: CallBody<Name>,
  token?: string,
): Promise<CallReply<Name>> {
  const baseURL = apiAddress();
  if (!baseURL) throw new Unreachable('This build has no server address, so accounts are unavailable');
  const { method, url, reply } = CALLS[name];
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const response = await axios
    .request({ baseURL, method, url, headers, data: body, timeout: TIMEOUT_MS, validateStatus: null })
    .catch(() => undefined);

  const answer = reply.safeParse(response?.data);
  if (response?.status === 200 && answer.success) return answer.data as CallReply<Name>;
  const refusal = refusalReplySchema.safeParse(response?.data);
  throw refusal.success ? new Refusal(refusal.data.reason) : new Unreachable();
}
