import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { Row, RowGroup } from '../../../ui/Row';
import { hasEnded, isRunning } from '../runs/run';
import { useElapsedSec } from '../runs/useElapsedSec';

/** Shows a timed practice whose screen is closed. */
export function TimedRunRow({ run }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const elapsedSec = useElapsedSec(run);
  const isEnded = hasEnded(run, elapsedSec);
  const { icon, color, routeName } = TOOL_KINDS.timed;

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
