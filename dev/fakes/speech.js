import { createResultQueue } from './createResultQueue';

/** `onStart(recognition)` runs at the start of each session and can drive it. */
export function createFakeSpeechRecognition({ onStart } = {}) {
  const downloadResults = createResultQueue();
  let session = null;

  function getSession() {
    if (!session) throw new Error('No speech recognition session is active.');
    return session;
  }

  const recognition = {
    availability: 'available',
    permission: 'granted',
    isListening: false,
    /** The language of every session started so far. */
    startedLanguages: [],
    setNextDownloadResult: downloadResults.add,
    getAvailability: async () => recognition.availability,
    requestPermission: async () => recognition.permission,
    async downloadModel() {
      const result = await downloadResults.takeNext(() => 'downloaded');
      if (result === 'downloaded') recognition.availability = 'available';
      return result;
    },
    start(options) {
      const startedSession = { ...options };
      setSession(startedSession);
      recognition.startedLanguages.push(options.language);
      onStart?.(recognition);
      return {
        stop() {
          // A native recognizer reports the end asynchronously.
          Promise.resolve().then(() => session === startedSession && recognition.end());
        },
        abort() {
          if (session === startedSession) setSession(null);
        },
      };
    },
    setAvailability(availability) {
      recognition.availability = availability;
    },
    setPermission(permission) {
      recognition.permission = permission;
    },
    emitTranscript: (transcript) => getSession().onTranscript(transcript),
    emitVolume: (level) => getSession().onVolume(level),
    /** @param {null | 'denied' | 'unavailable' | 'failed'} [error] */
    end(error = null) {
      const { onEnd } = getSession();
      setSession(null);
      onEnd(error);
    },
  };

  function setSession(newSession) {
    session = newSession;
    recognition.isListening = newSession !== null;
  }

  return recognition;
}

/** An utterance lasts `durationMs`, or until `finish` or `stop` when `durationMs` is null. */
export function createFakeSpeechSynthesis({ durationMs = null } = {}) {
  let resolveUtterance = null;
  let timer;

  function finish() {
    clearTimeout(timer);
    resolveUtterance?.();
    resolveUtterance = null;
    synthesis.isSpeaking = false;
  }

  const synthesis = {
    durationMs,
    isSpeaking: false,
    spokenTexts: [],
    spokenLanguages: [],
    finish,
    stop: finish,
    setDuration(newDurationMs) {
      synthesis.durationMs = newDurationMs;
    },
    speak(text, { language }) {
      finish();
      synthesis.isSpeaking = true;
      synthesis.spokenTexts.push(text);
      synthesis.spokenLanguages.push(language);
      if (synthesis.durationMs !== null) timer = setTimeout(finish, synthesis.durationMs);
      return new Promise((resolve) => {
        resolveUtterance = resolve;
      });
    },
  };
  return synthesis;
}
