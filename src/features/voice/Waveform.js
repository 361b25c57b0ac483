import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../../ui/theme';

export const WAVEFORM_HEIGHT = 48;
const HISTORY_LENGTH = 16;
const SILENT_HISTORY = Array(HISTORY_LENGTH).fill(0);
const BAR_WIDTH = 4;
const MIN_SCALE = BAR_WIDTH / WAVEFORM_HEIGHT;
const BAR_TIMING = { duration: 110 };

// The newest level is in the centre, and older ones move outwards and shrink.
const BAR_HISTORY_INDEXES = Array.from({ length: 2 * HISTORY_LENGTH - 1 }, (_, barIndex) =>
  Math.abs(barIndex - (HISTORY_LENGTH - 1)),
);

/** Keeps the latest volume levels, newest first, in a shared value, so that they never render React. */
export function useVolumeHistory() {
  const volumeHistory = useSharedValue(SILENT_HISTORY);
  return {
    volumeHistory,
    addVolume: (level) =>
      volumeHistory.modify((levels) => {
        'worklet';
        return [level, ...levels.slice(0, -1)];
      }),
    clearVolumes: () => volumeHistory.set(SILENT_HISTORY),
  };
}

function Bar({ volumeHistory, historyIndex }) {
  const styles = useStyles();
  const maxScale = Math.cos(((historyIndex / HISTORY_LENGTH) * Math.PI) / 2);
  const scale = useAnimatedStyle(() => {
    const scaleY = Math.max(MIN_SCALE, volumeHistory.get()[historyIndex] * maxScale);
    return { transform: [{ scaleY: withTiming(scaleY, BAR_TIMING) }] };
  });
  return <Animated.View style={[styles.bar, scale]} />;
}

export const Waveform = memo(function Waveform({ volumeHistory }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.waveform}>
      {BAR_HISTORY_INDEXES.map((historyIndex, barIndex) => (
        <Bar key={barIndex} volumeHistory={volumeHistory} historyIndex={historyIndex} />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  waveform: { flexDirection: 'row', justifyContent: 'center', gap: BAR_WIDTH },
  bar: {
    width: BAR_WIDTH,
    height: WAVEFORM_HEIGHT,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.primary,
  },
}));
