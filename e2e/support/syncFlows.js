const { expect } = require('@playwright/test');

/** Locates a row, whose accessible name is its title followed by its subtitle. */
function getRow(app, titleKey) {
  return app.page.getByRole('button', { name: `${app.t(titleKey)},` });
}

async function openSyncScreen(app) {
  await app.openTab('settings');
  await getRow(app, 'sync.title').click();
  await expect(app.getText('sync.retention')).toBeVisible();
}

/** Reads the code from the open sheet, and closes the sheet. */
async function acknowledgeSyncCode(app) {
  const codeCard = app.page.getByTestId('syncCode');
  const code = await codeCard.innerText();
  await app.getButton('sync.code.saved').click();
  await expect(codeCard).toBeHidden();
  return code;
}

async function startSync(app) {
  await app.getButton('sync.setup.start').click();
  const code = await acknowledgeSyncCode(app);
  await expect(app.getText('sync.status.upToDate')).toBeVisible();
  return code;
}

async function submitSyncCode(app, code) {
  await app.page.getByRole('textbox', { name: app.t('sync.join.label') }).fill(code);
  await app.getButton('sync.join.submit').click();
}

async function joinSync(app, code) {
  await app.getButton('sync.join.title').click();
  await submitSyncCode(app, code);
  await expect(app.getText('sync.status.upToDate')).toBeVisible();
}

async function deleteAllData(app) {
  await app.getButton('common.back').click();
  await app.getButton('deletion.title').click();
  await app.getButton('deletion.confirm').click();
  await expect(app.getText('onboarding.welcomeTitle')).toBeVisible();
}

module.exports = {
  acknowledgeSyncCode,
  deleteAllData,
  getRow,
  joinSync,
  openSyncScreen,
  startSync,
  submitSyncCode,
};
