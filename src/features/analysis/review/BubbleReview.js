import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AiErrorBanner } from '../../../components/ai/AiErrorBanner';
import { ListScreen } from '../../../components/ListScreen';
import { SafetyCard } from '../../../components/safety/SafetyCard';
import { useSafetyFlags } from '../../../components/safety/useSafetyFlags';
import { ANALYSIS_MAX_LENGTH } from '../../../core/ai/operations';
import { formatTranscript, splitIntoParts } from '../../../core/ai/transcript';
import { useFormatters } from '../../../core/i18n/useFormatters';
import { countCharacters } from '../../../core/utilities/text';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Footnote } from '../../../ui/Footnote';
import { assignUnknownMessages, swapSides, updateMessage } from '../messages';
import { MessageBubble } from './MessageBubble';
import { MessageSheet } from './MessageSheet';
import { PartSheet } from './PartSheet';
import { ReviewHeader, UnreadImagesBanner } from './ReviewHeader';

/** Shows the conversation as bubbles. `onAnalyse` receives the transcript of exactly the bubbles shown. */
export function BubbleReview({ conversation, editor, unreadCount, errorCode, onAnalyse }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const listRef = useRef(null);
  const [isPartSheetOpen, setIsPartSheetOpen] = useState(false);
  const { messages, partIndex } = conversation;

  const parts = useMemo(() => splitIntoParts(messages, ANALYSIS_MAX_LENGTH), [messages]);
  const fullTranscript = useMemo(() => formatTranscript(messages), [messages]);
  const safetyFlags = useSafetyFlags(fullTranscript);
  const selectedPart = parts.length > 1 ? parts[partIndex] : undefined;
  const needsPart = parts.length > 1 && !selectedPart;
  const shownMessages = selectedPart ?? messages;
  const transcript = selectedPart ? formatTranscript(selectedPart) : fullTranscript;
  const characterCount = countCharacters(transcript);
  const excessCount = characterCount - ANALYSIS_MAX_LENGTH;
  const unknownCount = shownMessages.filter(({ direction }) => direction === 'unknown').length;
  const choosePartAction = { label: t('analysis.parts.choose'), onPress: () => setIsPartSheetOpen(true) };
  const addMessageAction = {
    label: t('analysis.review.addMessage'),
    icon: 'add',
    onPress: () => editor.startNewMessage(shownMessages[shownMessages.length - 1]?.id),
  };

  function renderBanner() {
    if (needsPart)
      return (
        <Banner
          color="moderate"
          title={t('analysis.parts.tooLongTitle')}
          message={t('analysis.parts.tooLongMessage', { limit: ANALYSIS_MAX_LENGTH })}
        />
      );
    if (unknownCount > 0) {
      const action = {
        label: t('analysis.review.assignRest'),
        onPress: () => editor.setMessages(assignUnknownMessages(messages, 'incoming')),
      };
      return (
        <Banner
          color="moderate"
          title={t('analysis.review.whoWrote')}
          message={t('analysis.review.unknownMessage')}
          action={action}
        />
      );
    }
    if (selectedPart)
      return (
        <Banner
          message={t('analysis.parts.selected', { number: partIndex + 1, total: parts.length })}
          action={choosePartAction}
        />
      );
    return unreadCount > 0 && <UnreadImagesBanner unreadCount={unreadCount} />;
  }

  function getFootnote() {
    if (excessCount > 0) return t('common.tooLong', { count: excessCount });
    if (unknownCount > 0) return t('analysis.review.unknownCount', { count: unknownCount });
    return t('analysis.review.onlyThisIsSent', {
      used: formatNumber(characterCount),
      limit: formatNumber(ANALYSIS_MAX_LENGTH),
    });
  }

  function analyseTranscript() {
    // An error is shown in the list's header.
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    onAnalyse(transcript);
  }

  const footer = needsPart ? (
    <Button {...choosePartAction} />
  ) : (
    <>
      <Footnote>{getFootnote()}</Footnote>
      <Button
        label={t('analysis.analyse')}
        isDisabled={messages.length === 0 || unknownCount > 0 || excessCount > 0}
        onPress={analyseTranscript}
      />
    </>
  );

  return (
    <>
      <ListScreen
        listRef={listRef}
        title={t('analysis.review.title')}
        actions={[
          editor.canUndo && { icon: 'undo', label: t('common.undo'), onPress: editor.undo },
          {
            icon: 'keyboard',
            label: t('analysis.review.editAsText'),
            onPress: editor.showAsText,
          },
        ]}
        header={
          <>
            <AiErrorBanner errorCode={errorCode} />
            <SafetyCard flags={safetyFlags} />
            {renderBanner()}
            <ReviewHeader onSwapSides={() => editor.setMessages(swapSides(messages))} />
          </>
        }
        items={shownMessages}
        renderItem={(message) => (
          <MessageBubble
            message={message}
            onPress={() => editor.editMessage(message)}
            onAssign={(direction) =>
              editor.setMessages(updateMessage(messages, message.id, { ...message, direction }))
            }
          />
        )}
        empty={<EmptyState icon="analyse" title={t('analysis.review.noMessages')} />}
        listFooter={<Button {...addMessageAction} variant="text" isSmall />}
        footer={footer}
      />
      <MessageSheet {...editor.sheetProps} />
      <PartSheet
        isOpen={isPartSheetOpen}
        parts={parts}
        partIndex={partIndex}
        onChange={editor.selectPart}
        onClose={() => setIsPartSheetOpen(false)}
      />
    </>
  );
}
