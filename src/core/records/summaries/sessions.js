import { isAwaitingReview } from '../../reminders/reviewDates';
import { createPreview } from '../../utilities/text';

const PREVIEW_LENGTH = 60;

/** Only an unreviewed reality test has a `preview`, which tells it from others that await a review. */
export function summarizeSession(session) {
  const { kind, state, durationSec, intensityBefore, intensityAfter, reviewDate, payload } = session;
  return {
    kind,
    state,
    durationSec,
    intensityBefore,
    intensityAfter,
    completedCycleCount: payload?.completedCycleCount,
    ...(isAwaitingReview(session) && { reviewDate, preview: createPreview(payload.belief, PREVIEW_LENGTH) }),
  };
}
