const { createSampleReports } = require('../../dev/samples/reports');
const { SAMPLE_CHATS } = require('../../dev/samples/sampleChats');
const { test, expect } = require('../support/fixtures');

const [SAMPLE_REPORT] = createSampleReports(1);

async function typeText(app, text) {
  await app.getButton('analysis.typeText').click();
  await app.page.getByRole('textbox', { name: app.t('analysis.textLabel') }).fill(text);
}

const scrollDown = async (app) => {
  await app.page.mouse.move(160, 300);
  await app.page.mouse.wheel(0, 5000);
};

test('screenshots to report', async ({ app, page }) => {
  await app.launch({ isPremium: false });
  await app.capture('analysis-first-visit');
  const chats = SAMPLE_CHATS['Gaslighting (2 images)'];
  await app.pickScreenshots(await Promise.all(chats.map((chat) => app.renderChatScreenshot(chat))));
  await app.getButton('analysis.chooseScreenshots').click();
  await expect(app.getButton('analysis.analyse')).toBeVisible({ timeout: 120_000 });
  await app.capture('analysis-review');
  await page.getByRole('button', { name: 'I never said that' }).click();
  await app.capture('analysis-edit-message');
  await app.getButton('common.done').click();
  await app.getButton('analysis.analyse').click();
  await expect(app.getButton('common.save')).toBeVisible();
  await app.capture('analysis-unsaved-report');
  await app.getButton('common.back').click();
  await app.capture('analysis-unsaved-prompt');
  await app.reload();
  await app.capture('analysis-draft');
  await app.getButton('analysis.draft.discard').click();
  await app.capture('analysis-discard-draft');
});

test('import states', async ({ app }) => {
  await app.launch();
  await app.runInApp(({ imagePicker }) => imagePicker.setPermission('denied'));
  await app.getButton('analysis.chooseScreenshots').click();
  await app.capture('analysis-photos-denied');
  await app.runInApp(({ imagePicker, ocr }) => {
    imagePicker.setPermission('granted');
    imagePicker.setNextResult({ status: 'picked', images: [{ uri: 'first' }, { uri: 'second' }] });
    ocr.setNextResult({ width: 1, height: 1, blocks: [] });
    ocr.setNextResult(new Promise((resolve) => (globalThis.finishOcr = resolve)));
  });
  await app.getButton('analysis.chooseScreenshots').click();
  await app.capture('analysis-reading');
  await app.runInApp(() => globalThis.finishOcr({ width: 1, height: 1, blocks: [] }));
  await app.capture('analysis-no-text');
});

test('import failure and unreadable reports', async ({ app }) => {
  await app.launch({ records: { reports: createSampleReports(1) } });
  await app.runInApp(({ imagePicker }) => imagePicker.setNextResult(new Error('The picker failed')));
  await app.getButton('analysis.chooseScreenshots').click();
  await expect(app.getText('analysis.import.failedTitle')).toBeVisible();
  await app.capture('analysis-import-failed');
  await app.runInApp(({ storage }) => storage.failReads(new Error('The read failed')));
  await app.page.getByRole('button', { name: app.t('toxicity.patterns.guilt_tripping') }).click();
  await expect(app.getText('common.loadFailedTitle')).toBeVisible();
  await app.capture('analysis-report-unreadable');
});

test('pasted chat', async ({ app, page }) => {
  await app.launch();
  await typeText(
    app,
    '11/01/2027, 09:41 - Alex: Where are you?\n11/01/2027, 09:42 - Robin: At work, like I said',
  );
  await app.capture('analysis-which-name');
  await page.getByRole('button', { name: 'Robin' }).click();
  await app.getButton('analysis.review.editAsText').click();
  await page.getByRole('textbox').fill('Them: Where are you?\nAt work, like I said\nYou never said that');
  await app.capture('analysis-plain-text');
  await app.getButton('analysis.review.showAsBubbles').click();
  await app.capture('analysis-unknown-senders');
});

test('over the limit', async ({ app, page }) => {
  await app.launch();
  await typeText(app, Array(40).fill(SAMPLE_REPORT.sourceText).join('\n'));
  await app.capture('analysis-too-long');
  await app.getButton('analysis.parts.choose').click();
  await app.getButton('analysis.parts.choose').click();
  await app.capture('analysis-choose-part');
  await page.getByRole('radio').first().click();
  await app.capture('analysis-part');
});

test('request states', async ({ app }, testInfo) => {
  const text = `Them: I know where you live and I will hurt you (${testInfo.project.name})`;
  await app.launch({ hasConsent: false });
  await typeText(app, text);
  await expect(app.getText('help.cardTitle')).toBeVisible();
  await scrollDown(app);
  await app.capture('analysis-safety-card');
  await app.getButton('analysis.analyse').click();
  await app.capture('analysis-consent');
  await app.setOnline(false);
  await app.getButton('ai.consent.allow').click();
  await app.capture('analysis-offline');
  await app.setOnline(true);
  await app.simulateAi('threat', text);
  await app.getButton('analysis.analyse').click();
  await expect(app.getButton('common.save')).toBeVisible();
  await app.capture('analysis-threat-report');
});

test('pending', async ({ app }, testInfo) => {
  const text = `Them: You owe me this one (${testInfo.project.name})`;
  await app.launch();
  await app.simulateAi('delay', text, { delayMs: 20_000 });
  await typeText(app, text);
  await app.getButton('analysis.analyse').click();
  await app.capture('analysis-pending');
});

test('saved reports', async ({ app, page }) => {
  await app.launch({ records: { reports: createSampleReports(12) } });
  await app.capture('analysis-home');
  await app.getButton('common.seeAll').click();
  await app.capture('analysis-list');
  await page.getByRole('textbox').fill('holiday');
  await expect(app.getText('analysis.list.noMatches')).toBeVisible();
  await app.capture('analysis-list-no-matches');
  await app.getButton('analysis.list.clearSearch').click();
  await page
    .getByRole('button', { name: app.t('toxicity.patterns.guilt_tripping') })
    .first()
    .click();
  await app.capture('analysis-report');
  await scrollDown(app);
  await app.capture('analysis-report-end');
  await app.getButton('common.delete').click();
  await app.capture('analysis-delete-report');
  await app.getButton('common.cancel').click();
  await app.getButton('analysis.report.draftReply').click();
  await app.capture('rewrite-reply');
});

test('healthy report', async ({ app, page }) => {
  await app.launch({ records: { reports: createSampleReports(2) } });
  await page.getByRole('button', { name: app.t('toxicity.patterns.none') }).click();
  await app.capture('analysis-healthy-report');
});
