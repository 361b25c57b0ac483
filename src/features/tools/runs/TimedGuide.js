import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { Card } from '../../../ui/Card';
import { Footnote } from '../../../ui/Footnote';
import { Inline, SHRINK } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { ReminderNotice } from '../ReminderNotice';
import { Dial } from './Dial';
import { isRunning } from './run';

const PROMPT_COUNT = 4;
const CLOCK_STYLE = { fontVariant: ['tabular-nums'], fontSize: 40, lineHeight: 46 };

const formatClock = (totalSec) => `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;

/** The countdown of a timed practice, whose prompts share its length evenly. */
export function TimedGuide({ run, elapsedSec }) {
  const { t } = useTranslation();
  const practiceKey = `tools.timed.practices.${run.session.payload.practice}`;
  const remainingSec = run.totalSec - elapsedSec;
  const progress = elapsedSec / run.totalSec;
  const promptNumber = Math.floor(progress * PROMPT_COUNT) + 1;
  const prompt = t(`${practiceKey}.prompts.${promptNumber}`);
  useAnnouncement(prompt);

  return (
    <>
      <Dial
        label={t('tools.timed.remaining', { duration: formatDuration(remainingSec, t) })}
        progress={progress}
      >
        <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1} style={CLOCK_STYLE}>
          {formatClock(remainingSec)}
        </Text>
        {!isRunning(run) && (
          <Text weight="bold" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {t('tools.run.paused')}
          </Text>
        )}
      </Dial>
      <Card gap="sm">
        <Inline justify="space-between">
          <Text role="heading" variant="label" weight="bold" color="primary" style={SHRINK}>
            {t(`${practiceKey}.title`)}
          </Text>
          <Text variant="label" color="textSecondary">
            {t('common.counter', { used: promptNumber, limit: PROMPT_COUNT })}
          </Text>
        </Inline>
        <Text variant="lead">{prompt}</Text>
      </Card>
      <ReminderNotice deniedMessage={t('tools.timed.remindersDenied')} />
      {isRunning(run) && <Footnote>{t('tools.timed.lockHint')}</Footnote>}
    </>
  );
}
