import { useRef, useState } from 'react';
import { useCore } from '../../../core/CoreContext';
import { isBlank } from '../../../core/utilities/text';
import { insertMessage, removeMessage, updateMessage } from '../messages';
import { DRAFT_KEYS } from '../draftKeys';

/** Changes the conversation draft, with undo, and holds the message that is open in the sheet. */
export function useConversationEditor(conversation) {
  const { drafts } = useCore();
  const [history, setHistory] = useState([]);
  const [openMessage, setOpenMessage] = useState(null);
  // The sheet's edits are applied as one undo step when it closes, and do not render the list meanwhile.
  const editedMessageRef = useRef(null);

  const updateConversation = (changes) =>
    drafts.set(DRAFT_KEYS.conversation, { ...conversation, ...changes });

  function setMessages(messages) {
    setHistory([...history, conversation.messages]);
    updateConversation({ messages });
  }

  function showInSheet(message) {
    editedMessageRef.current = null;
    setOpenMessage(message);
  }

  function applyEdit() {
    const message = editedMessageRef.current;
    if (!message || isBlank(message.text)) return;
    const isNew = message.id === undefined;
    setMessages(
      isNew
        ? insertMessage(conversation.messages, message.previousId, message)
        : updateMessage(conversation.messages, message.id, message),
    );
  }

  const startNewMessage = (previousId) => showInSheet({ previousId, direction: 'incoming', text: '' });

  return {
    setMessages,
    startNewMessage,
    editMessage: showInSheet,
    selectPart: (partIndex) => updateConversation({ partIndex }),
    canUndo: history.length > 0,
    undo() {
      updateConversation({ messages: history[history.length - 1] });
      setHistory(history.slice(0, -1));
    },
    sheetProps: {
      message: openMessage,
      onChange(message) {
        editedMessageRef.current = message;
      },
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
