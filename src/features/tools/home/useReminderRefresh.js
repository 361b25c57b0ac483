import { useEffect } from 'react';
import { useCore } from '../../../core/CoreContext';

/**
 * Reschedules the reminders once `isEnabled`, and on each return to the foreground: the time zone and the
 * notification permission can change while the app is in the background.
 */
export function useReminderRefresh(isEnabled) {
  const { reminders, services } = useCore();
  useEffect(() => {
    if (!isEnabled) return undefined;
    reminders.rescheduleAll();
    return services.appState.subscribe((state) => state === 'active' && reminders.rescheduleAll());
  }, [reminders, services, isEnabled]);
}
