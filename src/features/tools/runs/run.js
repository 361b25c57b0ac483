/**
 * A run is a session in progress against the clock:
 * `{id, session, totalSec, elapsedMs, resumedAtMs, isStopped}`. `elapsedMs` is the time before
 * `resumedAtMs`, which is null while the run is paused.
 */

export const BREATHING_PHASES = [
  { name: 'inhale', startSec: 0, endSec: 4 },
  { name: 'hold', startSec: 4, endSec: 11 },
  { name: 'exhale', startSec: 11, endSec: 19 },
];
export const CYCLE_DURATION_SEC = 19;
const RATING_WINDOW_MS = 60 * 60 * 1000;

export function startRun(session, totalSec, nowMs) {
  return { id: session.id, session, totalSec, elapsedMs: 0, resumedAtMs: nowMs, isStopped: false };
}

export const isRunning = (run) => run.resumedAtMs !== null;

export function getElapsedMs(run, nowMs) {
  // The device's clock can be set back during a run.
  const runningMs = isRunning(run) ? Math.max(nowMs - run.resumedAtMs, 0) : 0;
  return Math.min(run.elapsedMs + runningMs, run.totalSec * 1000);
}

export const getElapsedSec = (run, nowMs) => Math.floor(getElapsedMs(run, nowMs) / 1000);
export const hasEnded = (run, elapsedSec) => run.isStopped || elapsedSec >= run.totalSec;
export const pauseRun = (run, nowMs) => ({ ...run, elapsedMs: getElapsedMs(run, nowMs), resumedAtMs: null });
export const resumeRun = (run, nowMs) => ({ ...pauseRun(run, nowMs), resumedAtMs: nowMs });
export const stopRun = (run, nowMs) => ({ ...pauseRun(run, nowMs), isStopped: true });

/** Returns when `run` reaches its end, or null while it is paused or stopped. */
export function getEndDate(run) {
  return isRunning(run) ? new Date(run.resumedAtMs + run.totalSec * 1000 - run.elapsedMs) : null;
}

/** Returns whether `run` ended by itself more than `RATING_WINDOW_MS` ago, too long for a rating afterwards. */
export const isExpired = (run, nowMs) =>
  isRunning(run) && nowMs - getEndDate(run).getTime() > RATING_WINDOW_MS;

export function getBreathingPosition(elapsedSec) {
  const cycleSec = elapsedSec % CYCLE_DURATION_SEC;
  const phase = BREATHING_PHASES.find(({ endSec }) => cycleSec < endSec);
  return {
    completedCycleCount: Math.floor(elapsedSec / CYCLE_DURATION_SEC),
    phaseName: phase.name,
    remainingSec: phase.endSec - cycleSec,
  };
}

/** Returns the record of `run`, with the time that it has really run until `nowMs`. */
export function createRunRecord(run, nowMs) {
  const durationSec = getElapsedSec(run, nowMs);
  const record = { ...run.session, state: 'done', durationSec };
  if (record.kind !== 'breathing') return record;
  const { completedCycleCount } = getBreathingPosition(durationSec);
  return { ...record, payload: { ...record.payload, completedCycleCount } };
}
