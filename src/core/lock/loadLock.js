import { createStore } from 'zustand/vanilla';
import { SECURE_KEYS } from '../storage/secureKeys';
import { createSystemUiTracker } from './createSystemUiTracker';
import { parseLockMode, shouldLockOnBackground, shouldLockOnForeground } from './lockRules';

const readClocks = () => ({ wallMs: Date.now(), monotonicMs: performance.now() });

/**
 * Loads the app lock. It never rejects: until its setting has been read, the app is locked.
 *
 * The store holds `mode` (`off` or one of `LOCK_DELAYS`), `isLocked`, `isForeground`, `hasReadFailed` and
 * `isPromptDue`, which asks the lock screen to start authentication without a tap.
 */
export async function loadLock({ secureStorage, authentication, appState, screenPrivacy }, closeSignal) {
  const store = createStore(() => ({
    mode: 'immediately',
    isLocked: true,
    isForeground: appState.getState() === 'active',
    hasReadFailed: false,
    isPromptDue: false,
  }));
  const systemUi = createSystemUiTracker();
  let backgroundStart = null;
  let activeAuthentication = null;

  async function updateScreenPrivacy() {
    if (closeSignal.aborted) return;
    // The lock must work even when the system refuses to blank the app switcher.
    await Promise.allSettled([screenPrivacy.setEnabled(store.getState().mode !== 'off')]);
  }

  async function readMode() {
    try {
      const mode = parseLockMode(await secureStorage.getItem(SECURE_KEYS.lock));
      store.setState({ mode, isLocked: mode !== 'off', isPromptDue: mode !== 'off', hasReadFailed: false });
    } catch {
      store.setState({ hasReadFailed: true });
    }
    await updateScreenPrivacy();
  }

  function handleBackground() {
    const { mode, isLocked } = store.getState();
    const isSystemUiOpen = systemUi.isOpen();
    backgroundStart ??= readClocks();
    // Cancelling Android's passcode screen also returns from the background, and must not prompt again.
    if (shouldLockOnBackground({ mode, isSystemUiOpen }) || (isLocked && !isSystemUiOpen)) {
      store.setState({ isLocked: true, isPromptDue: true });
    }
  }

  function handleForeground() {
    const { mode, isLocked } = store.getState();
    const now = readClocks();
    const shouldLock = shouldLockOnForeground({
      mode,
      wallElapsedMs: now.wallMs - backgroundStart.wallMs,
      monotonicElapsedMs: now.monotonicMs - backgroundStart.monotonicMs,
    });
    backgroundStart = null;
    systemUi.endGracePeriod();
    if (shouldLock && !isLocked) store.setState({ isLocked: true, isPromptDue: true });
  }

  function handleAppState(state) {
    if (state === 'active') {
      // Locks before `isForeground` uncovers the content.
      if (backgroundStart) handleForeground();
      store.setState({ isForeground: true });
      return;
    }
    store.setState({ isForeground: false });
    if (state === 'background') handleBackground();
  }

  async function runAuthentication(prompt) {
    const result = await systemUi.runTask(() => authentication.authenticate(prompt)).catch(() => 'failed');
    // The result can precede the foreground event, and time on the passcode screen is no absence.
    if (result === 'success' && backgroundStart) backgroundStart = readClocks();
    activeAuthentication = null;
    return result;
  }

  /**
   * Resolves with `success`, `cancelled`, `failed` or `no_passcode`. Concurrent calls share one prompt.
   * Without `cancelLabel` the system supplies its own.
   */
  function authenticate(promptMessage, cancelLabel) {
    activeAuthentication ??= runAuthentication({ promptMessage, cancelLabel });
    return activeAuthentication;
  }

  /** Resolves like `authenticate`. A phone whose passcode was removed unlocks. */
  async function unlock(promptMessage, cancelLabel) {
    if (store.getState().hasReadFailed) return 'failed';
    store.setState({ isPromptDue: false });
    const result = await authenticate(promptMessage, cancelLabel);
    if (result === 'success' || result === 'no_passcode') store.setState({ isLocked: false });
    return result;
  }

  /** Authenticates and then saves `mode`. Resolves like `authenticate`, and rejects when the write fails. */
  async function changeMode(mode, promptMessage, cancelLabel) {
    const result = await authenticate(promptMessage, cancelLabel);
    const isAllowed = result === 'success' || (result === 'no_passcode' && mode === 'off');
    if (!isAllowed) return result;
    if (mode === 'off') await secureStorage.removeItem(SECURE_KEYS.lock);
    else await secureStorage.setItem(SECURE_KEYS.lock, mode);
    store.setState(mode === 'off' ? { mode, isLocked: false } : { mode });
    await updateScreenPrivacy();
    return 'success';
  }

  closeSignal.addEventListener('abort', appState.subscribe(handleAppState));
  await readMode();

  return {
    store,
    authenticate,
    unlock,
    changeMode,
    retryRead: readMode,
    /** Awaits `task`, which opens system UI, so that the background state it causes does not lock at once. */
    runWithSystemUi: systemUi.runTask,
  };
}
