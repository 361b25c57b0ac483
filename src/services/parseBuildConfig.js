function getRequiredVariable(environment, name) {
  const value = environment[name]?.trim();
  if (!value) throw new Error(`${name} is not set. Set it in the environment that bundles the app.`);
  return value;
}

/** @returns {import('../core/services/contract').Services['config']} */
export function parseBuildConfig(environment) {
  const apiUrl = getRequiredVariable(environment, 'EXPO_PUBLIC_API_URL');
  // iOS permits cleartext to local addresses in a release too, since it shares Info.plist with development builds.
  if (!/^https:\/\//i.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with "https://", but is "${apiUrl}".`);
  }
  return { apiUrl, aiProviderName: getRequiredVariable(environment, 'EXPO_PUBLIC_AI_PROVIDER_NAME') };
}
