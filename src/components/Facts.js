import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout.js';
import { MutedText, Paragraph, Text } from './Text.js';
import { colors, spacing } from '../styles/index.js';
import { useFormatters } from '../utils/format.js';

/** Shows `facts` ({ label, value }) in columns divided by rules. */
export function FactColumns({ facts }) {
  return (
    <Row align="stretch">
      {facts.map(({ label, value }, index) => (
        <Column key={label} gap="xxs" style={[styles.column, index > 0 && styles.divided]}>
          <MutedText variant="caption">{label}</MutedText>
          <Text variant="strong">{value}</Text>
        </Column>
      ))}
    </Row>
  );
}

export function FactLine({ label, value, variant = 'label' }) {
  return (
    <Row justify="space-between" align="baseline" gap="lg">
      <Paragraph style={styles.lineLabel}>{label}</Paragraph>
      <Text variant={variant} align="right">
        {value}
      </Text>
    </Row>
  );
}

/** A title over a detail line, between optional leading and trailing elements. */
export function Summary({
  leading,
  title,
  detail,
  detailLineCount,
  trailing,
  variant = 'strong',
  color,
  detailColor = colors.muted,
}) {
  return (
    <Row gap="md">
      {leading}
      <Column grow gap={null}>
        <Text variant={variant} color={color}>
          {title}
        </Text>
        {Boolean(detail) && (
          <MutedText color={detailColor} numberOfLines={detailLineCount}>
            {detail}
          </MutedText>
        )}
      </Column>
      {trailing}
    </Row>
  );
}

export function Price({ amountKrw, unit, variant = 'heading' }) {
  const { formatMoney } = useFormatters();
  return (
    <Text variant={variant}>
      {formatMoney(amountKrw)} <MutedText>{unit}</MutedText>
    </Text>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, minWidth: '28%' },
  divided: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.divider },
  lineLabel: { flexShrink: 0, maxWidth: '55%' },
});
