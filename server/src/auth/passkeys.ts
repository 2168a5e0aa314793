import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq } from 'drizzle-orm';
import { Refusal } from '../contract';
import type { Database } from '../db/database';
import { passkeys } from '../db/schema';
import { createAccount } from './accounts';

const SERVICE_NAME = 'Photo Embroidery Converter';

export interface Ceremony {
  db: Database;
  now: Date;
  publicUrl: string;
  challenge: string;
}

export interface PasskeyOptions {
  create: PublicKeyCredentialCreationOptionsJSON;
  get: PublicKeyCredentialRequestOptionsJSON;
}

function expectations({ publicUrl, challenge }: Ceremony) {
  const { origin, hostname } = new URL(publicUrl);
  return { expectedChallenge: challenge, expectedOrigin: origin, expectedRPID: hostname };
}

export async function passkeyOptions(ceremony: Ceremony): Promise<PasskeyOptions> {
  const common = { rpID: expectations(ceremony).expectedRPID, challenge: isoBase64URL.toBuffer(ceremony.challenge) };
  return {
    create: await generateRegistrationOptions({
      ...common,
      rpName: SERVICE_NAME,
      // The label in the user's passkey list. The date tells two accounts apart without naming anyone.
      userName: `Embroidery account of ${ceremony.now.toISOString().slice(0, 10)}`,
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    }),
    get: await generateAuthenticationOptions({ ...common, userVerification: 'required' }),
  };
}

/** Returns the new account. */
export async function signUpWithPasskey(ceremony: Ceremony, response: RegistrationResponseJSON): Promise<string> {
  const result = await verifyRegistrationResponse({ response, ...expectations(ceremony) }).catch(() => undefined);
  if (!result?.verified) throw new Refusal('invalid-passkey');
  const { id, publicKey, counter } = result.registrationInfo.credential;
  const accountId = await createAccount(ceremony.db, ceremony.now);
  await ceremony.db.insert(passkeys).values({ id, accountId, counter, publicKey: isoBase64URL.fromBuffer(publicKey) });
  return accountId;
}

/** Returns the passkey's account. */
export async function signInWithPasskey(ceremony: Ceremony, response: AuthenticationResponseJSON): Promise<string> {
  const [passkey] = await ceremony.db.select().from(passkeys).where(eq(passkeys.id, response.id));
  if (!passkey) throw new Refusal('invalid-passkey');
  const credential = { ...passkey, publicKey: isoBase64URL.toBuffer(passkey.publicKey) };
  const verification = verifyAuthenticationResponse({ response, credential, ...expectations(ceremony) });
  const result = await verification.catch(() => undefined);
  if (!result?.verified) throw new Refusal('invalid-passkey');
  const counter = result.authenticationInfo.newCounter;
  await ceremony.db.update(passkeys).set({ counter }).where(eq(passkeys.id, passkey.id));
  return passkey.accountId;
}
