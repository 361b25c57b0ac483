import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSummariesUntil } from '../../../components/useSummariesUntil';
import { findPreviousResult } from '../../../core/assessments/results';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Card, Divider } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Column, FILL, Inline } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { AREAS } from '../areas';

function ChangeTag({ attempt }) {
  const { t } = useTranslation();
  const { formatChange } = useFormatters();
  const hasPreviousResult = useCallback(
    (summaries) => Boolean(findPreviousResult(summaries, attempt)),
    [attempt],
  );
  const { summaries } = useSummariesUntil('attempts', hasPreviousResult);
  const previousResult = findPreviousResult(summaries, attempt);
  if (!previousResult) return null;

  const change = attempt.total - previousResult.total;
  const textKey = change === 0 ? 'assessments.result.noChange' : 'assessments.result.change';
  return <Tag text={t(textKey, { change: formatChange(change) })} color={change > 0 ? 'low' : 'primary'} />;
}

/** The total, its change, the area's `reading`, and a bar for each of `subscales`. */
export function ScoreCard({ attempt, reading, subscales }) {
  const { t } = useTranslation();
  const getScoreLabel = (score) => t('assessments.scoreLabel', { score });
  return (
    <Card>
      <Column gap="xs">
        <Inline justify="space-between" wraps>
          <Inline accessible role="group" aria-label={getScoreLabel(attempt.total)} gap="xs" align="baseline">
            <Text variant="display">{attempt.total}</Text>
            <Text variant="label" color="textSecondary">
              {t('assessments.result.outOf')}
            </Text>
          </Inline>
          <ChangeTag attempt={attempt} />
        </Inline>
        <Text>{reading}</Text>
        <Text variant="label" color="textSecondary">
          {t('assessments.result.direction')}
        </Text>
      </Column>
      <Divider />
      {subscales.map(({ id, name, score }) => (
        <Column key={id} accessible role="group" aria-label={`${name}, ${getScoreLabel(score)}`} gap="xs">
          <Inline>
            <Text style={FILL}>{name}</Text>
            <Text weight="bold">{score}</Text>
          </Inline>
          <ProgressBar fraction={score / 100} color={AREAS[attempt.area].color} />
        </Column>
      ))}
    </Card>
  );
}
