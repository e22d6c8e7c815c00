import { FONT_ASSETS, ThemeProvider } from '@buscue/ui';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface AppShellProps {
  /** The splash screen stays until this is true and the fonts have loaded. */
  isReady: boolean;
  textScale?: number;
  children: ReactNode;
}

export function AppShell({ isReady, textScale, children }: AppShellProps) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  // A font that fails to load leaves the system's, which is better than no app.
  const isVisible = isReady && (hasLoadedFonts || fontError !== null);

  useEffect(() => {
    if (isVisible) void hideAsync();
  }, [isVisible]);

  return (
    <SafeAreaProvider>
      <ThemeProvider textScale={textScale}>
        <StatusBar style="auto" />
        {isVisible && children}
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
