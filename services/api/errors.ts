import { Refusal, type RefusalReason } from '@embroidery/server/contract';

/** No usable reply came. The server may or may not have acted on the request. */
export class Unreachable extends Error {
  constructor(message = 'The server could not be reached. Check your connection and try again') {
    super(message);
  }
}

export function isRefusal<Reason extends RefusalReason>(
  error: unknown,
  ...reasons: Reason[]
): error is Refusal & { reason: Reason } {
  return error instanceof Refusal && reasons.includes(error.reason as Reason);
}
