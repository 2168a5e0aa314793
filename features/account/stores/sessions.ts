import { readSecret, writeSecret } from '@/services/secure-store';
import { sessionsSchema, type Session } from '../types';
import { createDurableStore } from './durable-store';

const KEY = 'sessions';

export const sessions = createDurableStore({
  schema: sessionsSchema,
  empty: { current: null, ending: [] },
  read: () => readSecret(KEY),
  write: (json) => writeSecret(KEY, json),
});

export function currentSession(): Session | null {
  return sessions.use.getState().current;
}

export function forgetSession({ token }: Session): Promise<void> {
  return sessions.cache(({ current, ending }) => ({
    current: current?.token === token ? null : current,
    ending: ending.filter((session) => session.token !== token),
  }));
}
