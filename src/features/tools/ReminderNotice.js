import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionBanner } from '../../components/PermissionBanner';
import { useAppState } from '../../components/useAppState';
import { useCore } from '../../core/CoreContext';
import { Banner } from '../../ui/Banner';

// No tool depends on notifications, so a failed permission call counts as a refusal.
const getDeniedStatus = () => 'denied';

/** Returns `requestPermission()`, which shows the system's dialog if the user has not answered it yet. */
export function useRequestReminderPermission() {
  const { services, lock, reminders } = useCore();

  async function requestPermission() {
    const status = await services.notifications.getPermission();
    if (status !== 'undetermined') return status;
    const answer = await lock.runWithSystemUi(() => services.notifications.requestPermission());
    if (answer === 'granted') reminders.rescheduleAll();
    return answer;
  }

  return () => requestPermission().catch(getDeniedStatus);
}

/** Says when a reminder cannot be delivered. Renders nothing while notifications are allowed. */
export function ReminderNotice({ deniedMessage }) {
  const { t } = useTranslation();
  const { notifications } = useCore().services;
  const appState = useAppState();
  const requestPermission = useRequestReminderPermission();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    if (appState === 'active') notifications.getPermission().catch(getDeniedStatus).then(setStatus);
  }, [notifications, appState]);

  if (status === 'denied') return <PermissionBanner icon="bell" message={deniedMessage} />;
  if (status !== 'undetermined') return null;
  return (
    <Banner
      icon="bell"
      message={t('reminders.undetermined')}
      action={{ label: t('reminders.allow'), onPress: () => requestPermission().then(setStatus) }}
    />
  );
}
