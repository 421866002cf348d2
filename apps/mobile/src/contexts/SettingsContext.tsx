import type { Settings } from '@quiltday/core/settings/settings';
import { createContext, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { useRuntime } from './RuntimeContext';
import { ThemeProvider } from './ThemeContext';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<Settings | null>(null);

/** Provides the settings and the theme that they select. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const runtime = useRuntime();
  const settings = useSyncExternalStore(runtime.settings.subscribe, runtime.settings.get);
  return (
    <SettingsContext value={settings}>
      <ThemeProvider textScaleSource={runtime.textScale} settings={settings}>
        {children}
      </ThemeProvider>
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
