import { formatPhone } from '../../../../domain/phone.js';

/** Drops what was typed for a fulfilment other than the chosen one; the draft itself keeps it. */
export function selectApplicableValues(draftValues) {
  const { fulfilment, isInKorea, arrivalDate, arrivalTime, pickupPointId, delivery } = draftValues;
  return {
    ...draftValues,
    arrivalDate: fulfilment === 'airport' || !isInKorea ? arrivalDate : null,
    arrivalTime: fulfilment === 'airport' ? arrivalTime : null,
    pickupPointId: fulfilment === 'delivery' ? null : pickupPointId,
    delivery: fulfilment === 'delivery' ? delivery : null,
  };
}

/** Prefills a new application from an earlier one. The app only ever has the masked number. */
export function convertApplicationToDraft(application) {
  const { idType, fullName, nationality, birthDate, fulfilment, delivery } = application;
  return {
    idType,
    fullName,
    nationality,
    birthDate,
    fulfilment,
    phoneContact: formatPhone(application.phoneContact),
    isInKorea: application.arrivalDate === null,
    arrivalDate: application.arrivalDate ?? '',
    arrivalTime: application.arrivalTime ?? '',
    pickupPointId: application.pickupPointId ?? '',
    ...(delivery && { delivery: { ...delivery, unit: delivery.unit ?? '' } }),
  };
}
