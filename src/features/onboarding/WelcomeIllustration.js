import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../ui/theme';

// The illustration takes the height that the text and the languages leave, within these limits.
const RESERVED_HEIGHT = 650;
const MIN_HEIGHT = 68;
const MAX_HEIGHT = 280;

// The app icon's bubble and wave, in its 1024-unit square.
const ICON_BUBBLE_PATH =
  'M382 232H642A180 180 0 0 1 822 412V552A180 180 0 0 1 642 732H392Q352 732 322 754L242 812C224 825 202 813 202 791V412A180 180 0 0 1 382 232Z';
const ICON_WAVE_PATH =
  'M298 500C318 430 328 366 356 366C396 366 392 588 438 588C480 588 480 426 520 426C556 426 556 512 592 512C616 512 622 484 652 484H728';
const HALO_RADII = [88, 68];
const ROUND_STROKE = { strokeLinecap: 'round', strokeLinejoin: 'round' };

/** The app's icon between an agitated message and a calm one. */
export function WelcomeIllustration() {
  const { colors, tints } = useTheme();
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const height = Math.min(Math.max(availableHeight, MIN_HEIGHT), MAX_HEIGHT);

  const renderMessage = (color, bubblePath, textPath) => (
    <G stroke={colors[color]} {...ROUND_STROKE}>
      <Path d={bubblePath} fill={tints[color]} strokeWidth={1.5} />
      <Path d={textPath} fill="none" strokeWidth={3} />
    </G>
  );

  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 360 180">
        <Defs>
          <LinearGradient id="iconFill" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.cyan} />
            <Stop offset="1" stopColor={colors.primary} />
          </LinearGradient>
        </Defs>
        {HALO_RADII.map((radius) => (
          <Circle key={radius} cx={180} cy={90} r={radius} fill={colors.primary} fillOpacity={0.1} />
        ))}
        {renderMessage(
          'high',
          'M34 26H100A18 18 0 0 1 100 70H20A4 4 0 0 1 16 66V44A18 18 0 0 1 34 26Z',
          'M32 49l7-9 8 17 8-20 8 21 8-18 8 15 8-13 7 10 8-5',
        )}
        {renderMessage(
          'low',
          'M260 110H326A18 18 0 0 1 344 128V150A4 4 0 0 1 340 154H260A18 18 0 0 1 260 110Z',
          'M258 126h68M258 138h42',
        )}
        <G transform="translate(108.3 19) scale(0.14)">
          <Path d={ICON_BUBBLE_PATH} fill="url(#iconFill)" />
          <Path d={ICON_WAVE_PATH} fill="none" stroke={colors.onPrimary} strokeWidth={44} {...ROUND_STROKE} />
        </G>
      </Svg>
    </View>
  );
}
