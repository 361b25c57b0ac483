const { randomBytes } = require('node:crypto');
const { getStackSettings } = require('../../dev/scripts/getStackSettings.cjs');

// Workers load the configuration again and inherit this variable from the main process.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex');

const runId = process.env.E2E_RUN_ID;
const isDevStackReused = process.env.E2E_REUSE_DEV_STACK === '1';

function getIsolatedStackSettings() {
  const databaseUrl = new URL(getStackSettings(process.env).databaseUrl);
  databaseUrl.pathname = `/evensay_e2e_${runId}`;
  return {
    databaseUrl: databaseUrl.href,
    expoPort: process.env.E2E_EXPO_PORT ?? '18081',
    apiPort: process.env.E2E_API_PORT ?? '18080',
    aiStubPort: process.env.E2E_AI_STUB_PORT ?? '18090',
  };
}

const settings = isDevStackReused ? getStackSettings(process.env) : getIsolatedStackSettings();

const stack = {
  ...settings,
  runId,
  isDevStackReused,
  appUrl: `http://localhost:${settings.expoPort}`,
  apiUrl: `http://localhost:${settings.apiPort}`,
  aiStubUrl: `http://localhost:${settings.aiStubPort}`,
};

module.exports = { stack };
