import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectApplicableValues } from './draft.js';
import { ReviewSections } from './ReviewSections.js';
import { findStepIndex } from './steps.js';
import { StepScreen } from './StepScreen.js';
import { simApplicationSchema } from '../../../../domain/sim-application.js';
import { Card } from '../../../components/Card.js';
import { FactLine } from '../../../components/Facts.js';
import { Divider } from '../../../components/Layout.js';
import { ErrorNote } from '../../../components/Note.js';
import { PaymentSheet, playSuccessHaptic } from '../../../components/Payment.js';
import { MutedText } from '../../../components/Text.js';
import { useSimDraft } from '../../../contexts/sim-draft.js';
import { useFormatters } from '../../../utils/format.js';
import { useDisclosure } from '../../../utils/use-disclosure.js';
import { usePlanFactFormatter } from '../plan-facts.js';
import { PlanSummary } from '../PlanSummary.js';

export function ReviewStep({ flow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const formatPlanFact = usePlanFactFormatter();
  const draft = useSimDraft();
  const paymentSheet = useDisclosure();
  const [values] = useState(() => selectApplicableValues(draft.getValues()));

  const { plan, submission } = flow;
  const feeKrw = plan.activationFeeKrw;
  const input = simApplicationSchema.parse({ ...values, planId: plan.id, expectedFeeKrw: feeKrw });

  function showStatus({ state }) {
    if (state === 'submitted') playSuccessHaptic();
    paymentSheet.close();
    navigation.popTo('SimStatus');
  }

  function returnToRefusedField(error) {
    const stepIndex = findStepIndex(Object.keys(error.fields ?? {}));
    if (stepIndex >= 0) flow.goToStep(stepIndex, error);
  }

  const submitApplication = () =>
    submission.mutate(input, { onSuccess: showStatus, onError: returnToRefusedField });
  const action = feeKrw
    ? { label: t('sim.review.continueToPayment'), onPress: paymentSheet.open }
    : { label: t('sim.review.submit'), onPress: submitApplication };

  return (
    <StepScreen
      flow={flow}
      action={{ ...action, requiresNetwork: true, isLoading: submission.isPending }}
      error={!paymentSheet.isOpen && <ErrorNote error={submission.error} />}
    >
      <Card>
        <PlanSummary plan={plan} />
        <FactLine {...formatPlanFact(plan, 'monthlyKrw')} />
        <MutedText>{t('sim.review.monthlyNote')}</MutedText>
        <Divider />
        <FactLine {...formatPlanFact(plan, 'activationFeeKrw')} />
        <FactLine label={t('payment.dueNow')} value={formatMoney(feeKrw)} variant="heading" />
      </Card>
      <ReviewSections input={input} onEdit={flow.goToStep} />
      <PaymentSheet
        disclosure={paymentSheet}
        amountKrw={feeKrw}
        refundNote={t('sim.review.refundNote')}
        mutation={submission}
        onPay={submitApplication}
      >
        <PlanSummary plan={plan} />
        <FactLine {...formatPlanFact(plan, 'activationFeeKrw')} />
      </PaymentSheet>
    </StepScreen>
  );
}
