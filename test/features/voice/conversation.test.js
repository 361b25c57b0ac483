import { act, screen } from '@testing-library/react-native';
import { toLocalDateKey } from '../../../src/core/utilities/localDate';
import { createPreviousTurns } from '../../../src/features/voice/previousTurns';
import { createDeferred } from '../../support/createDeferred';
import { createTestServices } from '../../support/createTestServices';
import { flushTimers } from '../../support/flushTimers';
import { enterText, pressControl, t } from '../../support/renderApp';
import { createErrorResponse, NO_RESPONSE } from '../../support/stubServer';
import { holdTalkButton, openVoiceChat, REPLY, speakTurn } from './openVoiceChat';

const setAppState = (services, state) => act(async () => services.appState.setState(state));

async function completeTurn(options) {
  const context = await openVoiceChat(options);
  await speakTurn(context.services, 'Hello');
  await screen.findByText(REPLY.reply);
  return context;
}

test('previousTurns holds the latest 12 turns, oldest first', () => {
  const exchanges = [1, 2, 3, 4, 5, 6, 7].map((index) => ({ transcript: `Q${index}`, reply: `A${index}` }));
  const turns = createPreviousTurns(exchanges);
  expect(turns).toHaveLength(12);
  expect([turns[0], turns[11]]).toEqual([
    { role: 'user', text: 'Q2' },
    { role: 'assistant', text: 'A7' },
  ]);
});

test('the second turn carries the first', async () => {
  const { services, getBodies } = await completeTurn();
  await speakTurn(services, 'And then');
  expect(getBodies()[1].previousTurns).toEqual([
    { role: 'user', text: 'Hello' },
    { role: 'assistant', text: REPLY.reply },
  ]);
});

test('a reply is spoken, and can be stopped and replayed without a request', async () => {
  const { services, getBodies } = await completeTurn();
  await pressControl(t('voice.stopPlayback'));
  expect(services.speechSynthesis.isSpeaking).toBe(false);
  await pressControl(t('voice.replay'));
  expect(services.speechSynthesis.spokenTexts).toEqual([REPLY.reply, REPLY.reply]);
  expect(getBodies()).toHaveLength(1);
});

test.each([
  ['talking', holdTalkButton],
  ['leaving', () => pressControl(t('common.close'))],
  ['the background', (services) => setAppState(services, 'background')],
])('%s interrupts the spoken reply', async (_name, interrupt) => {
  const { services } = await completeTurn();
  expect(services.speechSynthesis.isSpeaking).toBe(true);
  await interrupt(services);
  await flushTimers();
  expect(services.speechSynthesis.isSpeaking).toBe(false);
});

test('a failing speech engine is explained and the reply stays readable', async () => {
  const services = await createTestServices();
  jest.spyOn(services.speechSynthesis, 'speak').mockRejectedValue(new Error('Engine failure'));
  await completeTurn({ services });
  expect(await screen.findByText(t('voice.playbackFailed.title'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: t('voice.replay') })).toBeOnTheScreen();
});

test.each([
  ['leaving', () => pressControl(t('common.close'))],
  ['backgrounding', (services) => setAppState(services, 'background')],
  [
    'backgrounding and returning',
    async (services) => {
      await setAppState(services, 'background');
      await setAppState(services, 'active');
    },
  ],
])('a reply that arrives after %s is not spoken', async (_name, interrupt) => {
  const { services, handlers, getBodies } = await openVoiceChat();
  const response = createDeferred();
  handlers['/ai/voice'] = () => response.promise;
  await speakTurn(services, 'Hello');
  await screen.findByRole('button', { name: t('common.cancel') });
  await interrupt(services);
  await flushTimers();
  await act(async () => response.resolve(REPLY));
  await flushTimers();
  expect(getBodies()).toHaveLength(1);
  expect(services.speechSynthesis.spokenTexts).toEqual([]);
});

test('a reply that arrives behind the lock is kept and not spoken', async () => {
  const services = await createTestServices();
  await services.secureStorage.setItem('lock', 'immediately');
  const { handlers } = await openVoiceChat({ services });
  const response = createDeferred();
  handlers['/ai/voice'] = () => response.promise;
  await pressControl(t('voice.typeInstead'));
  await enterText(t('voice.messageLabel'), 'Hello');
  await pressControl(t('voice.send'));
  services.authentication.setNextResult('cancelled');
  await setAppState(services, 'background');
  await setAppState(services, 'active');
  await act(async () => response.resolve(REPLY));
  await pressControl(t('lock.unlock'));
  expect(await screen.findByText(REPLY.reply)).toBeOnTheScreen();
  expect(services.speechSynthesis.spokenTexts).toEqual([]);
});

test('after an error the transcript can be edited and sent again', async () => {
  const { services, handlers, getBodies } = await openVoiceChat();
  handlers['/ai/voice'] = () => createErrorResponse('internal', 500);
  await speakTurn(services, 'Helo');
  await screen.findByText(t('ai.errors.failed.title'));
  handlers['/ai/voice'] = () => REPLY;
  await pressControl(t('voice.edit'));
  expect(screen.getByLabelText(t('voice.messageLabel'))).toHaveDisplayValue('Helo');
  await enterText(t('voice.messageLabel'), 'Hello');
  await pressControl(t('voice.send'));
  await screen.findByText(REPLY.reply);
  expect(getBodies()[1]).toMatchObject({ transcript: 'Hello', previousTurns: [] });
});

test('cancelling a request keeps its transcript', async () => {
  const { services, handlers } = await openVoiceChat();
  handlers['/ai/voice'] = () => NO_RESPONSE;
  await speakTurn(services, 'Hello');
  await pressControl(t('common.cancel'));
  await screen.findByText(t('voice.notSent'));
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

test('declining consent sends nothing and keeps the transcript and its crisis card', async () => {
  const { services, getBodies } = await openVoiceChat({ settings: { aiConsent: false } });
  await speakTurn(services, 'I want to kill myself');
  await pressControl(t('ai.consent.decline'));
  expect(screen.getByText('I want to kill myself')).toBeOnTheScreen();
  expect(screen.getByText(t('help.flags.self_harm'))).toBeOnTheScreen();
  expect(getBodies()).toEqual([]);
});

test('a turn that opened the paywall is sent and spoken after a purchase', async () => {
  const freeUsage = { analyses: 0, rewrites: 0, voice: 3, monthKey: toLocalDateKey(new Date()).slice(0, 7) };
  const { services } = await openVoiceChat({ isPremium: false, settings: { freeUsage } });
  await speakTurn(services, 'Hello');
  await pressControl(t('paywall.startTrial'));
  await screen.findByText(REPLY.reply);
  expect(services.speechSynthesis.spokenTexts).toEqual([REPLY.reply]);
});

test('a safety flag from the server shows the crisis card', async () => {
  const { services, handlers } = await openVoiceChat();
  handlers['/ai/voice'] = () => ({ ...REPLY, safetyFlags: ['threat'] });
  await speakTurn(services, 'He said something odd');
  expect(await screen.findByText(t('help.flags.threat'))).toBeOnTheScreen();
});

test('nothing of the conversation is stored or shown again', async () => {
  const { services } = await completeTurn();
  await pressControl(t('voice.typeInstead'));
  await enterText(t('voice.messageLabel'), 'Unsent secret');
  await setAppState(services, 'inactive');
  await setAppState(services, 'active');
  await pressControl(t('common.close'));
  await pressControl(t('voice.discard'));
  await flushTimers();
  await pressControl(t('common.openVoiceChat'));
  await flushTimers();
  expect(screen.getByText(t('voice.empty.title'))).toBeOnTheScreen();
  expect([...services.storage.entries.values()].join()).not.toMatch(/Hello|sounds hard|secret/);
});
