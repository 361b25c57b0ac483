import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../ui/tokens';
import { clampNumber } from '../model/arrangeFigures';

// A crowded map opens no smaller than this, at which names are still legible.
const MIN_INITIAL_SCALE = 0.8;
const MAX_SCALE = 1.8;
// A scale this close to the fitting one snaps to it, so that a map is never pannable by a few points.
const FIT_SNAP_FACTOR = 1.04;
const ZOOM_FACTOR = 1.35;
// Below the distance at which the screen's scroll view takes a touch.
const PAN_THRESHOLD = 6;

/** Pan and zoom of a `layout` from `createCanvasLayout`. React learns the scale only when a zoom ends. */
export function useViewport({ width, height, fitScale }) {
  const [chosenScale, setChosenScale] = useState(null);
  const requestedScale = chosenScale ?? MIN_INITIAL_SCALE;
  const settledScale = requestedScale > fitScale * FIT_SNAP_FACTOR ? requestedScale : fitScale;
  const scale = useSharedValue(settledScale);
  // The bottom centre shows first, where the user's own generation is.
  const offsetX = useSharedValue((width * (fitScale - settledScale)) / 2);
  const offsetY = useSharedValue(height * (fitScale - settledScale));
  const touchStart = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    const ratio = settledScale / scale.get();
    const animateOffset = (offset, length) => {
      const center = (length * fitScale) / 2;
      const target = center - (center - offset.get()) * ratio;
      const minimum = length * (fitScale - settledScale);
      offset.set(withTiming(clampNumber(target, minimum, 0), { duration: MOTION_DURATION_MS }));
    };
    animateOffset(offsetX, width);
    animateOffset(offsetY, height);
    scale.set(withTiming(settledScale, { duration: MOTION_DURATION_MS }));
    // `chosenScale` is listed because a small pinch snaps back without changing `settledScale`.
  }, [chosenScale, settledScale, width, height, fitScale, scale, offsetX, offsetY]);

  const isPannable = settledScale > fitScale;
  const gesture = useMemo(() => {
    const getMinimumOffset = (length) => {
      'worklet';
      return Math.min(0, length * (fitScale - scale.get()));
    };
    const setOffsets = (x, y) => {
      'worklet';
      offsetX.set(clampNumber(x, getMinimumOffset(width), 0));
      offsetY.set(clampNumber(y, getMinimumOffset(height), 0));
    };

    const pan = Gesture.Pan()
      .enabled(isPannable)
      .manualActivation(true)
      .averageTouches(true)
      .onTouchesDown(({ allTouches: [touch] }) => touchStart.set({ x: touch.x, y: touch.y }))
      .onTouchesMove(({ allTouches: [touch], numberOfTouches }, manager) => {
        const start = touchStart.get();
        if (!start) return;
        const deltaX = touch.x - start.x;
        const deltaY = touch.y - start.y;
        if (Math.hypot(deltaX, deltaY) < PAN_THRESHOLD) return;
        touchStart.set(null);
        const roomY = deltaY > 0 ? -offsetY.get() : offsetY.get() - getMinimumOffset(height);
        // A vertical swipe at the map's edge belongs to the screen's scroll view.
        if (numberOfTouches === 1 && Math.abs(deltaY) > Math.abs(deltaX) && roomY < 1) manager.fail();
        else manager.activate();
      })
      .onChange(({ changeX, changeY }) => setOffsets(offsetX.get() + changeX, offsetY.get() + changeY))
      .onEnd(({ velocityX, velocityY }) => {
        offsetX.set(withDecay({ velocity: velocityX, clamp: [getMinimumOffset(width), 0] }));
        offsetY.set(withDecay({ velocity: velocityY, clamp: [getMinimumOffset(height), 0] }));
      });

    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const nextScale = clampNumber(scale.get() * scaleChange, fitScale, MAX_SCALE);
        const ratio = nextScale / scale.get();
        scale.set(nextScale);
        setOffsets(focalX - (focalX - offsetX.get()) * ratio, focalY - (focalY - offsetY.get()) * ratio);
      })
      .onEnd(() => scheduleOnRN(setChosenScale, scale.get()));

    return Gesture.Simultaneous(pan, pinch);
  }, [isPannable, width, height, fitScale, scale, offsetX, offsetY, touchStart]);

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture,
    contentStyle,
    scale,
    offsetX,
    isPannable,
    canZoomIn: settledScale < MAX_SCALE,
    zoomIn: () => setChosenScale(Math.min(settledScale * ZOOM_FACTOR, MAX_SCALE)),
    zoomOut: () => setChosenScale(settledScale / ZOOM_FACTOR),
  };
}
