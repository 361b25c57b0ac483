import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../src/App';
import { createTestServices } from '../../support/createTestServices';
import { openTab, pressControl, renderApp, t } from '../../support/renderApp';
import {
  adjustIntensity,
  advanceClock,
  installFakeClock,
  killApp,
  openTool,
  rateIntensity,
  readSessions,
  renderTools,
  setAppState,
  startTool,
} from './support/toolActions';

installFakeClock();

async function advanceSeconds(count) {
  for (let second = 0; second < count; second += 1) await advanceClock(1);
}

test('four cycles are saved with the ratings before and after', async () => {
  const services = await renderTools();
  await openTool('breathing');
  await rateIntensity(80);
  await pressControl(t('tools.start'));
  await advanceClock(76);
  await screen.findByRole('adjustable');
  await rateIntensity(0);
  expect(readSessions(services)).toMatchObject([
    { kind: 'breathing', state: 'done', durationSec: 76, intensityBefore: 80, intensityAfter: 0 },
  ]);
});

test('each phase has a haptic cue and an instruction', async () => {
  const services = await startTool('breathing');
  await advanceSeconds(11);
  expect(
    screen.getByRole('timer', { name: t('tools.breathing.phases.exhale.instruction') }),
  ).toBeOnTheScreen();
  expect(services.haptics.cues.slice(-3)).toEqual(['medium', 'selection', 'light']);
});

test('a run renders once a second', async () => {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={await createTestServices()} />
    </Profiler>,
  );
  await openTab('tools');
  await openTool('breathing');
  await pressControl(t('tools.start'));
  await advanceClock(2);
  onRender.mockClear();
  for (let tick = 0; tick < 100; tick += 1) await advanceClock(0.1);
  expect(onRender).toHaveBeenCalledTimes(10);
});

test('the background pauses the run and lets the screen sleep', async () => {
  const services = await startTool('breathing');
  expect(services.keepAwake.count).toBe(1);
  await advanceClock(5);
  await setAppState(services, 'background');
  await advanceClock(100);
  await setAppState(services, 'active');
  expect(services.keepAwake.count).toBe(0);
  await pressControl(t('tools.finish'));
  expect(readSessions(services)).toMatchObject([{ durationSec: 5 }]);
});

test('closing the screen saves the real duration', async () => {
  const services = await startTool('breathing');
  await advanceClock(21);
  await pressControl(t('common.close'));
  await advanceClock(1);
  expect(readSessions(services)).toMatchObject([{ durationSec: 21, payload: { completedCycleCount: 1 } }]);
});

test('a run that process death interrupted is saved at the next launch', async () => {
  const services = await startTool('breathing');
  await advanceClock(9);
  await advanceClock(0.5);
  await killApp(services);
  await advanceClock(600);
  await renderApp({ services });
  expect(readSessions(services)).toMatchObject([{ durationSec: 9 }]);
});

test('a failed save is shown and can be repeated', async () => {
  const services = await startTool('breathing');
  services.storage.failWrites(new Error('Disk full'));
  await advanceClock(76);
  await screen.findByRole('button', { name: t('common.retry') });
  services.storage.failWrites(null);
  await pressControl(t('common.retry'));
  expect(readSessions(services)).toMatchObject([{ durationSec: 76 }]);
});

test.each([
  ['tools.breathing.fewer', 3],
  ['tools.breathing.more', 4],
])('%s is disabled at its limit, after %i presses', async (labelKey, pressCount) => {
  await renderTools();
  await openTool('breathing');
  for (let count = 0; count < pressCount; count += 1) {
    expect(screen.getByRole('button', { name: t(labelKey) })).toBeEnabled();
    await pressControl(t(labelKey));
  }
  expect(screen.getByRole('button', { name: t(labelKey) })).toBeDisabled();
});

test('a screen reader can rate the intensity, which starts unrated', async () => {
  await renderTools();
  await openTool('breathing');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: t('tools.intensity.unrated') });
  await adjustIntensity('increment');
  await adjustIntensity('decrement');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 45 });
});

test('a double tap on Start begins one session', async () => {
  const services = await renderTools();
  await openTool('breathing');
  const button = screen.getByRole('button', { name: t('tools.start') });
  await act(async () => [button, button].forEach((element) => fireEvent.press(element)));
  await advanceClock(76);
  expect(readSessions(services)).toMatchObject([{ durationSec: 76 }]);
});
