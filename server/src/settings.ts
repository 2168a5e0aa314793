import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { isDevelopmentRedirect, isLocalAddress } from './auth/development-redirects';
import { DEFAULT_API_PORT } from './contract';

export interface Storage {
  databaseUrl?: string;
  /** The embedded database's folder, used when there is no `databaseUrl`. */
  dataDir?: string;
}

export interface Settings extends Storage {
  host: string;
  port: number;
  /** The address that browsers see. Passkeys are bound to it. */
  publicUrl: string;
  voucherSecretKey: string;
  allowsRedirect(uri: string): boolean;
  allowsOrigin(origin: string): boolean;
  trustedProxies?: string;
  signUpsPerHour: number;
  triesPerMinute: number;
  testPurchases: boolean;
}

type Environment = Record<string, string | undefined>;

const count = z.coerce.number().int().positive();
const secretKey = z.hex().length(64);

const storageSchema = z.object({
  DATABASE_URL: z.string().optional(),
  DATA_DIR: z.string().default(fileURLToPath(new URL('../.data', import.meta.url))),
});

const commonSchema = z.object({
  API_HOST: z.string().default('0.0.0.0'),
  API_PORT: z.coerce.number().int().min(0).max(65535).default(DEFAULT_API_PORT),
  TRUSTED_PROXIES: z.string().optional(),
  SIGN_UPS_PER_HOUR: count.default(10),
  TRIES_PER_MINUTE: count.default(10),
});

const developmentSchema = z.object({ PUBLIC_URL: z.url().optional(), VOUCHER_SECRET_KEY: secretKey.optional() });

const productionSchema = z.object({
  DATABASE_URL: z.string(),
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  VOUCHER_SECRET_KEY: secretKey,
  REDIRECT_URIS: z
    .string()
    .transform((list) => list.split(',').map((uri) => uri.trim()))
    .pipe(z.array(z.url())),
});

function read<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map((issue) => String(issue.path[0])));
  throw new Error(`These settings are missing or not valid: ${[...names].join(', ')}. See docs/server.md.`);
}

function readCommon(environment: Environment) {
  const values = read(commonSchema, environment);
  return {
    host: values.API_HOST,
    port: values.API_PORT,
    trustedProxies: values.TRUSTED_PROXIES,
    signUpsPerHour: values.SIGN_UPS_PER_HOUR,
    triesPerMinute: values.TRIES_PER_MINUTE,
  };
}

export function newVoucherSecretKey(): string {
  return randomBytes(32).toString('hex');
}

/** Kept beside the data, so vouchers outlive a restart. */
function keptVoucherSecretKey(dataDir: string): string {
  const file = join(dataDir, 'voucher.key');
  mkdirSync(dataDir, { recursive: true });
  if (!existsSync(file)) writeFileSync(file, newVoucherSecretKey(), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

export function storageSettings(environment: Environment): Storage & { dataDir: string } {
  const values = read(storageSchema, environment);
  return { databaseUrl: values.DATABASE_URL, dataDir: resolve(values.DATA_DIR) };
}

export function developmentSettings(environment: Environment): Settings {
  const common = readCommon(environment);
  const storage = storageSettings(environment);
  const values = read(developmentSchema, environment);
  return {
    ...common,
    ...storage,
    publicUrl: values.PUBLIC_URL ?? `http://localhost:${common.port}`,
    voucherSecretKey: values.VOUCHER_SECRET_KEY ?? keptVoucherSecretKey(storage.dataDir),
    allowsRedirect: isDevelopmentRedirect,
    allowsOrigin: isLocalAddress,
    testPurchases: true,
  };
}

export function productionSettings(environment: Environment): Settings {
  const values = read(productionSchema, environment);
  const webOrigins = values.REDIRECT_URIS.filter((uri) => /^https?:/.test(uri)).map((uri) => new URL(uri).origin);
  return {
    ...readCommon(environment),
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL,
    voucherSecretKey: values.VOUCHER_SECRET_KEY,
    allowsRedirect: (uri) => values.REDIRECT_URIS.includes(uri),
    allowsOrigin: (origin) => webOrigins.includes(origin),
    testPurchases: false,
  };
}
