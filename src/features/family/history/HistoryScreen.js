import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { useGoBack } from '../../../components/useGoBack';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ChoiceRow, Row } from '../../../ui/Row';
import { SectionTitle } from '../../../ui/SectionTitle';
import { LEVEL_STYLES } from '../appearance';
import { LevelStepper } from '../LevelStepper';
import { OrdersChart } from './OrdersChart';
import { useSnapshots } from './useSnapshots';

export function HistoryScreen({ navigation, route }) {
  const goBack = useGoBack();
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const [level, setLevel] = useState(route.params.level);
  const listRef = useRef(null);
  const { list, chart } = useSnapshots(route.params.mapId, level);
  const snapshots = list.items;
  // Null unless the user is choosing two snapshots to compare.
  const [selectedIds, setSelectedIds] = useState(null);
  const selectedSnapshots = selectedIds ? snapshots.filter(({ id }) => selectedIds.includes(id)) : [];

  function toggleSelection(id) {
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids.slice(-1), id],
    );
  }

  function openComparison([later, earlier]) {
    setSelectedIds(null);
    navigation.navigate('FamilyComparison', { earlierId: earlier.id, laterId: later.id });
  }

  function renderRow({ id, date, level: snapshotLevel, belonging, hierarchy, balance }) {
    const rowProps = {
      ...LEVEL_STYLES[snapshotLevel],
      title: formatDayAndTime(date),
      subtitle: [
        t(`family.levels.${snapshotLevel}.name`),
        t('family.history.ratings', { belonging, hierarchy, balance }),
      ].join('\n'),
    };
    return selectedIds ? (
      <ChoiceRow
        {...rowProps}
        role="checkbox"
        isSelected={selectedIds.includes(id)}
        onPress={() => toggleSelection(id)}
      />
    ) : (
      <Row {...rowProps} onPress={() => navigation.navigate('FamilySnapshot', { snapshotId: id })} />
    );
  }

  function startComparison() {
    if (snapshots.length === 2) return openComparison(snapshots);
    setSelectedIds([]);
    // The instruction replaces the taller chart, and would be above the visible part.
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const header = selectedIds ? (
    <SectionTitle
      title={t('family.history.chooseTwo')}
      action={{ label: t('common.cancel'), onPress: () => setSelectedIds(null) }}
    />
  ) : (
    <>
      <LevelStepper level={level} onChange={setLevel} />
      <OrdersChart {...chart} />
      <SectionTitle
        title={t('family.history.listTitle')}
        action={snapshots.length > 1 && { label: t('family.history.compare'), onPress: startComparison }}
      />
    </>
  );

  return (
    <ListScreen
      title={t('family.history.title')}
      source={list}
      items={snapshots}
      listRef={listRef}
      renderRow={renderRow}
      header={snapshots.length > 0 && header}
      empty={
        <EmptyState
          icon="history"
          title={t('family.history.emptyTitle')}
          message={t('family.history.emptyMessage')}
          action={{ label: t('family.history.emptyAction'), onPress: goBack }}
        />
      }
      footer={
        selectedIds && (
          <Button
            label={t('family.history.compare')}
            isDisabled={selectedSnapshots.length < 2}
            onPress={() => openComparison(selectedSnapshots)}
          />
        )
      }
    />
  );
}
