import { createScheduler } from './createScheduler';
import { createSyncEngine } from './createSyncEngine';
import { createTimeSlicer } from './createTimeSlicer';

export const LAUNCH_DELAY_MS = 500;
export const LOCAL_CHANGE_DELAY_MS = 2000;
export const DEVICES_QUERY_KEY = 'syncDevices';

/** Runs the sync engine after launch, local changes and commands, on foreground and on reconnect. */
export function createSync({ services, api, records, settings, subscription, queryClient, closeSignal }) {
  const yieldToUi = createTimeSlicer();
  const engine = createSyncEngine({ services, api, records, settings, subscription, yieldToUi });
  const { runSync, commands, ...queries } = engine;
  const scheduler = createScheduler(runSync, closeSignal);

  const unsubscribeFunctions = [
    records.subscribe(({ origin }) => {
      if (origin === 'local' && settings.get().syncEnabled) scheduler.scheduleRun(LOCAL_CHANGE_DELAY_MS);
    }),
    services.appState.subscribe((state) => state === 'active' && scheduler.expediteRun()),
    services.network.subscribe((isOnline) => isOnline && scheduler.expediteRun()),
    subscription.store.subscribe(
      (state, previousState) => state.isPremium && !previousState.isPremium && scheduler.expediteRun(),
    ),
    engine.status.subscribe((status, previousStatus) => {
      const hasSynced = status.lastSyncedAt && status.lastSyncedAt !== previousStatus.lastSyncedAt;
      if (hasSynced) queryClient.invalidateQueries({ queryKey: [DEVICES_QUERY_KEY] });
    }),
  ];
  closeSignal.addEventListener('abort', () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));
  scheduler.scheduleRun(LAUNCH_DELAY_MS);

  // A command cancels the active run, so a run follows even when the command fails.
  const scheduledCommands = Object.entries(commands).map(([name, command]) => [
    name,
    (parameter) =>
      command(parameter).finally(() => {
        scheduler.runNow();
      }),
  ]);

  return {
    ...queries,
    ...Object.fromEntries(scheduledCommands),
    syncNow: scheduler.runNow,
    requestSync: scheduler.expediteRun,
  };
}
