import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, t } from '../../../support/renderApp';

export const NOW = new Date(2027, 0, 11, 12);

/** Runs the tests of a file on a fake clock that starts at `NOW`. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

export const advanceClock = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
export const setAppState = (services, state) => act(async () => services.appState.setState(state));
export const pressRow = (text) => pressControl(new RegExp(text));

export async function renderTools(options) {
  const { services } = await renderApp(options);
  await openTab('tools');
  return services;
}

export const openTool = (kind) => pressRow(t(`tools.purposes.${kind}`));

export async function startTool(kind, options) {
  const services = await renderTools(options);
  await openTool(kind);
  await pressControl(t('tools.start'));
  return services;
}

export function rateIntensity(value) {
  const slider = screen.getAllByTestId('intensity-slider', { includeHiddenElements: true }).pop();
  return act(async () => slider.props.onRNCSliderSlidingComplete({ nativeEvent: { value } }));
}

export function adjustIntensity(actionName) {
  const slider = screen.getByRole('adjustable', { name: t('tools.intensity.question') });
  return act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } }));
}

export function readSessions({ storage }) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('record:sessions:'))
    .map(([, json]) => JSON.parse(json))
    .filter((record) => !record.deleted);
}

/** Ends the app as process death does: nothing that is written while it unmounts persists. */
export async function killApp({ storage }) {
  const persistedEntries = [...storage.entries];
  screen.unmount();
  await advanceClock(1);
  storage.entries.clear();
  persistedEntries.forEach(([key, value]) => storage.entries.set(key, value));
}
