import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { concurrently } from 'concurrently';
import { copyPublicFiles } from './copyPublicFiles.mjs';
import { createDatabaseIfMissing, dropDatabase } from './database.mjs';
import { getStackSettings } from './getStackSettings.cjs';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const AI_PROVIDER_VARIABLES = ['AI_BASE_URL', 'AI_API_KEY', 'AI_MODEL'];

// All tests register from one IP address, so the production limits would reject them.
const DEVELOPMENT_RATE_LIMITS = {
  REGISTRATION_RATE_LIMIT_PER_MINUTE: '6000',
  AI_RATE_LIMIT_PER_MINUTE: '600',
  SYNC_RATE_LIMIT_PER_MINUTE: '60000',
};
// A real provider keeps the server's daily limits, which cap its bill.
const STUB_DAILY_LIMITS = { AI_DEVICE_DAILY_LIMIT: '100000', AI_TOTAL_DAILY_LIMIT: '1000000' };

const { values: options } = parseArgs({
  options: { localhost: { type: 'boolean' }, 'drop-database': { type: 'boolean' } },
});
const { databaseUrl, expoPort, apiPort, aiStubPort } = getStackSettings(process.env);
const listenHost = options.localhost ? '127.0.0.1' : '0.0.0.0';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function hasAiProvider() {
  const missingNames = AI_PROVIDER_VARIABLES.filter((name) => !process.env[name]);
  if (missingNames.length > 0 && missingNames.length < AI_PROVIDER_VARIABLES.length) {
    exitWithError(`Set all of ${AI_PROVIDER_VARIABLES.join(', ')}, or none. Missing: ${missingNames}.`);
  }
  return missingNames.length === 0;
}

async function checkPortIsFree(port, variableName) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  await once(server, 'listening').catch((error) => {
    exitWithError(`Cannot listen on port ${port} (${error.code}). Free it, or set ${variableName}.`);
  });
  await once(server.close(), 'close');
}

function createApiCommand(usesStub) {
  const stubVariables = {
    AI_BASE_URL: `http://127.0.0.1:${aiStubPort}/v1`,
    AI_API_KEY: 'stub',
    AI_MODEL: 'stub',
  };
  return {
    name: 'api',
    command: 'go -C server run ./cmd/server',
    env: {
      CORS_ALLOWED_ORIGINS: `http://localhost:${expoPort},http://127.0.0.1:${expoPort}`,
      ...DEVELOPMENT_RATE_LIMITS,
      ...(usesStub && STUB_DAILY_LIMITS),
      ...process.env,
      ...(usesStub && stubVariables),
      DATABASE_URL: databaseUrl,
      HTTP_ADDRESS: `${listenHost}:${apiPort}`,
    },
  };
}

function createExpoCommand(usesStub) {
  const nodeOptions = options.localhost ? '--require ./dev/scripts/loopbackNetwork.cjs' : '';
  const hostOption = options.localhost ? '--localhost' : '--lan';
  return {
    name: 'expo',
    command: `node ${nodeOptions} node_modules/expo/bin/cli start dev --dev-client --scheme evensay ${hostOption} --port ${expoPort}`,
    // Expo shows its QR code and key commands only when it owns the terminal.
    raw: true,
    env: {
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
      EXPO_PUBLIC_DEV_AI_STUB_PORT: usesStub ? aiStubPort : '',
      EXPO_PUBLIC_AI_PROVIDER_NAME:
        process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? (usesStub ? 'Sample AI' : process.env.AI_MODEL),
    },
  };
}

const usesStub = !hasAiProvider();
await checkPortIsFree(expoPort, 'EXPO_PORT');
await checkPortIsFree(apiPort, 'API_PORT');
if (usesStub) await checkPortIsFree(aiStubPort, 'AI_STUB_PORT');
await createDatabaseIfMissing(databaseUrl).catch((error) => {
  const reason = error.message || error.code;
  exitWithError(`Cannot use PostgreSQL (${reason}). Start it, or set DATABASE_URL to a running server.`);
});
await copyPublicFiles();

const commands = [createApiCommand(usesStub), createExpoCommand(usesStub)];
if (usesStub) {
  commands.push({ name: 'ai', command: `node dev/aiStub/startAiStub.mjs ${listenHost} ${aiStubPort}` });
}

console.log(`Browser preview: http://localhost:${expoPort}`);
console.log(`API: http://localhost:${apiPort} (${usesStub ? 'sample answers' : process.env.AI_MODEL})`);

const { result } = concurrently(commands, {
  cwd: REPOSITORY_DIRECTORY,
  prefix: 'name',
  prefixColors: ['auto'],
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
});
await result.catch(() => {
  // concurrently has already printed each command's exit status.
  process.exitCode = 1;
});
if (options['drop-database']) await dropDatabase(databaseUrl);
