import type { EventName } from '@quiltday/contracts/events';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { hideToast } from '../components/toasts';
import { useTheme } from '../contexts/ThemeContext';
import { useRefreshLoop } from '../hooks/useRefreshLoop';
import { useTrackEvent } from '../hooks/useTrackEvent';
import { LinkHandler } from './LinkHandler';
import { RootStack } from './RootStack';

const SCREEN_EVENTS: Partial<Record<string, EventName>> = {
  Today: 'todayViewed',
  Trends: 'trendsViewed',
  Patterns: 'patternsViewed',
  Medications: 'medicationsViewed',
  Questionnaires: 'questionnairesViewed',
  Appointment: 'appointmentViewed',
  Settings: 'settingsViewed',
  Paywall: 'paywallViewed',
};

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      fonts: DefaultTheme.fonts,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.card,
        text: colors.ink,
        border: colors.line,
        notification: colors.accent,
      },
    }),
    [colors, isDark],
  );
}

export function AppNavigation(): ReactNode {
  const theme = useNavigationTheme();
  const trackEvent = useTrackEvent();
  const navigationRef = useNavigationContainerRef();
  const previousScreen = useRef<string>(undefined);
  const [isReady, setIsReady] = useState(false);
  useRefreshLoop();

  function trackScreenChange(): void {
    const screen = navigationRef.getCurrentRoute()?.name;
    if (screen === undefined || screen === previousScreen.current) return;
    if (previousScreen.current === 'Onboarding' && screen === 'Today') trackEvent('onboardingCompleted');
    previousScreen.current = screen;
    const eventName = SCREEN_EVENTS[screen];
    if (eventName) trackEvent(eventName);
  }

  function handleReady(): void {
    setIsReady(true);
    trackEvent('appOpened');
    trackScreenChange();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={handleReady}
      onStateChange={() => {
        hideToast('undo');
        trackScreenChange();
      }}
    >
      <StatusBar style={theme.dark ? 'light' : 'dark'} />
      <RootStack />
      {isReady && <LinkHandler />}
    </NavigationContainer>
  );
}
