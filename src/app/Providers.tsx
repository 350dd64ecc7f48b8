import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Directed } from '../components/Layout';
import { WordingProvider } from '../i18n/WordingProvider';
import { displayChoices } from '../services/display-choices';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/services-context';
import { createTheme, ThemeContext } from '../theme';

export function Providers({ services, children }: { services: Services; children: ReactNode }) {
  const { device } = services.ports;
  const wording = useStore(services.wording);
  const { appearance } = useStore(displayChoices(services.deviceStore));
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance ?? phoneScheme;
  const textScale = useSyncExternalStore(device.onTextScale, device.textScale);
  const { language } = wording.choices;
  const theme = useMemo(
    () => createTheme(scheme, language, textScale),
    [scheme, language, textScale],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queries}>
        <WordingProvider wording={wording}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
                  <Directed style={{ backgroundColor: theme.colors.page }}>{children}</Directed>
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </WordingProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
