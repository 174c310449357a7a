import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { colors, radii, shadows, spacing, tones } from '../styles/index.js';

const MIN_WIDTH_FOR_ICONS = 360;

export function SegmentedControl({ label, options, value, onChange, tone = tones.neutral }) {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={null}
      align="stretch"
      style={[styles.track, { backgroundColor: tone.backgroundColor }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.accent : tone.color;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && hasRoomForIcons && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="label" color={color} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radii.control + 3 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.surface, ...shadows.card },
});
