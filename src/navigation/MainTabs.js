import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { STACK_SCREENS, TABS } from './routes.js';
import { Stack, useStackScreenOptions } from './stack.js';
import { TabBar } from './TabBar.js';
import { SimDraftProvider } from '../contexts/sim-draft.js';
import { useUserSync } from '../queries/account.js';
import { useRealtimeUpdates } from '../queries/realtime.js';
import { useLatestSimApplication } from '../queries/sim.js';
import { TAB_ROOT } from '../utils/navigation.js';

const Tabs = createBottomTabNavigator();

function TabStack({ route }) {
  const tab = TABS.find(({ name }) => name === route.name);
  return (
    <Stack.Navigator screenOptions={useStackScreenOptions()}>
      <Stack.Screen name={TAB_ROOT} component={tab.component} />
      {STACK_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

function BackgroundSync() {
  useUserSync();
  useRealtimeUpdates();
  // Keeps the pickup ticket stored and current even if its screen is never opened online.
  useLatestSimApplication();
  return null;
}

export function MainTabs() {
  return (
    <SimDraftProvider>
      <BackgroundSync />
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} component={TabStack} />
        ))}
      </Tabs.Navigator>
    </SimDraftProvider>
  );
}
