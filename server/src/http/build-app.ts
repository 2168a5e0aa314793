import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { Refusal } from '../contract';
import type { Database } from '../db/database';
import type { Settings } from '../settings';
import { serveAccount, serveSignIn } from './account-routes';
import { serveCredits, serveTestPurchases } from './credit-routes';
import { serveSignInPage } from './page-routes';

const BODY_LIMIT_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const status = error.statusCode ?? 500;
  if (status >= 500) {
    // A failed query's own message lists its parameters, so only the cause is logged.
    const { stack } = error.cause instanceof Error ? error.cause : error;
    request.log.error({ route: request.routeOptions.url, stack });
    return reply.status(500).send({ message: 'The server failed. Try again' });
  }
  const { reason, message } = error instanceof Refusal ? error : new Refusal('bad-request');
  return reply.status(status).send({ reason, message });
}

export async function buildApp(
  db: Database,
  settings: Settings,
  clock = (): Date => new Date(),
): Promise<FastifyInstance> {
  const app = Fastify({
    // Requests are logged at "info", so no caller's address reaches the log.
    logger: { level: 'warn' },
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(answerError);
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  await app.register(cors, {
    origin: (origin, done) => done(null, origin !== undefined && settings.allowsOrigin(origin)),
    methods: ['GET', 'POST', 'DELETE'],
  });
  await app.register(rateLimit, { global: false, errorResponseBuilder: () => new Refusal('too-many-tries') });

  const context = { app, db, settings, clock };
  app.get('/health', (_, reply) =>
    db.execute(sql`select 1`).then(
      () => ({ ok: true }),
      () => reply.status(503).send({ ok: false }),
    ),
  );
  serveSignIn(context);
  serveSignInPage(context);
  serveAccount(context);
  serveCredits(context);
  if (settings.testPurchases) serveTestPurchases(context);
  return app;
}
