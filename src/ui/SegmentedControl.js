import { View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { MIN_TARGET_SIZE, RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

/**
 * One choice among `options` (`{value, label, accessibilityLabel?}`); `value` may match none.
 * Pass `isOnCard` where the control sits on a card.
 */
export function SegmentedControl({ label, options, value, onChange, isOnCard = false }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, isOnCard && styles.trackOnCard]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight="bold"
              align="center"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.pill, backgroundColor: colors.card },
  trackOnCard: { backgroundColor: tints.primary },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.primary },
}));
