import { StyleSheet, View } from 'react-native';

import { Touchable } from './Touchable.js';
import { colors, radii, shadows, spacing } from '../styles/index.js';

const BORDER_WIDTH = 2;

/** A card with `onPress` is one button, so it must not contain other controls. */
export function Card({ isSelected, style, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, isSelected && styles.selected, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg - BORDER_WIDTH,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  selected: { borderColor: colors.primary },
});
