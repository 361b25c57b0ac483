import { act, screen } from '@testing-library/react-native';
import { createAnalysisAnswer } from '../../../support/aiAnswers';
import { enterText, pressControl, renderApp, t } from '../../../support/renderApp';
import { createErrorResponse, NO_RESPONSE, stubServer } from '../../../support/stubServer';

jest.useFakeTimers();

const TRANSCRIPT = 'Me: I am going out\nThem: You owe me';
let server;

beforeEach(() => {
  server = stubServer({ '/ai/analyse': () => createAnalysisAnswer() });
});

async function typeText(text) {
  const { services } = await renderApp();
  await pressControl(t('analysis.typeText'));
  await enterText(t('analysis.textLabel'), text);
  return services;
}

async function showBubbles(text = TRANSCRIPT) {
  const services = await typeText(text);
  await pressControl(t('analysis.review.showAsBubbles'));
  return services;
}

async function getSentText() {
  await pressControl(t('analysis.analyse'));
  await screen.findByRole('button', { name: t('common.save') });
  return server.requests[1].body.text;
}

test('typed text is sent as typed', async () => {
  await typeText('He said: you owe me');
  expect(await getSentText()).toBe('He said: you owe me');
});

test('swapping sides changes every sender', async () => {
  await showBubbles();
  await pressControl(t('analysis.review.swapSides'));
  expect(await getSentText()).toBe('Them: I am going out\nMe: You owe me');
});

test('a message can be edited and reassigned', async () => {
  await showBubbles();
  await pressControl('Me: I am going out');
  await enterText(t('analysis.review.messageLabel'), 'Stay home');
  await pressControl('Them', 'radio');
  await pressControl(t('common.done'));
  expect(await getSentText()).toBe('Them: Stay home\nThem: You owe me');
});

test('a message can be added below another', async () => {
  await showBubbles();
  await pressControl('Me: I am going out');
  await pressControl(t('analysis.review.addBelow'));
  await enterText(t('analysis.review.messageLabel'), 'Again?');
  await pressControl(t('common.done'));
  expect(await getSentText()).toBe('Me: I am going out\nThem: Again?\nThem: You owe me');
});

test('a message whose text was erased is not sent', async () => {
  await showBubbles();
  await pressControl('Me: I am going out');
  await enterText(t('analysis.review.messageLabel'), ' ');
  await pressControl(t('common.close'));
  expect(await getSentText()).toBe('Them: You owe me');
});

test('an unfinished edit of a message reopens after a restart', async () => {
  const services = await showBubbles();
  await pressControl('Me: I am going out');
  await enterText(t('analysis.review.messageLabel'), 'Stay home');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  screen.unmount();

  await renderApp({ services });
  await pressControl(new RegExp(t('analysis.draft.text')));
  await pressControl(t('common.done'));
  expect(await getSentText()).toBe('Me: Stay home\nThem: You owe me');
});

test('undo is still available after a cancelled analysis', async () => {
  server.handlers['/ai/analyse'] = () => NO_RESPONSE;
  await showBubbles();
  await pressControl(t('analysis.review.swapSides'));
  await pressControl(t('analysis.analyse'));
  await pressControl(t('common.cancel'));
  await pressControl(t('common.undo'));
  expect(screen.getByRole('button', { name: 'Me: I am going out' })).toBeOnTheScreen();
});

test('the error of a failed analysis disappears when the text is edited', async () => {
  server.handlers['/ai/analyse'] = () => createErrorResponse('ai_refused', 422);
  await typeText(TRANSCRIPT);
  await pressControl(t('analysis.analyse'));
  await screen.findByText(t('ai.errors.refused.title'));
  await enterText(t('analysis.textLabel'), 'Them: hello');
  await act(() => jest.advanceTimersByTimeAsync(0));
  expect(screen.queryByText(t('ai.errors.refused.title'))).toBeNull();
});

test('a deleted message is not sent', async () => {
  await showBubbles();
  await pressControl('Me: I am going out');
  await pressControl(t('common.delete'));
  expect(await getSentText()).toBe('Them: You owe me');
});

test('undo restores a deleted message', async () => {
  await showBubbles();
  await pressControl('Me: I am going out');
  await pressControl(t('common.delete'));
  await pressControl(t('common.undo'));
  expect(await getSentText()).toBe(TRANSCRIPT);
});

test('a message without a sender blocks the analysis until it is assigned', async () => {
  await showBubbles('Them: You owe me\nI do not');
  expect(screen.getByRole('button', { name: t('analysis.analyse') })).toBeDisabled();
  await pressControl(t('analysis.review.assign.outgoing', { text: 'I do not' }));
  expect(await getSentText()).toBe('Them: You owe me\nMe: I do not');
});

test('a pasted WhatsApp chat is sent without names and times', async () => {
  await typeText('11/01/2027, 09:41 - Robin: I am going out\n11/01/2027, 09:42 - Alex: You owe me');
  await pressControl('Robin');
  expect(await getSentText()).toBe(TRANSCRIPT);
});

test('a line above a pasted chat is kept, and the chat is sent without names and times', async () => {
  await typeText('Is this normal?\n[11/01, 09:41] Robin: I am going out\n[11/01, 09:42] Alex: You owe me');
  await pressControl('Robin');
  await pressControl(t('analysis.review.assign.outgoing', { text: 'Is this normal?' }));
  expect(await getSentText()).toBe(`Me: Is this normal?\n${TRANSCRIPT}`);
});

test('Analyse asks again for the user’s name instead of sending a pasted chat', async () => {
  await typeText('11/01/2027, 09:41 - Robin: I am going out\n11/01/2027, 09:42 - Alex: You owe me');
  await pressControl(t('common.close'));
  await pressControl(t('analysis.analyse'));
  expect(screen.getByText(t('analysis.authors.title'))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('over the limit, only the part that the user chose is sent', async () => {
  const [earlierLine, laterLine] = ['Me: ', 'Them: '].map((prefix) => prefix + 'a'.repeat(5000));
  await typeText(`${earlierLine}\n${laterLine}`);
  await pressControl(t('analysis.parts.choose'));
  await pressControl(t('analysis.parts.choose'));
  await pressControl(/^Part 1/, 'radio');
  expect(await getSentText()).toBe(earlierLine);
});

test('cancelling an analysis returns to the text', async () => {
  server.handlers['/ai/analyse'] = () => NO_RESPONSE;
  await typeText(TRANSCRIPT);
  await pressControl(t('analysis.analyse'));
  await pressControl(t('common.cancel'));
  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
});

test('the text survives Back', async () => {
  await typeText(TRANSCRIPT);
  await pressControl(t('common.back'));
  await pressControl(new RegExp(t('analysis.draft.text')));
  expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
});

test('a threat in the bubbles shows help before anything is sent', async () => {
  await showBubbles('Them: I will kill you if you leave');
  expect(await screen.findByText(t('help.flags.threat'))).toBeOnTheScreen();
  expect(server.requests).toEqual([]);
});

test('denied photo access links to the system settings', async () => {
  const { services } = await renderApp();
  const openSystemSettings = jest.spyOn(services.linking, 'openSystemSettings');
  services.imagePicker.setPermission('denied');
  await pressControl(t('analysis.chooseScreenshots'));
  await pressControl(t('common.openSystemSettings'));
  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});
