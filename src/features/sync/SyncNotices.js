import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAllData } from '../../components/DeleteAllDataContext';
import { Sheet } from '../../components/Sheet';
import { useCore } from '../../core/CoreContext';
import { useSyncStatus } from '../../core/sync/useSync';
import { Button } from '../../ui/Button';
import { Paragraph } from '../../ui/Paragraph';
import { useSyncCommand } from './useSyncCommand';

/** Closing the sheet without an answer hides it until the next launch. */
function StopNotice({ stopReason }) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const deleteAllData = useDeleteAllData();
  const { runCommand } = useSyncCommand();
  const [step, setStep] = useState('notice');
  const isConfirming = step === 'confirmation';

  return (
    <Sheet
      isOpen={step !== 'closed'}
      title={t(isConfirming ? 'sync.stopped.delete' : 'sync.stopped.title')}
      onClose={() => setStep('closed')}
    >
      {!isConfirming && <Paragraph color="text">{t(`sync.stopped.${stopReason}`)}</Paragraph>}
      <Paragraph>{t(isConfirming ? 'sync.stopped.confirmMessage' : 'sync.stopped.message')}</Paragraph>
      {/* "Keep" takes the position of the button that leads here, so a double tap cannot confirm. */}
      {isConfirming && <Button label={t('common.delete')} color="danger" onPress={deleteAllData} />}
      <Button
        label={t('sync.stopped.keep')}
        variant={isConfirming ? 'tinted' : 'filled'}
        onPress={() => runCommand(sync.dismissStopNotice)}
      />
      {!isConfirming && (
        <Button
          label={t('sync.stopped.delete')}
          variant="tinted"
          color="danger"
          onPress={() => setStep('confirmation')}
        />
      )}
    </Sheet>
  );
}

/** Says why sync turned itself off, and offers to delete this device's copies too. */
export function SyncNotices() {
  const stopReason = useSyncStatus('stopReason');
  return stopReason ? <StopNotice stopReason={stopReason} /> : null;
}
