import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, FILL, Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { CONTENT_COLUMN, GUTTER, SPACING } from '../ui/tokens';

// The space above a focused input that stays visible, for its label.
const FOCUSED_INPUT_MARGIN = 64;
const ESTIMATED_FOOTER_HEIGHT = 64;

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
  function SheetContent({ title, footer, onClose, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const bottomMargin = useSafeAreaInsets().bottom + SPACING.lg;
    const [footerHeight, setFooterHeight] = useState(ESTIMATED_FOOTER_HEIGHT + bottomMargin);
    const scrollRef = useRef(null);
    const contentRef = useRef(null);
    useScrollToFocusedInput(scrollRef, contentRef);
    return (
      <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={FILL}>
        <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <Column
            ref={contentRef}
            style={[styles.column, { paddingBottom: footer ? footerHeight : bottomMargin }]}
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
        {Boolean(footer) && (
          <View
            style={[styles.footer, { paddingBottom: bottomMargin }]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <View style={styles.column}>{footer}</View>
          </View>
        )}
      </View>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const useStyles = createThemedStyles(({ colors }) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  title: { paddingLeft: SPACING.sm },
  // The library sizes the sheet by its scrolling content, so the footer lies over that content's padding.
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));
