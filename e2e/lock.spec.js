const { expect, test } = require('./support/fixtures');

const setAppState = (app, state) => app.runInApp(({ appState }, value) => appState.setState(value), state);

test('the lock hides an open sheet, and keeps it and a draft until unlocking', async ({ app, page }) => {
  const messageField = page.getByRole('textbox', { name: app.t('rewrite.textLabel') });
  await app.launch({ hasConsent: false, secureEntries: { lock: 'immediately' } });
  await app.openTab('rewrite');
  await messageField.fill('A private draft');
  await app.getButton('rewrite.check').click();
  await expect(app.getButton('ai.consent.allow')).toBeInViewport({ ratio: 1 });
  const sheetTitle = page.getByText(app.t('ai.consent.title'));

  await app.runInApp(({ authentication }) => authentication.setNextResult('cancelled'));
  await setAppState(app, 'background');
  await setAppState(app, 'active');

  await expect(app.getButton('lock.unlock')).toBeVisible();
  await expect(app.getButton('ai.consent.allow')).toHaveCount(0);
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(await sheetTitle.evaluate((element) => element.checkVisibility({ opacityProperty: true }))).toBe(
    false,
  );

  await app.getButton('lock.unlock').click();
  await app.getButton('ai.consent.decline').click();
  await expect(messageField).toHaveValue('A private draft');
});
