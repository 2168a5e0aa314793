import type { RateLimitOptions } from '@fastify/rate-limit';
import type { Context } from './context';

export function limitTries({ settings }: Context): RateLimitOptions {
  return { max: settings.triesPerMinute, timeWindow: '1 minute' };
}

export function limitSignUps({ settings }: Context): RateLimitOptions {
  return { max: settings.signUpsPerHour, timeWindow: '1 hour' };
}
