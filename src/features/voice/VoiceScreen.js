import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AiErrorBanner } from '../../components/ai/AiErrorBanner';
import { RecognitionNotice } from '../../components/dictation/RecognitionNotice';
import { Screen } from '../../components/Screen';
import { isBlank } from '../../core/utilities/text';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Stack';
import { MessageField, SendControls } from './Composer';
import { Introduction } from './Introduction';
import { LeaveConfirmation } from './LeaveConfirmation';
import { Exchange, UnansweredMessage } from './Messages';
import { TalkControls } from './TalkControls';
import { isSendable, useConversation } from './useConversation';
import { usePlayback } from './usePlayback';
import { useRecorder } from './useRecorder';

export function VoiceScreen() {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [isTyping, setIsTyping] = useState(false);
  const playback = usePlayback();
  const conversation = useConversation(playback.playReply);
  const { exchanges, unsentStore, pendingText, request } = conversation;
  const hasUnsentText = useStore(unsentStore, (text) => !isBlank(text));

  /** A transcript over the limit opens in the field, which says how much to remove. */
  function submitTranscript() {
    if (isSendable(unsentStore.getState())) conversation.sendMessage();
    else setIsTyping(true);
  }

  const recorder = useRecorder(unsentStore, submitTranscript);
  const isRecording = recorder.recognition.status !== 'idle';
  const isWaiting = pendingText !== null;
  const hasMessages = exchanges.length > 0 || isWaiting || (hasUnsentText && !isTyping);

  const scrollToEnd = () => scrollRef.current?.scrollToEnd();

  function toggleTyping() {
    recorder.resetRecorder();
    setIsTyping(!isTyping);
  }

  return (
    <Screen
      title={t('voice.title')}
      leading="close"
      scrollRef={scrollRef}
      actions={[
        {
          icon: isTyping ? 'microphone' : 'keyboard',
          label: t(isTyping ? 'voice.talkInstead' : 'voice.typeInstead'),
          onPress: toggleTyping,
        },
      ]}
      footer={
        isTyping ? (
          <SendControls conversation={conversation} />
        ) : (
          <TalkControls recorder={recorder} unsentStore={unsentStore} isWaiting={isWaiting} />
        )
      }
    >
      <Column onLayout={() => hasMessages && scrollToEnd()}>
        {exchanges.map((exchange, index) => (
          <Exchange
            key={index}
            exchange={exchange}
            isPlaying={exchange === playback.playingExchange}
            onPlay={playback.playReply}
            onStop={playback.stopReply}
          />
        ))}
        {playback.hasFailed && (
          <Banner
            icon="speaker"
            color="moderate"
            title={t('voice.playbackFailed.title')}
            message={t('voice.playbackFailed.message')}
          />
        )}
        <UnansweredMessage
          conversation={conversation}
          isRecording={isRecording}
          isTyping={isTyping}
          onEdit={toggleTyping}
          onSend={submitTranscript}
        />
        {hasUnsentText && !isRecording && <AiErrorBanner errorCode={request.errorCode} />}
        <RecognitionNotice recognition={recorder.recognition} />
      </Column>
      {!hasMessages && <Introduction />}
      {isTyping && <MessageField unsentStore={unsentStore} scrollIntoView={scrollToEnd} />}
      <LeaveConfirmation hasUnsentText={hasUnsentText} />
    </Screen>
  );
}
