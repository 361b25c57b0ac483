import { loadTestCore } from '../../support/loadTestCore';

/** Resolves with the outcome of a recognition. `onListen` runs once the microphone is on. */
function recognize(core, onListen = () => {}) {
  return new Promise((onEnd) => {
    core.speech.startRecognition({
      onListen: () => queueMicrotask(onListen),
      onEnd,
    });
  });
}

test('revoking consent stops speech output', async () => {
  const { core, services } = await loadTestCore();
  const playback = core.speech.speak('Reply');
  core.settings.setAiConsent(false);
  expect(services.speechSynthesis.isSpeaking).toBe(false);
  await playback;
});

test('speech output aborts the recognition', async () => {
  const { core, services } = await loadTestCore();
  expect(await recognize(core, () => core.speech.speak('Reply'))).toBe('aborted');
  expect(services.speechRecognition.isListening).toBe(false);
});

test('a rejected availability check ends the recognition as failed', async () => {
  const { core, services } = await loadTestCore();
  jest.spyOn(services.speechRecognition, 'getAvailability').mockRejectedValue(new Error('Native failure'));
  expect(await recognize(core)).toBe('failed');
});
