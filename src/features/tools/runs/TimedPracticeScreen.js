import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { ChoiceRow, RowGroup } from '../../../ui/Row';
import { getNewDraftKey } from '../draftKeys';
import { useRequestReminderPermission } from '../ReminderNotice';
import { ToolSetup } from '../ToolScreen';
import { useCreateSession } from '../useCreateSession';
import { getEndDate, isExpired, startRun } from './run';
import { RunScreen } from './RunScreen';
import { saveEndedTimedRun } from './saveRun';
import { Stepper } from './Stepper';
import { TimedGuide } from './TimedGuide';

const DRAFT_KEY = getNewDraftKey('timed');
const DEFAULT_MINUTE_COUNT = 5;
const MAX_MINUTE_COUNT = 20;
const PRACTICES = [
  { name: 'grounding', icon: 'leaf', color: 'low' },
  { name: 'body_scan', icon: 'smile', color: 'cyan' },
  { name: 'self_kindness', icon: 'heart', color: 'severe' },
  { name: 'cooling_off', icon: 'reply', color: 'primary' },
  { name: 'worry_time', icon: 'cloud', color: 'violet' },
];

/** The run lives in a draft, so it continues after the screen closes and after process death. */
export function TimedPracticeScreen() {
  const { t } = useTranslation();
  const core = useCore();
  const { drafts, reminders } = core;
  const runStorageAction = useStorageAction();
  const createSession = useCreateSession('timed');
  const requestPermission = useRequestReminderPermission();
  const [practice, setPractice] = useState(PRACTICES[0].name);
  const [minuteCount, setMinuteCount] = useState(DEFAULT_MINUTE_COUNT);
  const [run, setRun] = useState(() => {
    const storedRun = drafts.get(DRAFT_KEY);
    return storedRun && !isExpired(storedRun, Date.now()) ? storedRun : null;
  });

  useEffect(() => {
    if (run) reminders.setTimedEnd(getEndDate(run));
  }, [reminders, run]);

  function changeRun(nextRun) {
    setRun(nextRun);
    drafts.set(DRAFT_KEY, nextRun);
    drafts.flush();
  }

  async function startPractice(intensityBefore) {
    // The new run replaces the draft of an expired one.
    if (!(await runStorageAction(() => saveEndedTimedRun(core)))) return;
    const session = await createSession({ intensityBefore, payload: { practice, minuteCount } });
    if (!session) return;
    await requestPermission();
    changeRun(startRun(session, minuteCount * 60, Date.now()));
  }

  if (run) return <RunScreen run={run} Guide={TimedGuide} onChange={changeRun} />;
  return (
    <ToolSetup kind="timed" title={t('tools.timed.title')} onStart={startPractice}>
      <Stepper
        label={t('tools.timed.length')}
        value={minuteCount}
        maximum={MAX_MINUTE_COUNT}
        formatValue={(count) => formatDuration(count * 60, t)}
        decreaseLabel={t('tools.timed.shorter')}
        increaseLabel={t('tools.timed.longer')}
        onChange={setMinuteCount}
      />
      <RowGroup role="radiogroup" aria-label={t('tools.timed.practice')}>
        {PRACTICES.map(({ name, icon, color }) => (
          <ChoiceRow
            key={name}
            icon={icon}
            color={color}
            title={t(`tools.timed.practices.${name}.title`)}
            subtitle={t(`tools.timed.practices.${name}.purpose`)}
            isSelected={name === practice}
            onPress={() => setPractice(name)}
          />
        ))}
      </RowGroup>
    </ToolSetup>
  );
}
