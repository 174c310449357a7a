import { StyleSheet } from 'react-native';

import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { radii, spacing, tones } from '../styles/index.js';

const MAX_BADGE_COUNT = 99;

export function Tag({ label, icon, tone = tones.neutral, style }) {
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tone.backgroundColor }, style]}>
      {icon && <Icon name={icon} size={13} color={tone.color} />}
      <Text variant="tag" color={tone.color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({ count, style }) {
  if (!count) return null;
  const label = count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count;
  return <Tag label={label} tone={tones.primary} style={[styles.badge, style]} />;
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  badge: { minWidth: 20, justifyContent: 'center', paddingHorizontal: 6, paddingVertical: 2 },
});
