import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { useRequirePremium } from '../../../components/usePremium';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { ChoiceRow, Row, RowGroup } from '../../../ui/Row';
import { useToast } from '../../../ui/Toast';
import { getDraftKey, NEW_MAP_TITLE_DRAFT_KEY } from '../draftKeys';
import { COLLECTION, deleteMap } from '../model/mapRecords';
import { useCreateMap } from '../useCreateMap';
import { MapTitleForm } from './MapTitleForm';

/** Switches, creates, renames and deletes maps. `openSheet` is `menu`, `create`, `rename`, `delete` or null. */
export function MapSheets({ map, maps, openSheet, onOpenSheet, onCloseSheet }) {
  const { t } = useTranslation();
  const { records, settings } = useCore();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const runStorageAction = useStorageAction();
  const createAndSelectMap = useCreateMap();
  const showToast = useToast();
  const closeSheet = () => onCloseSheet(openSheet);
  const getSheetProps = (name) => ({ isOpen: openSheet === name, onClose: () => onCloseSheet(name) });
  const renameMap = (title) => runStorageAction(() => records.update(COLLECTION, map.id, { title }));

  function selectMap(familyMapId) {
    closeSheet();
    settings.update({ familyMapId });
  }

  async function openCreateSheet() {
    if (await requirePremium('family')) onOpenSheet('create');
  }

  async function deleteCurrentMap() {
    closeSheet();
    if (await runStorageAction(() => deleteMap(records, map.id))) showToast({ message: t('common.deleted') });
  }

  return (
    <>
      <Sheet {...getSheetProps('menu')} title={t('family.maps.title')}>
        <RowGroup role="radiogroup" aria-label={t('family.maps.title')}>
          {maps.map(({ id, title }) => (
            <ChoiceRow
              key={id}
              icon="family"
              title={title}
              isSelected={id === map.id}
              onPress={() => selectMap(id)}
            />
          ))}
        </RowGroup>
        <RowGroup>
          <Row icon="add" title={t('family.maps.create')} onPress={openCreateSheet} />
          <Row icon="edit" title={t('family.maps.rename')} onPress={() => onOpenSheet('rename')} />
          <Row
            icon="info"
            title={t('family.intro.about')}
            onPress={() => navigation.navigate('FamilyGuide')}
          />
          <Row
            icon="delete"
            color="danger"
            titleColor="danger"
            title={t('family.maps.delete')}
            trailing={null}
            onPress={() => onOpenSheet('delete')}
          />
        </RowGroup>
      </Sheet>
      <Sheet {...getSheetProps('create')} title={t('family.maps.create')}>
        <MapTitleForm draftKey={NEW_MAP_TITLE_DRAFT_KEY} onSave={createAndSelectMap} onDone={closeSheet} />
      </Sheet>
      <Sheet {...getSheetProps('rename')} title={t('family.maps.rename')}>
        <MapTitleForm
          draftKey={getDraftKey(map.id, 'title')}
          initialTitle={map.title}
          onSave={renameMap}
          onDone={closeSheet}
        />
      </Sheet>
      <ConfirmSheet
        {...getSheetProps('delete')}
        title={t('family.maps.deleteTitle', { title: map.title })}
        message={t('family.maps.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteCurrentMap}
      />
    </>
  );
}
