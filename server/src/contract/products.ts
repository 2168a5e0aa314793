export const PRODUCT_IDS = ['pass7', 'monthly', 'yearly', 'topup'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PLAN_KINDS = ['monthly', 'yearly'] as const;
export type PlanKind = (typeof PLAN_KINDS)[number];

export const WELCOME_CREDITS = 3;
export const PASS_CREDITS = 5;
export const PASS_DAYS = 7;
export const PLAN_CREDITS_PER_MONTH = 30;
export const PLAN_SPENDS_PER_DAY = 6;
export const TOP_UP_CREDITS = 10;
