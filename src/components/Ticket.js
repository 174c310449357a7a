import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Column, Row } from './Layout.js';
import { colors, gradients, radii, shadows, spacing } from '../styles/index.js';

const NOTCH_SIZE = 18;

export function Ticket({ head, children }) {
  return (
    <View style={styles.ticket}>
      {head && (
        <LinearGradient {...gradients.orange} style={styles.head}>
          {head}
        </LinearGradient>
      )}
      <Column style={styles.body}>{children}</Column>
    </View>
  );
}

export function Perforation() {
  return (
    <Row aria-hidden style={styles.perforation}>
      <View style={styles.notch} />
      <Column grow>
        <Svg width="100%" height={2}>
          <Line x2="100%" y1={1} y2={1} stroke={colors.track} strokeDasharray="3 3" />
        </Svg>
      </Column>
      <View style={styles.notch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  ticket: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  head: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { padding: spacing.lg },
  perforation: { marginHorizontal: -spacing.lg - NOTCH_SIZE / 2, marginVertical: -spacing.sm },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.fill,
  },
});
