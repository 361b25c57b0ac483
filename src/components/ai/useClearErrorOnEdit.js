import { useEffect } from 'react';
import { useCore } from '../../core/CoreContext';

/** Clears the error of a `useAiRequest` result when a draft changes, since it concerns the earlier text. */
export function useClearErrorOnEdit({ errorCode, cancel }) {
  const { drafts } = useCore();
  useEffect(() => (errorCode ? drafts.store.subscribe(cancel) : undefined), [errorCode, cancel, drafts]);
}
