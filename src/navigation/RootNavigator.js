import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { createLinking } from './linking.js';
import { MainTabs } from './MainTabs.js';
import { createSecondaryScreen, SECONDARY_SCREENS_MODULE } from './secondary-screen.js';
import { Stack, useStackScreenOptions } from './stack.js';
import { useAccount } from '../contexts/auth.js';
import { useServices } from '../contexts/services.js';
import { usePreloadedModules } from '../queries/modules.js';
import { CodeScreen } from '../screens/auth/CodeScreen.js';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen.js';
import { LAZY_MODULES } from '../screens/lazy-modules.js';

const DOCUMENT_TITLE = { enabled: false };

const OnboardingScreen = createSecondaryScreen('OnboardingScreen');
const LegalScreen = createSecondaryScreen('LegalScreen');
const HelpScreen = createSecondaryScreen('HelpScreen');
const DeleteAccountScreen = createSecondaryScreen('DeleteAccountScreen');

// A removed screen stays mounted while it animates out, after its session has ended.
function SessionGate({ children }) {
  return useAccount().session ? children : null;
}

function renderWithSession({ children }) {
  return <SessionGate>{children}</SessionGate>;
}

export function RootNavigator() {
  const { user } = useAccount();
  const { webBasePath } = useServices();
  const screenOptions = useStackScreenOptions();
  const linking = useMemo(() => createLinking(webBasePath), [webBasePath]);
  usePreloadedModules([SECONDARY_SCREENS_MODULE, ...Object.values(LAZY_MODULES)]);

  return (
    <NavigationContainer linking={linking} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator screenOptions={screenOptions}>
        {!user && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {!user && <Stack.Screen name="Code" component={CodeScreen} />}
        {user && !user.role && (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} layout={renderWithSession} />
        )}
        {user?.role && <Stack.Screen name="Main" component={MainTabs} layout={renderWithSession} />}
        <Stack.Screen name="Terms" component={LegalScreen} />
        <Stack.Screen name="Privacy" component={LegalScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
