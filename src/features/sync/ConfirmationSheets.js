import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useCore } from '../../core/CoreContext';
import { Button } from '../../ui/Button';
import { Paragraph } from '../../ui/Paragraph';
import { useSyncCommand } from './useSyncCommand';

/** `openName` is `turnOff`, `reset`, `delete`, `deletePrevious` or null. */
export function ConfirmationSheets({ openName, onResetCode, onClose }) {
  const { t } = useTranslation();
  const { sync } = useCore();
  const { runCommand } = useSyncCommand();

  function confirmCommand(command) {
    onClose();
    runCommand(command);
  }

  return (
    <>
      <Sheet isOpen={openName === 'turnOff'} title={t('sync.turnOff.title')} onClose={onClose}>
        <Paragraph>{t('sync.turnOff.message')}</Paragraph>
        <Button label={t('sync.turnOff.keep')} onPress={() => confirmCommand(sync.turnOff)} />
        <Button
          label={t('sync.turnOff.delete')}
          variant="tinted"
          color="danger"
          onPress={() => confirmCommand(sync.deleteCloudCopy)}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={openName === 'reset'}
        title={t('sync.reset.title')}
        message={t('sync.reset.message')}
        confirmLabel={t('sync.reset.confirm')}
        onConfirm={() => {
          onClose();
          onResetCode();
        }}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={openName === 'delete'}
        title={t('sync.deletion.title')}
        message={t('sync.deletion.message')}
        confirmLabel={t('common.delete')}
        onConfirm={() => confirmCommand(sync.deleteCloudCopy)}
        onClose={onClose}
      />
      <ConfirmSheet
        isOpen={openName === 'deletePrevious'}
        title={t('sync.deletion.previousTitle')}
        message={t('sync.deletion.previousMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => confirmCommand(sync.deletePreviousCopies)}
        onClose={onClose}
      />
    </>
  );
}
