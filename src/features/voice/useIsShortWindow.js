import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** Large system text makes a window short too. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_WINDOW_HEIGHT;
}
