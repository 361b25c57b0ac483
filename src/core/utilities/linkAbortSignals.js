/**
 * Returns a controller that aborts when any of `signals` does; Hermes has no `AbortSignal.any`.
 * Call `unlink` when the operation ends, so that long-lived signals do not retain listeners.
 */
export function linkAbortSignals(signals) {
  const controller = new AbortController();
  const definedSignals = signals.filter(Boolean);
  const abort = () => controller.abort();
  definedSignals.forEach((signal) => signal.addEventListener('abort', abort));
  if (definedSignals.some((signal) => signal.aborted)) abort();
  const unlink = () => definedSignals.forEach((signal) => signal.removeEventListener('abort', abort));
  return { signal: controller.signal, abort, unlink };
}
