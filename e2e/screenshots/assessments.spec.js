const {
  createCompletedAttempt,
  createOpenAttempt,
  createSampleAttempts,
} = require('../../dev/samples/attempts');
const { answerQuestions, getAreaRow, tapAnswer } = require('../support/assessments');
const { test, expect } = require('../support/fixtures');

const HOUR_MS = 60 * 60 * 1000;
const TAKEN_AREAS = ['psychological', 'thinking_patterns', 'equality_respect'];

function createHistory() {
  const yesterday = new Date(Date.now() - 24 * HOUR_MS);
  return [
    createOpenAttempt('reasoning', 6),
    { ...createOpenAttempt('reasoning', 3, new Date(Date.now() - HOUR_MS)), state: 'abandoned' },
    ...createSampleAttempts(36, yesterday).filter(({ area }) => TAKEN_AREAS.includes(area)),
  ];
}

async function openTests(app, options) {
  await app.launch(options);
  await app.openTab('tests');
}

test('without premium', async ({ app }) => {
  await openTests(app, { isPremium: false });
  await app.capture('assessments-locked');
  await app.getButton('assessments.history.title').click();
  await app.capture('assessments-history-empty');
});

test('run and result', async ({ app }) => {
  await openTests(app, { records: { attempts: createHistory() } });
  await app.capture('assessments-list');
  await getAreaRow(app, 'reasoning').click();
  await app.capture('assessments-run-unanswered');
  await tapAnswer(app, 5);
  await app.capture('assessments-run-answered');
  await app.getButton('assessments.run.restart').click();
  await app.capture('assessments-restart');
  await app.getButton('common.cancel').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await answerQuestions(app, [2, 6, 5, 7, 3, 6, 2, 5, 1, 6, 4, 5, 3, 6]);
  await app.capture('assessments-result-new');
});

test('saved result and history', async ({ app, page }) => {
  await openTests(app, { records: { attempts: createHistory() } });
  await getAreaRow(app, 'thinking_patterns').click();
  await app.capture('assessments-result');
  await app.getText('assessments.result.seeTrend').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.capture('assessments-result-readings');
  await app.getButton('assessments.result.seeTrend').click();
  await app.capture('assessments-history-area');
  await page.getByRole('button', { name: app.t('assessments.history.chooseArea') }).click();
  await app.capture('assessments-history-picker');
  await page.getByRole('radio', { name: app.t('assessments.history.allAreas') }).click();
  await app.capture('assessments-history');
  await page.getByRole('button', { name: app.t('assessments.unfinished.in_progress') }).click();
  await app.capture('assessments-unfinished');
});

test('low result', async ({ app }) => {
  const attempt = createCompletedAttempt('manipulation_honesty', (index) => [5, 3, 3, 2][index], new Date());
  await openTests(app, { records: { attempts: [attempt] } });
  await getAreaRow(app, 'manipulation_honesty').click();
  await app.capture('assessments-result-help');
});
