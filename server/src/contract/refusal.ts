import { z } from 'zod';

const REFUSALS = {
  'bad-request': { status: 400, message: 'The request was not understood' },
  'signed-out': { status: 401, message: 'Your session has ended. Sign in again' },
  'no-credits': { status: 402, message: 'You have no credits left' },
  'daily-limit': { status: 409, message: 'Daily limit reached' },
  'invalid-code': { status: 422, message: 'Code not valid' },
  'needs-plan': { status: 409, message: 'Needs an active plan' },
  'needs-saved-sign-in': { status: 409, message: 'Save a sign-in code before you buy' },
  'redirect-not-allowed': { status: 400, message: 'This app is not allowed to sign in here' },
  'sign-in-expired': { status: 410, message: 'This sign-in has expired. Start again from the app' },
  'invalid-passkey': { status: 422, message: 'This passkey was not accepted' },
  'too-many-tries': { status: 429, message: 'Too many tries. Wait a little and try again' },
} as const;

export type RefusalReason = keyof typeof REFUSALS;

export const refusalReplySchema = z.object({
  reason: z.enum(Object.keys(REFUSALS) as RefusalReason[]),
  message: z.string(),
});

/** The server said no and changed nothing. The message is fit to show. */
export class Refusal extends Error {
  readonly reason: RefusalReason;
  readonly statusCode: number;

  constructor(reason: RefusalReason) {
    super(REFUSALS[reason].message);
    this.reason = reason;
    this.statusCode = REFUSALS[reason].status;
  }
}

export function refusalMessage(reason: RefusalReason): string {
  return REFUSALS[reason].message;
}
