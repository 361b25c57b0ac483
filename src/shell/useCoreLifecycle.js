import { useCallback, useEffect, useRef, useState } from 'react';
import { loadCore } from '../core/loadCore';
import { eraseDevice, isDeletionPending, markDeletionStarted } from '../core/storage/prepareStorage';

/** `previousClosure` resolves once the previous core can write no more. Never rejects. */
async function startCore(services, step, previousClosure) {
  try {
    if (step === 'deletion') await markDeletionStarted(services.storage);
    await previousClosure;
    if (step === 'deletion') await eraseDevice(services);
    return { core: await loadCore(services), failedStep: null };
  } catch {
    // A launch can also fail while it finishes an interrupted deletion.
    const isDeleting = await isDeletionPending(services.storage).catch(() => false);
    return { core: null, failedStep: isDeleting ? 'deletion' : step };
  }
}

/**
 * Loads the core, and replaces it after "Delete all data". `failedStep` is `launch` or `deletion`, and
 * `retry` runs that step again.
 */
export function useCoreLifecycle(services) {
  // Each new `launch` object starts the effect again.
  const [launch, setLaunch] = useState({ step: 'launch' });
  const [outcome, setOutcome] = useState({ launch: null });
  const closureRef = useRef(null);

  useEffect(() => {
    const start = startCore(services, launch.step, closureRef.current);
    start.then((result) => setOutcome({ launch, ...result }));
    return () => {
      closureRef.current = start.then(({ core }) => core?.close());
    };
  }, [services, launch]);

  const hasSettled = outcome.launch === launch;
  return {
    core: hasSettled ? outcome.core : null,
    failedStep: hasSettled ? outcome.failedStep : null,
    retry: () => setLaunch({ ...launch }),
    deleteAllData: useCallback(() => setLaunch({ step: 'deletion' }), []),
  };
}
