const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const LOCALE_TAGS = ['en', 'es', 'pt-BR', 'fr', 'de', 'it', 'pl'];

function runExpo(args, projectRoot) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectRoot,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
  });
}

module.exports = { LOCALE_TAGS, REPOSITORY_ROOT, runExpo };
