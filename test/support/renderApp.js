import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../src/App';
import { createI18n } from '../../src/core/i18n/createI18n';
import { createTestServices } from './createTestServices';

// A screen's modules are compiled when it first opens, which is slow with a cold cache.
configure({ asyncUtilTimeout: 30_000 });

export const t = createI18n('en').getFixedT('en');

/** Renders the whole app on `services`, or on `createTestServices(options)`, and waits for its first screen. */
export async function renderApp({ services, ...options } = {}) {
  const deviceServices = services ?? (await createTestServices(options));
  deviceServices.systemUi.isSplashScreenVisible = true;
  render(<App services={deviceServices} />);
  await waitFor(() => expect(deviceServices.systemUi.isSplashScreenVisible).toBe(false));
  await act(async () => {});
  return { services: deviceServices };
}

/** Waits for the control with the accessible `name` (a string or a pattern) and presses it. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export const openTab = (name) => pressControl(t(`tabs.${name}`), 'tab');

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
