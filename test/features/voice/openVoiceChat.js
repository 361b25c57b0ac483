import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushTimers } from '../../support/flushTimers';
import { pressControl, renderApp, t } from '../../support/renderApp';
import { emitTranscript } from '../../support/speech';
import { stubServer } from '../../support/stubServer';

export const REPLY = { reply: 'That sounds hard.', safetyFlags: [] };

/** Returns the `services`, the server's `handlers`, and `getBodies()` for the voice requests so far. */
export async function openVoiceChat(options) {
  const { requests, handlers } = stubServer({ '/ai/voice': () => REPLY });
  const { services } = await renderApp(options);
  await pressControl(t('common.openVoiceChat'));
  await flushTimers();
  const getBodies = () => requests.filter(({ path }) => path === '/ai/voice').map(({ body }) => body);
  return { services, handlers, getBodies };
}

export const holdTalkButton = () =>
  act(async () => fireEvent(screen.getByRole('button', { name: t('voice.talk') }), 'longPress'));

export const releaseTalkButton = () =>
  act(async () => fireEvent(screen.getByRole('button', { name: t('voice.stopAndSend') }), 'pressOut'));

export async function speakTurn(services, transcript) {
  await holdTalkButton();
  await emitTranscript(services, transcript);
  await releaseTalkButton();
  await flushTimers();
}
