const { expect, test } = require('./support/fixtures');

const CHAT_TEXT = 'Them: After everything I did for you, you go out without me.';

test('acceptance check 5: the fourth free analysis of the month opens the paywall', async ({ app, page }) => {
  const countAnalyses = () => app.apiRequests.filter(({ path }) => path === '/ai/analyse').length;

  async function submitAnalysis() {
    await app.getButton('analysis.typeText').click();
    await page.getByRole('textbox', { name: app.t('analysis.textLabel') }).fill(CHAT_TEXT);
    await app.getButton('analysis.analyse').click();
  }

  await app.launch({ isPremium: false });
  for (let analysisCount = 0; analysisCount < 3; analysisCount += 1) {
    await submitAnalysis();
    await app.getButton('common.save').click();
    await expect(app.getText('analysis.list.title')).toBeVisible();
    await app.getButton('common.back').click();
  }

  await submitAnalysis();
  await expect(app.getText('paywall.headlines.analyse')).toBeVisible();
  expect(countAnalyses()).toBe(3);

  await test.step('the analysis continues with its draft after the purchase', async () => {
    await app.getButton('paywall.startTrial').click();
    await expect(app.getButton('common.save')).toBeVisible();
    expect(countAnalyses()).toBe(4);
    expect(JSON.parse(app.apiRequests.at(-1).body).text).toBe(CHAT_TEXT);
  });
});
