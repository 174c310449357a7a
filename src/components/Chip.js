import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { colors, radii, sizes, spacing, tones } from '../styles/index.js';

/** A pill-shaped control for the dark title band. */
export function Chip({ label, icon, trailingIcon, isActive, ...props }) {
  const { color, backgroundColor } = isActive ? tones.surface : tones.onDark;
  return (
    <Touchable {...props}>
      <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

export function ChipSelect({ options, value, onChange }) {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          aria-checked={option.value === value}
          isActive={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.onDarkEdge,
  },
  row: { flexGrow: 0, marginHorizontal: -spacing.xl },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
