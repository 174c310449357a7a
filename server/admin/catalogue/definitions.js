import { z } from 'zod';

import {
  allowUnlimited,
  COUNTRY_FIELD,
  defineCheckbox,
  defineGigabytes,
  defineInteger,
  defineMoney,
  defineOptionalText,
  defineText,
  ID_FIELD,
  TIME_FIELD,
} from './fields.js';
import { slugField } from '../../../domain/fields.js';

const PICKUP_KINDS = ['store', 'airport'];

const NAME_FIELD = defineText(100);
const ACTIVE_FIELD = defineCheckbox({ initialValue: true });

/**
 * The records that operators edit. Each entry gets a list, a form, a sidebar link and a step in
 * the set-up checklist. `name` is its path under /admin and its key in the locales.
 */
export const CATALOGUES = [
  {
    name: 'carriers',
    table: 'carriers',
    icon: 'business-outline',
    fields: { id: ID_FIELD, name: NAME_FIELD },
    titleField: 'name',
    listedFields: [],
  },
  {
    name: 'plans',
    table: 'plans',
    icon: 'pricetags-outline',
    fields: {
      id: ID_FIELD,
      carrierId: {
        schema: slugField,
        control: 'select',
        listOptions: ({ db }) =>
          db
            .selectFrom('carriers')
            .select(['id as value', 'name as label'])
            .orderBy('name')
            .execute(),
      },
      name: NAME_FIELD,
      monthlyKrw: defineMoney(0),
      dataGb: allowUnlimited(defineGigabytes(0)),
      voiceMin: allowUnlimited(defineInteger(0, 100_000)),
      contractMonths: defineInteger(0, 60),
      activationFeeKrw: defineMoney(0),
      passportOk: defineCheckbox({ initialValue: false }),
      active: ACTIVE_FIELD,
    },
    titleField: 'name',
    listedFields: ['carrierId', 'monthlyKrw', 'dataGb', 'activationFeeKrw', 'passportOk'],
  },
  {
    name: 'pickup-points',
    table: 'pickupPoints',
    icon: 'location-outline',
    fields: {
      id: ID_FIELD,
      kind: {
        schema: z.enum(PICKUP_KINDS),
        control: 'select',
        listOptions: ({ t }) =>
          PICKUP_KINDS.map((kind) => ({ value: kind, label: t(`fulfilments.${kind}`) })),
      },
      name: NAME_FIELD,
      terminal: { ...defineOptionalText(40), hint: 'catalogue.terminalHint' },
      address: defineText(200),
      directions: defineOptionalText(500),
      opensAt: TIME_FIELD,
      closesAt: { ...TIME_FIELD, hint: 'catalogue.hoursHint' },
      active: ACTIVE_FIELD,
    },
    titleField: 'name',
    listedFields: ['kind', 'terminal', 'opensAt', 'closesAt'],
  },
  {
    name: 'esim-packages',
    table: 'esimPackages',
    icon: 'cellular-outline',
    fields: {
      id: { ...ID_FIELD, hint: 'catalogue.packageIdHint' },
      countryCode: COUNTRY_FIELD,
      dataGb: defineGigabytes(0.01),
      days: defineInteger(1, 365),
      priceKrw: defineMoney(1),
      active: ACTIVE_FIELD,
    },
    titleField: 'countryCode',
    listedFields: ['dataGb', 'days', 'priceKrw'],
  },
];
