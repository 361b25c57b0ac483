import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { loadLock } from '../../../src/core/lock/loadLock';

let services;
let closeController;
let lock;

const getState = () => lock.store.getState();

async function launchWithMode(mode) {
  if (mode !== 'off') await services.secureStorage.setItem('lock', mode);
  lock = await loadLock(services, closeController.signal);
}

async function launchUnlocked(mode) {
  await launchWithMode(mode);
  await lock.unlock('Unlock');
}

function spendInBackground(durationMs) {
  services.appState.setState('background');
  jest.advanceTimersByTime(durationMs);
  services.appState.setState('active');
}

/** Android shows the passcode screen in another activity, and can report its result while in the background. */
function simulatePasscodeActivity(result, durationMs) {
  jest.spyOn(services.authentication, 'authenticate').mockImplementation(async () => {
    services.appState.setState('background');
    jest.advanceTimersByTime(durationMs);
    return result;
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  closeController = new AbortController();
});
afterEach(() => jest.useRealTimers());

describe('on launch', () => {
  test('locks and hides the app switcher preview when the lock is on', async () => {
    await launchWithMode('afterOneMinute');
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: true });
    expect(services.screenPrivacy.isEnabled).toBe(true);
  });

  test('stays locked after a failed read, even when authentication would succeed', async () => {
    services.secureStorage.failReads(new Error('Keychain unavailable'));
    await launchWithMode('off');
    await lock.retryRead();
    await lock.unlock('Unlock');
    expect(getState()).toMatchObject({ isLocked: true, hasReadFailed: true });
  });

  test.each([
    ['off', false],
    ['afterOneMinute', true],
  ])('applies mode %s once the read is retried', async (mode, isLocked) => {
    services.secureStorage.failReads(new Error('Keychain unavailable'));
    await launchWithMode(mode);
    services.secureStorage.failReads(null);
    await lock.retryRead();
    expect(getState()).toMatchObject({ mode, isLocked, hasReadFailed: false });
  });

  test('loads when screenPrivacy rejects', async () => {
    jest.spyOn(services.screenPrivacy, 'setEnabled').mockRejectedValue(new Error('No activity'));
    await launchUnlocked('immediately');
    expect(getState().isLocked).toBe(false);
  });
});

describe('in the background', () => {
  test.each([
    ['off', 3_600_000, false],
    ['afterOneMinute', 59_999, false],
    ['afterOneMinute', 60_000, true],
  ])('mode %s after %i ms gives isLocked %p', async (mode, durationMs, expected) => {
    await launchUnlocked(mode);
    spendInBackground(durationMs);
    expect(getState().isLocked).toBe(expected);
  });

  test('mode immediately locks on entering the background, also right after unlocking', async () => {
    await launchUnlocked('immediately');
    services.appState.setState('background');
    expect(getState().isLocked).toBe(true);
  });

  test('the inactive state alone does not lock', async () => {
    await launchUnlocked('immediately');
    services.appState.setState('inactive');
    expect(getState()).toMatchObject({ isLocked: false, isForeground: false });
  });

  test('separate short periods do not accumulate', async () => {
    await launchUnlocked('afterOneMinute');
    spendInBackground(40_000);
    spendInBackground(40_000);
    expect(getState().isLocked).toBe(false);
  });

  test('a clock set backwards locks', async () => {
    await launchUnlocked('afterOneMinute');
    services.appState.setState('background');
    jest.setSystemTime(Date.now() - 10_000);
    services.appState.setState('active');
    expect(getState().isLocked).toBe(true);
  });

  test('no intermediate state exposes the content on a locking return', async () => {
    await launchUnlocked('afterOneMinute');
    const states = [];
    lock.store.subscribe((state) => states.push(state));
    spendInBackground(60_000);
    expect(states.filter((state) => state.isForeground && !state.isLocked)).toEqual([]);
  });

  test('a closed lock ignores the app state', async () => {
    await launchUnlocked('immediately');
    closeController.abort();
    services.appState.setState('background');
    expect(getState().isLocked).toBe(false);
  });
});

describe('system UI', () => {
  beforeEach(() => launchUnlocked('immediately'));

  test('a short background state caused by system UI does not lock', async () => {
    await lock.runWithSystemUi(async () => spendInBackground(20_000));
    expect(getState().isLocked).toBe(false);
  });

  test('one minute in system UI locks', async () => {
    await lock.runWithSystemUi(async () => spendInBackground(60_000));
    expect(getState().isLocked).toBe(true);
  });

  test('a share sheet that opens just after its task resolves does not lock', async () => {
    await lock.runWithSystemUi(async () => {}, { resolvesAtLaunch: true });
    spendInBackground(5000);
    expect(getState().isLocked).toBe(false);
  });

  test('leaving just after a permission that needed no dialog locks', async () => {
    await lock.runWithSystemUi(async () => 'granted');
    spendInBackground(100);
    expect(getState().isLocked).toBe(true);
  });

  test('the exemption ends when the system UI closes', async () => {
    await lock.runWithSystemUi(async () => spendInBackground(100));
    spendInBackground(100);
    expect(getState().isLocked).toBe(true);
  });

  test('the exemption ends when the task rejects', async () => {
    await expect(lock.runWithSystemUi(() => Promise.reject(new Error('Denied')))).rejects.toThrow('Denied');
    jest.advanceTimersByTime(1000);
    spendInBackground(100);
    expect(getState().isLocked).toBe(true);
  });
});

describe('unlocking', () => {
  beforeEach(() => launchWithMode('immediately'));

  test.each(['cancelled', 'failed', new Error('No activity')])('stays locked after %p', async (result) => {
    services.authentication.setNextResult(result);
    await lock.unlock('Unlock');
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: false });
  });

  test('a slow success on the passcode screen does not lock again', async () => {
    simulatePasscodeActivity('success', 90_000);
    await lock.unlock('Unlock');
    services.appState.setState('active');
    expect(getState().isLocked).toBe(false);
  });

  test('cancelling the passcode screen does not prompt again', async () => {
    simulatePasscodeActivity('cancelled', 90_000);
    await lock.unlock('Unlock');
    services.appState.setState('active');
    expect(getState()).toMatchObject({ isLocked: true, isPromptDue: false });
  });

  test('reopening a locked app prompts again', async () => {
    services.authentication.setNextResult('cancelled');
    await lock.unlock('Unlock');
    spendInBackground(100);
    expect(getState().isPromptDue).toBe(true);
  });

  test('concurrent calls share one prompt', async () => {
    await Promise.all([lock.unlock('Unlock'), lock.unlock('Unlock')]);
    expect(services.authentication.prompts).toHaveLength(1);
  });

  test('a removed passcode unlocks and keeps the setting', async () => {
    services.authentication.setHasPasscode(false);
    await lock.unlock('Unlock');
    expect(getState()).toMatchObject({ isLocked: false, mode: 'immediately' });
  });
});

describe('changing the mode', () => {
  const getStoredMode = () => services.secureStorage.entries.get('lock') ?? 'off';
  const TRANSITIONS = [
    ['off', 'afterOneMinute'],
    ['afterOneMinute', 'off'],
    ['immediately', 'afterOneMinute'],
  ];

  test.each(TRANSITIONS)('from %s to %s is saved after authentication', async (initialMode, mode) => {
    await launchUnlocked(initialMode);
    await lock.changeMode(mode, 'Confirm');
    expect([getState().mode, getStoredMode()]).toEqual([mode, mode]);
    expect(services.screenPrivacy.isEnabled).toBe(mode !== 'off');
  });

  test.each(TRANSITIONS)('from %s to %s is refused without authentication', async (initialMode, mode) => {
    await launchUnlocked(initialMode);
    services.authentication.setNextResult('failed');
    expect(await lock.changeMode(mode, 'Confirm')).toBe('failed');
    expect([getState().mode, getStoredMode()]).toEqual([initialMode, initialMode]);
  });

  test('a phone without a passcode cannot turn the lock on', async () => {
    await launchWithMode('off');
    services.authentication.setHasPasscode(false);
    expect(await lock.changeMode('afterOneMinute', 'Confirm')).toBe('no_passcode');
    expect(getStoredMode()).toBe('off');
  });

  test('a phone without a passcode can turn the lock off', async () => {
    await launchUnlocked('afterOneMinute');
    services.authentication.setHasPasscode(false);
    await lock.changeMode('off', 'Confirm');
    expect(getStoredMode()).toBe('off');
  });

  test('a failed write rejects and keeps the mode', async () => {
    await launchWithMode('off');
    services.secureStorage.failWrites(new Error('Keychain unavailable'));
    await expect(lock.changeMode('immediately', 'Confirm')).rejects.toThrow('Keychain unavailable');
    expect(getState().mode).toBe('off');
  });
});
