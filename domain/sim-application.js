import { z } from 'zod';

import { deliverySchema } from './address.js';
import { countryField } from './countries.js';
import { addDays, getSeoulDate } from './dates.js';
import {
  createIntegerField,
  createTextField,
  dateField,
  makeOptional,
  slugField,
  timeField,
} from './fields.js';
import {
  findIdNumberViolations,
  FULL_NAME_MAX_LENGTH,
  ID_TYPES,
  isLatinName,
  normalizeFullName,
  normalizeIdNumber,
} from './identity.js';
import { PAYMENT_MAX_KRW } from './payments.js';
import { phoneField } from './phone.js';
import { addRules, createRule, findMissingFields } from './validation.js';

export const FULFILMENTS = ['store', 'airport', 'delivery'];
export const ARRIVAL_MAX_DAYS_AHEAD = 90;

const REQUIRED_FIELDS_BY_FULFILMENT = {
  store: ['pickupPointId'],
  airport: ['pickupPointId', 'arrivalDate', 'arrivalTime'],
  delivery: ['delivery'],
};

const identityShape = {
  idType: z.enum(ID_TYPES),
  fullName: createTextField({ max: FULL_NAME_MAX_LENGTH })
    .overwrite(normalizeFullName)
    .refine(isLatinName, createRule('latinName')),
  idNumber: z.string().overwrite(normalizeIdNumber),
  nationality: countryField,
  birthDate: dateField,
  consent: z.boolean().refine((hasConsented) => hasConsented, createRule('consent')),
};

const contactShape = { phoneContact: phoneField, arrivalDate: makeOptional(dateField) };

const fulfilmentShape = {
  fulfilment: z.enum(FULFILMENTS),
  pickupPointId: makeOptional(slugField),
  arrivalDate: makeOptional(dateField),
  arrivalTime: makeOptional(timeField),
  delivery: deliverySchema.nullish(),
};

function findFulfilmentViolations(input) {
  return findMissingFields(input, REQUIRED_FIELDS_BY_FULFILMENT[input.fulfilment]);
}

export const identitySchema = addRules(z.object(identityShape), findIdNumberViolations);
export const contactSchema = z.object(contactShape);
export const fulfilmentSchema = addRules(z.object(fulfilmentShape), findFulfilmentViolations);

export const simApplicationSchema = addRules(
  z.object({
    planId: slugField,
    expectedFeeKrw: createIntegerField({ min: 0, max: PAYMENT_MAX_KRW }),
    ...identityShape,
    ...contactShape,
    ...fulfilmentShape,
  }),
  (input) => [...findIdNumberViolations(input), ...findFulfilmentViolations(input)],
);

export function getArrivalDateRange(now) {
  const today = getSeoulDate(now);
  return { min: today, max: addDays(today, ARRIVAL_MAX_DAYS_AHEAD) };
}

/** Checks the rules that depend on the clock or the plan. Absent fields are skipped. */
export function findSimViolations({ idType, birthDate, arrivalDate, fulfilment }, { plan, now }) {
  const { min: today, max: lastArrivalDate } = getArrivalDateRange(now);
  const violations = [];
  if (idType === 'passport' && !plan.passportOk) {
    violations.push({ field: 'idType', rule: 'passportNotAccepted' });
  }
  if (birthDate && birthDate > today) {
    violations.push({ field: 'birthDate', rule: 'dateInFuture' });
  }
  if (arrivalDate && arrivalDate > lastArrivalDate) {
    const values = { max: ARRIVAL_MAX_DAYS_AHEAD };
    violations.push({ field: 'arrivalDate', rule: 'dateTooFar', values });
  }
  if (arrivalDate && arrivalDate < today && fulfilment === 'airport') {
    violations.push({ field: 'arrivalDate', rule: 'dateInPast' });
  }
  return violations;
}

/** Times are HH:mm. Hours may span midnight; equal bounds mean open all day. */
export function isOpenAt({ opensAt, closesAt }, time) {
  if (opensAt < closesAt) return time >= opensAt && time < closesAt;
  return time >= opensAt || time < closesAt;
}
