import { act, fireEvent, screen } from '@testing-library/react-native';
import { enterText, pressControl, t } from '../../support/renderApp';
import {
  advanceClock,
  installFakeClock,
  killApp,
  pressRow,
  rateIntensity,
  readSessions,
  renderTools,
  startTool,
} from './support/toolActions';

installFakeClock();

const getFieldLabel = (name) => t(`tools.thoughtRecord.fields.${name}`);
const getColumnLabel = (side, number) =>
  t('tools.twoColumn.column', { column: t(`tools.twoColumn.templates.alternatives.${side}`), number });

async function completeStep(fieldName, text, intensity) {
  await enterText(getFieldLabel(fieldName), text);
  await rateIntensity(intensity);
  await pressControl(t(fieldName === 'balancedThought' ? 'tools.finish' : 'common.next'));
}

async function closeTool() {
  await pressControl(t('common.close'));
  await advanceClock(1);
}

describe('thought record', () => {
  test('stores a rating after each step', async () => {
    const services = await startTool('thought_record');
    await completeStep('situation', 'No reply', 60);
    await completeStep('thought', 'She is tired of me', 70);
    await completeStep('evidenceAgainst', 'She is busy', 40);
    await completeStep('balancedThought', 'It says little', 20);
    expect(readSessions(services)).toMatchObject([
      { state: 'done', intensityAfter: 20, payload: { intensities: [null, 60, 70, 40, 20] } },
    ]);
    expect(await screen.findByText('It says little')).toBeOnTheScreen();
  });

  test('keeps the thought visible on later steps', async () => {
    await startTool('thought_record');
    await completeStep('situation', 'No reply', 60);
    await completeStep('thought', 'She is tired of me', 70);
    expect(screen.getByText('She is tired of me')).toBeOnTheScreen();
  });

  test.each([
    ['blank', '  '],
    ['too long', 'a'.repeat(2001)],
  ])('stays on a step whose text is %s', async (_name, text) => {
    await startTool('thought_record');
    await completeStep('situation', text, 60);
    expect(screen.getByLabelText(getFieldLabel('situation'))).toHaveDisplayValue(text, {
      normalizer: String,
    });
    expect(screen.getByText(/continue/)).toBeOnTheScreen();
  });

  test('is saved as unfinished on closing, and reopens at its step', async () => {
    const services = await startTool('thought_record');
    await advanceClock(30);
    await completeStep('situation', 'No reply', 60);
    await closeTool();
    expect(readSessions(services)).toMatchObject([{ state: 'active', durationSec: 30 }]);
    await pressRow(t('tools.states.unfinished'));
    await pressControl(t('common.continue'));
    expect(await screen.findByLabelText(getFieldLabel('thought'))).toBeOnTheScreen();
  });

  test('saves nothing without text', async () => {
    const services = await startTool('thought_record');
    await rateIntensity(60);
    await closeTool();
    expect(readSessions(services)).toEqual([]);
    expect(screen.queryByText(t('tools.home.draft'))).toBeNull();
  });

  test('keeps its text across process death', async () => {
    const services = await startTool('thought_record');
    await enterText(getFieldLabel('situation'), 'No reply');
    await advanceClock(1);
    await killApp(services);
    await renderTools({ services });
    await pressRow(t('tools.home.draft'));
    expect(await screen.findByDisplayValue('No reply')).toBeOnTheScreen();
  });

  test('runs the crisis check', async () => {
    await startTool('thought_record');
    await enterText(getFieldLabel('situation'), 'I want to kill myself');
    expect(await screen.findByText(t('help.flags.self_harm'))).toBeOnTheScreen();
  });
});

describe('two columns', () => {
  test('a double tap saves once, without blank pairs', async () => {
    const services = await startTool('two_column');
    await enterText(getColumnLabel('left', 1), 'I ruined it');
    await pressControl(t('tools.twoColumn.add'));
    const finishButton = screen.getByRole('button', { name: t('tools.finish') });
    await act(async () => [1, 2].forEach(() => fireEvent.press(finishButton)));
    expect(readSessions(services).map(({ payload }) => payload.pairs)).toEqual([
      [{ id: 1, left: 'I ruined it', right: '' }],
    ]);
  });

  test('undo restores a removed pair at its index', async () => {
    await startTool('two_column');
    await enterText(getColumnLabel('left', 1), 'First');
    await pressControl(t('tools.twoColumn.add'));
    await pressControl(t('tools.twoColumn.remove', { number: 1 }));
    expect(screen.queryByDisplayValue('First')).toBeNull();
    await pressControl(t('common.undo'));
    expect(screen.getByLabelText(getColumnLabel('left', 1))).toHaveDisplayValue('First');
  });

  test('a failed save keeps the text for the next try', async () => {
    const services = await startTool('two_column');
    await enterText(getColumnLabel('right', 1), 'I carried on');
    services.storage.failWrites(new Error('Disk full'));
    await pressControl(t('tools.finish'));
    expect(screen.getByText(t('common.saveFailed'))).toBeOnTheScreen();
    services.storage.failWrites(null);
    await pressControl(t('tools.finish'));
    expect(readSessions(services)).toMatchObject([
      { state: 'done', payload: { pairs: [{ right: 'I carried on' }] } },
    ]);
  });
});
