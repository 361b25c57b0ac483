import { BlurView } from 'expo-blur';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useBottomMargin } from '../components/ScreenFrame';
import { withOpacity } from '../ui/colors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createThemedStyles, useTheme } from '../ui/theme';
import { CONTENT_COLUMN, GUTTER, RADII, TAB_BAR_HEIGHT } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const BAR_PADDING = 5;
// A narrower window has smaller labels, so that `adjustsFontSizeToFit` does not shrink only the longest.
const NARROW_WINDOW_WIDTH = 360;
const INDICATOR_SPRING = { duration: 300, dampingRatio: 0.8 };
// Blur is slow on Android, which gets an opaque bar.
const HAS_BLUR = Platform.OS === 'ios';

function Indicator({ index, width }) {
  const styles = useStyles();
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, INDICATOR_SPRING) }],
  }));
  return <Animated.View style={[styles.indicator, { width }, position]} />;
}

/** `tabs` is `[{name, labelKey, icon}]`, in the order of `state.routes`. */
export function TabBar({ tabs, state, navigation }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const bottom = useBottomMargin();
  const [barWidth, setBarWidth] = useState(0);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <View style={[styles.position, { bottom }]}>
      <View style={styles.column}>
        <View
          role="tablist"
          style={styles.bar}
          onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
        >
          {HAS_BLUR && (
            <BlurView tint={scheme} intensity={50} style={[StyleSheet.absoluteFill, styles.blur]} />
          )}
          {barWidth > 0 && (
            <Indicator index={state.index} width={(barWidth - 2 * BAR_PADDING) / tabs.length} />
          )}
          {tabs.map(({ name, labelKey, icon }, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'textSecondary';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isSelected}
                label={t(labelKey)}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={icon} color={color} />
                <Text
                  color={color}
                  weight="semibold"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.2}
                  style={[styles.label, isNarrow && styles.narrowLabel]}
                >
                  {t(labelKey)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  column: { ...CONTENT_COLUMN, paddingHorizontal: GUTTER },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: BAR_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: withOpacity(colors.navigationSurface, HAS_BLUR ? 0.7 : 1),
    boxShadow: `0 6px 24px ${withOpacity(colors.shadow, 0.16)}`,
  },
  blur: { borderRadius: TAB_BAR_HEIGHT / 2, overflow: 'hidden' },
  indicator: {
    position: 'absolute',
    top: BAR_PADDING,
    bottom: BAR_PADDING,
    left: BAR_PADDING,
    borderRadius: RADII.pill,
    backgroundColor: withOpacity(colors.primary, 0.13),
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 11, lineHeight: 14 },
  narrowLabel: { fontSize: 10 },
}));
