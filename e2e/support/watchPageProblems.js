const { stack } = require('./stack');

const LOCAL_URL_PATTERN = /^(?:(?:https?|wss?):\/\/(?:localhost|127\.0\.0\.1)[:/]|blob:|data:|about:)/;

/** Messages of third-party code that the app cannot avoid. */
const ALLOWED_MESSAGE_PATTERNS = [
  // react-native-web deprecates props that are current on phones, and that libraries still pass.
  /props\.pointerEvents is deprecated/,
  /"(?:shadow|textShadow)\*" style props are deprecated/,
  // React Navigation's stack asks for the native animation driver, which a browser lacks.
  /`useNativeDriver` is not supported/,
  // The browser build of the bottom sheet looks up its scroll view after a screen unmounted it.
  /could not find scrollable ref!/,
  // Reanimated's development build reports the Reduce Motion setting when it loads.
  /Reduced motion setting is enabled on this device/,
  // Chromium's software WebGL reports on Skia's drawing.
  /GL Driver Message .*GPU stall due to ReadPixels/,
];

/** Chromium logs every failed request. Tests provoke API failures and assert the app's response. */
function isFailedApiRequest(message) {
  return (
    message.text().startsWith('Failed to load resource') && message.location().url.startsWith(stack.apiUrl)
  );
}

/** Collects console errors and warnings, uncaught errors, and requests that leave localhost. */
function watchPageProblems(page) {
  const problems = [];
  const allowedPatterns = [...ALLOWED_MESSAGE_PATTERNS];

  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type()) && !isFailedApiRequest(message)) {
      problems.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  page.on('pageerror', (error) => problems.push(`Uncaught error: ${error.stack || error.message}`));
  page.on('request', (request) => {
    if (!LOCAL_URL_PATTERN.test(request.url())) problems.push(`External request: ${request.url()}`);
  });

  return {
    allowMessage: (pattern) => allowedPatterns.push(pattern),
    getProblems: () =>
      problems.filter((problem) => !allowedPatterns.some((pattern) => pattern.test(problem))),
  };
}

module.exports = { watchPageProblems };
