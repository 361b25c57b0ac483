function getRequiredVariable(environment, name) {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Set it in the environment that bundles the app.`);
  return value;
}

/** @returns {import('../core/services/contract').Services['config']} */
export function parseBuildConfig(environment) {
  return {
    apiUrl: getRequiredVariable(environment, 'EXPO_PUBLIC_API_URL'),
    aiProviderName: getRequiredVariable(environment, 'EXPO_PUBLIC_AI_PROVIDER_NAME'),
  };
}
