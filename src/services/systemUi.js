import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { runBestEffort } from './runBestEffort';

export function createSystemUi() {
  runBestEffort('preventSplashAutoHide', SplashScreen.preventAutoHideAsync);

  return {
    hideSplashScreen: () => SplashScreen.hide(),

    setBackgroundColor(color) {
      runBestEffort('setBackgroundColor', () => setBackgroundColorAsync(color));
    },
  };
}
