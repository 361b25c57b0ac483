import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FILL } from '../ui/Stack';
import { createThemedStyles } from '../ui/theme';
import { RADII, SPACING } from '../ui/tokens';
import { SheetContent } from './SheetContent';
import { useRegisterOpenSheet } from './SheetHost';

const CLOSED_INDEX = -1;

const renderBackdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={CLOSED_INDEX}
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

/**
 * One presentation, from opening to dismissal. The library's callbacks only set state here, because it
 * calls the callbacks of earlier renders, also after this component has unmounted.
 */
function PresentedSheet({ isOpen, onClose, onDismissed, ...contentProps }) {
  const modalRef = useRef(null);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const [hasOpened, setHasOpened] = useState(false);
  const [isDismissing, setIsDismissing] = useState(false);
  const [isDismissed, setIsDismissed] = useState(false);
  const requestClose = useEffectEvent(() => isOpen && onClose());
  const reportDismissal = useEffectEvent(() => onDismissed());
  useRegisterOpenSheet(isOpen);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) return undefined;
    modalRef.current.present();
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    const unsubscribeBlur = navigation?.addListener('blur', () => requestClose());
    return () => {
      backSubscription.remove();
      unsubscribeBlur?.();
    };
  }, [isOpen, navigation]);

  // The library ignores `dismiss` before its first layout, so the call is repeated when it has opened.
  useEffect(() => {
    if (!isOpen) modalRef.current.dismiss();
  }, [isOpen, hasOpened]);

  useEffect(() => {
    if (isDismissing) requestClose();
  }, [isDismissing]);

  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  function handleDismiss() {
    setIsDismissing(true);
    setIsDismissed(true);
  }

  // The default `android_keyboardInputMode` is right: an edge-to-edge window does not resize.
  return (
    <BottomSheetModal
      ref={modalRef}
      onAnimate={(_fromIndex, toIndex) => toIndex === CLOSED_INDEX && setIsDismissing(true)}
      onChange={(index) => index !== CLOSED_INDEX && setHasOpened(true)}
      onDismiss={handleDismiss}
      style={isOpen ? undefined : styles.closing}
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
      <View aria-hidden={!isOpen} style={FILL}>
        <SheetContent isOpen={isOpen} onClose={onClose} {...contentProps} />
      </View>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet for consent, confirmation and editing. `onClose` runs once, as soon as the user dismisses
 * it; if `isOpen` stays true, the sheet returns. Its children mount on every opening, in a portal that has
 * the core and the theme but not the screen's own contexts. Keep the state of its text fields in a child
 * component, or the cursor jumps. `footer` stays visible while the children scroll.
 */
export function Sheet({ isOpen, ...props }) {
  // `status` is `open`, `closing` or `closed`. A new `key` replaces a sheet that is still sliding away.
  const [{ key, status }, setPresentation] = useState({ key: 0, status: 'closed' });
  if (isOpen && status !== 'open') setPresentation({ key: key + 1, status: 'open' });
  if (!isOpen && status === 'open') setPresentation({ key, status: 'closing' });
  if (status === 'closed') return null;

  const handleDismissed = () => setPresentation({ key, status: 'closed' });
  return <PresentedSheet key={key} isOpen={isOpen} onDismissed={handleDismissed} {...props} />;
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
  // A second tap would run the handlers of the retained content again.
  closing: { pointerEvents: 'none' },
}));
