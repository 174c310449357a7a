import { useTranslation } from 'react-i18next';

import { usePlanFactFormatter } from './plan-facts.js';
import { PlanSummary } from './PlanSummary.js';
import { formatPhone } from '../../../domain/phone.js';
import { Card } from '../../components/Card.js';
import { CopyField } from '../../components/CopyField.js';
import { FactLine } from '../../components/Facts.js';
import { Divider, Row } from '../../components/Layout.js';
import { PaymentTag } from '../../components/Payment.js';
import { useFormatters } from '../../utils/format.js';

export function ApplicationRecord({ application }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const formatPlanFact = usePlanFactFormatter();
  const { plan, paymentState, history } = application;

  return (
    <Card>
      <PlanSummary plan={plan} />
      {application.state === 'activated' && (
        <CopyField label={t('sim.status.number')} value={formatPhone(application.simNumber)} />
      )}
      {paymentState !== 'none' && (
        <Row>
          <PaymentTag paymentState={paymentState} amountKrw={plan.activationFeeKrw} />
        </Row>
      )}
      <FactLine {...formatPlanFact(plan, 'monthlyKrw')} />
      <FactLine label={t('sim.identity.fullName')} value={application.fullName} />
      <FactLine label={t(`sim.idTypes.${application.idType}`)} value={application.idNumber} />
      {history.length > 0 && <Divider />}
      {history.map(({ state, at }) => (
        <FactLine key={state} label={t(`sim.states.${state}`)} value={formatTimestamp(at)} />
      ))}
    </Card>
  );
}
