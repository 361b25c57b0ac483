import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordStateScreen } from '../../../components/LoadStates';
import { useCore } from '../../../core/CoreContext';
import { useRecord } from '../../../core/records/useRecord';
import { getSessionState, isAwaitingReview } from '../../../core/reminders/reviewDates';
import { toLocalDateKey } from '../../../core/utilities/localDate';
import { useToast } from '../../../ui/Toast';
import { getEditDraftKey, getNewDraftKey } from '../draftKeys';
import { SessionScreen } from '../session/SessionScreen';
import { useCreateSession } from '../useCreateSession';
import { canAutosave, hasText } from './textRules';
import { useEditor } from './useEditor';

/** Saves the session when its form closes. What cannot be a record yet stays in the draft. */
function AutosavedForm({ Form, draftKey, session }) {
  const { t } = useTranslation();
  const { drafts } = useCore();
  const showToast = useToast();
  const editor = useEditor(draftKey, session);

  const handleClose = useEffectEvent(async () => {
    const draft = drafts.get(draftKey);
    if (!draft) return;
    if (!hasText(draft)) drafts.remove(draftKey);
    else if (canAutosave(draft)) {
      const state = getSessionState(draft, toLocalDateKey(new Date()));
      const isUnfinished = state === 'active' && !isAwaitingReview(draft);
      const message = t(isUnfinished ? 'tools.savedUnfinished' : 'common.saved');
      const record = await editor.save({ state });
      if (record?.state === state) showToast({ message });
    }
  });
  useEffect(
    () => () => {
      handleClose();
    },
    [],
  );

  return <Form editor={editor} />;
}

function StoredSessionForm({ kind, Form, sessionId }) {
  const { t } = useTranslation();
  const { record, status, retry } = useRecord('sessions', sessionId);
  if (!record) {
    return (
      <RecordStateScreen title={t(`tools.kinds.${kind}`)} leading="close" status={status} onRetry={retry} />
    );
  }
  if (record.state === 'reviewed') return <SessionScreen />;
  return <AutosavedForm Form={Form} draftKey={getEditDraftKey(sessionId)} session={record} />;
}

/**
 * Runs a tool in which the user writes. `Setup` takes `onStart(fields)` and `Form` takes `editor`.
 * The form opens at once for a draft, or for the route parameter `sessionId`.
 */
export function WritingTool({ kind, Setup, Form }) {
  const { drafts } = useCore();
  const sessionId = useRoute().params?.sessionId;
  const createSession = useCreateSession(kind);
  const draftKey = getNewDraftKey(kind);
  const [newSession, setNewSession] = useState(() => drafts.get(draftKey));

  if (sessionId) return <StoredSessionForm key={sessionId} kind={kind} Form={Form} sessionId={sessionId} />;
  if (newSession) return <AutosavedForm Form={Form} draftKey={draftKey} session={newSession} />;
  return <Setup onStart={(fields) => createSession(fields).then(setNewSession)} />;
}
