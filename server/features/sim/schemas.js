import { z } from 'zod';

import { ID_TYPES } from '../../../domain/identity.js';
import { PAYMENT_STATES } from '../../../domain/payments.js';
import { FULFILMENTS } from '../../../domain/sim-application.js';
import { SIM_STATES } from '../../../domain/sim-states.js';
import { calendarDateField, timestampField, uuidField } from '../../http/schemas.js';

export const carrierSchema = z.object({ id: z.string(), name: z.string() });

export const planSchema = z
  .object({
    id: z.string(),
    carrierId: z.string(),
    carrierName: z.string(),
    name: z.string(),
    monthlyKrw: z.int(),
    dataGb: z.number().describe('-1 means unlimited'),
    voiceMin: z.int().describe('-1 means unlimited'),
    contractMonths: z.int(),
    activationFeeKrw: z.int(),
    passportOk: z.boolean(),
    active: z.boolean(),
  })
  .meta({ id: 'Plan' });

export const pickupPointSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['store', 'airport']),
    name: z.string(),
    terminal: z.string().nullable(),
    address: z.string(),
    directions: z.string().nullable(),
    opensAt: z.string(),
    closesAt: z.string(),
  })
  .meta({ id: 'PickupPoint' });

export const scanResultSchema = z.object({
  fullName: z.string().nullable(),
  idNumber: z.string().nullable(),
  nationality: z.string().nullable(),
  birthDate: calendarDateField.nullable(),
  confidence: z.number(),
  hint: z.enum(['no_card', 'blur', 'glare', 'cut_off']).nullable(),
});

export const simApplicationReplySchema = z
  .object({
    id: uuidField,
    userId: uuidField,
    planId: z.string(),
    plan: planSchema,
    fullName: z.string(),
    idType: z.enum(ID_TYPES),
    idNumber: z.string().describe('Masked'),
    nationality: z.string(),
    birthDate: calendarDateField,
    phoneContact: z.string(),
    arrivalDate: calendarDateField.nullable(),
    arrivalTime: z.string().nullable(),
    fulfilment: z.enum(FULFILMENTS),
    pickupPointId: z.string().nullable(),
    pickupPoint: pickupPointSchema.nullable(),
    airportTerminal: z.string().nullable(),
    delivery: z
      .object({ postcode: z.string(), street: z.string(), unit: z.string().nullable() })
      .nullable(),
    deliveryAddress: z.string().nullable(),
    state: z.enum(SIM_STATES),
    pickupCode: z.string(),
    courier: z.string().nullable(),
    trackingNo: z.string().nullable(),
    simNumber: z.string().nullable(),
    reason: z.string().nullable(),
    receivedAt: timestampField.nullable(),
    paymentState: z.enum(PAYMENT_STATES),
    history: z.array(z.object({ state: z.enum(SIM_STATES), at: timestampField })),
    createdAt: timestampField,
  })
  .meta({ id: 'SimApplication' });
