import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/EmptyState';
import { AREAS } from './areas';

/** Stands in for the result of an attempt that is in progress or abandoned. */
export function UnfinishedNotice({ attempt }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...AREAS[attempt.area]}
      title={t(`assessments.unfinished.${attempt.state}`)}
      message={t('assessments.unfinished.message')}
    />
  );
}
