import { useTranslation } from 'react-i18next';
import { AiErrorBanner } from '../../../components/ai/AiErrorBanner';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Skeleton } from '../../../ui/Skeleton';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { ReflectionCard } from './ReflectionCard';

/** The optional AI reflection of a `reading` from `useReading`. */
export function ReflectionSection({ reading }) {
  const { t } = useTranslation();
  const { request, reflection, hasCurrentReflection, requestReflection, removeReflection } = reading;

  if (request.isPending) {
    return (
      <ReflectionCard>
        <Column accessible role="progressbar" aria-label={t('family.reflection.pending')}>
          <Skeleton />
          <Skeleton />
          <Skeleton width="60%" />
        </Column>
        <Button label={t('common.cancel')} variant="tinted" isSmall onPress={request.cancel} />
      </ReflectionCard>
    );
  }

  if (hasCurrentReflection) {
    return (
      <ReflectionCard text={reflection.text}>
        <Button label={t('family.reflection.remove')} variant="text" isSmall onPress={removeReflection} />
      </ReflectionCard>
    );
  }

  return (
    <ReflectionCard text={reflection?.text}>
      {reflection && <Banner color="moderate" message={t('family.reflection.outdated')} />}
      <AiErrorBanner errorCode={request.errorCode} />
      <Text variant="label" color="textSecondary">
        {t('family.reflection.privacy')}
      </Text>
      <Button label={t('family.reflection.request')} variant="tinted" isSmall onPress={requestReflection} />
    </ReflectionCard>
  );
}
