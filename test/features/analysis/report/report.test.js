import { screen } from '@testing-library/react-native';
import { createSampleReports } from '../../../../dev/samples/reports';
import { createRecordRepository } from '../../../../src/core/records/createRecordRepository';
import { createAnalysisAnswer } from '../../../support/aiAnswers';
import { enterText, pressControl, renderApp, t } from '../../../support/renderApp';
import { stubServer } from '../../../support/stubServer';

jest.useFakeTimers();

const listStoredReports = (services) => createRecordRepository(services).listSummaries('reports');

async function analyseText(text = 'Them: You owe me', answerFields) {
  stubServer({ '/ai/analyse': () => createAnalysisAnswer(answerFields) });
  const { services } = await renderApp();
  await pressControl(t('analysis.typeText'));
  await enterText(t('analysis.textLabel'), text);
  await pressControl(t('analysis.analyse'));
  await screen.findByRole('button', { name: t('common.save') });
  return services;
}

describe('a new report', () => {
  test('Save stores it and opens the list', async () => {
    const services = await analyseText();
    await pressControl(t('common.save'));
    expect(await screen.findByRole('heading', { name: t('analysis.list.title') })).toBeOnTheScreen();
    expect(await listStoredReports(services)).toMatchObject([{ score: 68, band: 'high' }]);
  });

  test('an unknown pattern is stored as none', async () => {
    const services = await analyseText(undefined, { dominantPattern: 'stonewalling' });
    await pressControl(t('common.save'));
    expect(await listStoredReports(services)).toMatchObject([{ dominantPattern: 'none' }]);
  });

  test('leaving asks first', async () => {
    await analyseText();
    await pressControl(t('common.back'));
    expect(screen.getByText(t('analysis.report.unsavedTitle'))).toBeOnTheScreen();
  });

  test('leaving without saving keeps none of its text', async () => {
    const services = await analyseText();
    await pressControl(t('common.back'));
    await pressControl(t('analysis.report.dontSave'));
    expect([...services.storage.entries.values()].join()).not.toContain('You owe me');
  });

  test('it survives process death', async () => {
    const services = await analyseText();
    screen.unmount();
    await renderApp({ services });
    await pressControl(new RegExp(t('analysis.draft.report')));
    expect(await screen.findByText('They apply pressure.')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps the report open', async () => {
    const services = await analyseText();
    services.storage.failWrites(new Error('disk full'));
    await pressControl(t('common.save'));
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
    expect(screen.getByText('They apply pressure.')).toBeOnTheScreen();
  });

  test.each([
    ['the device', 'Them: You owe me. I will kill you', []],
    ['the server', 'Them: You owe me', ['threat']],
  ])('a threat found by %s shows help instead of "Draft a reply"', async (_source, text, safetyFlags) => {
    await analyseText(text, { safetyFlags });
    expect(screen.getByText(t('help.flags.threat'))).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: t('analysis.report.draftReply') })).toBeNull();
  });
});

describe('saved reports', () => {
  const renderWithReports = () => renderApp({ records: { reports: createSampleReports(3) } });

  test('"Draft a reply" opens Rewrite with the top quote', async () => {
    await renderWithReports();
    await pressControl(/^Guilt-tripping/);
    await pressControl(t('analysis.report.draftReply'));
    expect(await screen.findByText(t('rewrite.replyingTo'))).toBeOnTheScreen();
    expect(screen.getByText('“If you cared about me you’d stay home”')).toBeOnTheScreen();
  });

  test('a deleted report leaves the list', async () => {
    await renderWithReports();
    await pressControl(/^Guilt-tripping/);
    await screen.findByText(t('toxicity.mainPattern'));
    await pressControl(t('common.delete'));
    await pressControl(t('common.delete'));
    await screen.findByRole('button', { name: /^Passive aggression/ });
    expect(screen.queryByRole('button', { name: /^Guilt-tripping/ })).toBeNull();
  });

  test('search finds words of the chat, in any case and order', async () => {
    await renderWithReports();
    await pressControl(t('common.seeAll'));
    await enterText(t('analysis.list.search'), 'SLIDES  look');
    const rows = await screen.findAllByRole('button', { name: /out of 100/ });
    expect(rows).toEqual([screen.getByRole('button', { name: /^Passive aggression/ })]);
  });

  test('a corrupt report shows an error and can be deleted', async () => {
    const { services } = await renderWithReports();
    const [{ id }] = await listStoredReports(services);
    services.storage.entries.set(`record:reports:${id}`, '{"truncated');
    await pressControl(/^Guilt-tripping/);
    await screen.findByText(t('common.loadFailedTitle'));
    await pressControl(t('common.delete'));
    await pressControl(t('common.delete'));
    expect(await listStoredReports(services)).toHaveLength(2);
  });
});
