const { test } = require('../support/fixtures');

const getRow = (app, titleKey, role = 'button') =>
  app.page.getByRole(role, { name: new RegExp(`^${app.t(titleKey)}(,|$)`) });

async function openSettings(app, options) {
  await app.launch(options);
  await app.openTab('settings');
}

async function captureSheet(app, titleKey, name) {
  await getRow(app, titleKey).click();
  await app.capture(name);
  await app.getButton('common.close').click();
}

test('settings', async ({ app }) => {
  await openSettings(app, { isPremium: false });
  await app.capture('settings-free');
  await app.runInApp(({ authentication }) => authentication.setHasPasscode(false));
  await getRow(app, 'settings.lock.title', 'switch').click();
  await app.capture('settings-no-passcode');
  await app.runInApp(({ authentication, billing }) => {
    authentication.setHasPasscode(true);
    return billing.grantTrial();
  });
  await getRow(app, 'settings.lock.title', 'switch').click();
  await app.capture('settings-trial');
  await captureSheet(app, 'settings.lock.delayTitle', 'settings-lock-delay');
  await captureSheet(app, 'settings.language', 'settings-language');
  await captureSheet(app, 'settings.theme.title', 'settings-theme');
});

test('privacy and deletion', async ({ app }) => {
  await openSettings(app);
  await app.capture('settings-premium');
  await getRow(app, 'privacy.title').click();
  await app.capture('settings-privacy');
  await app.getText('privacy.points.deletion.message').scrollIntoViewIfNeeded();
  await app.capture('settings-privacy-end');
  await app.getButton('common.back').click();
  await getRow(app, 'settings.disclaimer').click();
  await app.capture('settings-disclaimer');
  await app.getButton('common.back').click();
  await captureSheet(app, 'deletion.title', 'settings-delete');
  await app.capture('settings-end');
});

test('deletion with a cloud copy', async ({ app }) => {
  const syncCredentials = JSON.stringify({ previousSecrets: ['c2VjcmV0'] });
  await openSettings(app, { secureEntries: { syncCredentials } });
  await captureSheet(app, 'deletion.title', 'settings-delete-cloud');
});

test('paywall', async ({ app }) => {
  await openSettings(app, { isPremium: false });
  await getRow(app, 'settings.plan.free').click();
  await app.capture('paywall-offer');
  for (const outcome of ['cancelled', 'failed', 'unavailable']) {
    await app.runInApp(({ billing }, value) => billing.setNextOutcome(value), outcome);
    await app.getButton('paywall.startTrial').click();
    await app.capture(`paywall-${outcome}`);
  }
  await app.getButton('paywall.restore').click();
  await app.capture('paywall-nothing-to-restore');
  await app.runInApp(({ billing }) => billing.grantTrial());
  await app.capture('paywall-subscribed');
  await app.getButton('common.done').click();
  await app.runInApp(({ billing }) => billing.expire());
  await getRow(app, 'settings.plan.ended').click();
  await app.capture('paywall-ended');
  await app.runInApp(({ billing }) => billing.setNextOutcome(new Promise(() => {})));
  await app.getButton('paywall.subscribe').click();
  await app.capture('paywall-busy');
  await app.getButton('common.close').click();
  await app.capture('settings-ended');
});

test('lock', async ({ app }) => {
  await app.launch({
    secureEntries: { lock: 'immediately' },
    beforeRender: ({ authentication }) => authentication.setNextResult('cancelled', 'failed'),
  });
  await app.capture('lock-locked');
  await app.getButton('lock.unlock').click();
  await app.capture('lock-failed');
  await app.reload({
    beforeRender: ({ secureStorage }) => secureStorage.failReads(new Error('Keychain unavailable')),
  });
  await app.capture('lock-read-failed');
});
