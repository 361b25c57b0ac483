import * as Speech from 'expo-speech';

import { createSpeechSynthesis } from '../../../src/services/speech/speechSynthesis';
import { splitText } from '../../../src/services/speech/splitText';
import { flushPromises, setPlatform } from '../support/utilities';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
}));
jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 20,
  getAvailableVoicesAsync: async () => [{ language: 'pt-PT' }, { language: 'pt-BR' }],
  speak: jest.fn(),
  stop: jest.fn(),
}));

const LONG_TEXT = 'That sounds hard. What do you need?';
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

test("splits text above the engine's limit", async () => {
  await synthesis.speak(LONG_TEXT, { language: 'en' });
  expect(getSpokenTexts()).toEqual(['That sounds hard.', 'What do you need?']);
});

test('stop resolves without a native event and drops the remaining chunks', async () => {
  Speech.speak.mockReset();
  const speaking = synthesis.speak(LONG_TEXT, { language: 'en' });
  await flushPromises();

  synthesis.stop();
  await speaking;
  Speech.speak.mock.calls[0][1].onDone();
  await flushPromises();

  expect(Speech.stop).toHaveBeenCalledTimes(1);
  expect(getSpokenTexts()).toEqual(['That sounds hard.']);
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

test.each([
  ['between words', 'one two three', 8, ['one two', 'three']],
  ['inside a long word', 'abcdefg', 3, ['abc', 'def', 'g']],
  ['outside a surrogate pair', '😀😀😀', 3, ['😀', '😀', '😀']],
  ['whitespace into nothing', ' \n', 3, []],
])('splitText splits %s', (_description, text, maximumLength, expectedChunks) => {
  expect(splitText(text, maximumLength)).toEqual(expectedChunks);
});
