import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useCore } from '../../core/CoreContext';
import { useInterruption } from '../useInterruption';

const OUTCOMES_WITHOUT_NOTICE = ['finished', 'aborted'];
const NOTICES_BY_DOWNLOAD_RESULT = {
  downloaded: 'downloaded',
  started: 'download_started',
  cancelled: 'download_required',
};

/**
 * Runs speech recognition for a component, and aborts it on lock, background, screen blur and unmount.
 * `listeners` is `{onTranscript(transcript, abortWithNotice), onVolume(level), onEnd(outcome)}`.
 * `status` is `idle`, `starting`, `listening` or `stopping`. `RecognitionNotice` shows `notice`.
 */
export function useRecognition(listeners) {
  const { speech, lock, services } = useCore();
  const [status, setStatus] = useState('idle');
  const [notice, setNotice] = useState(null);
  const recognitionRef = useRef(null);
  const listenersRef = useRef(listeners);
  useLayoutEffect(() => {
    listenersRef.current = listeners;
  });

  useEffect(() => () => recognitionRef.current?.abort(), []);
  useInterruption(() => {
    // Android's permission dialog sends the app to the background.
    const isPermissionDialogOpen =
      recognitionRef.current?.isAwaitingPermission() &&
      services.appState.getState() === 'background' &&
      !lock.store.getState().isLocked;
    if (!isPermissionDialogOpen) recognitionRef.current?.abort();
  });

  function abortWithNotice(nextNotice) {
    recognitionRef.current.abort();
    setNotice(nextNotice);
  }

  function start() {
    recognitionRef.current = speech.startRecognition({
      onListen() {
        setStatus('listening');
        services.haptics.play('light');
      },
      onTranscript: (transcript) => listenersRef.current.onTranscript(transcript, abortWithNotice),
      onVolume: (level) => listenersRef.current.onVolume(level),
      onEnd(outcome) {
        setStatus('idle');
        if (!OUTCOMES_WITHOUT_NOTICE.includes(outcome)) setNotice(outcome);
        listenersRef.current.onEnd(outcome);
      },
    });
    setStatus('starting');
    setNotice(null);
  }

  function stop() {
    setStatus((current) => (current === 'listening' ? 'stopping' : current));
    recognitionRef.current?.stop();
  }

  async function downloadModel() {
    setNotice('downloading');
    const result = await speech.downloadModel().catch(() => 'cancelled');
    setNotice((current) => (current === 'downloading' ? NOTICES_BY_DOWNLOAD_RESULT[result] : current));
  }

  return {
    status,
    notice,
    setNotice,
    start,
    stop,
    abort: () => recognitionRef.current?.abort(),
    downloadModel,
  };
}
