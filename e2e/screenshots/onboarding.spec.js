const { test } = require('../support/fixtures');

test('onboarding', async ({ app }) => {
  await app.launch({ isOnboarded: false });
  await app.capture('onboarding-language');
  await app.getButton('common.continue').click();
  await app.capture('onboarding-disclaimer');
  await app.getButton('onboarding.acknowledge').click();
  await app.capture('onboarding-consent');
});

test('help', async ({ app, page }) => {
  await app.launch({ isOnboarded: false, regionCode: 'DE' });
  await app.getButton('help.title').click();
  await app.capture('help');
  await page.getByRole('button', { name: app.t('help.changeRegion') }).click();
  await app.capture('help-region-picker');
  await page.getByRole('radio', { name: app.t('help.otherRegion') }).click();
  await app.capture('help-other-region');
});

test('launch failure', async ({ app }) => {
  await app.launch({ beforeRender: ({ storage }) => storage.failReads(new Error('The read failed')) });
  await app.capture('launch-failed');
});
