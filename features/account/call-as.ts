import { Refusal, type CallBody, type CallName, type CallReply } from '@embroidery/server/contract';
import { callApi } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import { currentSession, forgetSession } from './stores/sessions';
import type { Session } from './types';

export function requireSession(): Session {
  const session = currentSession();
  if (!session) throw new Refusal('signed-out');
  return session;
}

/** A session that the server no longer knows is dropped. Its wallet stays for the next sign-in. */
export async function callAs<Name extends CallName>(
  session: Session,
  name: Name,
  body: CallBody<Name>,
): Promise<CallReply<Name>> {
  try {
    return await callApi(name, body, session.token);
  } catch (error) {
    if (isRefusal(error, 'signed-out')) await forgetSession(session);
    throw error;
  }
}
