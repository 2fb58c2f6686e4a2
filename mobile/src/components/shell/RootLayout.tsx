import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { i18n, pickLocale } from '../../i18n/i18n';
import { RuntimeProvider } from '../../runtime/RuntimeProvider';
import { usePreference } from '../../store/preferencesStore';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { FONT_FAMILIES } from '../../theme/tokens';
import { SheetProvider } from '../ui/SheetProvider';
import { ToastHost } from '../ui/toast';
import { BackgroundTasks } from './BackgroundTasks';
import { useStackOptions } from './useStackOptions';

const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

function RootStack(): ReactElement {
  const isOnboarded = usePreference('onboarded');
  return (
    <Stack screenOptions={{ ...useStackOptions(), animation: 'fade' }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

function ThemedApp(): ReactElement {
  const language = usePreference('language');
  const systemLocale = pickLocale(useLocales());
  const locale = language === 'system' ? systemLocale : language;

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider preference={usePreference('theme')}>
      <SheetProvider>
        <RootStack />
      </SheetProvider>
      <ToastHost />
      <BackgroundTasks />
    </ThemeProvider>
  );
}

export function RootLayout(): ReactElement {
  // If the fonts fail to load, the system font is used.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <RuntimeProvider>{(areFontsLoaded || fontError) && <ThemedApp />}</RuntimeProvider>
    </GestureHandlerRootView>
  );
}
