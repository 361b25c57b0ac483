import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useServices } from '../../../core/CoreContext';
import { Text } from '../../../ui/Text';
import { MOTION_DURATION_MS } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { getFigureLabel } from '../figure/describeFigure';
import { FigureAvatar } from '../figure/FigureAvatar';
import { CELL_HEIGHT, CELL_WIDTH } from '../model/arrangeFigures';

const AVATAR_SIZE = 48;
// Below the distance at which the screen's scroll view takes a touch.
const DRAG_THRESHOLD = 5;
const MAX_TAP_DISTANCE = 10;
const LONG_PRESS_MS = 250;
const LIFT_SCALE_GAIN = 0.15;
const TIMING = { duration: MOTION_DURATION_MS };

function CellContent({ figure }) {
  return (
    <>
      <FigureAvatar figure={figure} size={AVATAR_SIZE} />
      <Text
        variant="label"
        weight="semibold"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.name}
      >
        {figure.name}
      </Text>
    </>
  );
}

export function StaticFigureCell({ cell: { figure, left, top } }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={getFigureLabel(t, figure)}
      style={[styles.position, styles.cell, { left, top }]}
    >
      <CellContent figure={figure} />
    </View>
  );
}

/**
 * A figure that follows a drag on the UI thread. `onDrop(id, left, top)` is awaited, and the figure then
 * returns to the position of `cell`, which is the old one unless the drop was saved.
 */
export const DraggableFigureCell = memo(function DraggableFigureCell({
  cell: { figure, left, top },
  scale,
  requiresLongPress,
  onPress,
  onDrop,
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { id } = figure;
  const x = useSharedValue(left);
  const y = useSharedValue(top);
  const lift = useSharedValue(0);
  const dragOrigin = useSharedValue(null);
  const pressStartRef = useRef(null);
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => {
    if (dragOrigin.get()) return;
    x.set(withTiming(left, TIMING));
    y.set(withTiming(top, TIMING));
  }, [left, top, dropCount, dragOrigin, x, y]);

  const gesture = useMemo(() => {
    const playLiftCue = () => haptics.play('medium');
    const finishDrag = async (isDropped, droppedLeft, droppedTop) => {
      if (isDropped) await onDrop(id, droppedLeft, droppedTop);
      setDropCount((count) => count + 1);
    };
    const pan = Gesture.Pan()
      .maxPointers(1)
      // Window coordinates do not depend on the transform of the view that is being moved.
      .onBegin(({ absoluteX, absoluteY }) => {
        dragOrigin.set({ x: x.get(), y: y.get(), absoluteX, absoluteY });
      })
      .onStart(() => {
        lift.set(withTiming(1, TIMING));
        scheduleOnRN(playLiftCue);
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        const origin = dragOrigin.get();
        x.set(origin.x + (absoluteX - origin.absoluteX) / scale.get());
        y.set(origin.y + (absoluteY - origin.absoluteY) / scale.get());
      })
      .onFinalize((_event, isSuccessful) => {
        dragOrigin.set(null);
        lift.set(withTiming(0, TIMING));
        scheduleOnRN(finishDrag, isSuccessful, x.get(), y.get());
      });
    return requiresLongPress ? pan.activateAfterLongPress(LONG_PRESS_MS) : pan.minDistance(DRAG_THRESHOLD);
  }, [id, requiresLongPress, onDrop, haptics, scale, x, y, lift, dragOrigin]);

  /** The figure stays under the pointer during a drag or a pan, whose release must not count as a tap. */
  function handlePress(event) {
    const start = pressStartRef.current;
    pressStartRef.current = null;
    const distance =
      start && Math.hypot(event.nativeEvent.pageX - start.pageX, event.nativeEvent.pageY - start.pageY);
    if (lift.get() > 0 || distance > MAX_TAP_DISTANCE) return;
    onPress(id);
  }

  const animatedStyle = useAnimatedStyle(() => ({
    zIndex: lift.get() > 0 ? 1 : 0,
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: 1 + lift.get() * LIFT_SCALE_GAIN },
    ],
  }));

  return (
    // The key gives each activation mode a handler of its own, as a handler keeps its earlier settings.
    <GestureDetector key={requiresLongPress} gesture={gesture}>
      <Animated.View style={[styles.position, animatedStyle]}>
        <Touchable
          label={getFigureLabel(t, figure)}
          onPressIn={({ nativeEvent: { pageX, pageY } }) => {
            pressStartRef.current = { pageX, pageY };
          }}
          onPress={handlePress}
          style={styles.cell}
        >
          <CellContent figure={figure} />
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  position: { position: 'absolute', left: 0, top: 0 },
  cell: { width: CELL_WIDTH, height: CELL_HEIGHT, alignItems: 'center' },
  name: { maxWidth: CELL_WIDTH - 4 },
});
