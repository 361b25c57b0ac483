import { createRecognition } from './createRecognition';

/** Owns the microphone and the speaker, in the app's language. At most one of them is in use. */
export function createSpeech({ services, settings, lock, closeSignal }) {
  const { speechRecognition, speechSynthesis } = services;
  let recognition = null;

  const getLanguage = () => settings.get().language;
  const stopSpeaking = () => speechSynthesis.stop();

  function stopAudio() {
    recognition?.abort();
    stopSpeaking();
  }

  const unsubscribeSettings = settings.store.subscribe(
    (current, previous) => previous.aiConsent && !current.aiConsent && stopSpeaking(),
  );
  closeSignal.addEventListener('abort', () => {
    unsubscribeSettings();
    stopAudio();
  });

  return {
    /** Aborts the previous recognition. `createRecognition` describes `options` and the result. */
    startRecognition(options) {
      stopAudio();
      recognition = createRecognition(services, lock, { ...options, language: getLanguage() });
      return recognition;
    },
    stopRecognition: () => recognition?.stop(),
    isRecognizing: () => recognition !== null && !recognition.hasEnded(),
    /** Resolves with `downloaded`, `started` or `cancelled`. */
    downloadModel: () =>
      lock.runWithSystemUi(() => speechRecognition.downloadModel(getLanguage()), { resolvesAtLaunch: true }),

    /** Resolves when `text` is finished or stopped, and rejects when the speech engine fails. */
    speak(text) {
      recognition?.abort();
      return speechSynthesis.speak(text, { language: getLanguage() });
    },
    stopSpeaking,
    stopAudio,
  };
}
