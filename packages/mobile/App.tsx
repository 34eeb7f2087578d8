// The root component: loads the stored state, then mounts the providers.

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceServicesContext } from './src/context/DeviceServicesContext';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { FeedFilterProvider } from './src/context/FeedFilterContext';
import { LocationProvider } from './src/context/LocationContext';
import { PreferencesProvider } from './src/context/PreferencesContext';
import { RealtimeProvider } from './src/context/RealtimeContext';
import { SearchAreaProvider } from './src/context/SearchAreaContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { NavigationRoot } from './src/navigation/NavigationRoot';
import type { DeviceServices } from './src/services/deviceServices';
import { startApp, type StartupState } from './src/services/startApp';

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  const [startup, setStartup] = useState<StartupState | null>(null);

  useEffect(() => {
    void startApp(deviceServices).then(setStartup);
  }, [deviceServices]);

  if (!startup) return null;
  return (
    <DeviceServicesContext value={deviceServices}>
      <QueryClientProvider client={startup.queryClient}>
        <PreferencesProvider initialPreferences={startup.preferences}>
          <ThemeProvider>
            <FeedbackProvider>
              <SessionProvider initialSession={startup.session}>
                <RealtimeProvider>
                  <LocationProvider>
                    <FeedFilterProvider>
                      <SearchAreaProvider>
                        <GestureHandlerRootView>
                          <SafeAreaProvider>
                            <KeyboardProvider>
                              <NavigationRoot />
                            </KeyboardProvider>
                          </SafeAreaProvider>
                        </GestureHandlerRootView>
                      </SearchAreaProvider>
                    </FeedFilterProvider>
                  </LocationProvider>
                </RealtimeProvider>
              </SessionProvider>
            </FeedbackProvider>
          </ThemeProvider>
        </PreferencesProvider>
      </QueryClientProvider>
    </DeviceServicesContext>
  );
}
