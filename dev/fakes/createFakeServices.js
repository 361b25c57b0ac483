import { createFakeBilling } from './createFakeBilling';
import { createFakeDatePicker } from './datePicker';
import { createFakeImagePicker, createFakeOcr } from './images';
import { createFakeNotifications } from './notifications';
import { createFakeAuthentication, createFakeScreenPrivacy } from './security';
import { createFakeClipboard, createFakePdf, createFakeShare } from './sharing';
import { createFakeSpeechRecognition, createFakeSpeechSynthesis } from './speech';
import { createFakeFileCache, createFakeSecureStorage, createFakeStorage } from './storage';
import {
  createFakeAppState,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLinking,
  createFakeLocalization,
  createFakeNetwork,
  createFakeSystemUi,
} from './system';

/**
 * Every service of `src/core/services/contract.js`, in memory.
 * docs/development.md lists the control methods and inspectable state of each fake.
 *
 * @param {object} [overrides] Services that replace the fakes of the same name.
 */
export function createFakeServices(overrides = {}) {
  const { storage = createFakeStorage(), appState = createFakeAppState() } = overrides;
  return {
    config: { apiUrl: 'http://localhost:8080', aiProviderName: 'Sample AI' },
    storage,
    secureStorage: createFakeSecureStorage(),
    fileCache: createFakeFileCache(),
    network: createFakeNetwork(),
    appState,
    localization: createFakeLocalization(),
    systemUi: createFakeSystemUi(),
    imagePicker: createFakeImagePicker(),
    ocr: createFakeOcr(),
    clipboard: createFakeClipboard(),
    share: createFakeShare(),
    pdf: createFakePdf(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    authentication: createFakeAuthentication({ appState }),
    screenPrivacy: createFakeScreenPrivacy(),
    notifications: createFakeNotifications(),
    datePicker: createFakeDatePicker(),
    speechRecognition: createFakeSpeechRecognition(),
    speechSynthesis: createFakeSpeechSynthesis(),
    billing: createFakeBilling({ storage }),
    ...overrides,
  };
}
