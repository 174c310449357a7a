import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, Tile } from './Icon.js';
import { Text } from './Text.js';
import { Touchable, useOfflineProps } from './Touchable.js';
import { colors, radii, shadows, sizes, spacing, tones } from '../styles/index.js';

export function Button({
  label,
  icon,
  accessory,
  tone = tones.primary,
  isCompact,
  isLoading,
  disabled,
  requiresNetwork,
  grow,
  ...props
}) {
  const offlineProps = useOfflineProps(requiresNetwork);
  const currentTone = disabled || offlineProps ? tones.disabled : tone;
  const { color, backgroundColor } = currentTone;

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { backgroundColor },
        isCompact ? styles.compact : styles.regular,
        !isCompact && currentTone === tones.primary && shadows.button,
        grow && styles.grow,
      ]}
      {...props}
      {...offlineProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={isCompact ? 'label' : 'strong'} color={color} align="center">
        {label}
      </Text>
      {accessory}
    </Touchable>
  );
}

/** `label` is spoken, not shown. */
export function IconButton({
  label,
  icon,
  tone = tones.neutral,
  size = sizes.barButton,
  requiresNetwork,
  ...props
}) {
  const offlineProps = useOfflineProps(requiresNetwork);
  const currentTone = props.disabled || offlineProps ? tones.disabled : tone;
  return (
    <Touchable aria-label={label} style={styles.iconButton} {...props} {...offlineProps}>
      <Tile isRound icon={icon} tone={currentTone} size={size} />
    </Touchable>
  );
}

/** With `isInline` it takes one line of height, and its touch target overlaps its neighbours. */
export function TextButton({ label, icon, color = colors.accent, isInline, ...props }) {
  return (
    <Touchable style={[styles.textButton, isInline && styles.inline]} {...props}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant={isInline ? 'tag' : 'label'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: spacing.xs },
  regular: { minHeight: sizes.button, borderRadius: radii.button, paddingHorizontal: spacing.xl },
  compact: { borderRadius: radii.control, paddingHorizontal: spacing.lg },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
  iconButton: { alignItems: 'center' },
  textButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  inline: { marginVertical: -spacing.md },
});
