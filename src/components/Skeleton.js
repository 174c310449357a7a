import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card.js';
import { Column, Row } from './Layout.js';
import { colors, radii, spacing } from '../styles/index.js';

const PULSE_DURATION_MS = 800;

function Bar({ width, height = 14 }) {
  return <View style={[styles.bar, { width, height }]} />;
}

function SkeletonCard() {
  return (
    <Card>
      <Row gap="md">
        <Bar width={44} height={44} />
        <Column grow gap="sm">
          <Bar width="65%" />
          <Bar width="40%" />
        </Column>
      </Row>
      <Bar width="100%" />
      <Bar width="35%" height={22} />
    </Card>
  );
}

export function Skeleton() {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);

  // Reanimated skips this animation when the system asks for reduced motion.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ gap: spacing.md, opacity }}
    >
      <SkeletonCard />
      <SkeletonCard />
      <SkeletonCard />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.control, backgroundColor: colors.fill },
});
