import { useCallback, useEffect, useState } from 'react';
import { loadCore } from '../core/loadCore';
import { eraseDevice } from '../core/storage/prepareStorage';

/**
 * Loads the core, and replaces it after "Delete all data". `failedStep` is `launch` or `deletion`, and
 * `retry` runs that step again.
 */
export function useCoreLifecycle(services) {
  // Each new `launch` object starts the effect again.
  const [launch, setLaunch] = useState({ step: 'launch', previousCore: null });
  const [outcome, setOutcome] = useState({ launch: null });

  useEffect(() => {
    async function startCore() {
      await launch.previousCore?.close();
      if (launch.step === 'deletion') await eraseDevice(services);
      return loadCore(services);
    }

    const startedCore = startCore().catch(() => null);
    startedCore.then((core) => setOutcome({ launch, core }));
    return () => {
      startedCore.then((core) => core?.close());
    };
  }, [services, launch]);

  const hasSettled = outcome.launch === launch;
  const core = hasSettled ? outcome.core : null;
  return {
    core,
    failedStep: hasSettled && !core ? launch.step : null,
    retry: () => setLaunch({ ...launch }),
    deleteAllData: useCallback(() => setLaunch({ step: 'deletion', previousCore: core }), [core]),
  };
}
