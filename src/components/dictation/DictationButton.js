import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { withOpacity } from '../../ui/colors';
import { IconButton } from '../../ui/IconButton';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const HALO_TIMING = { duration: 120 };

// A mouse press would otherwise blur the field, which a touch does not.
const preventBlur = (event) => event.preventDefault();

function VolumeHalo({ volume }) {
  const styles = useStyles();
  const scale = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(0.75 + volume.get() * 0.25, HALO_TIMING) }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.halo, scale]} />;
}

/** `dictation` is the result of `useDictation`. `fieldLabel` tells a screen reader which field it fills. */
export function DictationButton({ dictation, fieldLabel, isStatusShown, isDisabled }) {
  const { t } = useTranslation();
  const { status } = dictation.recognition;
  const isActive = status !== 'idle';
  return (
    <Inline gap="xs">
      {isStatusShown && status === 'listening' && (
        <Text variant="caption" weight="bold" color="primary" maxFontSizeMultiplier={1.3}>
          {t('dictation.listening')}
        </Text>
      )}
      <View>
        {isActive && <VolumeHalo volume={dictation.volume} />}
        <IconButton
          icon={isActive ? 'stop' : 'microphone'}
          color="primary"
          label={t(isActive ? 'dictation.stop' : 'dictation.start')}
          accessibilityHint={fieldLabel}
          isDisabled={isDisabled}
          onPress={dictation.toggleDictation}
          onMouseDown={preventBlur}
        />
      </View>
    </Inline>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  halo: { borderRadius: RADII.pill, backgroundColor: withOpacity(colors.primary, 0.22) },
}));
