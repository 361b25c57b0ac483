const path = require('node:path');
const { expect } = require('@playwright/test');
const pg = require('pg');
const { captureScreen } = require('./captureScreen');
const { createTranslator } = require('./createTranslator');
const { renderChatScreenshot } = require('./renderChatScreenshot');
const { stack } = require('./stack');
const { watchPageProblems } = require('./watchPageProblems');

const LAUNCH_TIMEOUT_MS = 60_000;
const METRO_SOCKET_PATTERN = /\/(?:hot|message)(?:\?|$)/;

function createSeed(options) {
  const { isOnboarded = true, hasConsent = isOnboarded, isPremium = true, language, theme } = options;
  return {
    isPremium,
    records: options.records ?? {},
    secureEntries: options.secureEntries ?? {},
    settings: {
      // Before onboarding, the app takes its language from the device.
      ...(isOnboarded && { language }),
      theme,
      isOnboarded,
      disclaimerAck: isOnboarded,
      aiConsent: hasConsent,
      consentAt: hasConsent ? new Date().toISOString() : null,
      ...options.settings,
    },
  };
}

/** Drives the app on one simulated device. docs/development.md describes each method. */
class AppDriver {
  /** @type {{method: string, path: string, headers: object, body: string | null}[]} */
  apiRequests = [];

  #options;
  #problemWatcher;
  #device = null;
  #nextLaunch = {};
  #simulatedTexts = new Set();
  #fileChooser = null;
  #selectedFiles = null;

  constructor(page, options) {
    this.page = page;
    this.language = options.locale.split('-')[0];
    this.t = createTranslator(this.language);
    this.#options = options;
    this.#problemWatcher = watchPageProblems(page);
    page.on('request', (request) => this.#recordApiRequest(request));
    page.on('filechooser', (fileChooser) => {
      this.#fileChooser = fileChooser;
      return this.#submitSelectedFiles();
    });
  }

  async launch(options = {}) {
    if (this.#device) throw new Error('launch() runs once per device. Use reload() to restart the app.');
    const [, localeRegionCode] = this.#options.locale.split('-');
    const { language = this.language, regionCode = localeRegionCode, initialUrl, beforeRender } = options;
    this.language = language;
    this.t = createTranslator(language);
    this.#device = { language, regionCode, insets: options.safeAreaInsets ?? this.#options.safeAreaInsets };

    // Unconnected sockets keep an edit of the source from reloading the page in the middle of a test.
    await this.page.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
    await this.page.exposeFunction('prepareEvensayTest', () => this.#prepareLaunch());
    await this.#loadApp({ seed: createSeed({ ...options, language }), initialUrl, beforeRender });
  }

  reload({ initialUrl, beforeRender } = {}) {
    return this.#loadApp({ initialUrl, beforeRender });
  }

  getButton(key, options) {
    return this.page.getByRole('button', { name: this.t(key, options), exact: true });
  }

  /** Ignores text under `aria-hidden`, such as the screen behind a sheet. */
  getText(key, options) {
    const exposedElements = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(this.t(key, options), { exact: true }).and(exposedElements);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name: this.t(`tabs.${name}`), exact: true }).click();
  }

  /** Runs `pageFunction(services, argument)` in the page. It cannot use the test's variables. */
  async runInApp(pageFunction, argument) {
    const services = await this.page.evaluateHandle(() => globalThis.evensayDev.services);
    return services.evaluate(pageFunction, argument);
  }

  /** Answers the photo picker that is open, or else the next one. */
  pickScreenshots(files) {
    this.#selectedFiles = files;
    return this.#submitSelectedFiles();
  }

  renderChatScreenshot(chat) {
    return renderChatScreenshot(this.page.context().browser(), chat);
  }

  /** Applies `mode` to AI requests that contain `text`, which no other test may send. */
  async simulateAi(mode, text, { delayMs } = {}) {
    if (!text) throw new Error('simulateAi() requires text, because tests share the AI stub.');
    this.#simulatedTexts.add(text);
    const response = await fetch(`${stack.aiStubUrl}/simulation`, {
      method: 'POST',
      body: JSON.stringify({ mode, whenTextIncludes: text, delayMs }),
    });
    expect(response.status, await response.text()).toBe(200);
  }

  setOnline(isOnline) {
    return this.page.context().setOffline(!isOnline);
  }

  async queryDatabase(sql, values) {
    const client = new pg.Client({ connectionString: stack.databaseUrl });
    await client.connect();
    try {
      return (await client.query(sql, values)).rows;
    } finally {
      await client.end();
    }
  }

  capture(name) {
    return captureScreen(this.page, path.join(this.#options.screenshotDirectory, `${name}.png`));
  }

  /** Allows console messages and uncaught errors that match `pattern`, for a test that provokes them. */
  allowConsoleMessage(pattern) {
    this.#problemWatcher.allowMessage(pattern);
  }

  async finishTest() {
    await Promise.all([...this.#simulatedTexts].map((text) => this.simulateAi('normal', text)));
    expect.soft(this.#problemWatcher.getProblems(), 'Console messages and page errors').toEqual([]);
  }

  async #loadApp(launch) {
    this.#nextLaunch = launch;
    await this.page.goto('/', { timeout: LAUNCH_TIMEOUT_MS });
    // The app hides the splash screen once its first screen is ready.
    const isReady = () => globalThis.evensayDev?.services.systemUi.isSplashScreenVisible === false;
    const crash = this.page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error));
    await Promise.race([crash, this.page.waitForFunction(isReady, null, { timeout: LAUNCH_TIMEOUT_MS })]);
  }

  async #prepareLaunch() {
    const { seed, initialUrl = null, beforeRender } = this.#nextLaunch;
    const { language, regionCode, insets } = this.#device;
    this.#nextLaunch = {};

    if (seed)
      await this.runInApp((services, value) => globalThis.evensayDev.seedStorage(services, value), seed);
    await this.runInApp(
      ({ localization, linking }, device) => {
        localization.setLanguageCodes([device.language]);
        localization.setRegionCode(device.regionCode);
        linking.setInitialUrl(device.initialUrl);
      },
      { language, regionCode, initialUrl },
    );
    if (insets) {
      // react-native-safe-area-context reads the insets from the padding of this element.
      const content = `div[style*="safe-area-inset-top"] { padding: ${insets.top}px 0 ${insets.bottom}px !important }`;
      await this.page.addStyleTag({ content });
    }
    if (beforeRender) await this.runInApp(beforeRender);
  }

  #recordApiRequest(request) {
    if (!request.url().startsWith(stack.apiUrl)) return;
    this.apiRequests.push({
      method: request.method(),
      path: new URL(request.url()).pathname,
      headers: request.headers(),
      body: request.postData(),
    });
  }

  async #submitSelectedFiles() {
    if (!this.#fileChooser || !this.#selectedFiles) return;
    const submission = this.#fileChooser.setFiles(this.#selectedFiles);
    this.#fileChooser = null;
    this.#selectedFiles = null;
    await submission;
  }
}

module.exports = { AppDriver };
