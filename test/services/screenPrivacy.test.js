import { AppState } from 'react-native';

import { createScreenPrivacy } from '../../src/services/screenPrivacy';
import { flushPromises, setPlatform } from './support/utilities';

// The library's own key bookkeeping runs here, over a fake native module.
const mockWindow = {};
jest.mock('expo-screen-capture/src/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
  enableAppSwitcherProtection: async (intensity) => (mockWindow.blurIntensity = intensity),
  disableAppSwitcherProtection: async () => (mockWindow.blurIntensity = 0),
}));
jest.mock('expo-screen-capture', () => require('expo-screen-capture/src/ScreenCapture'));

async function recreateActivity() {
  mockWindow.isSecure = false;
  AppState.addEventListener.mock.lastCall[1]('active');
  await flushPromises();
}

test('iOS blurs the preview at full intensity while enabled', async () => {
  setPlatform('ios');
  const screenPrivacy = createScreenPrivacy();

  await screenPrivacy.setEnabled(true);
  expect(mockWindow.blurIntensity).toBe(1);
  await screenPrivacy.setEnabled(false);
  expect(mockWindow.blurIntensity).toBe(0);
});

describe('Android', () => {
  let screenPrivacy;

  beforeEach(async () => {
    setPlatform('android');
    screenPrivacy = createScreenPrivacy();
    await screenPrivacy.setEnabled(true);
  });
  afterEach(() => screenPrivacy.setEnabled(false));

  test('secures the window', () => {
    expect(mockWindow.isSecure).toBe(true);
  });

  test('secures a recreated activity', async () => {
    await recreateActivity();
    expect(mockWindow.isSecure).toBe(true);
  });

  test('one deactivation reverts overlapping activations', async () => {
    await Promise.all([screenPrivacy.setEnabled(true), screenPrivacy.setEnabled(false)]);
    expect(mockWindow.isSecure).toBe(false);
  });

  test('does not secure a recreated activity while disabled', async () => {
    await screenPrivacy.setEnabled(false);
    await recreateActivity();
    expect(mockWindow.isSecure).toBe(false);
  });
});
