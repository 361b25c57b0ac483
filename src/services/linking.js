import * as Linking from 'expo-linking';

import { createUrlSource } from './createUrlSource';

export function createLinking() {
  return {
    // An App Intent opens its URL after the launch, so `getInitialURL`, which reads the launch options, misses it.
    ...createUrlSource({
      getRetainedUrl: Linking.getLinkingURL,
      clearRetainedUrl: Linking.clearInitialURL,
      addListener: (listener) => Linking.addEventListener('url', ({ url }) => listener(url)),
    }),

    openSystemSettings: () => Linking.openSettings(),

    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
