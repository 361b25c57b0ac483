const { expect } = require('@playwright/test');

const VOLUME_LEVELS = [0.7, 0.9, 0.5, 1, 0.6, 0.8, 0.4, 0.9, 0.5, 1, 0.35, 0.8, 0.95, 0.3, 0.7, 1];

/** Waits for the microphone, then emits `transcript` and enough volume levels to fill the waveform. */
async function speak(app, transcript) {
  await expect.poll(() => app.runInApp(({ speechRecognition }) => speechRecognition.isListening)).toBe(true);
  await app.runInApp(
    ({ speechRecognition }, [text, levels]) => {
      levels.forEach(speechRecognition.emitVolume);
      speechRecognition.emitTranscript(text);
    },
    [transcript, VOLUME_LEVELS],
  );
}

module.exports = { speak };
