import { act, fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';

export async function renderTests(attempts = [], options = {}) {
  const result = await renderApp({ records: { attempts }, ...options });
  await openTab('tests');
  return result;
}

export const openArea = (area) => pressControl(new RegExp(`^${t(`assessments.areas.${area}`)}`));
export const selectAnswer = (answer) => pressControl(t(`assessments.run.answers.${answer}`), 'radio');

export async function emitSliderEvent(eventName, value) {
  const slider = screen.getByTestId('answer-slider', { includeHiddenElements: true });
  await act(async () => fireEvent(slider.parent, eventName, value));
}

export function readStoredAttempts({ storage }) {
  return [...storage.entries]
    .filter(([key]) => key.startsWith('record:attempts:'))
    .map(([, json]) => JSON.parse(json))
    .filter((record) => !record.deleted);
}
