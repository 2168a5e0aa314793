import {
  PASS_CREDITS,
  PASS_DAYS,
  PLAN_CREDITS_PER_MONTH,
  PLAN_SPENDS_PER_DAY,
  TOP_UP_CREDITS,
  type ProductId,
} from '@embroidery/server/contract';
import { PASS_NAME, PLAN_NAMES } from '@/features/account/account-words';

const PLAN_TERMS = `${PLAN_CREDITS_PER_MONTH} designs a month, at most ${PLAN_SPENDS_PER_DAY} a day.`;

export const CATALOGUE: Record<ProductId, { name: string; terms: string }> = {
  pass7: { name: PASS_NAME, terms: `${PASS_CREDITS} designs within ${PASS_DAYS} days. Does not renew.` },
  monthly: { name: PLAN_NAMES.monthly, terms: `${PLAN_TERMS} Renews each month.` },
  yearly: { name: PLAN_NAMES.yearly, terms: `${PLAN_TERMS} Renews each year.` },
  topup: { name: 'Top-up', terms: `${TOP_UP_CREDITS} more designs, for as long as your plan runs.` },
};
