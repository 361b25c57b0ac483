import { createTaskQueue } from '../utilities/createTaskQueue';
import { getReminderDate, isAwaitingReview } from './reviewDates';

const TIMED_END_ID = 'timed';
const getReviewId = (sessionId) => `review-${sessionId}`;

/**
 * Keeps the local notifications in step with the reality tests and the running timed practice.
 * Its methods never reject: a reminder is best effort, and the Tools tab lists due reviews without one.
 */
export function createReminders({ services: { notifications }, records, settings, i18n, closeSignal }) {
  const enqueue = createTaskQueue();
  let timedEndDate = null;

  // The queue keeps a slow `schedule` from overtaking a later `cancel` of the same id.
  const enqueueUpdate = (update) => Promise.allSettled([enqueue(() => !closeSignal.aborted && update())]);

  /** A null or past `date` cancels the notification `id`. */
  function setReminder({ id, date, bodyKey, url }) {
    return enqueueUpdate(() => {
      if (date === null || date.getTime() <= Date.now()) return notifications.cancel(id);
      const t = i18n.getFixedT(settings.get().language);
      const texts = {
        title: t('reminders.title'),
        body: t(bodyKey),
        channelName: t('reminders.channelName'),
      };
      return notifications.schedule({ id, date, url, ...texts });
    });
  }

  /** `session` is a record, a summary or a tombstone. */
  function updateReviewReminder(session) {
    return setReminder({
      id: getReviewId(session.id),
      date: isAwaitingReview(session) ? getReminderDate(session.reviewDate) : null,
      bodyKey: 'reminders.review',
      url: `evensay://review/${session.id}`,
    });
  }

  function setTimedEnd(date) {
    timedEndDate = date;
    return setReminder({ id: TIMED_END_ID, date, bodyKey: 'reminders.timedEnd', url: 'evensay://timed' });
  }

  async function rescheduleReviews() {
    const summaries = await records.listSummaries('sessions');
    const isUpcoming = (summary) =>
      isAwaitingReview(summary) && getReminderDate(summary.reviewDate).getTime() > Date.now();
    await Promise.all(summaries.filter(isUpcoming).map(updateReviewReminder));
  }

  const rescheduleAll = () =>
    Promise.allSettled([rescheduleReviews(), timedEndDate && setTimedEnd(timedEndDate)]);

  const unsubscribeRecords = records.subscribe(({ collection, records: changedRecords }) => {
    if (collection !== 'sessions') return;
    // A tombstone has no `kind`.
    changedRecords
      .filter((record) => record.deleted || record.kind === 'reality_test')
      .forEach(updateReviewReminder);
  });
  const unsubscribeSettings = settings.store.subscribe(
    (current, previous) => current.language !== previous.language && rescheduleAll(),
  );
  closeSignal.addEventListener('abort', () => {
    unsubscribeRecords();
    unsubscribeSettings();
  });

  return {
    /** Schedules the notification for the end of a timed practice at `date`, or cancels it for null. */
    setTimedEnd,
    /** Applies the current language, time zone and permission. Reads every session summary. */
    rescheduleAll,
  };
}
