import { useRef, useState } from 'react';
import { joinText } from '../../components/dictation/insertion';
import { useRecognition } from '../../components/dictation/useRecognition';
import { isBlank } from '../../core/utilities/text';
import { useVolumeHistory } from './Waveform';

/**
 * Appends speech to the text in `unsentStore`. `onSubmit` runs only after `submitRecording`: when the
 * recogniser ends for any other reason, the text stays unsent.
 */
export function useRecorder(unsentStore, onSubmit) {
  const { volumeHistory, addVolume, clearVolumes } = useVolumeHistory();
  const [wasSilent, setWasSilent] = useState(false);
  const initialTextRef = useRef('');
  const isSubmitRequestedRef = useRef(false);

  const recognition = useRecognition({
    onTranscript: (transcript) => unsentStore.setState(joinText(initialTextRef.current, transcript)),
    onVolume: addVolume,
    onEnd(outcome) {
      clearVolumes();
      if (outcome !== 'finished') return;
      const text = unsentStore.getState();
      if (isBlank(text) || text === initialTextRef.current) setWasSilent(true);
      else if (isSubmitRequestedRef.current) onSubmit();
    },
  });

  function startRecording() {
    initialTextRef.current = unsentStore.getState();
    isSubmitRequestedRef.current = false;
    setWasSilent(false);
    recognition.start();
  }

  function submitRecording() {
    isSubmitRequestedRef.current = true;
    recognition.stop();
  }

  function resetRecorder() {
    recognition.abort();
    recognition.setNotice(null);
    setWasSilent(false);
  }

  return { recognition, volumeHistory, wasSilent, startRecording, submitRecording, resetRecorder };
}
