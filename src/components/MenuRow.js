import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Divider, Row } from './Layout.js';
import { MutedText, Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { colors, sizes } from '../styles/index.js';

export function MenuRow({ icon, label, value, accessory, color = colors.ink, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row gap="md">
        <Icon name={icon} color={color} />
        <Text color={color} style={styles.label}>
          {label}
        </Text>
        {Boolean(value) && <MutedText>{value}</MutedText>}
        {accessory}
        <Icon name="chevron-forward" size={16} />
      </Row>
    </Touchable>
  );
}

export function MenuCard({ children }) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { minHeight: sizes.button },
  label: { flexGrow: 1 },
});
