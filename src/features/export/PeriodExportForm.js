import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCore } from '../../core/CoreContext';
import { Banner } from '../../ui/Banner';
import { RowGroup, SwitchRow } from '../../ui/Row';
import { SectionTitle } from '../../ui/SectionTitle';
import { createPeriodDocument } from './documents/createPeriodDocument';
import { ExportForm } from './ExportForm';
import { getFullRange, getRecentDays, MAX_ENTRY_COUNT, selectIdsInRange } from './period';
import { PeriodPicker } from './PeriodPicker';

const DEFAULT_DAY_COUNT = 30;

/** `entries` is the result of `listEntries`. */
export function PeriodExportForm({ entries }) {
  const { t } = useTranslation();
  const { records } = useCore();
  const [period, setPeriod] = useState(DEFAULT_DAY_COUNT);
  const [customRange, setCustomRange] = useState(() => getRecentDays(DEFAULT_DAY_COUNT, new Date()));
  const [includesTests, setIncludesTests] = useState(true);
  const [includesSessions, setIncludesSessions] = useState(true);
  const [includesText, setIncludesText] = useState(false);
  const [isIncomplete, setIsIncomplete] = useState(false);

  function getRange() {
    if (period === 'custom') return customRange;
    return period === 'all' ? getFullRange(entries, new Date()) : getRecentDays(period, new Date());
  }

  const range = getRange();
  const attemptIds = selectIdsInRange(entries.attempts, range);
  const sessionIds = selectIdsInRange(entries.sessions, range);
  const entryCount = (includesTests ? attemptIds.length : 0) + (includesSessions ? sessionIds.length : 0);
  const blockingMessage =
    (entryCount === 0 && t('export.period.nothingSelected')) ||
    (entryCount > MAX_ENTRY_COUNT && t('export.period.tooMany', { limit: MAX_ENTRY_COUNT }));

  async function createDocument(context) {
    const attempts = includesTests ? await records.getMany('attempts', attemptIds) : [];
    const sessions = includesSessions ? await records.getMany('sessions', sessionIds) : [];
    setIsIncomplete(attempts.length + sessions.length < entryCount);
    return createPeriodDocument({ attempts, sessions, ...range, includesText }, context);
  }

  return (
    <ExportForm createDocument={createDocument} blockingMessage={blockingMessage}>
      {isIncomplete && <Banner icon="alert" color="moderate" message={t('export.period.incomplete')} />}
      <SectionTitle title={t('export.period.label')} />
      <PeriodPicker period={period} range={range} onChangePeriod={setPeriod} onChangeRange={setCustomRange} />
      <SectionTitle title={t('export.contentsTitle')} />
      <RowGroup>
        <SwitchRow
          icon="tests"
          title={t('export.period.tests')}
          subtitle={t('export.period.countInPeriod', { number: attemptIds.length })}
          isOn={includesTests}
          onChange={setIncludesTests}
        />
        <SwitchRow
          icon="leaf"
          color="low"
          title={t('export.period.sessions')}
          subtitle={t('export.period.countInPeriod', { number: sessionIds.length })}
          isOn={includesSessions}
          onChange={setIncludesSessions}
        />
        {includesSessions && (
          <SwitchRow
            icon="note"
            color="violet"
            title={t('export.period.text')}
            subtitle={t('export.period.textHint')}
            isOn={includesText}
            onChange={setIncludesText}
          />
        )}
      </RowGroup>
    </ExportForm>
  );
}
