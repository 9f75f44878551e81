import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import { AppNavigator } from '@/navigation/AppNavigator';
import { LanguageProvider } from '@/providers/LanguageProvider';
import { SettingsProvider } from '@/providers/SettingsProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import { ToastProvider } from '@/providers/ToastProvider';
import { ErrorBoundary } from '@/screens/CrashRecovery';
import type { Services } from '@/services/types';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SettingsProvider>
            <LanguageProvider>
              <ThemeProvider>
                <ToastProvider>
                  <ErrorBoundary>
                    <AppNavigator />
                  </ErrorBoundary>
                </ToastProvider>
              </ThemeProvider>
            </LanguageProvider>
          </SettingsProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
