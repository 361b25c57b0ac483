const { defineConfig } = require('@playwright/test');
const { createBaseConfig } = require('./e2e/support/createBaseConfig');

module.exports = defineConfig({
  ...createBaseConfig(),
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
});
