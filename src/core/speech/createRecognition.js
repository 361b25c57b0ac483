/** Android reports the permission result before the foreground event that ends its dialog. */
function waitForForeground(appState) {
  return new Promise((resolve) => {
    const unsubscribe = appState.subscribe((state) => {
      if (state !== 'active') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Runs one recognition: availability, permission, then the microphone.
 *
 * `onEnd(outcome)` runs exactly once. `outcome` is `finished`, `aborted`, `denied`, `unavailable`, `failed`,
 * or the availability that prevented the start.
 */
export function createRecognition(
  { speechRecognition, appState, keepAwake },
  lock,
  { language, onListen, onTranscript, onVolume, onEnd },
) {
  let phase = 'checking';
  let session = null;
  let releaseKeepAwake = null;

  function end(outcome) {
    if (phase === 'ended') return;
    phase = 'ended';
    releaseKeepAwake?.();
    onEnd(outcome);
  }

  function listen() {
    phase = 'listening';
    releaseKeepAwake = keepAwake.acquire();
    onListen();
    session = speechRecognition.start({
      language,
      onTranscript,
      onVolume,
      onEnd: (error) => end(error ?? 'finished'),
    });
  }

  async function run() {
    const availability = await speechRecognition.getAvailability(language);
    if (phase === 'ended') return;
    if (availability !== 'available') return end(availability);

    phase = 'awaitingPermission';
    const permission = await lock.runWithSystemUi(() => speechRecognition.requestPermission());
    if (permission !== 'granted') return end('denied');
    if (appState.getState() === 'background') await waitForForeground(appState);
    if (phase !== 'ended') listen();
  }

  function abort() {
    if (phase === 'listening') session.abort();
    end('aborted');
  }

  run().catch(() => end('failed'));

  return {
    abort,
    /** Delivers the last transcript before `onEnd`. Before the microphone is on, it aborts. */
    stop: () => (phase === 'listening' ? session.stop() : abort()),
    isAwaitingPermission: () => phase === 'awaitingPermission',
    hasEnded: () => phase === 'ended',
  };
}
