import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';
import { Column, FILL, Inline } from '../ui/Stack';
import { RADII } from '../ui/tokens';
import { Screen } from './Screen';

export function RowsSkeleton({ rowCount = 3 }) {
  const { t } = useTranslation();
  return (
    <Card gap="xxl" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Inline key={index} gap="md">
          <Skeleton width={40} height={40} radius={RADII.sm} />
          <Column gap="sm" style={FILL}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="35%" height={12} />
          </Column>
        </Inline>
      ))}
    </Card>
  );
}

export function LoadError({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert"
      color="moderate"
      title={t('common.loadFailedTitle')}
      message={t('common.loadFailedMessage')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** The screen for a `useRecord` result that is not `ready`. Further props go to `Screen`. */
export function RecordStateScreen({ status, onRetry, ...screenProps }) {
  const { t } = useTranslation();
  return (
    <Screen {...screenProps}>
      {status === 'loading' && <RowsSkeleton />}
      {status === 'error' && <LoadError onRetry={onRetry} />}
      {status === 'missing' && (
        <EmptyState icon="search" title={t('common.missingTitle')} message={t('common.missingMessage')} />
      )}
    </Screen>
  );
}
