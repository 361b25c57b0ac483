import { useEffect, useState } from 'react';
import { detectSafetyFlags } from '../../core/safety/detectSafetyFlags';

const CHECK_DELAY_MS = 500;

/** Returns the safety flags of `text`, checked on the device shortly after it stops changing. */
export function useSafetyFlags(text) {
  const [flags, setFlags] = useState([]);
  useEffect(() => {
    const timer = setTimeout(() => {
      const nextFlags = text ? detectSafetyFlags(text) : [];
      setFlags((previousFlags) => (previousFlags.join() === nextFlags.join() ? previousFlags : nextFlags));
    }, CHECK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return flags;
}
