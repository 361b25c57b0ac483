import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { Row, RowGroup } from '../../../ui/Row';
import { hasEnded, isRunning } from '../runs/run';
import { completeRun, saveRun } from '../runs/saveRun';
import { useElapsedSec } from '../runs/useElapsedSec';

// For this long after its start, an ended run keeps its draft, so that its notification opens the rating.
const RATING_WINDOW_MS = 60 * 60 * 1000;

/** Shows a timed practice whose screen is closed, and saves it when it ends. */
export function TimedRunRow({ run }) {
  const { t } = useTranslation();
  const core = useCore();
  const navigation = useNavigation();
  const runStorageAction = useStorageAction();
  const elapsedSec = useElapsedSec(run);
  const isEnded = hasEnded(run, elapsedSec);
  const { icon, color, routeName } = TOOL_KINDS.timed;

  useEffect(() => {
    if (!isEnded) return;
    const isRecent = Date.now() - Date.parse(run.session.startedAt) < RATING_WINDOW_MS;
    runStorageAction(() => (isRecent ? saveRun(core, run) : completeRun(core, run)));
  }, [core, run, isEnded, runStorageAction]);

  const remaining = t('tools.timed.remaining', { duration: formatDuration(run.totalSec - elapsedSec, t) });
  const progress = isRunning(run) ? remaining : `${t('tools.run.paused')} · ${remaining}`;
  return (
    <RowGroup>
      <Row
        icon={icon}
        color={color}
        title={t(`tools.timed.practices.${run.session.payload.practice}.title`)}
        subtitle={isEnded ? t('tools.timed.ended') : progress}
        onPress={() => navigation.navigate(routeName)}
      />
    </RowGroup>
  );
}
