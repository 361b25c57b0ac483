import { useTranslation } from 'react-i18next';
import { useRemainingCount } from '../../../components/useRemainingCount';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Footnote';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { ChatIllustration } from './ChatIllustration';

function ReadingProgress({ imageNumber, imageCount, onCancel }) {
  const { t } = useTranslation();
  const label = t('analysis.import.reading', { number: imageNumber, total: imageCount });
  useAnnouncement(label);
  return (
    <>
      <Column gap="sm" style={{ minHeight: 52, justifyContent: 'center' }}>
        <Text weight="bold">{label}</Text>
        <ProgressBar fraction={(imageNumber - 0.5) / imageCount} label={label} />
      </Column>
      <Button label={t('common.cancel')} variant="tinted" onPress={onCancel} />
    </>
  );
}

/** `screenshotImport` is the result of `useScreenshotImport`. */
export function ImportCard({ screenshotImport, onChooseScreenshots, onTypeText }) {
  const { t } = useTranslation();
  const remainingCount = useRemainingCount('analyses');
  const { status, imageNumber, imageCount, cancel } = screenshotImport;
  const notes = [
    t('analysis.import.staysOnPhone'),
    remainingCount !== null && t('ai.freeLeft', { count: remainingCount }),
  ];
  return (
    <Card style={{ padding: SPACING.xl }}>
      <ChatIllustration />
      <Text role="heading" variant="headline">
        {t('analysis.headline')}
      </Text>
      {status === 'reading' ? (
        <ReadingProgress imageNumber={imageNumber} imageCount={imageCount} onCancel={cancel} />
      ) : (
        <>
          <Button label={t('analysis.chooseScreenshots')} icon="image" onPress={onChooseScreenshots} />
          <Button label={t('analysis.typeText')} variant="tinted" onPress={onTypeText} />
        </>
      )}
      <Footnote icon="lock">{notes.filter(Boolean).join(' · ')}</Footnote>
    </Card>
  );
}
