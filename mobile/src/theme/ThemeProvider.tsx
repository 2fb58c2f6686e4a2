import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme as nativeColorScheme, vars } from 'nativewind';
import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { toCssVariableName } from './tailwindTheme';
import { PALETTES, type ColorScheme, type Palette } from './tokens';

interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}

const ThemeContext = createContext<Theme>({ scheme: 'light', colors: PALETTES.light });

export function useTheme(): Theme {
  return use(ThemeContext);
}

function buildCssVariables(colors: Palette): ReturnType<typeof vars> {
  const entries = Object.entries(colors).map(([role, color]) => [toCssVariableName(role), color]);
  return vars(Object.fromEntries(entries));
}

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = useMemo(() => ({ scheme, colors: PALETTES[scheme] }), [scheme]);
  const cssVariables = useMemo(() => buildCssVariables(theme.colors), [theme]);

  // The keyboard and system dialogs follow the native scheme.
  useEffect(() => nativeColorScheme.set(preference), [preference]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={cssVariables}>
        {children}
      </View>
    </ThemeContext>
  );
}
