import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { runBestEffort } from '../runBestEffort';
import { applyResult, EMPTY_TRANSCRIPT, formatTranscript } from './transcript';

// The native module emits no `end` event after some errors, and Android may never answer `stop`.
export const END_TIMEOUT_MS = 3000;
const MAXIMUM_VOLUME = 10;

const START_OPTIONS = {
  requiresOnDeviceRecognition: true,
  continuous: true,
  interimResults: true,
  addsPunctuation: true,
  maxAlternatives: 1,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
  iosTaskHint: 'dictation',
  // The library's default mode, 'measurement', makes later playback very quiet.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'default',
  },
};

const SILENCE_CODES = ['no-speech', 'speech-timeout'];
const ERROR_BY_CODE = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

function mapError(code, isEndRequested) {
  // Android reports 'client' when it is stopped before any speech.
  if (SILENCE_CODES.includes(code) || (code === 'client' && isEndRequested)) return null;
  return ERROR_BY_CODE[code] ?? 'failed';
}

// The library leaves the audio session active, which keeps other apps' audio paused.
function releaseAudioSession() {
  if (Platform.OS !== 'ios') return;
  runBestEffort('releaseAudioSession', () =>
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true }),
  );
}

/**
 * Runs the native recognizer once. Its events carry no session id, so sessions must not overlap.
 * @returns {{requestEnd(method: 'stop' | 'abort'): void, completion: Promise<null | 'denied' | 'unavailable' | 'failed'>}}
 */
export function startRecognitionSession({ locale, onTranscript, onVolume }) {
  let state = 'starting';
  let endMethod = null;
  let error = null;
  let transcript = EMPTY_TRANSCRIPT;
  let endTimer = null;
  let resolveCompletion;
  const completion = new Promise((resolve) => {
    resolveCompletion = resolve;
  });

  function finishSession() {
    state = 'ended';
    clearTimeout(endTimer);
    subscriptions.forEach((subscription) => subscription.remove());
    releaseAudioSession();
    resolveCompletion(error);
  }

  function startEndTimer() {
    endTimer ??= setTimeout(() => {
      ExpoSpeechRecognitionModule.abort();
      finishSession();
    }, END_TIMEOUT_MS);
  }

  function requestEnd(method) {
    if (state === 'ended' || endMethod === 'abort' || endMethod === method) return;
    endMethod = method;
    startEndTimer();
    // On iOS, a call during start-up emits `end` and then the microphone opens anyway.
    if (state === 'capturing') ExpoSpeechRecognitionModule[method]();
  }

  const listenerByEventName = {
    audiostart() {
      state = 'capturing';
      if (endMethod) ExpoSpeechRecognitionModule[endMethod]();
    },
    result(event) {
      if (state === 'starting') return;
      transcript = applyResult(transcript, event);
      const text = formatTranscript(transcript);
      if (text) onTranscript(text);
    },
    volumechange({ value }) {
      onVolume(Math.min(Math.max(value / MAXIMUM_VOLUME, 0), 1));
    },
    error({ error: code }) {
      if (code === 'aborted') return;
      state = 'failing';
      error ??= mapError(code, endMethod !== null);
      startEndTimer();
    },
    end() {
      // Before `audiostart` or an error, this is a late event of the previous session.
      if (state !== 'starting') finishSession();
    },
  };
  const subscriptions = Object.entries(listenerByEventName).map(([eventName, listener]) =>
    ExpoSpeechRecognitionModule.addListener(eventName, listener),
  );

  try {
    ExpoSpeechRecognitionModule.start({ ...START_OPTIONS, lang: locale });
  } catch {
    error = 'failed';
    finishSession();
  }
  return { requestEnd, completion };
}
