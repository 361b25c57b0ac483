import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDeleteAllData } from '../../components/DeleteAllDataContext';
import { useCore } from '../../core/CoreContext';
import { Row, RowGroup } from '../../ui/Row';

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const { sync } = useCore();
  const deleteAllData = useDeleteAllData();
  const [confirmation, setConfirmation] = useState(null);

  async function openConfirmation() {
    // When SecureStore cannot be read, there may be a cloud copy.
    setConfirmation({ hasCloudCopy: await sync.hasCloudCopy().catch(() => true) });
  }

  return (
    <>
      <Row
        icon="delete"
        color="danger"
        title={t('deletion.title')}
        titleColor="danger"
        trailing={null}
        onPress={openConfirmation}
      />
      <ConfirmSheet
        isOpen={confirmation !== null}
        title={t('deletion.question')}
        message={t('deletion.message')}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteAllData}
        onClose={() => setConfirmation(null)}
      >
        <RowGroup>
          <Row icon="image" title={t('deletion.photos.title')} subtitle={t('deletion.photos.message')} />
          {confirmation?.hasCloudCopy && (
            <Row icon="cloud" title={t('deletion.cloud.title')} subtitle={t('deletion.cloud.message')} />
          )}
        </RowGroup>
      </ConfirmSheet>
    </>
  );
}
