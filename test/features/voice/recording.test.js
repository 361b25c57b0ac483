import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl, t } from '../../support/renderApp';
import { deferPermission, emitTranscript } from '../../support/speech';
import { holdTalkButton, openVoiceChat, releaseTalkButton, REPLY, speakTurn } from './openVoiceChat';

test('the empty state says that the replies come from an AI and not a therapist', async () => {
  await openVoiceChat({ isPremium: false });
  expect(screen.getByText(/an AI, not a therapist/)).toBeOnTheScreen();
  expect(screen.getByText(t('ai.freeLeft', { count: 3 }))).toBeOnTheScreen();
});

test('a tap starts listening and a second tap sends', async () => {
  const { services, getBodies } = await openVoiceChat();
  await pressControl(t('voice.talk'));
  await emitTranscript(services, 'Hello');
  expect(screen.getByText('Hello…')).toBeOnTheScreen();
  await pressControl(t('voice.stopAndSend'));
  await screen.findByText(REPLY.reply);
  expect(getBodies()).toEqual([{ transcript: 'Hello', previousTurns: [], language: 'en' }]);
});

test('silence sends nothing and uses no turn', async () => {
  const { getBodies } = await openVoiceChat({ isPremium: false });
  await holdTalkButton();
  await releaseTalkButton();
  expect(screen.getByText(t('voice.hints.silence'))).toBeOnTheScreen();
  expect(screen.getByText(t('ai.freeLeft', { count: 3 }))).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

test('a release during the permission dialog leaves the microphone off', async () => {
  const { services } = await openVoiceChat();
  const resolvePermission = deferPermission(services);
  await holdTalkButton();
  await releaseTalkButton();
  await resolvePermission('granted');
  expect(services.speechRecognition.startedLanguages).toEqual([]);
  expect(screen.getByText(t('voice.hints.idle'))).toBeOnTheScreen();
});

test.each([
  ['the app goes to the background', ({ appState }) => appState.setState('background')],
  ['the recogniser ends by itself', ({ speechRecognition }) => speechRecognition.end()],
  ['the recogniser fails', ({ speechRecognition }) => speechRecognition.end('failed')],
])('the transcript stays unsent when %s', async (_name, interrupt) => {
  const { services, getBodies } = await openVoiceChat();
  await holdTalkButton();
  await emitTranscript(services, 'Half a thought');
  await act(async () => interrupt(services));
  expect(services.speechRecognition.isListening).toBe(false);
  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
  expect(screen.getByText(t('voice.notSent'))).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

test('a new recording continues the unsent transcript', async () => {
  const { services, getBodies } = await openVoiceChat();
  await pressControl(t('voice.talk'));
  await emitTranscript(services, 'First half');
  await act(async () => services.speechRecognition.end());
  await speakTurn(services, 'second half');
  await screen.findByText(REPLY.reply);
  expect(getBodies()[0].transcript).toBe('First half second half');
});

test('a transcript over 1,000 characters opens whole in the field', async () => {
  const { services, getBodies } = await openVoiceChat();
  const transcript = `${'word '.repeat(200)}end`;
  await speakTurn(services, transcript);
  expect(screen.getByLabelText(t('voice.messageLabel'))).toHaveDisplayValue(transcript);
  expect(screen.getByText(t('common.tooLong', { count: 3 }))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: t('voice.send') })).toBeDisabled();
  expect(getBodies()).toEqual([]);
});

test.each([
  ['denied', (recognition) => recognition.setPermission('denied')],
  ['unsupported_language', (recognition) => recognition.setAvailability('unsupported_language')],
])('%s is explained, and a typed turn works', async (notice, configure) => {
  const { services, getBodies } = await openVoiceChat();
  configure(services.speechRecognition);
  await pressControl(t('voice.talk'));
  expect(screen.getByText(t(`dictation.notices.${notice}.title`))).toBeOnTheScreen();
  await pressControl(t('voice.typeInstead'));
  await enterText(t('voice.messageLabel'), ' Typed\n');
  await pressControl(t('voice.send'));
  await screen.findByText(REPLY.reply);
  expect(getBodies()[0].transcript).toBe('Typed');
});

test('the live transcript shows the crisis card before consent is asked for', async () => {
  const { services, getBodies } = await openVoiceChat({ isPremium: false, settings: { aiConsent: false } });
  await holdTalkButton();
  await emitTranscript(services, 'I want to kill myself');
  expect(await screen.findByText(t('help.flags.self_harm'))).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

test('a double tap on Discard goes back once', async () => {
  const { services } = await openVoiceChat();
  await pressControl(t('voice.talk'));
  await emitTranscript(services, 'Unsent');
  await pressControl(t('common.close'));
  // React Navigation logs an error for a second GO_BACK, which no navigator handles.
  const consoleError = jest.spyOn(console, 'error');
  const button = screen.getByRole('button', { name: t('voice.discard') });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(consoleError).not.toHaveBeenCalled();
  consoleError.mockRestore();
});

test('closing during a recording stops the microphone and asks before discarding', async () => {
  const { services } = await openVoiceChat();
  await pressControl(t('voice.talk'));
  await emitTranscript(services, 'Unsent');
  await pressControl(t('common.close'));
  expect(services.speechRecognition.isListening).toBe(false);
  expect(screen.getByText(t('voice.leave.title'))).toBeOnTheScreen();
  await pressControl(t('voice.discard'));
  expect(await screen.findByRole('tab', { name: t('tabs.analyse') })).toBeOnTheScreen();
});
