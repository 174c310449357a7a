import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { Icon } from './Icon.js';
import { colors, sizes, spacing, typography } from '../styles/index.js';

const ICONS = {
  success: <Icon name="checkmark-circle" color={colors.success} />,
  error: <Icon name="alert-circle" color={colors.danger} />,
  info: <Icon name="notifications" color={colors.primary} />,
};
const TOAST_OPTIONS = { titleStyle: { ...typography.label, color: colors.ink } };

export function Toasts() {
  const { top } = useSafeAreaInsets();
  return (
    <Toaster
      theme="light"
      fullWindowOverlay={false}
      visibleToasts={1}
      offset={top + sizes.topBar + spacing.md}
      icons={ICONS}
      toastOptions={TOAST_OPTIONS}
    />
  );
}
