import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRIAL_DAY_COUNT, TRIAL_DURATION_MS } from '../../core/billing/plans';
import { useFormatters } from '../../core/i18n/useFormatters';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline, SHRINK } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** The monthly plan and its terms. `endedAt` is null while the trial is unused. */
export function PlanCard({ endedAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { colors } = useTheme();
  const [trialEndTime] = useState(() => Date.now() + TRIAL_DURATION_MS);
  return (
    <Card tint="primary" gap="sm" style={{ borderWidth: 1.5, borderColor: colors.primary }}>
      <Inline justify="space-between" wraps>
        <Inline style={SHRINK}>
          <Icon name="crown" color="primary" />
          <Text role="heading" variant="lead" weight="bold" style={SHRINK}>
            {t('paywall.plan.title')}
          </Text>
        </Inline>
        {!endedAt && <Tag color="low" text={t('paywall.plan.trialTag', { count: TRIAL_DAY_COUNT })} />}
      </Inline>
      <Text variant="label">
        {endedAt
          ? t('paywall.plan.endedTerms', { date: formatDate(endedAt) })
          : t('paywall.plan.trialTerms', { date: formatDate(trialEndTime, 'day') })}
      </Text>
    </Card>
  );
}
