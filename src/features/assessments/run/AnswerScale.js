import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Card } from '../../../ui/Card';
import { withOpacity } from '../../../ui/colors';
import { FILL, Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TARGET_SIZE, RADII, SPACING, TEXT_VARIANTS } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { MAX_ANSWER, MIN_ANSWER } from '../areas';

const ANSWERS = Array.from({ length: MAX_ANSWER }, (_, index) => MIN_ANSWER + index);
const MIDDLE_ANSWER = (MIN_ANSWER + MAX_ANSWER) / 2;
const CELL_PERCENT = 100 / ANSWERS.length;
const THUMB_DURATION_MS = 120;

/** Without a `value` it is an empty outline in the middle, where iOS lets a drag begin. */
function Thumb({ value }) {
  const styles = useStyles();
  const left = `${((value ?? MIDDLE_ANSWER) - MIN_ANSWER) * CELL_PERCENT}%`;
  const position = useAnimatedStyle(() => ({ left: withTiming(left, { duration: THUMB_DURATION_MS }) }));
  return (
    <Animated.View aria-hidden style={[styles.thumbCell, position]}>
      <View style={[styles.thumb, value ? styles.answeredThumb : styles.unansweredThumb]}>
        <Text variant="lead" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {value}
        </Text>
      </View>
    </Animated.View>
  );
}

/**
 * The 7-point scale; `value` is undefined until it is answered. A transparent slider takes taps and drags,
 * and reports steps, not frames. It cannot be unanswered, so screen readers get seven radio buttons instead.
 */
export function AnswerScale({ value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draggedValue, setDraggedValue] = useState(null);
  const shownValue = draggedValue ?? value;
  const getAnswerLabel = (answer) => t(`assessments.run.answers.${answer}`);

  // Unlike `onValueChange`, this also runs for a tap on the value at which the slider rests.
  function completeSliding(answer) {
    setDraggedValue(null);
    onChange(answer);
  }

  return (
    <Card style={styles.card}>
      <Text
        aria-hidden
        variant={shownValue ? 'title' : 'body'}
        style={styles.answerLabel}
        color={shownValue ? 'primary' : 'textSecondary'}
        align="center"
      >
        {shownValue ? getAnswerLabel(shownValue) : t('assessments.run.unanswered')}
      </Text>
      <View>
        <View style={styles.track} />
        <View role="radiogroup" aria-label={t('assessments.run.scaleLabel')} style={styles.cells}>
          {ANSWERS.map((answer) => (
            <Touchable
              key={answer}
              role="radio"
              aria-checked={answer === value}
              label={getAnswerLabel(answer)}
              onPress={() => onChange(answer)}
              // Without this, VoiceOver sends its double tap to the slider on top.
              onAccessibilityTap={() => onChange(answer)}
              style={styles.cell}
            >
              <View style={styles.dot} />
            </Touchable>
          ))}
        </View>
        <Thumb value={shownValue} />
        <View aria-hidden style={styles.sliderOverlay}>
          <Slider
            testID="answer-slider"
            value={value ?? MIDDLE_ANSWER}
            minimumValue={MIN_ANSWER}
            maximumValue={MAX_ANSWER}
            step={1}
            tapToSeek
            thumbSize={MIN_TARGET_SIZE}
            thumbTintColor="transparent"
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            onValueChange={setDraggedValue}
            onSlidingComplete={completeSliding}
            style={FILL}
          />
        </View>
      </View>
      <Inline aria-hidden align="flex-start" style={styles.endLabels}>
        <Text variant="caption" color="textSecondary" style={FILL}>
          {getAnswerLabel(MIN_ANSWER)}
        </Text>
        <Text variant="caption" color="textSecondary" align="right" style={FILL}>
          {getAnswerLabel(MAX_ANSWER)}
        </Text>
      </Inline>
    </Card>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' };
const overlay = { position: 'absolute', top: 0, bottom: 0 };

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xl },
  track: {
    position: 'absolute',
    top: '50%',
    left: `${CELL_PERCENT / 2}%`,
    right: `${CELL_PERCENT / 2}%`,
    height: 4,
    marginTop: -2,
    backgroundColor: colors.divider,
  },
  answerLabel: { lineHeight: TEXT_VARIANTS.title.lineHeight },
  cells: { flexDirection: 'row' },
  cell: { ...centered, flex: 1, height: 52 },
  dot: { width: 14, height: 14, borderRadius: RADII.pill, backgroundColor: colors.textSecondary },
  thumbCell: { ...overlay, ...centered, width: `${CELL_PERCENT}%`, pointerEvents: 'none' },
  thumb: { ...centered, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, borderRadius: RADII.pill },
  answeredThumb: { backgroundColor: colors.primary },
  unansweredThumb: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: withOpacity(colors.textSecondary, 0.35),
  },
  // The inset puts the slider's steps on the dots, allowing for the padding of its own track.
  sliderOverlay: { ...overlay, left: '4%', right: '4%' },
  endLabels: { paddingHorizontal: SPACING.sm },
}));
