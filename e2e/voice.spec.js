const { test, expect } = require('./support/fixtures');
const { speak } = require('./support/speak');

const TRANSCRIPT = 'We argued again last night and I keep wondering if it was my fault';

const getSpokenTexts = (app) => app.runInApp(({ speechSynthesis }) => speechSynthesis.spokenTexts);
const getVoiceRequests = (app) => app.apiRequests.filter(({ path }) => path === '/ai/voice');

async function holdAndSpeak(app, transcript) {
  await app.getButton('voice.talk').hover();
  await app.page.mouse.down();
  await speak(app, transcript);
  await expect(app.page.getByText(`${transcript}…`)).toBeVisible();
  await app.page.mouse.up();
}

test('a spoken turn gets a reply that is shown and spoken', async ({ app, page }) => {
  await app.launch();
  await app.getButton('common.openVoiceChat').click();
  const response = page.waitForResponse('**/ai/voice');
  await holdAndSpeak(app, TRANSCRIPT);

  const { reply } = await (await response).json();
  await expect(page.getByText(reply)).toBeVisible();
  await expect.poll(() => getSpokenTexts(app)).toEqual([reply]);
  expect(getVoiceRequests(app).map(({ body }) => JSON.parse(body))).toEqual([
    { transcript: TRANSCRIPT, previousTurns: [], language: 'en' },
  ]);
});

test('the fourth free turn opens the paywall', async ({ app }) => {
  await app.launch({ isPremium: false });
  await app.getButton('common.openVoiceChat').click();
  for (const count of [2, 1, 0]) {
    await holdAndSpeak(app, TRANSCRIPT);
    await expect(app.getText('ai.freeLeft', { count })).toBeVisible();
  }
  await holdAndSpeak(app, TRANSCRIPT);

  await expect(app.getText('paywall.headlines.voice')).toBeVisible();
  expect(getVoiceRequests(app)).toHaveLength(3);
});

test('a field grows with typed and dictated text up to its maximum height', async ({ app, page }) => {
  await app.launch();
  await app.getButton('common.openVoiceChat').click();
  await app.getButton('voice.typeInstead').click();
  const input = page.getByRole('textbox', { name: app.t('voice.messageLabel') });
  const getHeight = async () => (await input.boundingBox()).height;
  const emptyHeight = await getHeight();

  await input.fill('One\nTwo\n');
  await app.getButton('dictation.start').click();
  await speak(app, TRANSCRIPT);
  await expect(input).toHaveValue(`One\nTwo\n${TRANSCRIPT}`);
  await app.getButton('dictation.stop').click();
  await expect(app.getButton('dictation.start')).toBeVisible();
  expect(await input.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);

  await input.fill('Line\n'.repeat(30));
  await expect.poll(getHeight).toBe(180);
  await input.fill('');
  await expect.poll(getHeight).toBe(emptyHeight);
});

test('dictation inserts at the cursor and leaves the cursor after its words', async ({ app, page }) => {
  await app.launch();
  await app.openTab('rewrite');
  const input = page.getByRole('textbox', { name: app.t('rewrite.textLabel') });
  await input.fill('Call me');
  for (const key of ['ArrowLeft', 'ArrowLeft']) await input.press(key);

  await app.getButton('dictation.start').click();
  await speak(app, 'Ana');
  await expect(input).toHaveValue('Call Ana me');
  await page.keyboard.type(',');
  await speak(app, 'Ana not');

  await expect(input).toHaveValue('Call Ana, not me');
});
