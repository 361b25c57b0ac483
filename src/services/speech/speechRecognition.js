import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { startRecognitionSession } from './recognitionSession';
import { getRecognitionSupport } from './recognitionSupport';

const DOWNLOAD_RESULT_BY_STATUS = {
  download_success: 'downloaded',
  download_scheduled: 'started',
  opened_dialog: 'started',
};

async function getAvailability(language) {
  return (await getRecognitionSupport(language)).availability;
}

async function downloadModel(language) {
  const { availability, locale } = await getRecognitionSupport(language);
  if (availability === 'available') return 'downloaded';
  if (availability !== 'download_required') return 'cancelled';

  // A declined dialog and a failed download both reject, with no documented code to tell them apart.
  return ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale }).then(
    ({ status }) => DOWNLOAD_RESULT_BY_STATUS[status],
    () => 'cancelled',
  );
}

// The speech recognizer permission covers Apple's servers; on-device recognition does not need it.
async function requestPermission() {
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted ? 'granted' : 'denied';
}

function queueRecognition({ language, onTranscript, onVolume, onEnd }, previousCompletion) {
  let session = null;
  let isEndRequested = false;
  let isAborted = false;

  const guardCallback = (callback) => (value) => {
    if (!isAborted) callback(value);
  };

  async function runSession() {
    await previousCompletion;
    const { availability, locale } = await getRecognitionSupport(language);
    if (availability !== 'available') return 'unavailable';
    // iOS would prompt from within `start` and open the microphone after this session has ended.
    const permission = await ExpoSpeechRecognitionModule.getMicrophonePermissionsAsync();
    if (!permission.granted) return 'denied';
    if (isEndRequested) return null;
    session = startRecognitionSession({
      locale,
      onTranscript: guardCallback(onTranscript),
      onVolume: guardCallback(onVolume),
    });
    return session.completion;
  }

  function requestEnd(method) {
    isEndRequested = true;
    isAborted ||= method === 'abort';
    session?.requestEnd(method);
  }

  const completion = runSession().catch(() => 'failed');
  completion.then(guardCallback(onEnd));
  return { completion, requestEnd };
}

/** @returns {import('../../core/services/contract').SpeechRecognition} */
export function createSpeechRecognition() {
  let latestRecognition = null;

  function start(options) {
    latestRecognition?.requestEnd('stop');
    const recognition = queueRecognition(options, latestRecognition?.completion);
    latestRecognition = recognition;
    return { stop: () => recognition.requestEnd('stop'), abort: () => recognition.requestEnd('abort') };
  }

  return { getAvailability, downloadModel, requestPermission, start };
}
