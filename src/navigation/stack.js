import { createStackNavigator } from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { enableScreens } from 'react-native-screens';

// The default on phones. In a browser it takes inactive tabs out of the keyboard's tab order.
if (Platform.OS === 'web') enableScreens();

export const Stack = createStackNavigator();

export function useStackScreenOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    // Without a bounded card, lists in a browser render every row and do not scroll.
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'none' }),
  };
}
