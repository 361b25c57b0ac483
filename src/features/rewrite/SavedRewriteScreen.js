import { useTranslation } from 'react-i18next';
import { RecordScreen } from '../../components/RecordScreen';
import { SafetyCard } from '../../components/safety/SafetyCard';
import { useFormatters } from '../../core/i18n/useFormatters';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { Alternatives } from './Alternatives';
import { ReplyToCard } from './ReplyToCard';
import { ScoreBar } from './ScoreBar';

export function SavedRewriteScreen({ route }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  return (
    <RecordScreen
      collection="rewrites"
      id={route.params.rewriteId}
      title={t('rewrite.history.itemTitle')}
      deleteTitle={t('rewrite.history.deleteTitle')}
      deleteMessage={t('rewrite.history.deleteMessage')}
    >
      {(rewrite) => (
        <>
          {Boolean(rewrite.replyTo) && <ReplyToCard text={rewrite.replyTo} />}
          <Card>
            <Text variant="caption" color="textSecondary">
              {formatDayAndTime(rewrite.createdAt)}
            </Text>
            <Text variant="lead" selectable>
              {rewrite.original}
            </Text>
            <ScoreBar score={rewrite.score} />
          </Card>
          <SafetyCard flags={rewrite.safetyFlags} />
          <Alternatives rewrite={rewrite} />
        </>
      )}
    </RecordScreen>
  );
}
