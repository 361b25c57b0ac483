import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration, hasBothRatings } from '../../../components/describeSession';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { getSessionState } from '../../../core/reminders/reviewDates';
import { fromLocalDateKey } from '../../../core/utilities/localDate';
import { Row } from '../../../ui/Row';

/** Returns the text for a `state` that needs the user's attention, or null for a finished session. */
export function describeOpenState({ kind, reviewDate }, state, t, { formatDay }) {
  if (state === 'pending_review') return t('tools.states.pending');
  if (state !== 'active') return null;
  if (kind !== 'reality_test') return t('tools.states.unfinished');
  return t('tools.states.waiting', { date: formatDay(fromLocalDateKey(reviewDate)) });
}

function describeResult(summary, t) {
  const { intensityBefore: before, intensityAfter: after, completedCycleCount, durationSec } = summary;
  if (hasBothRatings(summary)) return t('tools.intensity.change', { before, after });
  if (completedCycleCount > 0) return t('tools.breathing.cycleCount', { count: completedCycleCount });
  return formatDuration(durationSec, t);
}

export const SessionRow = memo(function SessionRow({ summary, todayKey, routeName = 'Session' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { icon, color } = TOOL_KINDS[summary.kind];
  const state = getSessionState(summary, todayKey);
  const status = describeOpenState(summary, state, t, formatters) ?? describeResult(summary, t);
  return (
    <Row
      icon={icon}
      color={color}
      title={summary.preview ?? t(`tools.kinds.${summary.kind}`)}
      titleLineCount={2}
      subtitle={`${formatters.formatDay(summary.date)} · ${status}`}
      onPress={() => navigation.navigate(routeName, { sessionId: summary.id })}
    />
  );
});
