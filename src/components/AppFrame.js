import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useServices } from '../contexts/services.js';
import { loadFonts } from '../services/fonts.js';
import { colors, shadows, sizes } from '../styles/index.js';

/** Holds the splash screen until fonts load, and centres the app in a wide window. */
export function AppFrame({ children }) {
  const { webBasePath, crashReporter } = useServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    loadFonts(webBasePath)
      .catch(crashReporter.reportError)
      .finally(() => {
        setIsReady(true);
        hideSplashScreen();
      });
  }, [webBasePath, crashReporter]);

  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="dark" />
      <View style={styles.column}>{isReady && children}</View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.divider },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.appMaxWidth,
    overflow: 'hidden',
    backgroundColor: colors.canvas,
    ...shadows.card,
  },
});
