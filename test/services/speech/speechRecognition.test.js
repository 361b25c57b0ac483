import { END_TIMEOUT_MS } from '../../../src/services/speech/recognitionSession';
import { createSpeechRecognition } from '../../../src/services/speech/speechRecognition';
import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeEvents,
  resetSpeechModule,
} from '../support/fakeSpeechModule';
import { flushPromises, setPlatform } from '../support/utilities';

jest.mock('expo', () => ({ requireNativeModule: () => ({ getLocalesAsync: async () => ['en-US'] }) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-US', regionCode: 'US' }] }));
jest.mock('expo-speech-recognition', () => require('../support/fakeSpeechModule'));

let recognition;

function startSession() {
  const callbacks = { onTranscript: jest.fn(), onVolume: jest.fn(), onEnd: jest.fn() };
  return { ...callbacks, ...recognition.start({ language: 'en', ...callbacks }) };
}

async function emitEvent(eventName, event) {
  await flushPromises();
  nativeEvents.emit(eventName, event);
  await flushPromises();
}

async function startCapturing() {
  const session = startSession();
  await emitEvent('audiostart');
  return session;
}

const createInterim = (transcript) => ({ isFinal: false, results: [{ transcript }] });
const createFinal = (transcript) => ({ isFinal: true, results: transcript ? [{ transcript }] : [] });

beforeEach(() => {
  jest.useFakeTimers();
  resetSpeechModule();
  setPlatform('android');
  recognition = createSpeechRecognition();
});

test('requires on-device recognition and records no file', async () => {
  await startCapturing();

  const [options] = nativeModule.start.mock.calls[0];
  expect(options).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true, continuous: true });
  expect(options.recordingOptions).toBeUndefined();
});

test.each([
  [
    'cumulative interim results',
    [createInterim('I'), createInterim('I feel'), createFinal('I feel sad.')],
    'I feel sad.',
  ],
  [
    'Android segments',
    [createFinal('One.'), createInterim(' two'), createFinal(' Two.'), createInterim('three')],
    'One. Two. three',
  ],
  ['the empty last result of iOS 18', [createFinal('One.'), createFinal()], 'One.'],
  ['a repeated last result', [createInterim('one'), createFinal('One.'), createFinal(' One.')], 'One.'],
  ['a word spoken twice', [createFinal('No.'), createInterim('no'), createFinal('No.')], 'No. No.'],
  [
    'an empty result after interim text',
    [createInterim('one'), createFinal(), createInterim('two')],
    'one two',
  ],
])('accumulates %s', async (_description, results, expectedTranscript) => {
  const session = await startCapturing();
  results.forEach((result) => nativeEvents.emit('result', result));
  expect(session.onTranscript).toHaveBeenLastCalledWith(expectedTranscript);
});

test('scales the volume from -2…10 to 0…1', async () => {
  const session = await startCapturing();
  [-2, 5, 12].forEach((value) => nativeEvents.emit('volumechange', { value }));
  expect(session.onVolume.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('stop delivers the last transcript and then ends once', async () => {
  const session = await startCapturing();

  session.stop();
  await emitEvent('result', createFinal('Done.'));
  expect(session.onEnd).not.toHaveBeenCalled();
  await emitEvent('end');
  await emitEvent('end');

  expect(nativeModule.stop).toHaveBeenCalledTimes(1);
  expect(session.onTranscript).toHaveBeenLastCalledWith('Done.');
  expect(session.onEnd.mock.calls).toEqual([[null]]);
  expect(nativeEvents.eventNames()).toEqual([]);
});

test('no callback runs after abort', async () => {
  const session = await startCapturing();

  session.abort();
  await emitEvent('result', createFinal('Late.'));
  await emitEvent('end');

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(session.onTranscript).not.toHaveBeenCalled();
  expect(session.onEnd).not.toHaveBeenCalled();
});

test('stop during the availability check never opens the microphone', async () => {
  const session = startSession();
  session.stop();
  await flushPromises();

  expect(nativeModule.start).not.toHaveBeenCalled();
  expect(session.onEnd.mock.calls).toEqual([[null]]);
});

test.each(['stop', 'abort'])('%s during native start-up is deferred until audio starts', async (method) => {
  const session = startSession();
  await flushPromises();

  session[method]();
  expect(nativeModule[method]).not.toHaveBeenCalled();
  await emitEvent('audiostart');
  expect(nativeModule[method]).toHaveBeenCalledTimes(1);
});

test('an unanswered stop aborts after the timeout', async () => {
  const session = await startCapturing();

  session.stop();
  await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);

  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
  expect(session.onEnd.mock.calls).toEqual([[null]]);
});

test.each([
  ['not-allowed', 'denied'],
  ['service-not-allowed', 'unavailable'],
  ['language-not-supported', 'unavailable'],
  ['no-speech', null],
  ['speech-timeout', null],
  ['client', 'failed'],
  ['interrupted', 'failed'],
  ['network', 'failed'],
])('maps the error %s to %s without a retry', async (code, expectedError) => {
  const session = startSession();
  await emitEvent('error', { error: code });
  await emitEvent('end');

  expect(session.onEnd.mock.calls).toEqual([[expectedError]]);
  expect(nativeModule.start).toHaveBeenCalledTimes(1);
});

test('a client error after stop is silence', async () => {
  const session = await startCapturing();
  session.stop();
  await emitEvent('error', { error: 'client' });
  await emitEvent('end');
  expect(session.onEnd.mock.calls).toEqual([[null]]);
});

test('an error without an end event ends after the timeout', async () => {
  const session = startSession();
  await emitEvent('error', { error: 'audio-capture' });
  await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);
  expect(session.onEnd.mock.calls).toEqual([['failed']]);
});

test('an exception from the native start ends with failed', async () => {
  nativeModule.start.mockImplementation(() => {
    throw new Error('React context is lost.');
  });
  const session = startSession();
  await flushPromises();

  expect(session.onEnd.mock.calls).toEqual([['failed']]);
  expect(nativeEvents.eventNames()).toEqual([]);
});

test('refuses to start without the microphone permission', async () => {
  nativeModule.getMicrophonePermissionsAsync.mockResolvedValue({ granted: false });
  const session = startSession();
  await flushPromises();

  expect(session.onEnd.mock.calls).toEqual([['denied']]);
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test("a second session waits for the first and receives none of the first's events", async () => {
  const firstSession = await startCapturing();
  const secondSession = startSession();

  await emitEvent('result', createFinal('First.'));
  expect(nativeModule.start).toHaveBeenCalledTimes(1);
  await emitEvent('end');
  await emitEvent('end');

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
  expect(firstSession.onEnd.mock.calls).toEqual([[null]]);
  expect(secondSession.onTranscript).not.toHaveBeenCalled();
  expect(secondSession.onEnd).not.toHaveBeenCalled();
});

test('iOS releases the audio session at the end', async () => {
  setPlatform('ios');
  await startCapturing();
  await emitEvent('end');
  expect(nativeModule.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true,
  });
});
