import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeIn, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { SHRINK } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { GUTTER, MIN_TARGET_SIZE, MOTION_DURATION_MS, RADII, SPACING, TAB_BAR_HEIGHT } from './tokens';
import { Touchable } from './Touchable';
import { useAnnounce } from './useAnnouncement';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 7000;

const ToastContext = createContext(null);

/** Returns `showToast({message, icon = 'check', action})`; `action` is `{label, onPress}`, such as Undo. */
export function useToast() {
  return useContext(ToastContext);
}

function Toast({ message, icon = 'check', action, onClose }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboard = useReanimatedKeyboardAnimation();
  const keyboardOffset = useAnimatedStyle(() => ({ transform: [{ translateY: keyboard.height.value }] }));

  function runAction() {
    onClose();
    action.onPress();
  }

  return (
    <Animated.View
      style={[styles.position, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.xxl }, keyboardOffset]}
    >
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[styles.toast, !action && styles.passive]}
      >
        <View role="status" style={styles.message}>
          <Icon name={icon} size={18} color="background" />
          <Text weight="bold" color="background" style={SHRINK}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <Text weight="bold" color="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </Animated.View>
  );
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const announce = useAnnounce();
  const showToast = useCallback(
    (options) => {
      announce(options.message);
      setToast({ ...options });
    },
    [announce],
  );

  useEffect(() => {
    if (!toast) return undefined;
    const needsAttention = toast.action || toast.icon === 'alert';
    const timer = setTimeout(() => setToast(null), needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast {...toast} onClose={() => setToast(null)} />}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.lg,
    backgroundColor: colors.text,
  },
  passive: { pointerEvents: 'none' },
  message: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingRight: SPACING.xl,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
