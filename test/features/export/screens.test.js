import { act, screen } from '@testing-library/react-native';
import { createSampleAttempts } from '../../../dev/samples/attempts';
import { createSampleReports } from '../../../dev/samples/reports';
import { createSampleSessions } from '../../../dev/samples/sessions';
import { addLocalDays } from '../../../src/core/utilities/localDate';
import { MAX_ENTRY_COUNT } from '../../../src/features/export/period';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';

const pressRow = (key, role, options) => pressControl(new RegExp(t(key, options)), role);
const pressShare = () => pressControl(t('export.share'));
const getShareButton = () => screen.getByRole('button', { name: t('export.share') });

async function openPeriodExport(records) {
  const { services } = await renderApp({ isPremium: false, records });
  await openTab('settings');
  await pressRow('settings.export.subtitle');
  return services;
}

async function selectPeriod(name) {
  await pressRow('export.period.lastDays', 'button', { count: 30 });
  await pressRow(`export.period.${name}`, 'radio');
}

async function openReportExport() {
  const { services } = await renderApp({ isPremium: false, records: { reports: createSampleReports(1) } });
  await pressRow('toxicity.patterns.guilt_tripping');
  await pressControl(t('analysis.report.export'));
  return services;
}

describe('report export', () => {
  test('is free, warns about the lock, and omits the chat text when it is switched off', async () => {
    const { pdf } = await openReportExport();
    expect(await screen.findByText(t('export.unprotectedMessage'))).toBeOnTheScreen();
    await pressShare();
    await pressRow('export.report.sourceText', 'switch');
    await pressShare();
    expect(pdf.documents.map(({ html }) => html.includes('dinner with my sister'))).toEqual([true, false]);
  });

  test('shows a failure, and clears it when a retry succeeds', async () => {
    const { pdf } = await openReportExport();
    pdf.setNextResult(new Error('No space left'));
    await pressShare();
    expect(await screen.findByText(t('export.failedTitle'))).toBeOnTheScreen();
    await pressShare();
    expect(screen.queryByText(t('export.failedTitle'))).toBeNull();
    expect(pdf.documents).toHaveLength(1);
  });

  test('ignores a press while it is busy', async () => {
    const { pdf } = await openReportExport();
    pdf.setNextResult(new Promise(() => {}));
    await pressShare();
    await pressShare();
    expect(getShareButton()).toBeBusy();
    expect(pdf.documents).toEqual([]);
  });
});

describe('period export', () => {
  test('has an empty state', async () => {
    await openPeriodExport({});
    expect(await screen.findByText(t('export.period.emptyTitle'))).toBeOnTheScreen();
  });

  test('includes written text only after it is switched on', async () => {
    const { pdf } = await openPeriodExport({ sessions: createSampleSessions(1) });
    await pressShare();
    await pressRow('export.period.text', 'switch');
    await pressShare();
    expect(pdf.documents.map(({ html }) => html.includes('Maya'))).toEqual([false, true]);
  });

  test('omits tests when they are switched off', async () => {
    const { pdf } = await openPeriodExport({
      attempts: createSampleAttempts(1),
      sessions: createSampleSessions(1),
    });
    await pressRow('export.period.tests', 'switch');
    await pressShare();
    expect(pdf.documents[0].html).not.toContain(t('assessments.areas.psychological'));
  });

  test('a chosen start date brings in an older result', async () => {
    const resultDate = addLocalDays(new Date(), -45);
    const { datePicker, pdf } = await openPeriodExport({ attempts: createSampleAttempts(1, resultDate) });
    await selectPeriod('custom');
    expect(getShareButton()).toBeDisabled();
    await pressControl(/^From, /);
    act(() => datePicker.selectDate(resultDate));
    await pressShare();
    expect(pdf.documents[0].html).toContain(t('assessments.areas.psychological'));
  });

  test('refuses more entries than the limit', async () => {
    await openPeriodExport({ sessions: createSampleSessions(MAX_ENTRY_COUNT + 1) });
    await selectPeriod('all');
    expect(screen.getByText(t('export.period.tooMany', { limit: MAX_ENTRY_COUNT }))).toBeOnTheScreen();
    expect(getShareButton()).toBeDisabled();
  });

  test('says when an unreadable record is missing from the PDF', async () => {
    const [first, second] = createSampleSessions(2);
    const { storage, pdf } = await openPeriodExport({ sessions: [{ ...first, id: 'damaged' }, second] });
    await screen.findByText(t('export.contentsTitle'));
    storage.entries.set('record:sessions:damaged', '{');
    await pressShare();
    expect(screen.getByText(t('export.period.incomplete'))).toBeOnTheScreen();
    expect(pdf.documents).toHaveLength(1);
  });
});
