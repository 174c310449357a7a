import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Opens the app's page in Settings. Returns false in a browser, which has no such link. */
export function openSystemSettings() {
  if (Platform.OS === 'web') return false;
  Linking.openSettings();
  return true;
}
