import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { localization } from '../localization';
import { runBestEffort } from '../runBestEffort';
import { selectLocale } from './speechLocales';

/** Returns the `language` option. Without it, and without `voice`, the user's system voice speaks. */
function selectLanguageOption(language, voices) {
  if (localization.getLanguageCodes()[0] === language) return undefined;
  // Android passes the value to `Locale(language)`, which does not parse a region.
  if (Platform.OS === 'android') return language;
  const voiceLocales = voices.map((voice) => voice.language);
  return selectLocale(language, voiceLocales) ?? language;
}

// The server limits a reply to 2,000 code points, which fits the 4,000 UTF-16 units that Android accepts.
function speakUtterance(text, languageOption) {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      language: languageOption,
      // iOS then uses a playback session of its own, independent of the one that recognition configured.
      useApplicationAudioSession: false,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}

async function speakText(text, language, playback) {
  // This also waits for Android's engine, which ignores `stop` for text queued during its start-up.
  const voices = await Speech.getAvailableVoicesAsync();
  if (!playback.isStopped) await speakUtterance(text, selectLanguageOption(language, voices));
}

/**
 * `speak` interrupts the previous text, and rejects when the speech engine fails.
 * @returns {import('../../core/services/contract').SpeechSynthesis}
 */
export function createSpeechSynthesis() {
  let latestPlayback = null;

  function stop() {
    if (!latestPlayback) return;
    latestPlayback.isStopped = true;
    // iOS emits no event for an utterance that has not started.
    latestPlayback.resolve();
    latestPlayback = null;
    runBestEffort('speechSynthesis.stop', Speech.stop);
  }

  function speak(text, { language }) {
    stop();
    return new Promise((resolve, reject) => {
      latestPlayback = { isStopped: false, resolve };
      speakText(text, language, latestPlayback).then(resolve, reject);
    });
  }

  return { speak, stop };
}
