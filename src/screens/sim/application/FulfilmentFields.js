import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArrivalDateField } from './ArrivalDateField.js';
import { ARRIVAL_MAX_DAYS_AHEAD, isOpenAt } from '../../../../domain/sim-application.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { FieldError } from '../../../components/form/FieldFrame.js';
import { TextField } from '../../../components/form/TextField.js';
import { useRevealingRef } from '../../../components/form/use-revealing-ref.js';
import { Column, Divider, Row } from '../../../components/Layout.js';
import { Hint, WarningNote } from '../../../components/Note.js';
import { OptionRow } from '../../../components/Selection.js';
import { joinDetails } from '../../../utils/format.js';
import { formatOpeningHours, formatPickupPointName } from '../fulfilment.js';

export function PickupPointField({ control, pickupPoints }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'pickupPointId' });
  return (
    <Column ref={useRevealingRef(field.ref)}>
      <Divider />
      {pickupPoints.map((point) => (
        <OptionRow
          key={point.id}
          variant="label"
          title={formatPickupPointName(point, t)}
          detail={joinDetails(formatOpeningHours(point, t), point.directions ?? point.address)}
          isChecked={point.id === field.value}
          onPress={() => field.onChange(point.id)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

export function AirportFields({ control, pickupPoints }) {
  const { t } = useTranslation();
  const [pickupPointId, arrivalTime] = useWatch({
    control,
    name: ['pickupPointId', 'arrivalTime'],
  });
  const point = pickupPoints.find(({ id }) => id === pickupPointId);
  const isClosedOnArrival = Boolean(point && arrivalTime) && !isOpenAt(point, arrivalTime);

  return (
    <>
      <PickupPointField control={control} pickupPoints={pickupPoints} />
      <Row wrap align="flex-start">
        <Column style={styles.halfWidth}>
          <ArrivalDateField control={control} />
        </Column>
        <Column style={styles.halfWidth}>
          <DateTimeField
            control={control}
            name="arrivalTime"
            mode="time"
            label={t('sim.contact.arrivalTime')}
            startValue="12:00"
          />
        </Column>
      </Row>
      {isClosedOnArrival && (
        <WarningNote>
          {t('sim.pickup.closedOnArrival', { hours: formatOpeningHours(point, t) })}
        </WarningNote>
      )}
      <Hint>{t('sim.contact.arrivalHint', { max: ARRIVAL_MAX_DAYS_AHEAD })}</Hint>
    </>
  );
}

export function DeliveryFields({ control }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="delivery.postcode"
        label={t('sim.delivery.postcode')}
        inputMode="numeric"
        autoComplete="postal-code"
      />
      <TextField
        control={control}
        name="delivery.street"
        wrapsText
        label={t('sim.delivery.street')}
        hint={t('sim.delivery.streetHint')}
        autoComplete="street-address"
      />
      <TextField control={control} name="delivery.unit" label={t('sim.delivery.unit')} />
    </>
  );
}

const styles = StyleSheet.create({ halfWidth: { flexGrow: 1, flexBasis: 155 } });
