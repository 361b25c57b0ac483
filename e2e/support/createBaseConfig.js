const { existsSync } = require('node:fs');
const path = require('node:path');
const { stack } = require('./stack');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  // Skia needs WebGL, which a machine without a GPU provides only through SwiftShader.
  '--enable-unsafe-swiftshader',
];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return chromiumPath;
}

const ISOLATED_STACK = {
  command: 'node dev/scripts/startDevelopment.mjs --localhost --drop-database',
  cwd: REPOSITORY_DIRECTORY,
  url: `${stack.apiUrl}/healthz`,
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
  env: {
    DATABASE_URL: stack.databaseUrl,
    EXPO_PORT: stack.expoPort,
    API_PORT: stack.apiPort,
    AI_STUB_PORT: stack.aiStubPort,
    // Tests use the stub even when the shell configures a provider.
    AI_BASE_URL: '',
    AI_API_KEY: '',
    AI_MODEL: '',
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  },
};

/** The Playwright settings that the end-to-end tests and the screenshot scenarios share. */
function createBaseConfig() {
  return {
    reporter: 'list',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: stack.isDevStackReused ? 1 : 2,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    // Playwright empties this directory at start, so concurrent runs on one stack each need their own.
    outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results', stack.isDevStackReused ? stack.runId : 'e2e'),
    globalSetup: require.resolve('./waitForStack'),
    webServer: stack.isDevStackReused ? undefined : ISOLATED_STACK,
    use: {
      baseURL: stack.appUrl,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      permissions: ['clipboard-read', 'clipboard-write'],
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    },
  };
}

module.exports = { createBaseConfig };
