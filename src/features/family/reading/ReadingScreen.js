import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../../components/LoadStates';
import { Screen } from '../../../components/Screen';
import { DraftTextField } from '../../../components/TextField';
import { REFLECTION_NOTES_MAX_LENGTH } from '../../../core/ai/operations';
import { useRecord } from '../../../core/records/useRecord';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import { Intro } from '../../../ui/Intro';
import { LEVELS, ORDERS } from '../model/constants';
import { COLLECTION } from '../model/mapRecords';
import { RatingCard } from './RatingCard';
import { ReflectionSection } from './ReflectionSection';
import { useReading } from './useReading';

export function ReadingScreen({ route }) {
  const { t } = useTranslation();
  const { mapId, level } = route.params;
  const { status: mapStatus } = useRecord(COLLECTION, mapId);
  const reading = useReading(mapId, level);
  const title = t('family.reading.step', { step: LEVELS.indexOf(level) + 1 });
  if (mapStatus === 'missing') return <RecordStateScreen title={title} status={mapStatus} />;

  return (
    <Screen title={title} footer={<Button label={t('family.reading.save')} onPress={reading.saveReading} />}>
      <Intro title={t(`family.levels.${level}.name`)} message={t('family.reading.guidance')} />
      {ORDERS.map((order) => (
        <RatingCard
          key={order}
          level={level}
          order={order}
          rating={reading.ratings?.[order]}
          isMissing={reading.areMissingRatingsMarked}
          onChange={(rating) => reading.setRating(order, rating)}
        />
      ))}
      <DraftTextField
        draftKey={reading.notesDraftKey}
        label={t('family.reading.notes')}
        placeholder={t(`family.levels.${level}.notes`)}
        multiline
        maxLength={REFLECTION_NOTES_MAX_LENGTH}
        safetyFlags={reading.reflection?.safetyFlags}
      />
      <ReflectionSection reading={reading} />
      <Footnote>{t('common.notDiagnosis')}</Footnote>
    </Screen>
  );
}
