import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';
import { queryClient } from '../api/cache';
import { ToastHost } from '../components/ui/ToastHost';
import { deviceLanguage, useHasTexts, useLocale } from '../lib/i18n';
import { fetchTexts } from '../lib/languageSupport';
import { useOnline } from '../lib/online';
import { serverOrigin } from '../lib/server';
import { useIsSignedIn } from '../lib/session';
import { preloadScreens } from './lazyScreen';
import { titleOf } from './options';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

const linking = {
  enabled: true,
  prefixes: [createURL('/'), serverOrigin],
  // The tabs lie under any screen that a link or a reload opens, so its back control leads somewhere.
  config: { initialRouteName: 'Tabs' },
};

/** The first screen's own requests go first. */
const preloadDelayMs = 1000;

/** Signing out returns to the device's language, offline too. */
async function preload(): Promise<void> {
  await Promise.all([preloadScreens(), fetchTexts(deviceLanguage())]);
}

function useNavigationTheme(): Theme {
  const { theme, rt } = useUnistyles();
  const dark = rt.themeName === 'dark';
  return useMemo(() => {
    const { background, text, border, tint, accent } = theme.colors;
    const regular = { fontFamily: theme.fonts.regular, fontWeight: 'normal' } as const;
    return {
      dark,
      colors: { background, text, border, card: background, primary: tint, notification: accent },
      fonts: { ...DefaultTheme.fonts, regular, medium: regular },
    };
  }, [theme, dark]);
}

export function App(): ReactNode {
  const hasTexts = useHasTexts();
  const locale = useLocale();
  const theme = useNavigationTheme();
  const isOnline = useOnline();
  const isSignedIn = useIsSignedIn();

  useEffect(() => {
    if (!isOnline || !isSignedIn) return;
    const timer = setTimeout(() => void preload(), preloadDelayMs);
    return () => clearTimeout(timer);
  }, [isOnline, isSignedIn]);

  if (!hasTexts) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <Navigation
          linking={linking}
          theme={theme}
          documentTitle={{ formatter: (options) => titleOf(options ?? {}, locale) }}
        />
        <ToastHost />
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
