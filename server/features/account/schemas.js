import { z } from 'zod';

import { ROLES } from '../../../domain/account.js';
import { languageField } from '../../../domain/fields.js';
import { SIM_STATES } from '../../../domain/sim-states.js';
import { timestampField, uuidField } from '../../http/schemas.js';

export const userSchema = z
  .object({
    id: uuidField,
    email: z.string(),
    displayName: z.string().nullable(),
    role: z.enum(ROLES).nullable(),
    language: languageField,
    isPremium: z.boolean(),
    premiumSince: timestampField.nullable(),
    termsAcceptedAt: timestampField.nullable(),
    createdAt: timestampField,
  })
  .meta({ id: 'User' });

export const USER_COLUMNS = Object.keys(userSchema.shape).map((field) => `users.${field}`);

export const summarySchema = z.object({
  applicationCount: z.int(),
  acceptedApplicationCount: z.int(),
  unreadMessageCount: z.int(),
  simState: z.enum(SIM_STATES).nullable(),
  esimCount: z.int(),
  activeEsimCount: z.int(),
  postCount: z.int(),
  jobPostCount: z.int(),
  newApplicantCount: z.int(),
});
