import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { appState } from './appState';
import { runBestEffort } from './runBestEffort';

const MAXIMUM_BLUR_INTENSITY = 1;

function createIosScreenPrivacy() {
  return {
    setEnabled: (isEnabled) =>
      isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync(),
  };
}

// FLAG_SECURE belongs to the activity, which a font size change recreates while JavaScript keeps
// running. The library ignores a key that it already holds, so each activation uses a new key.
function createAndroidScreenPrivacy() {
  let activeKey = null;

  async function setEnabled(isEnabled) {
    const previousKey = activeKey;
    activeKey = isEnabled ? createUuid() : null;
    try {
      if (isEnabled) await ScreenCapture.preventScreenCaptureAsync(activeKey);
    } finally {
      if (previousKey) await ScreenCapture.allowScreenCaptureAsync(previousKey);
    }
  }

  appState.subscribe((state) => {
    if (state === 'active' && activeKey) runBestEffort('screenPrivacy.setEnabled', () => setEnabled(true));
  });

  return { setEnabled };
}

export function createScreenPrivacy() {
  return Platform.OS === 'ios' ? createIosScreenPrivacy() : createAndroidScreenPrivacy();
}
