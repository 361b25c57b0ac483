import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, t } from '../../support/renderApp';
import { deferPermission, emitTranscript } from '../../support/speech';
import { renderTextFields } from '../renderTextFields';

const getInput = (label = 'Note') => screen.getByLabelText(label);
const getNotice = (name) => screen.getByText(t(`dictation.notices.${name}.title`));
const pressDictate = () => pressControl(t('dictation.start'));
const fireInputEvent = (...parameters) => act(async () => fireEvent(getInput(), ...parameters));
const setAppState = (services, state) => act(async () => services.appState.setState(state));

async function startDictation(fieldProps = {}, coreOptions) {
  const context = await renderTextFields([fieldProps], coreOptions);
  await pressDictate();
  return context;
}

test('needs neither consent nor premium, and uses the language of the app', async () => {
  const { core, services } = await renderTextFields([{}], {
    isPremium: false,
    settings: { aiConsent: false, language: 'pl' },
  });
  await pressControl(core.i18n.t('dictation.start'));
  await emitTranscript(services, 'Dzień dobry');
  expect(getInput()).toHaveDisplayValue('Dzień dobry');
  expect(services.speechRecognition.startedLanguages).toEqual(['pl']);
});

test('partial results replace the selection, and the cursor follows them', async () => {
  const { services } = await renderTextFields([{ initialValue: 'Call later please' }]);
  await fireInputEvent('selectionChange', { nativeEvent: { selection: { start: 5, end: 10 } } });
  await pressDictate();
  await emitTranscript(services, 'me');
  await emitTranscript(services, 'me now');
  expect(getInput()).toHaveDisplayValue('Call me now please');
  expect(getInput()).toHaveProp('selection', { start: 11, end: 11 });
});

test('a second dictation continues after the first', async () => {
  const { services } = await startDictation();
  await emitTranscript(services, 'One.');
  await pressControl(t('dictation.stop'));
  await pressDictate();
  await emitTranscript(services, 'Two.');
  expect(getInput()).toHaveDisplayValue('One. Two.');
});

test('typing during dictation loses neither typed nor spoken words', async () => {
  const { services } = await startDictation();
  await emitTranscript(services, 'Hello');
  await fireInputEvent('changeText', 'Hello Zoë,');
  await emitTranscript(services, 'Hello how are you');
  expect(getInput()).toHaveDisplayValue('Hello Zoë, how are you');
});

test('the limit stops dictation and says so', async () => {
  const { services } = await startDictation({ maxLength: 10 });
  await emitTranscript(services, 'one two three');
  expect(getInput()).toHaveDisplayValue('one two');
  expect(getNotice('limit_reached')).toBeOnTheScreen();
  expect(services.speechRecognition.isListening).toBe(false);
});

test('a full field does not start the microphone', async () => {
  const { services } = await startDictation({ maxLength: 4, initialValue: 'full' });
  expect(getNotice('limit_reached')).toBeOnTheScreen();
  expect(services.speechRecognition.startedLanguages).toEqual([]);
});

test.each([
  ['blur', () => fireInputEvent('blur')],
  ['background', ({ services }) => setAppState(services, 'background')],
  ['lock', ({ core }) => act(async () => core.lock.store.setState({ isLocked: true }))],
  ['unmount', () => screen.unmount()],
  ['closing the core', ({ core }) => act(() => core.close())],
])('stops on %s', async (_name, interrupt) => {
  const context = await startDictation();
  expect(context.services.speechRecognition.isListening).toBe(true);
  await interrupt(context);
  expect(context.services.speechRecognition.isListening).toBe(false);
  expect(context.services.keepAwake.count).toBe(0);
});

test('dictating into a second field ends the first dictation', async () => {
  const { services } = await renderTextFields([{}, { label: 'Other' }]);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: t('dictation.start') })[0]));
  await emitTranscript(services, 'first');
  await pressDictate();
  await emitTranscript(services, 'second');
  expect([getInput().props.value, getInput('Other').props.value]).toEqual(['first', 'second']);
  expect(screen.getAllByRole('button', { name: t('dictation.stop') })).toHaveLength(1);
});

test('focusing another field stops dictation', async () => {
  const { services } = await renderTextFields([{}, { label: 'Other' }]);
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: t('dictation.start') })[1]));
  await fireInputEvent('focus');
  expect(services.speechRecognition.startedLanguages).toHaveLength(1);
  expect(services.speechRecognition.isListening).toBe(false);
});

test.each(['inactive', 'background'])(
  'the %s state of the permission dialog neither cancels dictation nor locks the app',
  async (state) => {
    const { core, services } = await renderTextFields();
    await act(() => core.lock.changeMode('immediately', 'Prompt'));
    const resolvePermission = deferPermission(services);
    await pressDictate();
    await setAppState(services, state);
    await fireInputEvent('blur');
    await resolvePermission('granted');
    await setAppState(services, 'active');
    expect(services.speechRecognition.isListening).toBe(true);
    expect(core.lock.store.getState().isLocked).toBe(false);
  },
);

test('the microphone never starts in the background', async () => {
  const { services } = await renderTextFields();
  const resolvePermission = deferPermission(services);
  await pressDictate();
  await setAppState(services, 'background');
  await resolvePermission('granted');
  expect(services.speechRecognition.startedLanguages).toEqual([]);
});

test('denied permission links to the system settings and keeps typing available', async () => {
  const { services } = await renderTextFields();
  services.speechRecognition.setPermission('denied');
  await pressDictate();
  await pressControl(t('common.openSystemSettings'));
  await fireInputEvent('changeText', 'Typed');
  expect(services.linking.openSettingsCount).toBe(1);
  expect(services.speechRecognition.startedLanguages).toEqual([]);
  expect(getInput()).toHaveDisplayValue('Typed');
});

test.each(['unsupported_language', 'unsupported_device', 'download_required'])(
  '%s is explained without a permission request',
  async (availability) => {
    const { services } = await renderTextFields();
    const requestPermission = jest.spyOn(services.speechRecognition, 'requestPermission');
    services.speechRecognition.setAvailability(availability);
    await pressDictate();
    expect(getNotice(availability)).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  },
);

test.each([
  ['downloaded', 'downloaded'],
  ['started', 'download_started'],
  ['cancelled', 'download_required'],
  [new Error('Download failed'), 'download_required'],
])('the download result %s shows the notice %s', async (result, expectedNotice) => {
  const { services } = await renderTextFields();
  services.speechRecognition.setAvailability('download_required');
  services.speechRecognition.setNextDownloadResult(result);
  await pressDictate();
  await pressControl(t('dictation.download'));
  expect(getNotice(expectedNotice)).toBeOnTheScreen();
  expect(services.speechRecognition.startedLanguages).toEqual([]);
});

test.each(['failed', 'unavailable'])('the recogniser error %s keeps the dictated text', async (error) => {
  const { services } = await startDictation();
  await emitTranscript(services, 'So far');
  await act(async () => services.speechRecognition.end(error));
  expect(getInput()).toHaveDisplayValue('So far');
  expect(getNotice(error)).toBeOnTheScreen();
});
