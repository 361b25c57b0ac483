import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { memo, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsInSheetContext } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, FILL, Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createThemedStyles } from '../ui/theme';
import { CONTENT_COLUMN, GUTTER, RADII, SPACING } from '../ui/tokens';
import { useRegisterOpenSheet } from './SheetHost';

const renderBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel=""
  />
);

function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

// While the sheet slides away it keeps its last content, so its owner can clear its state at once.
const SheetContent = memo(
  function SheetContent({ title, onClose, children }) {
    const { t } = useTranslation();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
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

function PresentedSheet({ isOpen, title, onClose, onDismissed, children }) {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const close = useEffectEvent(() => onClose());
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      modalRef.current.dismiss();
      return undefined;
    }
    modalRef.current.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    const unsubscribeBlur = navigation?.addListener('blur', () => close());
    return () => {
      backSubscription.remove();
      unsubscribeBlur?.();
    };
  }, [isOpen, navigation]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismissed}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <SheetContent isOpen={isOpen} title={title} onClose={onClose}>
        {children}
      </SheetContent>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet for consent, confirmation and editing. `onClose` runs when the user dismisses it.
 * Its children mount on opening, in a portal that has the core and the theme but not the screen's own
 * contexts. Keep the state of its text fields in a child component, or the cursor jumps.
 */
export function Sheet({ isOpen, onClose, ...props }) {
  const [isMounted, setIsMounted] = useState(false);
  if (isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;

  function handleDismissed() {
    setIsMounted(false);
    if (isOpen) onClose();
  }

  return <PresentedSheet isOpen={isOpen} onClose={onClose} onDismissed={handleDismissed} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  content: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  title: { paddingLeft: SPACING.sm },
}));
