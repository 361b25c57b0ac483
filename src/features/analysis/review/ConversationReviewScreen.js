import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAiRequest } from '../../../components/ai/useAiRequest';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';
import { DRAFT_KEYS, IMAGE_COUNT_DRAFT_KEY, replaceDraft } from '../draftKeys';
import { createReport } from '../report/createReport';
import { BubbleReview } from './BubbleReview';
import { PendingReport } from './PendingReport';
import { TextReview } from './TextReview';

export function ConversationReviewScreen({ navigation, route }) {
  const { drafts } = useCore();
  const conversation = useDraft(DRAFT_KEYS.conversation);
  const request = useAiRequest('analyse');
  const [hasReport, setHasReport] = useState(false);
  const isFocused = useIsFocused();

  // A link can cover this screen while the analysis runs; the report then opens on return.
  useEffect(() => {
    if (hasReport && isFocused) navigation.replace('UnsavedReport');
  }, [hasReport, isFocused, navigation]);

  async function analyseText(sourceText) {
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
    <BubbleReview conversation={conversation} {...reviewProps} />
  ) : (
    <TextReview {...reviewProps} />
  );
}
