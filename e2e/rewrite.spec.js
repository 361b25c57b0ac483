const { test, expect } = require('./support/fixtures');

async function checkMessage(app, text) {
  await app.openTab('rewrite');
  await app.page.getByRole('textbox', { name: app.t('rewrite.textLabel') }).fill(text);
  await app.getButton('rewrite.check').click();
}

test('acceptance check 1: without consent, Check asks for it and makes no network call', async ({
  app,
  page,
}) => {
  await app.launch({ isOnboarded: false, isPremium: false });
  await app.getButton('common.continue').click();
  await app.getButton('onboarding.acknowledge').click();
  await app.getButton('ai.consent.decline').click();
  await checkMessage(app, 'You never listen');

  const prompt = page.getByRole('dialog', { name: app.t('ai.consent.title') });
  await expect(prompt).toBeVisible();
  await prompt.getByRole('button', { name: app.t('ai.consent.decline') }).click();
  await expect(prompt).toBeHidden();
  expect(app.apiRequests).toEqual([]);
});

test('acceptance check 4: Copy on the casual card fills the clipboard and shows a toast', async ({
  app,
  page,
}) => {
  await app.launch();
  const response = page.waitForResponse('**/ai/rewrite');
  await checkMessage(app, 'You never listen');
  const { casual, professional } = await (await response).json();
  await expect(page.getByText(casual)).toBeVisible();
  await expect(page.getByText(professional)).toBeVisible();

  await app.getButton('rewrite.tones.casual.copy').click();

  await expect(page.getByRole('status')).toHaveText('Copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(casual);
});
