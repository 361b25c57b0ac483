import { useTranslation } from 'react-i18next';
import { useSyncStatus } from '../../core/sync/useSync';
import { Row, RowGroup, SwitchRow } from '../../ui/Row';

const DESTRUCTIVE_ROW = { icon: 'delete', color: 'danger', titleColor: 'danger' };

/** `onConfirm(name)` opens the sheet of that name in `ConfirmationSheets`. */
export function ManagementRows({ isEnabled, onShowCode, onStartGroup, onConfirm }) {
  const { t } = useTranslation();
  const hasCode = useSyncStatus('hasCode');
  const hasPreviousCopies = useSyncStatus('hasPreviousCopies');
  const isSuspended = hasCode && !isEnabled;
  if (!hasCode && !hasPreviousCopies) return null;
  return (
    <RowGroup>
      {isEnabled && (
        <SwitchRow icon="cloud" title={t('sync.turnOff.switch')} isOn onChange={() => onConfirm('turnOff')} />
      )}
      {hasCode && (
        <Row icon="key" title={t('sync.code.show')} subtitle={t('sync.code.showHint')} onPress={onShowCode} />
      )}
      {isEnabled && (
        <Row
          icon="refresh"
          title={t('sync.reset.title')}
          subtitle={t('sync.reset.hint')}
          onPress={() => onConfirm('reset')}
        />
      )}
      {isSuspended && <Row icon="add" title={t('sync.setup.newCode')} onPress={onStartGroup} />}
      {isSuspended && (
        <Row {...DESTRUCTIVE_ROW} title={t('sync.deletion.title')} onPress={() => onConfirm('delete')} />
      )}
      {hasPreviousCopies && (
        <Row
          {...DESTRUCTIVE_ROW}
          title={t('sync.deletion.previousTitle')}
          subtitle={t('sync.deletion.previousHint')}
          onPress={() => onConfirm('deletePrevious')}
        />
      )}
    </RowGroup>
  );
}
