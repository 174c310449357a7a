import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { useIsOnline } from '../contexts/network.js';
import { sizes } from '../styles/index.js';
import { showToast } from '../utils/toast.js';

/** The base of every control: a full-size touch target that shows when it is pressed. */
export function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

/** Returns the props that make a control explain itself offline, or null when it can be used. */
export function useOfflineProps(requiresNetwork) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!requiresNetwork || isOnline) return null;
  const message = t('offline.actionBlocked');
  return { accessibilityHint: message, onPress: () => showToast('error', message) };
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
});
