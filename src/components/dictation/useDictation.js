import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useCore } from '../../core/CoreContext';
import { applyTranscript, createInsertion, getCursorIndex, hasCapacity } from './insertion';
import { useRecognition } from './useRecognition';

/** Dictates into the input that has these props. Returns the state of its button, and `inputProps`. */
export function useDictation({
  value,
  maxLength = Infinity,
  editable = true,
  onChangeText,
  onSelectionChange,
  onFocus,
  onBlur,
}) {
  const { speech } = useCore();
  const volume = useSharedValue(0);
  const textRef = useRef(value);
  const selectionRef = useRef(null);
  const insertionRef = useRef(null);
  // The input's selection is controlled only from a transcript until the next selection event.
  const [cursor, setCursor] = useState(null);

  useLayoutEffect(() => {
    // The text was replaced or an edit refused, so the last selection no longer applies.
    if (value !== textRef.current) selectionRef.current = null;
    textRef.current = value;
  });

  function changeText(text) {
    textRef.current = text;
    onChangeText(text);
  }

  function showInsertion(insertion) {
    const cursorIndex = getCursorIndex(insertion);
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    setCursor({ text: insertion.text, selection: selectionRef.current });
    changeText(insertion.text);
  }

  const recognition = useRecognition({
    onTranscript(transcript, abortWithNotice) {
      const currentText = textRef.current;
      const result = applyTranscript(insertionRef.current, { currentText, transcript, maxLength });
      insertionRef.current = result.insertion;
      if (result.insertion.text !== currentText) showInsertion(result.insertion);
      if (result.isLimitReached) abortWithNotice('limit_reached');
    },
    onVolume: (level) => volume.set(level),
    onEnd: () => volume.set(0),
  });
  const { status, abort } = recognition;

  useEffect(() => {
    if (!editable) abort();
  }, [editable, abort]);

  function toggleDictation() {
    if (status !== 'idle') return recognition.stop();
    insertionRef.current = createInsertion(textRef.current, selectionRef.current);
    if (hasCapacity(insertionRef.current, maxLength)) recognition.start();
    else recognition.setNotice('limit_reached');
  }

  const inputProps = {
    selection: cursor?.text === value ? cursor.selection : undefined,
    onChangeText(text) {
      if (recognition.notice === 'limit_reached') recognition.setNotice(null);
      setCursor(null);
      changeText(text);
    },
    onSelectionChange(event) {
      selectionRef.current = event.nativeEvent.selection;
      setCursor(null);
      onSelectionChange?.(event);
    },
    onFocus(event) {
      // A field can dictate without focus, and then gets no blur event when another one is focused.
      if (status === 'idle') speech.stopRecognition();
      onFocus?.(event);
    },
    onBlur(event) {
      // While `starting`, the blur comes from the permission dialog, under which the lock hides the keyboard.
      if (status === 'listening') recognition.stop();
      onBlur?.(event);
    },
  };

  return { recognition, volume, toggleDictation, inputProps };
}
