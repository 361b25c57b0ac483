import { DAY_MS } from './plans';

/** Returns `free` (the trial is unused), `trial`, `active` or `ended` for the subscription store's state. */
export function getSubscriptionStatus({ entitlement, isPremium }) {
  if (isPremium) return entitlement.inTrial ? 'trial' : 'active';
  return entitlement.expiresAt === null ? 'free' : 'ended';
}

/** Counts a started day as a whole one, so the last hours of a trial are "1 day". */
export function getRemainingDayCount(expiresAt, now) {
  return Math.max(1, Math.ceil((Date.parse(expiresAt) - now.getTime()) / DAY_MS));
}
