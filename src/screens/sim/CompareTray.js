import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CarrierTile } from './PlanSummary.js';
import { MAX_COMPARED_PLANS } from '../../../domain/plans.js';
import { Button, IconButton } from '../../components/Button.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { colors, gradients, radii, spacing, tones } from '../../styles/index.js';

export function CompareTray({ plans, onClear, onCompare }) {
  const { t } = useTranslation();
  return (
    <LinearGradient {...gradients.night} style={styles.tray}>
      <IconButton
        icon="close"
        size={30}
        tone={tones.onDark}
        label={t('common.clear')}
        onPress={onClear}
      />
      <Row grow wrap gap="xs">
        {plans.map((plan) => (
          <CarrierTile key={plan.id} plan={plan} size={28} />
        ))}
        <Text variant="tag" color={colors.onDark}>
          {t('sim.compare.selected', { selected: plans.length, max: MAX_COMPARED_PLANS })}
        </Text>
      </Row>
      <Button
        isCompact
        tone={tones.surface}
        label={t('sim.compare.action')}
        disabled={plans.length < 2}
        onPress={onCompare}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
});
