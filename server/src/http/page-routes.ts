import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createAccount } from '../auth/accounts';
import { completeAttempt, findOpenAttempt, type Identity } from '../auth/attempts';
import { passkeyOptions, signInWithPasskey, signUpWithPasskey, type Ceremony } from '../auth/passkeys';
import { signInWithCode } from '../auth/sign-in-codes';
import { typedCodeSchema } from '../contract';
import type { Context } from './context';
import { limitSignUps, limitTries } from './rate-limits';

const PAGE_POLICY = "default-src 'self'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'";

const pageFile = (name: string) => new URL(`../../page/${name}`, import.meta.url);
const webAuthnEntry = createRequire(import.meta.url).resolve('@simplewebauthn/browser');

const PAGE_FILES = [
  { url: '/sign-in', type: 'text/html', file: pageFile('sign-in.html') },
  { url: '/sign-in/style.css', type: 'text/css', file: pageFile('sign-in.css') },
  { url: '/sign-in/script.js', type: 'text/javascript', file: pageFile('sign-in.js') },
  {
    url: '/sign-in/webauthn.js',
    type: 'text/javascript',
    file: join(dirname(webAuthnEntry), '../dist/bundle/index.umd.min.js'),
  },
];

const attemptSchema = z.strictObject({ attemptId: z.uuid() });

/** The library checks the rest of a credential. */
function credentialSchema<Credential>() {
  return z.custom<Credential>((value) => z.object({ id: z.base64url() }).safeParse(value).success);
}

const signUpSchema = attemptSchema.extend({ passkey: credentialSchema<RegistrationResponseJSON>().optional() });
const signInSchema = z.union([
  attemptSchema.extend({ passkey: credentialSchema<AuthenticationResponseJSON>() }),
  attemptSchema.extend({ code: typedCodeSchema }),
]);

function finishAttempt(
  { db: database, settings: { publicUrl }, clock }: Context,
  attemptId: string,
  identify: (ceremony: Ceremony) => Promise<Identity>,
): Promise<{ redirectUrl: string }> {
  return database.transaction(async (db) => {
    const now = clock();
    const attempt = await findOpenAttempt(db, attemptId, now);
    const identity = await identify({ db, now, publicUrl, challenge: attempt.passkeyChallenge });
    return { redirectUrl: await completeAttempt(db, attempt, identity) };
  });
}

/** The page that the app opens in a browser, and the calls that only this page makes. */
export function serveSignInPage(context: Context): void {
  const { db, settings, clock } = context;
  const app = context.app.withTypeProvider<ZodTypeProvider>();

  for (const { url, type, file } of PAGE_FILES) {
    const content = readFileSync(file);
    app.get(url, (_, reply) =>
      reply.type(`${type}; charset=utf-8`).header('content-security-policy', PAGE_POLICY).send(content),
    );
  }

  app.post('/sign-in/options', { schema: { body: attemptSchema } }, async ({ body }) => {
    const now = clock();
    const attempt = await findOpenAttempt(db, body.attemptId, now);
    return passkeyOptions({ db, now, publicUrl: settings.publicUrl, challenge: attempt.passkeyChallenge });
  });

  app.post(
    '/sign-in/new',
    { schema: { body: signUpSchema }, config: { rateLimit: limitSignUps(context) } },
    ({ body }) =>
      finishAttempt(context, body.attemptId, async (ceremony) =>
        body.passkey
          ? { method: 'passkey', accountId: await signUpWithPasskey(ceremony, body.passkey) }
          : { method: 'code', accountId: await createAccount(ceremony.db, ceremony.now) },
      ),
  );

  app.post(
    '/sign-in/existing',
    { schema: { body: signInSchema }, config: { rateLimit: limitTries(context) } },
    ({ body }) =>
      finishAttempt(context, body.attemptId, async (ceremony) =>
        'passkey' in body
          ? { method: 'passkey', accountId: await signInWithPasskey(ceremony, body.passkey) }
          : { method: 'code', accountId: await signInWithCode(ceremony.db, body.code, ceremony.now) },
      ),
  );
}
