import { useState } from 'react';
import { formatTranscript } from '../../../core/ai/transcript';
import { useCore } from '../../../core/CoreContext';
import { isBlank } from '../../../core/utilities/text';
import { DRAFT_KEYS, EDITED_MESSAGE_DRAFT_KEY, replaceDraft } from '../draftKeys';
import { insertMessage, removeMessage, updateMessage } from '../messages';

/**
 * Changes the conversation draft, with undo, and holds the message that is open in the sheet.
 * The sheet's edits go to a draft of their own, which does not render the list and reopens after process
 * death. They are applied as one undo step when the sheet closes.
 */
export function useConversationEditor(conversation) {
  const { drafts } = useCore();
  const [history, setHistory] = useState([]);
  const getEditedMessage = () => drafts.get(EDITED_MESSAGE_DRAFT_KEY) ?? null;
  const [openMessage, setOpenMessage] = useState(getEditedMessage);

  const updateConversation = (changes) =>
    drafts.set(DRAFT_KEYS.conversation, { ...conversation, ...changes });

  function setMessages(messages) {
    setHistory([...history, conversation.messages]);
    updateConversation({ messages });
  }

  function showInSheet(message) {
    drafts.set(EDITED_MESSAGE_DRAFT_KEY, undefined);
    setOpenMessage(message);
  }

  /** Blank text deletes an existing message, and adds no new one. */
  function applyEdit() {
    const message = getEditedMessage();
    if (!message) return;
    const { messages } = conversation;
    const hasText = !isBlank(message.text);
    if (message.id !== undefined)
      setMessages(
        hasText ? updateMessage(messages, message.id, message) : removeMessage(messages, message.id),
      );
    else if (hasText) setMessages(insertMessage(messages, message.previousId, message));
  }

  const startNewMessage = (previousId) => showInSheet({ previousId, direction: 'incoming', text: '' });

  return {
    setMessages,
    startNewMessage,
    editMessage: showInSheet,
    selectPart: (partIndex) => updateConversation({ partIndex }),
    showAsText() {
      setHistory([]);
      replaceDraft(drafts, 'text', formatTranscript(conversation.messages));
    },
    canUndo: history.length > 0,
    undo() {
      updateConversation({ messages: history[history.length - 1] });
      setHistory(history.slice(0, -1));
    },
    sheetProps: {
      message: openMessage,
      onChange: (message) => drafts.set(EDITED_MESSAGE_DRAFT_KEY, message),
      onClose() {
        applyEdit();
        showInSheet(null);
      },
      onDelete() {
        setMessages(removeMessage(conversation.messages, openMessage.id));
        showInSheet(null);
      },
      onAddBelow() {
        applyEdit();
        startNewMessage(openMessage.id);
      },
    },
  };
}
