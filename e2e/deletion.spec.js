const { createSampleReports, createSampleRewrites } = require('../dev/samples/reports');
const { createSampleSessions } = require('../dev/samples/sessions');
const { expect, test } = require('./support/fixtures');

test('acceptance check 12: "Delete all data" empties the lists and shows onboarding', async ({
  app,
  page,
}) => {
  const messageField = page.getByRole('textbox', { name: app.t('rewrite.textLabel') });
  await app.launch({
    records: {
      reports: createSampleReports(3),
      rewrites: createSampleRewrites(3),
      sessions: createSampleSessions(3),
    },
    secureEntries: { lock: 'afterOneMinute', deviceToken: 'token' },
  });
  await expect(app.getText('analysis.list.recent')).toBeVisible();
  await app.openTab('rewrite');
  await messageField.fill('A private draft');

  await app.openTab('settings');
  await app.getButton('deletion.title').click();
  await app.getButton('deletion.confirm').click();
  await expect(app.getText('onboarding.welcomeTitle')).toBeVisible();

  await app.reload();
  const storedKeys = await app.runInApp(({ storage, secureStorage }) =>
    [...storage.entries.keys(), ...secureStorage.entries.keys()].sort(),
  );
  expect(storedKeys).toEqual(['billing', 'schemaVersion']);

  await app.getButton('common.continue').click();
  await app.getButton('onboarding.acknowledge').click();
  await app.getButton('ai.consent.decline').click();
  await expect(app.getText('analysis.steps.title')).toBeVisible();
  await expect(app.getText('analysis.list.recent')).toHaveCount(0);
  await app.openTab('rewrite');
  await expect(messageField).toHaveValue('');
});
