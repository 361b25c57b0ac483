/**
 * Delivers each URL once, from a native module that retains its latest URL and also emits an event.
 * During a cold start, a URL can arrive after `getInitialUrl` and before `subscribe`.
 *
 * @param {object} nativeSource
 * @param {() => string | null | undefined} nativeSource.getRetainedUrl
 * @param {() => void} nativeSource.clearRetainedUrl
 * @param {(listener: (url: string | undefined) => void) => {remove(): void}} nativeSource.addListener
 */
export function createUrlSource({ getRetainedUrl, clearRetainedUrl, addListener }) {
  let hasReadInitialUrl = false;

  return {
    async getInitialUrl() {
      hasReadInitialUrl = true;
      const url = getRetainedUrl();
      if (!url) return null;
      clearRetainedUrl();
      return url;
    },

    subscribe(listener) {
      function deliverUrl(url) {
        if (!url) return;
        clearRetainedUrl();
        listener(url);
      }

      const subscription = addListener(deliverUrl);
      if (hasReadInitialUrl) deliverUrl(getRetainedUrl());
      return () => subscription.remove();
    },
  };
}
