import { Command, InvalidArgumentError } from 'commander';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { withBooks, type Books } from '../credits/books';
import { createCoupon } from '../credits/coupons';
import { refundSpend } from '../credits/refund';
import { drawStatement } from '../credits/statement';
import { voucherPublicKey } from '../credits/vouchers';
import type { Database } from '../db/database';
import { openDatabase } from '../db/open-database';
import { accounts } from '../db/schema';
import { newVoucherSecretKey, storageSettings } from '../settings';
import { runCommand } from './run-command';

const MAX_AMOUNT = 10_000;

function parser<T>(schema: z.ZodType<T>, expected: string): (text: string) => T {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) throw new InvalidArgumentError(`Expected ${expected}.`);
    return result.data;
  };
}

const parseAmount = parser(z.coerce.number().int().min(1).max(MAX_AMOUNT), `a whole number from 1 to ${MAX_AMOUNT}`);
const parseId = parser(z.uuid().toLowerCase(), 'a UUID');
const parseLastDay = parser(
  z.iso
    .date()
    .transform((day) => new Date(`${day}T23:59:59.999Z`))
    .refine((end) => end > new Date()),
  'today or a later day, as YYYY-MM-DD',
);

async function withDatabase(work: (db: Database) => Promise<void>): Promise<void> {
  const { db, close } = await openDatabase(storageSettings(process.env));
  await work(db).finally(close);
}

function withAccount(accountId: string, work: (books: Books) => Promise<void>): Promise<void> {
  return withDatabase(async (db) => {
    if ((await db.$count(accounts, eq(accounts.id, accountId))) === 0) throw new Error('There is no such account.');
    await withBooks(db, { accountId, now: new Date() }, work);
  });
}

const program = new Command('operator').description('Works on DATABASE_URL, or else on the embedded database');

program
  .command('coupon')
  .description('make coupons and print their codes')
  .requiredOption('--credits <number>', 'credits that each code gives', parseAmount)
  .option('--count <number>', 'codes to make', parseAmount, 1)
  .option('--expires <day>', 'last day (UTC) of the codes and their credits', parseLastDay)
  .action(({ credits, count, expires }: { credits: number; count: number; expires?: Date }) =>
    withDatabase(async (db) => {
      for (let made = 0; made < count; made++) console.log(await createCoupon(db, { credits, expiresAt: expires }));
    }),
  );

program
  .command('ledger')
  .description("print an account's ledger and balance")
  .argument('<account-id>', 'shown on the Account tab', parseId)
  .action((accountId: string) =>
    withAccount(accountId, async (books) => {
      const { ledger, balance } = drawStatement(books);
      console.table(ledger, ['id', 'createdAt', 'reason', 'bucket', 'delta', 'expiresAt']);
      console.log(`Balance: ${balance}`);
    }),
  );

program
  .command('refund')
  .description('give back the credit of one spend')
  .argument('<account-id>', 'shown on the Account tab', parseId)
  .argument('<spend-id>', 'shown by the ledger command', parseId)
  .action((accountId: string, spendId: string) =>
    withAccount(accountId, async (books) => {
      await refundSpend(books, spendId);
      console.log(`Refunded. Balance: ${drawStatement(books).balance}`);
    }),
  );

program
  .command('keys')
  .description('print a new key pair for signing vouchers')
  .action(() => {
    const secretKey = newVoucherSecretKey();
    console.log(`VOUCHER_SECRET_KEY=${secretKey}\nEXPO_PUBLIC_VOUCHER_KEY=${voucherPublicKey(secretKey)}`);
  });

await runCommand(() => program.parseAsync());
