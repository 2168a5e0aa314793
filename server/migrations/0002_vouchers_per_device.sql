ALTER TABLE "coupons" ADD COLUMN "attempt_id" uuid;--> statement-breakpoint
ALTER TABLE "entitlements" ADD COLUMN "time_zone" text DEFAULT 'UTC' NOT NULL;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "holder" text;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "held_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "vouchers" ADD COLUMN "spare_uses" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
-- Every phone that has signed in may hold a copy of a voucher issued until now.
UPDATE "vouchers" SET "spare_uses" = greatest("accounts"."sign_in_count" - 1, 0)
  FROM "accounts" WHERE "accounts"."id" = "vouchers"."account_id";
