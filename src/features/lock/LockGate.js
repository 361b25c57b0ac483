import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';
import { useCore } from '../../core/CoreContext';
import { Background } from '../../ui/Background';
import { FILL } from '../../ui/Stack';
import { AnnounceContext, useAnnounce } from '../../ui/useAnnouncement';
import { LockScreen } from './LockScreen';

const selectIsHidden = ({ mode, isLocked, isForeground }) => isLocked || (mode !== 'off' && !isForeground);

/**
 * Android sends Back to a Modal instead of to the BackHandler listeners, whenever they were added.
 * iOS cannot present a Modal while the photo picker or the share sheet is open, and an overlay covers both.
 */
function LockLayer({ children }) {
  const { t } = useTranslation();
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('lock.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

/** Keeps the keyboard closed, also when a field under the lock takes the focus later. */
function useKeyboardSuppression(isEnabled) {
  useEffect(() => {
    if (!isEnabled) return undefined;
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEnabled]);
}

/** Hides `children` while the app is locked or leaving the foreground. They stay mounted, with their state. */
export function LockGate({ children }) {
  const { lock } = useCore();
  const isLocked = useStore(lock.store, (state) => state.isLocked);
  const isHidden = useStore(lock.store, selectIsHidden);
  useKeyboardSuppression(isHidden);

  const announce = useAnnounce();
  const announceUnlessLocked = useCallback(
    (message) => !lock.store.getState().isLocked && announce(message),
    [announce, lock],
  );

  return (
    <View style={FILL}>
      <View collapsable={false} aria-hidden={isHidden} style={[FILL, isHidden && styles.hidden]}>
        <AnnounceContext value={announceUnlessLocked}>{children}</AnnounceContext>
      </View>
      {isHidden && <Background style={StyleSheet.absoluteFill} />}
      {isLocked && (
        <LockLayer>
          <LockScreen />
        </LockLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
