import { useTranslation } from 'react-i18next';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { Screen } from '../../../components/Screen';
import { Button } from '../../../ui/Button';
import { Card, Divider } from '../../../ui/Card';
import { Skeleton } from '../../../ui/Skeleton';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { GaugeSkeleton } from '../report/Gauge';

/** The skeleton of a report while the analysis runs. */
export function PendingReport({ safetyFlags, onCancel }) {
  const { t } = useTranslation();
  useAnnouncement(t('analysis.review.pending'));
  // The busy button keeps the position of Analyse, so that a double tap does not land on Cancel.
  const footer = (
    <>
      <Button label={t('common.cancel')} variant="text" isSmall onPress={onCancel} />
      <Button label={t('analysis.review.pending')} isBusy />
    </>
  );
  return (
    <Screen title={t('analysis.report.title')} onLeadingPress={onCancel} footer={footer}>
      <SafetyCard flags={safetyFlags} />
      <Card>
        <GaugeSkeleton />
        <Divider />
        <Skeleton width="45%" height={20} />
        <Skeleton />
        <Skeleton width="70%" />
      </Card>
      {['first', 'second'].map((key) => (
        <Card key={key}>
          <Skeleton width="30%" height={22} />
          <Skeleton width="90%" />
          <Skeleton width="60%" height={12} />
        </Card>
      ))}
    </Screen>
  );
}
