import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAiRequest } from '../../../components/ai/useAiRequest';
import { useClearErrorOnEdit } from '../../../components/ai/useClearErrorOnEdit';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';
import { DRAFT_KEYS, IMAGE_COUNT_DRAFT_KEY, replaceDraft } from '../draftKeys';
import { createReport } from '../report/createReport';
import { BubbleReview } from './BubbleReview';
import { PendingReport } from './PendingReport';
import { TextReview } from './TextReview';
import { useConversationEditor } from './useConversationEditor';

export function ConversationReviewScreen({ navigation, route }) {
  const { drafts } = useCore();
  const conversation = useDraft(DRAFT_KEYS.conversation);
  // Held here so that the undo history outlasts a pending analysis.
  const editor = useConversationEditor(conversation);
  const request = useAiRequest('analyse');
  useClearErrorOnEdit(request);
  const [hasReport, setHasReport] = useState(false);
  const isFocused = useIsFocused();

  // A link can cover this screen while the analysis runs; the report then opens on return.
  useEffect(() => {
    if (hasReport && isFocused) navigation.replace('UnsavedReport');
  }, [hasReport, isFocused, navigation]);

  async function analyseText(sourceText) {
    Keyboard.dismiss();
    const result = await request.send({ text: sourceText });
    if (!result) return;
    setHasReport(true);
    const imageCount = drafts.get(IMAGE_COUNT_DRAFT_KEY) ?? 0;
    replaceDraft(drafts, 'report', createReport({ sourceText, imageCount, result, now: new Date() }));
  }

  if (request.isPending || hasReport)
    return <PendingReport safetyFlags={request.safetyFlags} onCancel={request.cancel} />;
  const reviewProps = {
    unreadCount: route.params?.unreadCount ?? 0,
    errorCode: request.errorCode,
    onAnalyse: analyseText,
  };
  return conversation ? (
    <BubbleReview conversation={conversation} editor={editor} {...reviewProps} />
  ) : (
    <TextReview {...reviewProps} />
  );
}
