import { useTranslation } from 'react-i18next';

import { STEPS } from './steps.js';
import { formatDeliveryAddress } from '../../../../domain/address.js';
import { formatPhone } from '../../../../domain/phone.js';
import { TextButton } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { FactLine } from '../../../components/Facts.js';
import { Row } from '../../../components/Layout.js';
import { Heading } from '../../../components/Text.js';
import { usePickupPoints } from '../../../queries/sim.js';
import { useFormatters } from '../../../utils/format.js';
import { formatPickupPointName } from '../fulfilment.js';

/** Returns, for each form step, its [label, value] pairs. */
function useFactsByStep(input) {
  const { t } = useTranslation();
  const { formatCountry, formatDate } = useFormatters();
  const pickupPoint = usePickupPoints().data?.find(({ id }) => id === input.pickupPointId);
  const destination = input.delivery
    ? formatDeliveryAddress(input.delivery)
    : pickupPoint && formatPickupPointName(pickupPoint, t);

  return [
    [
      [t('sim.identity.fullName'), input.fullName],
      [t(`sim.idTypes.${input.idType}`), input.idNumber],
      [t('sim.identity.nationality'), formatCountry(input.nationality)],
      [t('sim.identity.birthDate'), formatDate(input.birthDate)],
    ],
    [
      [t('common.phone'), formatPhone(input.phoneContact)],
      [t('sim.contact.arrivalDate'), input.arrivalDate && formatDate(input.arrivalDate)],
    ],
    [
      [t(`sim.fulfilments.${input.fulfilment}`), destination],
      [t('sim.contact.arrivalTime'), input.arrivalTime],
    ],
  ];
}

export function ReviewSections({ input, onEdit }) {
  const { t } = useTranslation();
  return useFactsByStep(input).map((facts, stepIndex) => {
    const title = t(`sim.steps.${STEPS[stepIndex].name}`);
    return (
      <Card key={title}>
        <Row justify="space-between">
          <Heading>{title}</Heading>
          <TextButton
            isInline
            label={t('common.edit')}
            aria-label={`${t('common.edit')}: ${title}`}
            onPress={() => onEdit(stepIndex)}
          />
        </Row>
        {facts.map(
          ([label, value]) => value && <FactLine key={label} label={label} value={value} />,
        )}
      </Card>
    );
  });
}
