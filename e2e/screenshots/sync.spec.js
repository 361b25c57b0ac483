const { createSampleRewrites } = require('../../dev/samples/reports');
const { expect, test } = require('../support/fixtures');
const { stack } = require('../support/stack');
const flows = require('../support/syncFlows');

const UPLOAD_URL_PATTERN = `${stack.apiUrl}/sync/rewrites/*`;

async function captureSheet(app, name) {
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.capture(name);
  await app.getButton('common.close').click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

test('sync set-up', async ({ app }) => {
  await app.launch({ isPremium: false });
  await flows.openSyncScreen(app);
  await app.capture('sync-premium-locked');
  await app.runInApp(({ billing }) => billing.grantSubscription());
  await app.capture('sync-off');
  await app.getButton('sync.join.title').click();
  await app.capture('sync-join');
  await flows.submitSyncCode(app, '7K2M 9QXD 4TBW H6RN 3FZC 8VJP 5GYE 1A0S');
  await expect(app.getText('sync.errors.invalid_checksum')).toBeInViewport();
  await app.capture('sync-join-typo');
  await app.getButton('common.back').click();
  await app.runInApp(({ authentication }) => authentication.setHasPasscode(false));
  await app.getButton('sync.setup.start').click();
  await app.capture('sync-no-passcode');
  await app.getButton('common.continue').click();
  await expect(app.page.getByTestId('syncCode')).toBeVisible();
  await app.capture('sync-code');
});

test('sync transfer states', async ({ app, page }) => {
  const rewrites = createSampleRewrites(48);
  await app.launch({ records: { rewrites } });
  await flows.openSyncScreen(app);

  let uploadCount = 0;
  const heldRoutes = [];
  await page.route(UPLOAD_URL_PATTERN, (route) => {
    uploadCount += 1;
    if (uploadCount === 1) return route.fulfill({ status: 413, json: { code: 'body_too_large' } });
    if (uploadCount <= 30) return route.continue();
    if (uploadCount <= 34) return heldRoutes.push(route);
    return route.fulfill({ status: 409, json: { code: 'sync_group_full' } });
  });
  await app.getButton('sync.setup.start').click();
  await flows.acknowledgeSyncCode(app);
  await expect(app.getText('sync.status.uploaded', { sent: 30, total: 48 })).toBeVisible();
  await app.capture('sync-first-upload');
  await Promise.all(heldRoutes.map((route) => route.continue()));
  await expect(app.getText('sync.errors.sync_group_full')).toBeVisible();
  await app.capture('sync-full');
  await app.setOnline(false);
  await app.getButton('sync.status.syncNow').click();
  await expect(app.getText('sync.errors.offline')).toBeVisible();
  await app.capture('sync-offline');
  await app.runInApp(({ billing }) => billing.expire());
  await app.capture('sync-paused');
});

test('sync management', async ({ app, page, createDevice }) => {
  const tablet = await createDevice();
  await Promise.all([app.launch(), tablet.launch()]);
  await Promise.all([flows.openSyncScreen(app), flows.openSyncScreen(tablet)]);
  await flows.joinSync(app, await flows.startSync(tablet));
  await expect(app.getText('sync.devices.other')).toBeVisible();
  await app.capture('sync-on');
  await app.getText('sync.retention').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.capture('sync-devices');
  await app.getButton('common.back').click();
  await app.capture('sync-settings-row');
  await flows.getRow(app, 'sync.title').click();
  await flows.getRow(app, 'sync.reset.title').click();
  await captureSheet(app, 'sync-reset');

  await page.getByRole('switch', { name: app.t('sync.turnOff.switch') }).click();
  await app.capture('sync-turn-off');
  await app.getButton('sync.turnOff.keep').click();
  await app.capture('sync-off-with-code');
  await app.getButton('sync.deletion.title').click();
  await captureSheet(app, 'sync-delete-cloud-copy');
  await app.getButton('sync.setup.newCode').click();
  await flows.acknowledgeSyncCode(app);
  await flows.getRow(app, 'sync.deletion.previousTitle').click();
  await captureSheet(app, 'sync-delete-previous-copies');

  await app.setOnline(false);
  await flows.deleteAllData(app);
  await expect(app.getText('sync.deletion.pendingTitle')).toBeVisible();
  await app.capture('sync-pending-deletion');
  await app.setOnline(true);
  await expect(app.getText('sync.deletion.pendingTitle')).toBeHidden();
});

test('sync stopped by another device', async ({ app, page }) => {
  await app.launch();
  await flows.openSyncScreen(app);
  await flows.startSync(app);
  await page.route(`${stack.apiUrl}/sync/reports*`, (route) =>
    route.fulfill({ status: 410, json: { code: 'sync_group_deleted' } }),
  );
  // Unlike "Sync now", a reconnection starts a run even when one is still active.
  await app.setOnline(false);
  await app.setOnline(true);
  await expect(app.getText('sync.stopped.title')).toBeVisible();
  await app.capture('sync-stopped');
  await app.getButton('sync.stopped.delete').click();
  await app.capture('sync-stopped-confirmation');
});

test('sync with unreadable credentials', async ({ app }) => {
  await app.launch({
    beforeRender: ({ secureStorage }) => {
      const { getItem } = secureStorage;
      secureStorage.getItem = (key) =>
        key === 'syncCredentials' ? Promise.reject(new Error('Keychain is locked')) : getItem(key);
    },
  });
  await app.openTab('settings');
  await flows.getRow(app, 'sync.title').click();
  await expect(app.getText('common.loadFailedTitle')).toBeVisible();
  await app.capture('sync-load-error');
});
