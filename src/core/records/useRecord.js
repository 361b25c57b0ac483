import { useEffect, useState } from 'react';
import { useCore } from '../CoreContext';

/** Follows one record. `status` is `loading`, `ready`, `missing` (absent, deleted or no `id`) or `error`. */
export function useRecord(collection, id) {
  const { records } = useCore();
  const [state, setState] = useState({ id: null, record: null, status: 'missing' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!id) return undefined;
    let isCurrent = true;
    const setRecord = (record) => isCurrent && setState({ id, record, status: record ? 'ready' : 'missing' });
    records
      .get(collection, id)
      .then(setRecord, () => isCurrent && setState({ id, record: null, status: 'error' }));
    const unsubscribe = records.subscribe((event) => {
      const changedRecord =
        event.collection === collection && event.records.find((record) => record.id === id);
      if (changedRecord) setRecord(changedRecord.deleted ? null : changedRecord);
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [records, collection, id, retryCount]);

  const retry = () => setRetryCount((count) => count + 1);
  if (state.id !== id) return { record: null, status: id ? 'loading' : 'missing', retry };
  return { record: state.record, status: state.status, retry };
}
