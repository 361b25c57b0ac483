import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AiErrorBanner } from '../../../components/ai/AiErrorBanner';
import { Screen } from '../../../components/Screen';
import { DraftTextField } from '../../../components/TextField';
import { ANALYSIS_MAX_LENGTH } from '../../../core/ai/operations';
import { parseTranscript } from '../../../core/ai/transcript';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';
import { isBlank, isWithinLimit } from '../../../core/utilities/text';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Footnote } from '../../../ui/Footnote';
import { Paragraph } from '../../../ui/Paragraph';
import { createMessages, createMessagesFromPastedChat } from '../messages';
import { DRAFT_KEYS, IMAGE_COUNT_DRAFT_KEY, replaceDraft } from '../draftKeys';
import { findPastedChat } from '../parsePastedChat';
import { AuthorSheet } from './AuthorSheet';
import { UnreadImagesBanner } from './ReviewHeader';

// A change that adds at least this many characters is taken for a paste.
const MIN_PASTE_LENGTH = 20;

function getTextState(text = '') {
  if (isBlank(text)) return 'blank';
  return isWithinLimit(text, ANALYSIS_MAX_LENGTH) ? 'valid' : 'tooLong';
}

/** Edits the text to analyse. A pasted WhatsApp chat becomes bubbles, so that its names are never sent. */
export function TextReview({ unreadCount, errorCode, onAnalyse }) {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const textState = useDraft(DRAFT_KEYS.text, getTextState);
  const imageCount = useDraft(IMAGE_COUNT_DRAFT_KEY) ?? 0;
  const [pastedChat, setPastedChat] = useState(null);
  const scrollRef = useRef(null);
  const getText = () => drafts.get(DRAFT_KEYS.text) ?? '';
  const previousLengthRef = useRef(getText().length);

  const showMessages = (messages) => replaceDraft(drafts, 'conversation', { messages });
  const showAsBubbles = (text) => showMessages(createMessages(parseTranscript(text)));

  function detectPaste(text) {
    if (text.length - previousLengthRef.current >= MIN_PASTE_LENGTH) setPastedChat(findPastedChat(text));
    previousLengthRef.current = text.length;
  }

  function runUnlessPastedChat(action) {
    const chat = findPastedChat(getText());
    if (chat) setPastedChat(chat);
    else action(getText().trim());
  }

  function analyseText(text) {
    // An error is shown above the field.
    scrollRef.current.scrollTo({ y: 0, animated: false });
    onAnalyse(text);
  }

  const isTooLong = textState === 'tooLong';
  const footer = (
    <Button
      label={t(isTooLong ? 'analysis.parts.choose' : 'analysis.analyse')}
      isDisabled={textState === 'blank'}
      onPress={() => runUnlessPastedChat(isTooLong ? showAsBubbles : analyseText)}
    />
  );
  const bubblesAction = textState !== 'blank' && {
    icon: 'analyse',
    label: t('analysis.review.showAsBubbles'),
    onPress: () => runUnlessPastedChat(showAsBubbles),
  };

  return (
    <Screen
      title={t('analysis.review.title')}
      actions={[bubblesAction]}
      footer={footer}
      scrollRef={scrollRef}
    >
      <AiErrorBanner errorCode={errorCode} />
      {unreadCount > 0 && imageCount === 0 && (
        <Banner
          icon="image"
          color="moderate"
          title={t('analysis.review.noTextTitle')}
          message={t('analysis.review.noTextMessage')}
        />
      )}
      {unreadCount > 0 && imageCount > 0 && <UnreadImagesBanner unreadCount={unreadCount} />}
      <Paragraph variant="label">{t('analysis.review.textHint')}</Paragraph>
      <DraftTextField
        draftKey={DRAFT_KEYS.text}
        label={t('analysis.textLabel')}
        isLabelHidden
        placeholder={t('analysis.review.textPlaceholder')}
        multiline
        minHeight={240}
        maxLength={ANALYSIS_MAX_LENGTH}
        isCounterAlwaysShown
        onChangeText={detectPaste}
      />
      <Footnote icon="lock">{t('analysis.review.textFootnote')}</Footnote>
      <AuthorSheet
        pastedMessages={pastedChat?.messages ?? null}
        onSelect={(ownAuthor) => showMessages(createMessagesFromPastedChat(pastedChat, ownAuthor))}
        onClose={() => setPastedChat(null)}
      />
    </Screen>
  );
}
