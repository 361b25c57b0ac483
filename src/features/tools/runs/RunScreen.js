import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../core/CoreContext';
import { Button, ButtonRow } from '../../../ui/Button';
import { ToolScreen } from '../ToolScreen';
import { hasEnded, isRunning, pauseRun, resumeRun, stopRun } from './run';
import { RunResult } from './RunResult';
import { useElapsedSec } from './useElapsedSec';

function RunControls({ run, onChange }) {
  const { t } = useTranslation();
  const { keepAwake } = useServices();
  const isPaused = !isRunning(run);
  useEffect(() => (isPaused ? undefined : keepAwake.acquire()), [isPaused, keepAwake]);
  const applyTransition = (transition) => onChange(transition(run, Date.now()));

  // Pause and Resume are one element, so that a screen reader keeps its focus.
  return (
    <ButtonRow>
      <Button
        label={t(isPaused ? 'tools.run.resume' : 'tools.run.pause')}
        icon={isPaused ? 'play' : 'pause'}
        variant={isPaused ? 'filled' : 'tinted'}
        onPress={() => applyTransition(isPaused ? resumeRun : pauseRun)}
      />
      {isPaused && (
        <Button label={t('tools.finish')} variant="tinted" onPress={() => applyTransition(stopRun)} />
      )}
    </ButtonRow>
  );
}

/** Shows `Guide`, with the props `run`, `elapsedSec` and `onChange`, until `run` ends, and then the result. */
export function RunScreen({ run, Guide, onChange }) {
  const elapsedSec = useElapsedSec(run);
  if (hasEnded(run, elapsedSec)) return <RunResult run={run} durationSec={elapsedSec} />;
  return (
    <ToolScreen kind={run.session.kind} footer={<RunControls run={run} onChange={onChange} />}>
      <Guide run={run} elapsedSec={elapsedSec} onChange={onChange} />
    </ToolScreen>
  );
}
