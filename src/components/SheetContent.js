import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, FILL, Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../ui/tokens';

// The space above a focused input that stays visible, for its label.
const FOCUSED_INPUT_MARGIN = 64;

/** The library shortens a tall sheet above the keyboard, but does not scroll to the focused input. */
function useScrollToFocusedInput(scrollRef, contentRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - FOCUSED_INPUT_MARGIN) }),
      );
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);
}

/** Keeps its last content once `isOpen` is false, so the sheet's owner can clear its state at once. */
export const SheetContent = memo(
  function SheetContent({ title, onClose, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    useScrollToFocusedInput(scrollRef, contentRef);
    return (
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <Column
          ref={contentRef}
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Inline>
            <Text role="heading" variant="title" style={[FILL, styles.title]}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </Inline>
          <IsInSheetContext value>{children}</IsInSheetContext>
        </Column>
      </BottomSheetScrollView>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  title: { paddingLeft: SPACING.sm },
});
