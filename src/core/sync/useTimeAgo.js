import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../i18n/useFormatters';

const MINUTE_MS = 60_000;

/** Returns "just now", "5 min ago" or the day and time of `timestamp`, kept current; null without one. */
export function useTimeAgo(timestamp) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (!timestamp) return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [timestamp]);

  if (!timestamp) return null;
  const minuteCount = Math.floor((nowMs - Date.parse(timestamp)) / MINUTE_MS);
  if (minuteCount < 1) return t('sync.justNow');
  return minuteCount < 60 ? t('sync.minutesAgo', { count: minuteCount }) : formatDayAndTime(timestamp);
}
