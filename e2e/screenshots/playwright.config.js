const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const { createBaseConfig } = require('../support/createBaseConfig');

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

function createProject(name, options) {
  const screenshotDirectory = path.resolve(__dirname, '../../screenshots', name);
  return { name, use: { screenshotDirectory, deviceScaleFactor: 2, ...options } };
}

module.exports = defineConfig({
  ...createBaseConfig(),
  testDir: '.',
  timeout: 240_000,
  projects: [
    createProject('dark', { colorScheme: 'dark', safeAreaInsets: NOTCHED_PHONE_INSETS }),
    createProject('light', { colorScheme: 'light', safeAreaInsets: NOTCHED_PHONE_INSETS }),
    createProject('german-small', {
      colorScheme: 'light',
      locale: 'de-DE',
      viewport: { width: 320, height: 568 },
      safeAreaInsets: SMALL_PHONE_INSETS,
    }),
    createProject('large-text', { colorScheme: 'dark', safeAreaInsets: NOTCHED_PHONE_INSETS, fontScale: 2 }),
    createProject('polish-tablet', {
      colorScheme: 'light',
      locale: 'pl-PL',
      viewport: { width: 820, height: 1180 },
      deviceScaleFactor: 1,
      contextOptions: { reducedMotion: 'reduce' },
    }),
  ],
});
