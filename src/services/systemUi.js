import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { runBestEffort } from './runBestEffort';

export function createSystemUi() {
  runBestEffort('preventSplashAutoHide', SplashScreen.preventAutoHideAsync);

  return {
    hideSplashScreen: () => SplashScreen.hide(),

    // Native pickers, dialogs, share sheets and text selection menus follow this value.
    setColorScheme(preference) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    },

    setBackgroundColor(color) {
      runBestEffort('setBackgroundColor', () => setBackgroundColorAsync(color));
    },
  };
}
