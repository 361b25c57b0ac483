import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { BREATHING_PHASES, CYCLE_DURATION_SEC, getElapsedMs, isRunning } from './run';

const EXHALED_SCALE = 0.72;
const [INHALE, , EXHALE] = BREATHING_PHASES;

function getOrbScale(cycleSec) {
  'worklet';
  const inhaledFraction = cycleSec / INHALE.endSec;
  const unexhaledFraction = (EXHALE.endSec - cycleSec) / (EXHALE.endSec - EXHALE.startSec);
  const fullness = Math.min(inhaledFraction, unexhaledFraction, 1);
  return EXHALED_SCALE + ((1 - EXHALED_SCALE) * (1 - Math.cos(Math.PI * fullness))) / 2;
}

/**
 * Returns the `progress` and `orbTransform` of a `Dial`, driven by one animation on the UI thread.
 * With Reduce Motion the orb stands still and the ring advances once a second.
 */
export function useBreathingAnimation(run, elapsedSec) {
  const isMotionReduced = useReducedMotion();
  const clockSec = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const elapsedMs = getElapsedMs(run, Date.now());
    clockSec.set(elapsedMs / 1000);
    if (isRunning(run)) {
      clockSec.set(
        withTiming(run.totalSec, { duration: run.totalSec * 1000 - elapsedMs, easing: Easing.linear }),
      );
    }
    return () => cancelAnimation(clockSec);
  }, [run, clockSec, isMotionReduced]);

  const progress = useDerivedValue(() => (clockSec.get() % CYCLE_DURATION_SEC) / CYCLE_DURATION_SEC);
  const orbTransform = useDerivedValue(() => [{ scale: getOrbScale(clockSec.get() % CYCLE_DURATION_SEC) }]);
  if (isMotionReduced) return { progress: (elapsedSec % CYCLE_DURATION_SEC) / CYCLE_DURATION_SEC };
  return { progress, orbTransform };
}
