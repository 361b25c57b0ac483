import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { mixColors } from './colors';
import { PALETTES } from './tokens';

const TINT_OPACITY = 0.12;

function createTheme(scheme) {
  const colors = PALETTES[scheme];
  const tintEntries = Object.entries(colors).map(([name, color]) => [
    name,
    mixColors(color, colors.card, TINT_OPACITY),
  ]);
  return { scheme, colors, tints: Object.fromEntries(tintEntries) };
}

export const THEMES = { dark: createTheme('dark'), light: createTheme('light') };

export const ThemeContext = createContext(THEMES.dark);

/** Returns `{scheme, colors, tints}`. A tint is the colour of the same name, faint, over a card. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(theme)`, created once a theme. */
export function createThemedStyles(getStyles) {
  const stylesByScheme = new Map();
  function getThemeStyles(theme) {
    if (!stylesByScheme.has(theme.scheme))
      stylesByScheme.set(theme.scheme, StyleSheet.create(getStyles(theme)));
    return stylesByScheme.get(theme.scheme);
  }
  return function useStyles() {
    return getThemeStyles(useTheme());
  };
}
