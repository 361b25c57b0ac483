import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../components/describeSession';
import { TOOL_KINDS } from '../../../components/toolKinds';
import { useGoBack } from '../../../components/useGoBack';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { useRecord } from '../../../core/records/useRecord';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { IntensitySlider } from '../IntensitySlider';
import { ToolScreen } from '../ToolScreen';
import { completeRun } from './saveRun';

/** Saves the ended `run` at once, and then offers the rating afterwards. */
export function RunResult({ run, durationSec }) {
  const { t } = useTranslation();
  const core = useCore();
  const goBack = useGoBack();
  const runStorageAction = useStorageAction();
  const { record } = useRecord('sessions', run.id);
  const [hasFailed, setHasFailed] = useState(false);
  const { kind, intensityBefore } = run.session;
  const savedMessage = record && t('tools.run.saved', { duration: formatDuration(durationSec, t) });
  useAnnouncement(savedMessage);

  const saveRecord = () =>
    completeRun(core, run).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  const handleEnd = useEffectEvent(() => {
    core.services.haptics.play('success');
    saveRecord();
  });
  useEffect(() => handleEnd(), []);

  const saveRating = (intensityAfter) =>
    runStorageAction(() => core.records.update('sessions', run.id, { intensityAfter }));

  return (
    <ToolScreen kind={kind} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <EmptyState
        icon={TOOL_KINDS[kind].icon}
        color={TOOL_KINDS[kind].color}
        title={t(run.isStopped ? 'tools.run.stoppedTitle' : 'tools.run.completeTitle')}
        message={savedMessage}
      />
      {hasFailed && (
        <Banner
          icon="alert"
          color="danger"
          message={t('common.saveFailed')}
          action={{ label: t('common.retry'), onPress: saveRecord }}
        />
      )}
      {record && (
        <IntensitySlider
          value={record.intensityAfter}
          previousValue={intensityBefore}
          onChange={saveRating}
        />
      )}
    </ToolScreen>
  );
}
