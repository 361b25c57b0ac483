const { expect, test } = require('./support/fixtures');
const { openTool, rateIntensity } = require('./support/tools');

const CLOCK_START = new Date('2027-03-10T12:00:00Z');
const SETUP_DURATION_MS = 10 * 60 * 1000;

function readSessions(app) {
  return app.runInApp(async ({ storage }) => {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith('record:sessions:'));
    return (await storage.multiGet(keys)).map(([, json]) => JSON.parse(json));
  });
}

test('acceptance check 7: two breathing cycles complete in 38 s and are saved', async ({ app, page }) => {
  await page.clock.install({ time: CLOCK_START });
  await app.launch();
  await openTool(app, 'breathing');
  await app.getButton('tools.breathing.fewer').click();
  await app.getButton('tools.breathing.fewer').click();
  await page.clock.pauseAt(CLOCK_START.getTime() + SETUP_DURATION_MS);
  await app.getButton('tools.start').click();
  await expect(app.getText('tools.breathing.cycle', { number: 1, total: 2 })).toBeVisible();

  await page.clock.fastForward(37_999);
  await expect(app.getText('tools.breathing.cycle', { number: 2, total: 2 })).toBeVisible();
  expect(await readSessions(app)).toEqual([]);

  await page.clock.runFor(1);
  await expect(app.getText('tools.run.saved', { duration: '38 s' })).toBeVisible();
  expect(await readSessions(app)).toMatchObject([
    { kind: 'breathing', state: 'done', durationSec: 38, payload: { completedCycleCount: 2 } },
  ]);
});

test.describe('14 hours ahead of UTC', () => {
  test.use({ timezoneId: 'Pacific/Kiritimati' });

  test('acceptance check 8: a reality test for today is pending and opens its review', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: CLOCK_START });
    await app.launch();
    await openTool(app, 'reality_test');
    await app.getButton('tools.start').click();
    await page.getByRole('textbox', { name: app.t('tools.realityTest.belief') }).fill('Nobody cares');
    await page.getByRole('textbox', { name: app.t('tools.realityTest.prediction') }).fill('Nobody will call');
    await page.getByRole('radio', { name: app.t('common.today') }).click();
    await app.getButton('common.save').click();

    const question = app.getText('tools.realityTest.resultQuestion');
    await expect(question).toBeVisible();
    const sessions = await readSessions(app);
    expect(sessions).toMatchObject([{ state: 'pending_review', reviewDate: '2027-03-11' }]);

    await app.reload({ initialUrl: `evensay://review/${sessions[0].id}` });
    await expect(question).toBeVisible();
  });
});

test('a tap rates exactly 50 where the unrated slider rests, also after Clear', async ({ app, page }) => {
  await app.launch();
  await openTool(app, 'breathing');
  const slider = page.getByRole('slider', { name: app.t('tools.intensity.question') });
  for (const value of [50, 0, 100, 50]) {
    await expect(slider).toHaveAttribute('aria-valuetext', app.t('tools.intensity.unrated'));
    await rateIntensity(app, value);
    await expect(slider).toHaveAttribute('aria-valuetext', app.t('tools.intensity.value', { value }));
    await app.getButton('tools.intensity.clear').click();
  }
});
