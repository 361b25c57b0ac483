import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { ListScreen } from '../../../components/ListScreen';
import { useSummaryList } from '../../../components/useSummariesUntil';
import { listResults } from '../../../core/assessments/results';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { EmptyState } from '../../../ui/EmptyState';
import { Icon } from '../../../ui/Icon';
import { Row, RowGroup } from '../../../ui/Row';
import { AreaRow } from '../AreaRow';
import { AREA_NAMES, AREAS } from '../areas';
import { selectArea } from '../attempts';
import { TrendCard } from './TrendCard';

const ALL_AREAS = 'all';

/** Returns the results of the most recently completed area that has at least two, or null. */
function findTrendResults(summaries) {
  const results = listResults(summaries);
  const areas = [...new Set(results.map(({ area }) => area))];
  return areas.map((area) => selectArea(results, area)).find(({ length }) => length >= 2) ?? null;
}

export function TestHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const selectedArea = route.params?.area ?? ALL_AREAS;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isListed = useCallback(
    ({ area }) => selectedArea === ALL_AREAS || area === selectedArea,
    [selectedArea],
  );
  const source = useSummaryList('attempts', isListed);
  const { summaries, items } = source;
  const trendResults = useMemo(() => findTrendResults(items), [items]);
  const options = [
    { value: ALL_AREAS, icon: 'tests', title: t('assessments.history.allAreas') },
    ...AREA_NAMES.map((area) => ({ value: area, ...AREAS[area], title: t(`assessments.areas.${area}`) })),
  ];
  const { icon, color, title } = options.find(({ value }) => value === selectedArea);

  function renderRow({ id, area, state, date, completedAt, total }) {
    const rowProps =
      state === 'completed'
        ? { score: total, subtitle: formatDayAndTime(completedAt) }
        : { subtitle: `${formatDayAndTime(date)} · ${t(`assessments.unfinished.${state}`)}` };
    return (
      <AreaRow
        area={area}
        {...rowProps}
        onPress={() => navigation.navigate('TestResult', { attemptId: id })}
      />
    );
  }

  const header = summaries.length > 0 && (
    <>
      <RowGroup>
        <Row
          icon={icon}
          color={color}
          title={title}
          subtitle={t('assessments.history.chooseArea')}
          trailing={<Icon name="chevronDown" size={20} color="textSecondary" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {trendResults && <TrendCard results={trendResults} />}
    </>
  );
  const exportAction = summaries.length > 0 && {
    icon: 'share',
    label: t('assessments.history.export'),
    onPress: () => navigation.navigate('Export'),
  };

  return (
    <>
      <ListScreen
        title={t('assessments.history.title')}
        actions={[exportAction]}
        source={source}
        items={items}
        header={header}
        renderRow={renderRow}
        empty={
          source.isSettled && (
            <EmptyState
              icon="tests"
              title={t('assessments.history.emptyTitle')}
              message={t('assessments.history.emptyMessage')}
              action={{ label: t('assessments.history.chooseTest'), onPress: () => navigation.popToTop() }}
            />
          )
        }
      />
      <ChoiceSheet
        isOpen={isPickerOpen}
        title={t('assessments.history.chooseArea')}
        options={options}
        value={selectedArea}
        onChange={(area) => navigation.setParams({ area })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
