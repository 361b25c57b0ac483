const { createSampleRewrites } = require('../../dev/samples/reports');
const { test, expect } = require('../support/fixtures');

async function checkMessage(app, text) {
  await app.page.getByRole('textbox', { name: app.t('rewrite.textLabel') }).fill(text);
  await app.getButton('rewrite.check').click();
}

test('rewrite', async ({ app }, testInfo) => {
  await app.launch({ isPremium: false });
  await app.openTab('rewrite');
  await app.capture('rewrite-empty');
  await app.getButton('rewrite.history.title').click();
  await app.capture('rewrite-history-empty');
  await app.getButton('common.back').click();

  await checkMessage(app, 'You never listen. Why do I even bother telling you anything?');
  await app.getButton('rewrite.tones.casual.copy').click();
  await app.capture('rewrite-result');

  const failingText = `Stop wasting my time (${testInfo.project.name})`;
  await app.simulateAi('refusal', failingText);
  await checkMessage(app, failingText);
  await expect(app.getText('ai.errors.refused.title')).toBeVisible();
  await app.capture('rewrite-refused');
  await app.simulateAi('delay', failingText, { delayMs: 20_000 });
  await app.getButton('rewrite.check').click();
  await app.capture('rewrite-pending');
});

test('history', async ({ app, page }) => {
  await app.launch({ records: { rewrites: createSampleRewrites(6) } });
  await app.openTab('rewrite');
  await app.getButton('rewrite.history.title').click();
  await app.capture('rewrite-history');
  await page.getByRole('button', { name: 'You never listen' }).first().click();
  await app.capture('rewrite-saved');
});
