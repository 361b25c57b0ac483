// dev/scripts/startDevelopment.mjs sets these variables for Expo.
const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '8080';
const AI_STUB_PORT = process.env.EXPO_PUBLIC_DEV_AI_STUB_PORT;
const AI_PROVIDER_NAME = process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? 'Sample AI';

/** @param {string} hostname The host that served the bundle, which also runs the API. */
export function getServiceConfig(hostname) {
  return { apiUrl: `http://${hostname}:${API_PORT}`, aiProviderName: AI_PROVIDER_NAME };
}

/** Returns null when a real AI provider is configured. */
export function getAiStubUrl(hostname) {
  return AI_STUB_PORT ? `http://${hostname}:${AI_STUB_PORT}` : null;
}
