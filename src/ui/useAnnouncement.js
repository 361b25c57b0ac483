import { createContext, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The app lock replaces this function, to keep the screen reader silent about hidden content. */
export const AnnounceContext = createContext((message) =>
  AccessibilityInfo.announceForAccessibility(message),
);

/** Returns `announce(message)`, which has the screen reader say `message`. */
export function useAnnounce() {
  return useContext(AnnounceContext);
}

/** Has the screen reader say `message` whenever it appears or changes. */
export function useAnnouncement(message) {
  const announce = useAnnounce();
  useEffect(() => {
    if (message) announce(message);
  }, [announce, message]);
}
