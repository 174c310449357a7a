import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout.js';
import { Heading, Text } from './Text.js';
import { colors, gradients, radii, spacing } from '../styles/index.js';

const OVERLAP = 48;

/** The gradient head of a screen. With `isOverlapped`, the first card covers its lower edge. */
export function TitleBand({
  title,
  subtitle,
  action,
  gradient = gradients.dusk,
  isOverlapped,
  children,
}) {
  return (
    <LinearGradient {...gradient} style={[styles.band, isOverlapped && styles.overlapped]}>
      <Column gap="xxs">
        <Row justify="space-between">
          <Heading level={1} variant="title" color={colors.onDark} maxFontSizeMultiplier={1.4}>
            {title}
          </Heading>
          {action}
        </Row>
        {Boolean(subtitle) && <Text color={colors.onDarkMuted}>{subtitle}</Text>}
      </Column>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  band: {
    gap: spacing.md,
    paddingTop: radii.topBar + spacing.lg,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  overlapped: { paddingBottom: OVERLAP, marginBottom: -OVERLAP },
});
