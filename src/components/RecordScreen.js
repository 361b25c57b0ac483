import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../core/CoreContext';
import { useRecord } from '../core/records/useRecord';
import { useToast } from '../ui/Toast';
import { ConfirmSheet } from './ConfirmSheet';
import { RecordStateScreen } from './LoadStates';
import { Screen } from './Screen';
import { useGoBack } from './useGoBack';
import { useStorageAction } from './useStorageAction';

/**
 * A screen that shows one stored record and can delete it, also when it is unreadable.
 * `children(record)` and `renderFooter(record)` draw it; `actions` precede the delete button.
 * `getTitle(record)` replaces `title` once the record is loaded.
 */
export function RecordScreen({
  collection,
  id,
  title,
  getTitle = () => title,
  deleteTitle,
  deleteMessage,
  actions = [],
  renderFooter,
  children,
}) {
  const { t } = useTranslation();
  const { records } = useCore();
  const goBack = useGoBack();
  const runStorageAction = useStorageAction();
  const showToast = useToast();
  const { record: storedRecord, status, retry } = useRecord(collection, id);
  const [isConfirming, setIsConfirming] = useState(false);
  // Keeps the deleted record on the screen while the screen slides away.
  const [deletedRecord, setDeletedRecord] = useState(null);
  const record = storedRecord ?? deletedRecord;

  async function deleteRecord() {
    setIsConfirming(false);
    setDeletedRecord(record);
    if (!(await runStorageAction(() => records.remove(collection, id)))) return;
    showToast({ message: t('common.deleted') });
    goBack();
  }

  const deleteAction = { icon: 'delete', label: t('common.delete'), onPress: () => setIsConfirming(true) };
  return (
    <>
      {record ? (
        <Screen title={getTitle(record)} actions={[...actions, deleteAction]} footer={renderFooter?.(record)}>
          {children(record)}
        </Screen>
      ) : (
        <RecordStateScreen
          title={title}
          status={status}
          actions={[status === 'error' && deleteAction]}
          onRetry={retry}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={deleteTitle}
        message={deleteMessage}
        confirmLabel={t('common.delete')}
        onConfirm={deleteRecord}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
