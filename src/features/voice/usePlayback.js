import { useCallback, useEffect, useState } from 'react';
import { useInterruption } from '../../components/useInterruption';
import { useCore } from '../../core/CoreContext';

/** Speaks one reply at a time, until lock, background, screen blur or unmount. */
export function usePlayback() {
  const { speech } = useCore();
  const [playback, setPlayback] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useInterruption(speech.stopSpeaking);
  useEffect(() => speech.stopSpeaking, [speech]);

  const playReply = useCallback(
    async (exchange) => {
      const startedPlayback = { exchange };
      setPlayback(startedPlayback);
      setHasFailed(false);
      await speech.speak(exchange.reply).catch(() => setHasFailed(true));
      setPlayback((current) => (current === startedPlayback ? null : current));
    },
    [speech],
  );

  return { playingExchange: playback?.exchange, hasFailed, playReply, stopReply: speech.stopSpeaking };
}
