import { useEffect, useRef, useState } from 'react';
import { useStorageAction } from '../../../components/useStorageAction';
import { useCore } from '../../../core/CoreContext';
import { useDraft } from '../../../core/drafts/useDraft';

// A longer interval between two edits is a break, of which only this much counts as practice.
const MAX_EDIT_INTERVAL_SEC = 180;

const getNowSec = () => Math.floor(Date.now() / 1000);

/** A review is final, so an edit does not replace one that sync has brought in the meantime. */
function storeSession(records, session) {
  if (!session.updatedAt) return records.save('sessions', session);
  return records.update('sessions', session.id, (stored) => (stored.state === 'reviewed' ? {} : session));
}

/**
 * Edits `initialSession` in the draft `draftKey`, and adds the time spent to its `durationSec`.
 * The caller does not render on an edit: read values with `useEditorValue`.
 */
export function useEditor(draftKey, initialSession) {
  const { drafts, records } = useCore();
  const runStorageAction = useStorageAction();
  // Keeps the text on the screen once the draft is gone.
  const [closedSession, setClosedSession] = useState(null);
  const isClosedRef = useRef(false);
  const lastEditSecRef = useRef(0);
  useEffect(() => {
    lastEditSecRef.current = getNowSec();
  }, []);

  const baseSession = closedSession ?? initialSession;
  const getSession = () => drafts.get(draftKey) ?? baseSession;

  function update(changes) {
    if (isClosedRef.current) return;
    const session = getSession();
    const nowSec = getNowSec();
    const intervalSec = Math.min(Math.max(nowSec - lastEditSecRef.current, 0), MAX_EDIT_INTERVAL_SEC);
    lastEditSecRef.current = nowSec;
    drafts.set(draftKey, { ...session, ...changes, durationSec: session.durationSec + intervalSec });
  }

  /**
   * Stores the session with `changes` and removes the draft. Resolves with the record, or with null after a
   * failed write or on a repeated call. `writeSession` replaces the default write.
   */
  async function save(changes, writeSession = (session) => storeSession(records, session)) {
    if (isClosedRef.current) return null;
    update({});
    isClosedRef.current = true;
    const record = await runStorageAction(() => writeSession({ ...getSession(), ...changes }));
    isClosedRef.current = record !== null;
    if (record) {
      setClosedSession(getSession());
      drafts.remove(draftKey);
    }
    return record;
  }

  return {
    draftKey,
    baseSession,
    getSession,
    update,
    updatePayload: (changes) => update({ payload: { ...getSession().payload, ...changes } }),
    save,
  };
}

/** Follows `select(session)`, which must return a primitive. */
export function useEditorValue(editor, select) {
  return useDraft(editor.draftKey, (draft) => select(draft ?? editor.baseSession));
}
