const { expect } = require('@playwright/test');
const { stack } = require('./stack');

const STARTUP_TIMEOUT_MS = stack.isDevStackReused ? 20_000 : 120_000;

async function fetchText(url) {
  const response = await fetch(url).catch((cause) => {
    throw new Error(`${url} is unreachable. With E2E_REUSE_DEV_STACK=1, start "npm run dev" first.`, {
      cause,
    });
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${text.slice(0, 2000)}`);
  return text;
}

/** Waits for every process and builds the bundle, so that a build error is reported once and in full. */
module.exports = async function waitForStack() {
  const urls = [`${stack.apiUrl}/healthz`, `${stack.aiStubUrl}/simulation`, `${stack.appUrl}/status`];
  await expect(() => Promise.all(urls.map(fetchText))).toPass({ timeout: STARTUP_TIMEOUT_MS });

  const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(await fetchText(stack.appUrl));
  await fetchText(new URL(bundlePath.replaceAll('&amp;', '&'), stack.appUrl));
};
