import * as Speech from 'expo-speech';

import { createSpeechSynthesis } from '../../../src/services/speech/speechSynthesis';
import { flushPromises, setPlatform } from '../support/utilities';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
}));
jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ language: 'pt-PT' }, { language: 'pt-BR' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));

const getSpokenTexts = () => Speech.speak.mock.calls.map(([text]) => text);
let synthesis;

beforeEach(() => {
  jest.resetAllMocks();
  setPlatform('ios');
  Speech.speak.mockImplementation((_text, options) => options.onDone());
  synthesis = createSpeechSynthesis();
});

test.each([
  ['ios', 'en', undefined],
  ['ios', 'pt', 'pt-BR'],
  ['android', 'en', undefined],
  ['android', 'pt', 'pt'],
])(
  'on an English %s phone, %s uses the system voice for the language %s',
  async (os, language, expectedOption) => {
    setPlatform(os);
    await synthesis.speak('Hello', { language });

    const [, options] = Speech.speak.mock.calls[0];
    expect(options).toMatchObject({ language: expectedOption, useApplicationAudioSession: false });
    expect(options.voice).toBeUndefined();
  },
);

test('stop resolves speak without a native event', async () => {
  Speech.speak.mockReset();
  const speaking = synthesis.speak('Hello', { language: 'en' });
  await flushPromises();

  synthesis.stop();

  await expect(speaking).resolves.toBeUndefined();
  expect(Speech.stop).toHaveBeenCalledTimes(1);
});

test('a new text replaces one that waits for the engine', async () => {
  await Promise.all([
    synthesis.speak('First', { language: 'en' }),
    synthesis.speak('Second', { language: 'en' }),
  ]);
  expect(getSpokenTexts()).toEqual(['Second']);
});

test('rejects when the engine fails', async () => {
  Speech.speak.mockImplementation((_text, options) => options.onError(new Error('No engine.')));
  await expect(synthesis.speak('Hello', { language: 'en' })).rejects.toThrow('No engine.');
});
