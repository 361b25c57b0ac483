import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useCore } from '../core/CoreContext';
import { createLinkOpener } from './createLinkOpener';
import { parseLink } from './parseLink';

/** Opens the latest link or notification, once `canNavigate` is true and the app is unlocked. */
export function useDeepLinks(navigationRef, canNavigate) {
  const { services, lock, subscription } = useCore();
  const [openTarget] = useState(() => createLinkOpener(navigationRef, subscription));
  const pendingTargetRef = useRef(null);

  const openPendingTarget = useEffectEvent(() => {
    const target = pendingTargetRef.current;
    // A URL can precede the foreground event, which decides whether the app locks.
    const { isLocked, isForeground } = lock.store.getState();
    if (!target || !canNavigate || isLocked || !isForeground) return;
    pendingTargetRef.current = null;
    openTarget(target);
  });

  useEffect(() => {
    function receiveUrl(url) {
      const target = url && parseLink(url);
      if (!target) return;
      pendingTargetRef.current = target;
      openPendingTarget();
    }

    const sources = [services.linking, services.notifications];
    const unsubscribeFunctions = sources.map((source) => source.subscribe(receiveUrl));
    sources.forEach((source) => source.getInitialUrl().then(receiveUrl));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services]);

  useEffect(() => {
    openPendingTarget();
    return lock.store.subscribe(() => openPendingTarget());
  }, [canNavigate, lock]);
}
