import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Row } from '../../../ui/Row';
import { Tile } from '../../../ui/Tile';

export function ReportRow({ summary: { id, date, score, band, dominantPattern } }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const title = t(`toxicity.patterns.${dominantPattern}`);
  const scoreLabel = t('toxicity.scoreLabel', { score, band: t(`toxicity.bandLabels.${band}`) });
  return (
    <Row
      leading={<Tile text={score} color={band} />}
      title={title}
      subtitle={`${t(`toxicity.bands.${band}`)} · ${formatDay(date)}`}
      label={`${title}, ${scoreLabel}, ${formatDay(date)}`}
      onPress={() => navigation.navigate('Report', { reportId: id })}
    />
  );
}
