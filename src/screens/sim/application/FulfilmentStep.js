import { useTranslation } from 'react-i18next';

import { AirportFields, DeliveryFields, PickupPointField } from './FulfilmentFields.js';
import { FormStepScreen } from './StepScreen.js';
import { useStepForm } from './use-step-form.js';
import { FULFILMENTS, fulfilmentSchema } from '../../../../domain/sim-application.js';
import { RadioCardsField } from '../../../components/form/ChoiceFields.js';
import { QueryPlaceholder } from '../../../components/QueryState.js';
import { usePickupPoints } from '../../../queries/sim.js';
import { FULFILMENT_ICONS } from '../fulfilment.js';

const FIELDS_BY_FULFILMENT = {
  store: PickupPointField,
  airport: AirportFields,
  delivery: DeliveryFields,
};

function FulfilmentOptions({ form, pickupPoints }) {
  const { t } = useTranslation();
  const listPoints = (fulfilment) => pickupPoints.filter(({ kind }) => kind === fulfilment);
  const isOffered = (fulfilment) => fulfilment === 'delivery' || listPoints(fulfilment).length > 0;

  function resetPickupPoint(fulfilment) {
    const points = listPoints(fulfilment);
    form.setValue('pickupPointId', points.length === 1 ? points[0].id : '');
    form.clearErrors();
  }

  const options = FULFILMENTS.filter(isOffered).map((fulfilment) => {
    const Fields = FIELDS_BY_FULFILMENT[fulfilment];
    return {
      value: fulfilment,
      icon: FULFILMENT_ICONS[fulfilment],
      label: t(`sim.fulfilments.${fulfilment}`),
      detail: t(`sim.fulfilmentDetails.${fulfilment}`),
      content: <Fields control={form.control} pickupPoints={listPoints(fulfilment)} />,
    };
  });

  return (
    <RadioCardsField
      control={form.control}
      name="fulfilment"
      options={options}
      onChange={resetPickupPoint}
    />
  );
}

export function FulfilmentStep({ flow }) {
  const stepForm = useStepForm(fulfilmentSchema, flow);
  const pickupPointsQuery = usePickupPoints();
  return (
    <FormStepScreen flow={flow} stepForm={stepForm}>
      {pickupPointsQuery.data ? (
        <FulfilmentOptions form={stepForm.form} pickupPoints={pickupPointsQuery.data} />
      ) : (
        <QueryPlaceholder query={pickupPointsQuery} />
      )}
    </FormStepScreen>
  );
}
