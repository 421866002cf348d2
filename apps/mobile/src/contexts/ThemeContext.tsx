import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '@quiltday/core/appearance/palette';
import type { Settings } from '@quiltday/core/settings/settings';
import { createContext, useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { LARGE_BUTTONS_BELOW_WIDTH, LARGE_TEXT_SCALE } from '../theme/metrics';
import type { TextScaleSource } from '../types/textScale';
import { useRequiredContext } from './useRequiredContext';

interface Theme extends Palette {
  isDark: boolean;
  textScale: number;
  hasLargeText: boolean;
  hasLargeButtons: boolean;
}

interface ThemeProviderProps extends PropsWithChildren {
  textScaleSource: TextScaleSource;
  /** Absent on the start-up and crash screens, which render without stored settings. */
  settings?: Settings;
}

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({ textScaleSource, settings, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const { width } = useWindowDimensions();
  const textScale = useSyncExternalStore(textScaleSource.subscribe, textScaleSource.get);

  const preference = settings?.theme ?? 'system';
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const hasLargeText = textScale >= LARGE_TEXT_SCALE;
  const hasLargeButtons = settings?.largeButtons ?? (width < LARGE_BUTTONS_BELOW_WIDTH || hasLargeText);

  const theme = useMemo(
    () => ({ ...(isDark ? DARK_PALETTE : LIGHT_PALETTE), isDark, textScale, hasLargeText, hasLargeButtons }),
    [isDark, textScale, hasLargeText, hasLargeButtons],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext, 'ThemeProvider');
}
