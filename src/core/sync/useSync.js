import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useCore } from '../CoreContext';
import { useSetting } from '../settings/useSetting';
import { DEVICES_QUERY_KEY } from './createSync';

/** Follows one field of the status that `createSyncStore` describes. */
export function useSyncStatus(name) {
  return useStore(useCore().sync.status, (status) => status[name]);
}

/** The query for the group's devices. It makes no request while sync is off or the group does not exist. */
export function useSyncDevices() {
  const { sync } = useCore();
  const isEnabled = useSetting('syncEnabled');
  const fingerprint = useSyncStatus('fingerprint');
  return useQuery({
    queryKey: [DEVICES_QUERY_KEY, fingerprint],
    queryFn: ({ signal }) => sync.listDevices(signal),
    enabled: isEnabled && fingerprint !== null,
    networkMode: 'always',
    // The sync loop retries, and invalidates this query when it succeeds.
    retry: false,
    gcTime: 0,
  });
}
