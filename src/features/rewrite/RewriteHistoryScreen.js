import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../components/ListScreen';
import { useGoBack } from '../../components/useGoBack';
import { getBand } from '../../core/ai/toxicity';
import { useFormatters } from '../../core/i18n/useFormatters';
import { useSummaries } from '../../core/records/useSummaries';
import { EmptyState } from '../../ui/EmptyState';
import { Row } from '../../ui/Row';
import { Tile } from '../../ui/Tile';

export function RewriteHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { formatDay } = useFormatters();
  const source = useSummaries('rewrites');

  function renderRow({ id, date, score, preview, copied }) {
    const band = getBand(score);
    const details = [
      t(`toxicity.bands.${band}`),
      formatDay(date),
      copied !== 'none' && t(`rewrite.tones.${copied}.copied`),
    ];
    return (
      <Row
        leading={<Tile text={score} color={band} />}
        title={preview}
        titleLineCount={2}
        subtitle={details.filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('SavedRewrite', { rewriteId: id })}
      />
    );
  }

  return (
    <ListScreen
      title={t('rewrite.history.title')}
      source={source}
      items={source.summaries}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon="edit"
          title={t('rewrite.history.empty')}
          action={{ label: t('rewrite.history.start'), onPress: goBack }}
        />
      }
    />
  );
}
