import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useAiRequest } from '../../components/ai/useAiRequest';
import { joinText } from '../../components/dictation/insertion';
import { useInterruption } from '../../components/useInterruption';
import { VOICE_MAX_LENGTH } from '../../core/ai/operations';
import { useCore } from '../../core/CoreContext';
import { isBlank, isWithinLimit } from '../../core/utilities/text';
import { createPreviousTurns } from './previousTurns';

export const isSendable = (text) => !isBlank(text) && isWithinLimit(text.trim(), VOICE_MAX_LENGTH);

/**
 * Holds the conversation in memory. An exchange is `{transcript, reply, safetyFlags}`.
 *
 * `unsentStore` holds the string that is being spoken or typed, so that a change renders only its readers.
 * It becomes `pendingText` while it is being sent, and returns to the store when no reply arrives.
 */
export function useConversation(playReply) {
  const { lock, speech } = useCore();
  const navigation = useNavigation();
  const request = useAiRequest('voice');
  const [unsentStore] = useState(() => createStore(() => ''));
  const [exchanges, setExchanges] = useState([]);
  const [pendingText, setPendingText] = useState(null);
  const wasInterruptedRef = useRef(false);

  // The paywall also blurs the screen, but before the request starts.
  useInterruption(() => {
    if (request.isPending) wasInterruptedRef.current = true;
  });

  function canSpeakReply() {
    const { isLocked, isForeground } = lock.store.getState();
    const isVisible = isForeground && !isLocked && navigation.isFocused();
    return isVisible && !wasInterruptedRef.current && !speech.isRecognizing();
  }

  async function sendMessage() {
    const transcript = unsentStore.getState().trim();
    if (pendingText !== null || !isSendable(transcript)) return;
    speech.stopAudio();
    wasInterruptedRef.current = false;
    unsentStore.setState('');
    setPendingText(transcript);

    const result = await request.send({ transcript, previousTurns: createPreviousTurns(exchanges) });
    setPendingText(null);
    if (!result) {
      unsentStore.setState((typedText) => joinText(transcript, typedText));
      return;
    }
    const exchange = { transcript, ...result };
    setExchanges((previousExchanges) => [...previousExchanges, exchange]);
    if (canSpeakReply()) playReply(exchange);
  }

  function discardMessage() {
    unsentStore.setState('');
    request.cancel();
  }

  return { exchanges, unsentStore, pendingText, request, sendMessage, discardMessage };
}
