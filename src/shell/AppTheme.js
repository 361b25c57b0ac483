import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext, THEMES } from '../ui/theme';

/** `preference` is `system`, `light` or `dark`. */
export function AppTheme({ preference, services, children }) {
  const systemScheme = useColorScheme();
  const theme = THEMES[preference] ?? THEMES[systemScheme] ?? THEMES.light;

  useEffect(() => {
    services.systemUi.setColorScheme(preference);
  }, [services, preference]);

  useEffect(() => {
    services.systemUi.setBackgroundColor(theme.colors.background);
  }, [services, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
