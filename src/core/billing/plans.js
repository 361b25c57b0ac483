export const MONTHLY_PLAN_ID = 'evensay.premium.monthly';
export const TRIAL_DAY_COUNT = 3;
export const DAY_MS = 24 * 60 * 60 * 1000;
export const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * DAY_MS;

/** The storage key of the Billing service's own state, which survives "Delete all data". */
export const BILLING_STORAGE_KEY = 'billing';
