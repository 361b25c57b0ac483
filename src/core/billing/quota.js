import { toLocalDateKey } from '../utilities/localDate';

export const FREE_MONTHLY_LIMITS = { analyses: 3, rewrites: 5, voice: 3 };

/** Returns `usage` if it belongs to the local calendar month of `now`, and otherwise an unused month. */
function getCurrentUsage(usage, now) {
  const monthKey = toLocalDateKey(now).slice(0, 7);
  return usage.monthKey === monthKey ? usage : { analyses: 0, rewrites: 0, voice: 0, monthKey };
}

export function getRemainingCount(usage, quotaName, now) {
  return Math.max(0, FREE_MONTHLY_LIMITS[quotaName] - getCurrentUsage(usage, now)[quotaName]);
}

export function incrementUsage(usage, quotaName, now) {
  const currentUsage = getCurrentUsage(usage, now);
  return { ...currentUsage, [quotaName]: currentUsage[quotaName] + 1 };
}
