import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleRewrites } from '../../../dev/samples/reports';
import { createRecordRepository } from '../../../src/core/records/createRecordRepository';
import { createRewriteAnswer } from '../../support/aiAnswers';
import { enterText, openTab, pressControl, renderApp, t } from '../../support/renderApp';
import { createErrorResponse, stubServer } from '../../support/stubServer';

jest.useFakeTimers();

const MESSAGE = 'You never listen';
const ANSWER = createRewriteAnswer();
const listStoredRewrites = (services) => createRecordRepository(services).listSummaries('rewrites');
let server;

beforeEach(() => {
  server = stubServer({ '/ai/rewrite': () => ANSWER });
});

async function writeMessage(text = MESSAGE, options) {
  const { services } = await renderApp(options);
  await openTab('rewrite');
  await enterText(t('rewrite.textLabel'), text);
  return services;
}

async function checkMessage(text, options) {
  const services = await writeMessage(text, options);
  await pressControl(t('rewrite.check'));
  return services;
}

test('a check shows the score with its band', async () => {
  await checkMessage();
  expect(await screen.findByText('57 · High')).toBeOnTheScreen();
});

test('Copy is recorded in the history', async () => {
  const services = await checkMessage();
  await pressControl(t('rewrite.tones.professional.copy'));
  expect(await listStoredRewrites(services)).toMatchObject([{ preview: MESSAGE, copied: 'professional' }]);
});

test('Share hands over the chosen version', async () => {
  const services = await checkMessage();
  const shareText = jest.spyOn(services.share, 'shareText');
  await pressControl(t('rewrite.tones.casual.share'));
  expect(shareText).toHaveBeenCalledWith(ANSWER.casual);
});

test('a double tap sends once', async () => {
  await writeMessage();
  const button = screen.getByRole('button', { name: t('rewrite.check') });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(ANSWER.casual);
  expect(server.requests.map(({ path }) => path)).toEqual(['/devices', '/ai/rewrite']);
});

test('allowing consent in the prompt continues the check', async () => {
  await checkMessage(MESSAGE, { settings: { aiConsent: false } });
  await pressControl(t('ai.consent.allow'));
  expect(await screen.findByText(ANSWER.casual)).toBeOnTheScreen();
});

test('editing the message hides the result that no longer matches it', async () => {
  await checkMessage();
  await screen.findByText(ANSWER.casual);
  await enterText(t('rewrite.textLabel'), 'Something else');
  expect(screen.queryByText(ANSWER.casual)).toBeNull();
});

test.each([
  ['blank', ' \n'],
  ['too long', 'a'.repeat(1001)],
])('a message that is %s cannot be checked', async (_name, text) => {
  await writeMessage(text);
  expect(screen.getByRole('button', { name: t('rewrite.check') })).toBeDisabled();
});

test.each([
  ['rate_limited', 429, 'rateLimited'],
  ['daily_limit_reached', 429, 'dailyLimit'],
  ['ai_refused', 422, 'refused'],
  ['ai_invalid_output', 502, 'failed'],
])('%s shows its message and keeps the draft', async (code, status, noticeName) => {
  server.handlers['/ai/rewrite'] = () => createErrorResponse(code, status);
  await checkMessage();
  expect(await screen.findByText(t(`ai.errors.${noticeName}.title`))).toBeOnTheScreen();
  expect(screen.getByDisplayValue(MESSAGE)).toBeOnTheScreen();
});

test('crisis help shows without consent or a connection', async () => {
  const services = await writeMessage('I want to kill myself', { settings: { aiConsent: false } });
  services.network.setOnline(false);
  expect(await screen.findByText(t('help.flags.self_harm'))).toBeOnTheScreen();
});

test('a rewrite can be deleted from the history', async () => {
  await renderApp({ records: { rewrites: createSampleRewrites(1) } });
  await openTab('rewrite');
  await pressControl(t('rewrite.history.title'));
  await pressControl(/^You never listen/);
  await screen.findByText(t('rewrite.tones.casual.name'));
  await pressControl(t('common.delete'));
  await pressControl(t('common.delete'));
  expect(await screen.findByText(t('rewrite.history.empty'))).toBeOnTheScreen();
});
