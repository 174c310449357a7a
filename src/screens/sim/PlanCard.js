import { useTranslation } from 'react-i18next';

import { usePlanFactFormatter } from './plan-facts.js';
import { PlanSummary } from './PlanSummary.js';
import { Button } from '../../components/Button.js';
import { FactColumns, Price } from '../../components/Facts.js';
import { Column, Row } from '../../components/Layout.js';
import { Hint } from '../../components/Note.js';
import { CheckMark } from '../../components/Selection.js';
import { MutedText, Text } from '../../components/Text.js';
import { Perforation, Ticket } from '../../components/Ticket.js';
import { Touchable } from '../../components/Touchable.js';
import { colors } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';

const CARD_FIELDS = ['dataGb', 'voiceMin', 'contractMonths'];

export function PlanCard({ plan, isAvailable, isCompared, onToggleCompared, onChoose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatPlanFact = usePlanFactFormatter();

  const compareCheckbox = (
    <Touchable
      role="checkbox"
      aria-checked={isCompared}
      aria-label={`${t('sim.compare.action')}: ${plan.name}`}
      onPress={onToggleCompared}
    >
      <Row gap="xs">
        <Text variant="tag" color={isCompared ? colors.accent : colors.muted}>
          {t('sim.compare.action')}
        </Text>
        <CheckMark isChecked={isCompared} />
      </Row>
    </Touchable>
  );

  return (
    <Ticket>
      <PlanSummary plan={plan} trailing={compareCheckbox} />
      <FactColumns facts={CARD_FIELDS.map((field) => formatPlanFact(plan, field))} />
      {plan.passportOk ? (
        <Hint icon="checkmark-circle" color={colors.success}>
          {t('sim.plans.passportOk')}
        </Hint>
      ) : (
        <Hint icon="id-card-outline">{t('sim.plans.cardOnly')}</Hint>
      )}
      <Perforation />
      <Row>
        <Column grow gap={null}>
          <Price amountKrw={plan.monthlyKrw} unit={t('sim.plans.perMonth')} />
          <MutedText variant="caption">
            {plan.activationFeeKrw
              ? t('sim.plans.fee', { amount: formatMoney(plan.activationFeeKrw) })
              : t('sim.plans.noFee')}
          </MutedText>
        </Column>
        <ChoosePlanButton plan={plan} isAvailable={isAvailable} onPress={onChoose} />
      </Row>
    </Ticket>
  );
}

export function ChoosePlanButton({ plan, isAvailable, onPress }) {
  const { t } = useTranslation();
  const label = isAvailable ? t('sim.plans.choose') : t('sim.plans.unavailable');
  return (
    <Button
      isCompact
      label={label}
      aria-label={`${label}: ${plan.name}`}
      disabled={!isAvailable}
      onPress={onPress}
    />
  );
}
