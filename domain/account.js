import { z } from 'zod';

import { createTextField, languageField } from './fields.js';
import { compactCode, foldWidth } from './text.js';
import { createRule } from './validation.js';

export const SELECTABLE_ROLES = ['member', 'employer'];
export const ROLES = [...SELECTABLE_ROLES, 'operator'];
export const DISPLAY_NAME_MAX_LENGTH = 40;

const EMAIL_MAX_LENGTH = 254;

export const emailField = z
  .string()
  .overwrite((email) => foldWidth(email).replace(/。/g, '.').toLowerCase())
  .refine(
    (email) => email.length <= EMAIL_MAX_LENGTH && z.regexes.email.test(email),
    createRule('email'),
  );

export const codeRequestSchema = z.object({ email: emailField });

export const codeVerificationSchema = z.object({
  email: emailField,
  code: z.string().max(100).overwrite(compactCode),
});

export const profileSchema = z.object({
  language: languageField,
  role: z.enum(SELECTABLE_ROLES),
  displayName: createTextField({ max: DISPLAY_NAME_MAX_LENGTH }),
});
