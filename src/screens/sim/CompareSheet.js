import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { isPlanAvailable, usePlanFactFormatter } from './plan-facts.js';
import { ChoosePlanButton } from './PlanCard.js';
import { CarrierTile } from './PlanSummary.js';
import { findBestPlanIds } from '../../../domain/plans.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Sheet } from '../../components/Sheet.js';
import { MutedText, Text } from '../../components/Text.js';
import { radii, spacing, tones } from '../../styles/index.js';
import { joinDetails } from '../../utils/format.js';

const COMPARED_FIELDS = ['monthlyKrw', 'dataGb', 'voiceMin', 'contractMonths', 'activationFeeKrw'];

function ComparisonRow({ plans, field }) {
  const { t } = useTranslation();
  const formatPlanFact = usePlanFactFormatter();
  const bestPlanIds = findBestPlanIds(plans, field);

  return (
    <Column gap="xs">
      <MutedText variant="caption">{t(`sim.plans.fields.${field}`)}</MutedText>
      <Row align="stretch">
        {plans.map((plan) => {
          const { value } = formatPlanFact(plan, field);
          const isBest = bestPlanIds.includes(plan.id);
          const { color, backgroundColor } = isBest ? tones.success : tones.neutral;
          return (
            <Row
              key={plan.id}
              grow
              accessible
              role="group"
              aria-label={joinDetails(plan.name, value, isBest && t('sim.compare.best'))}
              gap="xxs"
              style={[styles.cell, { backgroundColor }]}
            >
              {isBest && <Icon name="checkmark" size={14} color={color} />}
              <Text variant="label" color={color} align="center">
                {value}
              </Text>
            </Row>
          );
        })}
      </Row>
    </Column>
  );
}

export function CompareSheet({ disclosure, plans, config, onChoose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      disclosure={disclosure}
      title={t('sim.compare.title')}
      subtitle={t('sim.compare.subtitle')}
    >
      <Row align="flex-start">
        {plans.map((plan) => (
          <Column key={plan.id} grow gap="xs" align="center">
            <CarrierTile plan={plan} />
            <Text variant="label" align="center">
              {plan.name}
            </Text>
          </Column>
        ))}
      </Row>
      {COMPARED_FIELDS.map((field) => (
        <ComparisonRow key={field} plans={plans} field={field} />
      ))}
      <Row>
        {plans.map((plan) => (
          <Column key={plan.id} grow>
            <ChoosePlanButton
              plan={plan}
              isAvailable={isPlanAvailable(plan, config)}
              onPress={() => onChoose(plan)}
            />
          </Column>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: {
    justifyContent: 'center',
    paddingVertical: 10,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
});
