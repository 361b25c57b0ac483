import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAiRequest } from '../../components/ai/useAiRequest';
import { useClearErrorOnEdit } from '../../components/ai/useClearErrorOnEdit';
import { useStorageAction } from '../../components/useStorageAction';
import { REWRITE_MAX_LENGTH } from '../../core/ai/operations';
import { useCore } from '../../core/CoreContext';
import { useDraft } from '../../core/drafts/useDraft';
import { createRecordId } from '../../core/records/createRecordRepository';
import { isBlank, isWithinLimit } from '../../core/utilities/text';

export const TEXT_DRAFT_KEY = 'rewrite.text';
export const REPLY_TO_DRAFT_KEY = 'rewrite.replyTo';

/** The message being written, its check, and `rewrite`: the result, for as long as it matches the message. */
export function useRewriteComposer() {
  const { drafts, records } = useCore();
  const request = useAiRequest('rewrite');
  useClearErrorOnEdit(request);
  const runStorageAction = useStorageAction();
  const [lastRewrite, setLastRewrite] = useState(null);
  const replyTo = useDraft(REPLY_TO_DRAFT_KEY);
  const canCheck = useDraft(
    TEXT_DRAFT_KEY,
    (text = '') => !isBlank(text) && isWithinLimit(text, REWRITE_MAX_LENGTH),
  );
  const isTextChecked = useDraft(TEXT_DRAFT_KEY, (text = '') => text.trim() === lastRewrite?.original);

  async function checkMessage() {
    if (!canCheck) return;
    Keyboard.dismiss();
    const original = drafts.get(TEXT_DRAFT_KEY).trim();
    const result = await request.send({ text: original, replyTo });
    if (!result) return;
    const { score, casual, professional, safetyFlags } = result;
    const rewrite = {
      id: createRecordId(),
      original,
      replyTo,
      score,
      casual,
      professional,
      safetyFlags,
      copied: 'none',
    };
    setLastRewrite(rewrite);
    await runStorageAction(() => records.save('rewrites', rewrite));
  }

  return {
    request,
    replyTo,
    canCheck,
    checkMessage,
    rewrite: isTextChecked && replyTo === lastRewrite.replyTo ? lastRewrite : null,
    clearMessage: () => drafts.remove(TEXT_DRAFT_KEY, REPLY_TO_DRAFT_KEY),
  };
}
