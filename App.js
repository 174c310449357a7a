import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppFrame } from './src/components/AppFrame.js';
import { ErrorBoundary } from './src/components/ErrorBoundary.js';
import { SheetProvider } from './src/components/SheetProvider.js';
import { Toasts } from './src/components/Toasts.js';
import { AuthProvider } from './src/contexts/auth.js';
import { LanguageProvider } from './src/contexts/language.js';
import { NetworkProvider } from './src/contexts/network.js';
import { ServicesProvider } from './src/contexts/services.js';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { QueryProvider } from './src/queries/QueryProvider.js';

export function App({ services }) {
  return (
    <ServicesProvider value={services}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <LanguageProvider>
            <AppFrame>
              <ErrorBoundary>
                <NetworkProvider>
                  <AuthProvider>
                    <QueryProvider>
                      <SheetProvider>
                        <RootNavigator />
                      </SheetProvider>
                    </QueryProvider>
                  </AuthProvider>
                </NetworkProvider>
              </ErrorBoundary>
              <Toasts />
            </AppFrame>
          </LanguageProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ServicesProvider>
  );
}
