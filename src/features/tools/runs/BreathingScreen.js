import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { Outline } from '../Outline';
import { ToolSetup } from '../ToolScreen';
import { useCreateSession } from '../useCreateSession';
import { BreathingGuide } from './BreathingGuide';
import { BREATHING_PHASES, CYCLE_DURATION_SEC, startRun } from './run';
import { RunScreen } from './RunScreen';
import { recoverBreathingRun } from './saveRun';
import { Stepper } from './Stepper';

const DEFAULT_CYCLE_COUNT = 4;
const MAX_CYCLE_COUNT = 8;

export function BreathingScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const runStorageAction = useStorageAction();
  const createSession = useCreateSession('breathing');
  const [cycleCount, setCycleCount] = useState(DEFAULT_CYCLE_COUNT);
  const [run, setRun] = useState(null);
  const totalSec = cycleCount * CYCLE_DURATION_SEC;

  // Closing the screen ends the run.
  useEffect(
    () => () => {
      runStorageAction(() => recoverBreathingRun(core));
    },
    [core, runStorageAction],
  );

  async function startBreathing(intensityBefore) {
    // The new run's checkpoints replace those of an unsaved earlier run.
    if (!(await runStorageAction(() => recoverBreathingRun(core)))) return;
    const session = await createSession({ intensityBefore, payload: { cycleCount } });
    if (session) setRun(startRun(session, totalSec, Date.now()));
  }

  if (run) return <RunScreen run={run} Guide={BreathingGuide} onChange={setRun} />;
  return (
    <ToolSetup
      kind="breathing"
      title={t('tools.breathing.title')}
      message={t('tools.breathing.message')}
      caution={t('tools.breathing.caution')}
      onStart={startBreathing}
    >
      <Stepper
        label={`${t('tools.timed.length')} · ${formatDuration(totalSec, t)}`}
        value={cycleCount}
        maximum={MAX_CYCLE_COUNT}
        formatValue={(count) => t('tools.breathing.cycleCount', { count })}
        decreaseLabel={t('tools.breathing.fewer')}
        increaseLabel={t('tools.breathing.more')}
        onChange={setCycleCount}
      />
      <Outline
        color="cyan"
        titles={BREATHING_PHASES.map(({ name }) => t(`tools.breathing.phases.${name}.instruction`))}
      />
    </ToolSetup>
  );
}
