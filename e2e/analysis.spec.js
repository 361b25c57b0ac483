const { test, expect } = require('./support/fixtures');

const MESSAGES = [
  { sender: 'me', text: 'I am having dinner with my sister on Friday.' },
  { sender: 'them', text: 'After everything I have done for you?' },
  { sender: 'them', text: 'If you really cared, you would stay home.' },
];
const OCR_TIMEOUT = { timeout: 60_000 };

async function importScreenshot(app, chat) {
  await app.launch();
  await app.pickScreenshots([await app.renderChatScreenshot(chat)]);
  await app.getButton('analysis.chooseScreenshots').click();
  await expect(app.getText('analysis.review.title')).toBeVisible(OCR_TIMEOUT);
}

async function analyseScreenshot(app) {
  await importScreenshot(app, { title: 'Alex', messages: MESSAGES });
  await app.getButton('analysis.analyse').click();
  await expect(app.getButton('common.save')).toBeVisible();
}

test('acceptance check 2: a chat screenshot gives a report with score, band, pattern and quote', async ({
  app,
  page,
}) => {
  await analyseScreenshot(app);

  await expect(page.getByRole('img', { name: '68 out of 100, High toxicity' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Guilt-tripping' }).first()).toBeVisible();
  await expect(page.getByText('“If you really cared, you would stay home.”')).toBeVisible();
});

test('no request carries image data, only the reviewed text', async ({ app }) => {
  await analyseScreenshot(app);

  const text = MESSAGES.map(({ sender, text }) => `${sender === 'me' ? 'Me' : 'Them'}: ${text}`).join('\n');
  expect(app.apiRequests.map(({ path, body }) => ({ path, body: JSON.parse(body) }))).toEqual([
    { path: '/devices', body: null },
    { path: '/ai/analyse', body: { text, language: 'en' } },
  ]);
});

test('acceptance check 3: an image with no text shows "No text found" and a manual entry box', async ({
  app,
  page,
}) => {
  await importScreenshot(app);

  await expect(page.getByText('No text found')).toBeVisible();
  await expect(page.getByRole('textbox', { name: app.t('analysis.textLabel') })).toBeEditable();
});

test('acceptance check 11: in airplane mode Analyse shows the offline message and keeps the text', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getButton('analysis.typeText').click();
  const field = page.getByRole('textbox', { name: app.t('analysis.textLabel') });
  await field.fill('Them: You owe me this');
  await app.setOnline(false);
  await app.getButton('analysis.analyse').click();

  await expect(page.getByText('Offline — try later')).toBeVisible();
  await expect(field).toHaveValue('Them: You owe me this');
});

test('a sheet dismissed by its backdrop keeps the edit and can be reopened at once', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getButton('analysis.typeText').click();
  await page.getByRole('textbox').fill('Them: You owe me');
  await app.getButton('analysis.review.showAsBubbles').click();
  await page.getByRole('button', { name: 'You owe me' }).click();
  await app.getButton('common.done').hover();
  await page.getByRole('textbox').fill('You never call');

  await page.mouse.click(200, 20);
  await page.getByRole('button', { name: 'You never call' }).dispatchEvent('click');

  await expect(page.getByRole('dialog')).toHaveCount(1);
  await app.getButton('analysis.review.addBelow').click();
  await expect(page.getByRole('textbox')).toHaveValue('');
});
