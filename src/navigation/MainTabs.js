import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { STACK_SCREENS, TABS } from './routes.js';
import { Stack, useStackScreenOptions } from './stack.js';
import { TabBar } from './TabBar.js';
import { SimDraftProvider, useSimDraft } from '../contexts/sim-draft.js';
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
  const simState = useLatestSimApplication().data?.state;
  const simDraft = useSimDraft();

  // A payment that is still being checked may yet be declined, and then the form is needed again.
  useEffect(() => {
    if (simState === 'submitted') simDraft.clearValues();
  }, [simState, simDraft]);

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
