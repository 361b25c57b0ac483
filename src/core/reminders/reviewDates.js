import { fromLocalDateKey } from '../utilities/localDate';

const REMINDER_HOUR = 9;

export const isAwaitingReview = ({ kind, state }) => kind === 'reality_test' && state !== 'reviewed';

/**
 * Returns the state of a session or its summary on the local date `todayKey`. `pending_review` is derived,
 * not written when the date arrives: that write could win against a review made on another device.
 */
export function getSessionState(session, todayKey) {
  if (!isAwaitingReview(session)) return session.state;
  return session.reviewDate <= todayKey ? 'pending_review' : 'active';
}

/** Returns `REMINDER_HOUR` o'clock local time on `reviewDate` (`YYYY-MM-DD`). */
export function getReminderDate(reviewDate) {
  const date = fromLocalDateKey(reviewDate);
  date.setHours(REMINDER_HOUR);
  return date;
}
