const { createSampleRealityTest, createSampleSessions } = require('../../dev/samples/sessions');
const { test } = require('../support/fixtures');
const { getRow, openTool, rateIntensity } = require('../support/tools');

const [THOUGHT_RECORD, , , REALITY_TEST, TWO_COLUMN] = createSampleSessions(5);

const fillField = (app, key, text, options) =>
  app.page.getByRole('textbox', { name: app.t(key, options), exact: true }).fill(text);
const chooseOption = (app, key) => app.page.getByRole('radio', { name: app.t(key) }).click();
const denyNotifications = (services) => services.notifications.setPermissionResponse('denied');

test('tab and progress', async ({ app, page }) => {
  const sessions = [...createSampleSessions(240), createSampleRealityTest(-1), createSampleRealityTest(4)];
  await app.launch({ records: { sessions } });
  await app.openTab('tools');
  await app.capture('tools-tab');
  await app.getButton('tools.progress.title').click();
  await app.capture('tools-progress-month');
  await chooseOption(app, 'tools.progress.periods.week');
  await app.capture('tools-progress-week');
  await chooseOption(app, 'tools.progress.periods.year');
  await app.capture('tools-progress-year');
  await page.mouse.wheel(0, 500);
  await getRow(app, 'tools.kinds.breathing').first().scrollIntoViewIfNeeded();
  await app.capture('tools-progress-sessions');
  await getRow(app, 'tools.kinds.thought_record').first().click();
  await app.capture('tools-session');
  await app.getButton('common.delete').click();
  await app.capture('tools-session-delete');
});

test('without premium or sessions', async ({ app }) => {
  await app.launch({ isPremium: false });
  await app.openTab('tools');
  await app.capture('tools-tab-locked');
  await app.getButton('tools.progress.title').click();
  await app.capture('tools-progress-empty');
});

test('breathing', async ({ app, page }) => {
  await app.launch();
  await openTool(app, 'breathing');
  await rateIntensity(app, 70);
  await app.capture('tools-breathing-setup');
  await app.getButton('tools.start').click();
  await page.getByRole('timer', { name: app.t('tools.breathing.phases.hold.instruction') }).waitFor();
  await app.capture('tools-breathing-hold');
  await app.getButton('tools.run.pause').click();
  await app.capture('tools-breathing-paused');
  await app.getButton('tools.finish').click();
  await app.capture('tools-breathing-result');
});

test('full storage', async ({ app }) => {
  await app.launch();
  await openTool(app, 'breathing');
  await app.getButton('tools.start').click();
  await app.getButton('tools.run.pause').click();
  await app.runInApp(({ storage }) => {
    const { multiSet } = storage;
    const isRecordEntry = ([key]) => key.startsWith('record:');
    storage.multiSet = (entries) =>
      entries.some(isRecordEntry) ? Promise.reject(new Error('Disk full')) : multiSet(entries);
  });
  await app.getButton('tools.finish').click();
  await app.capture('tools-breathing-save-failed');
});

test('unreadable storage', async ({ app }) => {
  await app.launch({ records: { sessions: [THOUGHT_RECORD] } });
  await app.runInApp(({ storage }) => {
    storage.multiGet = () => Promise.reject(new Error('Read failed'));
  });
  await app.openTab('tools');
  await app.getButton('common.retry').scrollIntoViewIfNeeded();
  await app.capture('tools-tab-error');
  await app.getButton('tools.progress.title').click();
  await app.capture('tools-progress-error');
});

test('timed practice', async ({ app }) => {
  await app.launch({ beforeRender: denyNotifications });
  await openTool(app, 'timed');
  await app.capture('tools-timed-setup');
  await app.getButton('tools.start').click();
  await app.capture('tools-timed-denied');
  await app.getButton('common.close').click();
  await app.getText('tools.home.title').evaluate((title) => title.scrollIntoView({ block: 'end' }));
  await app.capture('tools-tab-running');
  await app.runInApp((services) => services.notifications.setPermission('granted'));
  await getRow(app, 'tools.timed.practices.grounding.title').click();
  await app.capture('tools-timed-running');
});

test('thought record', async ({ app }) => {
  const fillPart = (name) =>
    fillField(app, `tools.thoughtRecord.fields.${name}`, THOUGHT_RECORD.payload[name]);
  await app.launch();
  await openTool(app, 'thought_record');
  await app.capture('tools-thought-setup');
  await rateIntensity(app, 55);
  await app.getButton('tools.start').click();
  await app.getButton('common.next').click();
  await app.capture('tools-thought-required');
  for (const name of ['situation', 'thought']) {
    await fillPart(name);
    await app.getButton('common.next').click();
  }
  await fillPart('evidenceFor');
  await fillPart('evidenceAgainst');
  await app.capture('tools-thought-evidence');
  await app.getButton('common.next').click();
  await fillPart('balancedThought');
  await rateIntensity(app, 25);
  await app.capture('tools-thought-balance');
});

test('reality test', async ({ app }) => {
  await app.launch({ beforeRender: denyNotifications });
  await openTool(app, 'reality_test');
  await app.capture('tools-reality-setup');
  await app.getButton('tools.start').click();
  await app.capture('tools-reality-form');
  for (const name of ['belief', 'prediction']) {
    await fillField(app, `tools.realityTest.${name}`, REALITY_TEST.payload[name]);
  }
  await app.getButton('common.save').click();
  await app.capture('tools-reality-denied');
  await app.getButton('tools.realityTest.review').click();
  await app.getButton('common.save').click();
  await app.capture('tools-reality-review-required');
  await chooseOption(app, 'tools.realityTest.results.partly');
  await fillField(app, 'tools.realityTest.outcome', REALITY_TEST.outcome);
  await app.capture('tools-reality-review');
});

test('two columns', async ({ app }) => {
  await app.launch();
  await openTool(app, 'two_column');
  await app.capture('tools-columns-setup');
  await app.getButton('tools.start').click();
  for (const side of ['left', 'right']) {
    const column = app.t(`tools.twoColumn.templates.alternatives.${side}`);
    await fillField(app, 'tools.twoColumn.column', TWO_COLUMN.payload.pairs[0][side], { column, number: 1 });
  }
  await app.getButton('tools.twoColumn.add').click();
  await app.capture('tools-columns-form');
});
