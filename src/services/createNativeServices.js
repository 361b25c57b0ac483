import AsyncStorage from '@react-native-async-storage/async-storage';

import { appState } from './appState';
import { authentication } from './authentication';
import { createTrialBilling } from './billing';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { deleteUserContentFiles, fileCache } from './fileCache';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { keepAwake } from './keepAwake';
import { createLinking } from './linking';
import { localization } from './localization';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { ocr } from './ocr';
import { pdf } from './pdf';
import { runBestEffort } from './runBestEffort';
import { createScreenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { createSpeechRecognition } from './speech/speechRecognition';
import { createSpeechSynthesis } from './speech/speechSynthesis';
import { createSystemUi } from './systemUi';

/**
 * Call once, before the first render.
 * @returns {import('../core/services/contract').Services}
 */
export function createNativeServices({ apiUrl, aiProviderName }) {
  // A process that was killed during OCR or an export leaves its files behind.
  runBestEffort('deleteUserContentFiles', deleteUserContentFiles);

  return {
    config: { apiUrl, aiProviderName },
    storage: AsyncStorage,
    secureStorage,
    fileCache,
    network: createNetwork(),
    appState,
    localization,
    systemUi: createSystemUi(),
    imagePicker,
    ocr,
    clipboard,
    share,
    pdf,
    haptics,
    keepAwake,
    linking: createLinking(),
    authentication,
    screenPrivacy: createScreenPrivacy(),
    notifications: createNotifications(),
    datePicker: { Component: DatePicker },
    speechRecognition: createSpeechRecognition(),
    speechSynthesis: createSpeechSynthesis(),
    billing: createTrialBilling({ storage: AsyncStorage }),
  };
}
