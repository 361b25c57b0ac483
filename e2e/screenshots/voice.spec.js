const { test, expect } = require('../support/fixtures');
const { speak } = require('../support/speak');

const AVAILABILITY_PROBLEMS = ['unsupported_language', 'unsupported_device', 'download_required'];

async function launchApp(app, options) {
  await app.launch(options);
  await app.runInApp(({ speechSynthesis }) => speechSynthesis.setDuration(null));
}

async function sendTurn(app, transcript) {
  await app.getButton('voice.talk').click();
  await speak(app, transcript);
  await app.getButton('voice.stopAndSend').click();
}

const setAvailability = (app, availability) =>
  app.runInApp(({ speechRecognition }, value) => speechRecognition.setAvailability(value), availability);
const denyPermission = (app) =>
  app.runInApp(({ speechRecognition }) => speechRecognition.setPermission('denied'));

test('conversation', async ({ app, page }) => {
  await launchApp(app, { isPremium: false });
  await app.getButton('common.openVoiceChat').click();
  await app.capture('voice-empty');
  await sendTurn(app, 'My sister cancelled again and I want to snap at her');
  await expect(app.getButton('voice.stopPlayback')).toBeVisible();
  await app.capture('voice-speaking');

  await app.getButton('voice.talk').hover();
  await page.mouse.down();
  await speak(app, 'That I was really looking forward');
  await app.capture('voice-listening');
  await page.mouse.up();
  await expect(app.getButton('voice.stopPlayback')).toBeVisible();
  await sendTurn(app, '');
  await app.capture('voice-silence');

  await app.getButton('voice.typeInstead').click();
  await page.getByRole('textbox').fill('I think I’ll call her tomorrow');
  await app.capture('voice-typing');
  await app.getButton('common.close').click();
  await app.capture('voice-leave');
});

test('failures', async ({ app }, testInfo) => {
  await launchApp(app);
  await app.getButton('common.openVoiceChat').click();
  const transcript = `He read my message hours ago and still hasn’t answered (${testInfo.project.name})`;
  await app.simulateAi('delay', transcript, { delayMs: 20_000 });
  await sendTurn(app, transcript);
  await app.capture('voice-pending');
  await app.getButton('common.cancel').click();
  await app.setOnline(false);
  await app.getButton('voice.send').click();
  await expect(app.getText('ai.errors.offline.title')).toBeVisible();
  await app.capture('voice-offline');
  await app.setOnline(true);
  await app.getButton('voice.discard').click();

  await denyPermission(app);
  await app.getButton('voice.talk').click();
  await app.capture('voice-denied');
});

test('speech output failure', async ({ app }) => {
  await launchApp(app);
  await app.runInApp(({ speechSynthesis }) => {
    speechSynthesis.speak = () => Promise.reject(new Error('No speech engine is installed'));
  });
  await app.getButton('common.openVoiceChat').click();
  await sendTurn(app, 'My sister cancelled again');
  await expect(app.getText('voice.playbackFailed.title')).toBeVisible();
  await app.capture('voice-playback-failed');
});

test('crisis and long transcripts', async ({ app }) => {
  await launchApp(app);
  await app.getButton('common.openVoiceChat').click();
  await app.getButton('voice.talk').click();
  await speak(app, 'Some nights I want to kill myself');
  await expect(app.getText('help.cardTitle')).toBeVisible();
  await app.capture('voice-crisis');
  await speak(app, 'We had the same argument about the holidays and nobody listened. '.repeat(17));
  await expect(app.getText('help.cardTitle')).toBeHidden();
  await app.capture('voice-long');
  await app.getButton('voice.stopAndSend').click();
  await app.capture('voice-too-long');
});

test('dictation', async ({ app, page }) => {
  await launchApp(app);
  await app.openTab('rewrite');
  await app.getButton('dictation.start').click();
  await speak(app, 'You never listen. Pick him up Friday at 5, for once.');
  await app.capture('dictation-listening');
  await speak(app, 'You never listen when I tell you about Friday. '.repeat(30));
  await app.capture('dictation-limit');
  await page.getByRole('textbox').fill('');

  for (const availability of AVAILABILITY_PROBLEMS) {
    await setAvailability(app, availability);
    await app.getButton('dictation.start').click();
    await app.capture(`dictation-${availability.replace('_', '-')}`);
  }
  await app.getButton('dictation.download').click();
  await app.capture('dictation-downloaded');
  await denyPermission(app);
  await app.getButton('dictation.start').click();
  await app.capture('dictation-denied');
});
