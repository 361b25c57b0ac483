import { useTranslation } from 'react-i18next';
import { useStorageAction } from '../../components/useStorageAction';
import { useCore } from '../../core/CoreContext';
import { createMap } from './model/mapRecords';

/** Returns `createAndSelectMap(title)`, which resolves with null when the write fails. */
export function useCreateMap() {
  const { t } = useTranslation();
  const { records, settings } = useCore();
  const runStorageAction = useStorageAction();
  return (title) =>
    runStorageAction(async () => {
      const map = await createMap(records, { title, selfName: t('family.maps.selfName') });
      settings.update({ familyMapId: map.id });
    });
}
