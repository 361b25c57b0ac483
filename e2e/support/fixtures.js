const { test: baseTest, expect } = require('@playwright/test');
const { AppDriver } = require('./AppDriver');
const { emulateFontScale } = require('./emulateFontScale');

const test = baseTest.extend({
  /** `{top, bottom}` in CSS pixels, or null for none. */
  safeAreaInsets: [null, { option: true }],
  /** The system text size; 2 is 200%. */
  fontScale: [1, { option: true }],
  /** Where `app.capture` writes. The default is the test's output directory. */
  screenshotDirectory: [null, { option: true }],

  async driverOptions({ locale, safeAreaInsets, screenshotDirectory }, provide, testInfo) {
    await provide({ locale, safeAreaInsets, screenshotDirectory: screenshotDirectory ?? testInfo.outputDir });
  },

  async app({ page, driverOptions, fontScale }, provide) {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    const app = new AppDriver(page, driverOptions);
    await provide(app);
    await app.finishTest();
  },

  /** `await createDevice()` returns another `app`, not yet launched, with its own storage. */
  async createDevice({ browser, driverOptions }, provide) {
    const devices = [];
    await provide(async () => {
      const context = await browser.newContext();
      const device = new AppDriver(await context.newPage(), driverOptions);
      devices.push(device);
      return device;
    });
    for (const device of devices) {
      await device.finishTest();
      await device.page.context().close();
    }
  },
});

module.exports = { test, expect };
