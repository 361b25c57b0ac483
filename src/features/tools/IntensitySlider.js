import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FILL, Inline, SHRINK } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/tokens';

const MAXIMUM = 100;
const STEP = 5;
const UNRATED_POSITION = 50;
const THUMB_SIZE = 28;
const UNRATED_THUMB_SIZE = 36;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** An outline over the transparent thumb, where iOS lets a drag begin. */
function UnratedThumb() {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.unratedOverlay]}>
      <View
        style={[styles.unratedThumb, { borderColor: colors.textSecondary, backgroundColor: colors.card }]}
      >
        <Text weight="bold" color="textSecondary" maxFontSizeMultiplier={1}>
          ?
        </Text>
      </View>
    </View>
  );
}

/**
 * A rating from 0 to 100, or null while unrated. `onChange` runs when a drag ends; during the drag only
 * this component renders, once a step. `previousValue` is the rating to compare with.
 */
export function IntensitySlider({ value, previousValue = null, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);
  const shownValue = draggedValue ?? value;
  const isRated = shownValue !== null;
  const valueText = isRated
    ? t('tools.intensity.value', { value: shownValue })
    : t('tools.intensity.unrated');

  async function commitValue(nextValue) {
    await onChange(nextValue);
    setDraggedValue(null);
  }

  // A screen reader's adjustment of the native slider does not end with `onSlidingComplete` on Android.
  function adjustValue({ nativeEvent: { actionName } }) {
    const change = actionName === 'increment' ? STEP : -STEP;
    commitValue(value === null ? UNRATED_POSITION : Math.min(Math.max(value + change, 0), MAXIMUM));
  }

  return (
    <Card gap="xs">
      <Text weight="bold">{t('tools.intensity.question')}</Text>
      <Inline style={styles.reading}>
        <Text aria-hidden variant="title" color={isRated ? 'primary' : 'textSecondary'} style={FILL}>
          {valueText}
        </Text>
        {value !== null && (
          <Button
            label={t('tools.intensity.clear')}
            variant="text"
            isSmall
            style={styles.clear}
            onPress={() => commitValue(null)}
          />
        )}
      </Inline>
      <View
        accessible
        // iOS gives the adjustable trait to this role only, not to `role="slider"`.
        accessibilityRole="adjustable"
        aria-label={t('tools.intensity.question')}
        aria-valuemin={0}
        aria-valuemax={MAXIMUM}
        aria-valuenow={shownValue ?? UNRATED_POSITION}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={adjustValue}
      >
        <View aria-hidden>
          <Slider
            testID="intensity-slider"
            value={shownValue ?? UNRATED_POSITION}
            maximumValue={MAXIMUM}
            step={STEP}
            tapToSeek
            minimumTrackTintColor={isRated ? colors.primary : colors.divider}
            maximumTrackTintColor={colors.divider}
            thumbSize={THUMB_SIZE}
            thumbTintColor={isRated ? colors.primary : 'transparent'}
            onValueChange={setDraggedValue}
            onSlidingComplete={commitValue}
            style={styles.slider}
          />
          {!isRated && <UnratedThumb />}
        </View>
      </View>
      <Inline justify="space-between">
        {['minimum', 'maximum'].map((bound) => (
          <Text key={bound} variant="caption" color="textSecondary" style={SHRINK}>
            {t(`tools.intensity.${bound}`)}
          </Text>
        ))}
      </Inline>
      {previousValue !== null && (
        <Text variant="label" color="textSecondary" align="center">
          {t('tools.intensity.previous', { value: previousValue })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reading: { minHeight: MIN_TARGET_SIZE, marginVertical: -SPACING.xs },
  clear: { marginRight: -SPACING.lg },
  slider: { height: MIN_TARGET_SIZE },
  unratedOverlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  unratedThumb: {
    width: UNRATED_THUMB_SIZE,
    height: UNRATED_THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: UNRATED_THUMB_SIZE / 2,
  },
});
