import { act } from '@testing-library/react-native';
import { pressControl, t } from './renderApp';

const READING_TIME_MS = 1000;

/** Presses the button of each of `labelKeys` after the step's double-tap guard. Needs fake timers. */
export async function pressOnboardingButtons(...labelKeys) {
  for (const labelKey of labelKeys) {
    await act(() => jest.advanceTimersByTimeAsync(READING_TIME_MS));
    await pressControl(t(labelKey));
  }
}
