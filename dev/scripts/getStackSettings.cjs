const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/evensay?sslmode=disable';

/** The addresses of the development stack, shared by `npm run dev` and the Playwright harness. */
function getStackSettings(environment) {
  return {
    databaseUrl: environment.DATABASE_URL || DEFAULT_DATABASE_URL,
    expoPort: environment.EXPO_PORT || '8081',
    apiPort: environment.API_PORT || '8080',
    aiStubPort: environment.AI_STUB_PORT || '8090',
  };
}

module.exports = { getStackSettings };
