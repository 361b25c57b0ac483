const { createSampleAttempts } = require('../../dev/samples/attempts');
const { createSampleReports } = require('../../dev/samples/reports');
const { createSampleSessions } = require('../../dev/samples/sessions');
const { test, expect } = require('../support/fixtures');

const getControl = (app, role, key, options) => app.page.getByRole(role, { name: app.t(key, options) });

async function openPeriodExport(app, records) {
  await app.launch({ isPremium: false, records });
  await app.openTab('settings');
  await getControl(app, 'button', 'settings.export.subtitle').click();
}

test('nothing to export', async ({ app }) => {
  await openPeriodExport(app, {});
  await app.capture('export-empty');
});

test('period', async ({ app }) => {
  await openPeriodExport(app, { attempts: createSampleAttempts(14), sessions: createSampleSessions(30) });
  await app.capture('export-period');
  await getControl(app, 'button', 'export.period.lastDays', { count: 30 }).click();
  await app.capture('export-period-picker');
  await getControl(app, 'radio', 'export.period.custom').click();
  await app.capture('export-period-custom');
  await getControl(app, 'switch', 'export.period.tests').click();
  await getControl(app, 'switch', 'export.period.sessions').first().click();
  await app.capture('export-period-nothing-selected');
});

test('report', async ({ app }) => {
  await app.launch({ records: { reports: createSampleReports(1) } });
  await getControl(app, 'button', 'toxicity.patterns.guilt_tripping').click();
  await app.getButton('analysis.report.export').click();
  await app.capture('export-report');

  await app.runInApp(({ pdf }) => pdf.setNextResult(new Error('No space left'), new Promise(() => {})));
  await app.getButton('export.share').click();
  await expect(app.getText('export.failedTitle')).toBeVisible();
  await app.capture('export-failed');
  await app.getButton('export.share').click();
  await app.capture('export-busy');
});
