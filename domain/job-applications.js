import { z } from 'zod';

import { createTextField, makeOptional } from './fields.js';
import { phoneField } from './phone.js';
import { addRules, findMissingFields } from './validation.js';

export const PENDING_APPLICATION_STATES = ['submitted', 'viewed'];
export const APPLICATION_STATES = [
  ...PENDING_APPLICATION_STATES,
  'accepted',
  'rejected',
  'withdrawn',
];
export const APPLICANT_FILTERS = ['all', 'pending', 'accepted', 'rejected'];
export const APPLICATION_MESSAGE_MAX_LENGTH = 500;

export const jobApplicationSchema = addRules(
  z.object({
    message: createTextField({
      max: APPLICATION_MESSAGE_MAX_LENGTH,
      isMultiline: true,
      isRequired: false,
    }).default(''),
    sharePhone: z.boolean().default(false),
    phone: makeOptional(phoneField),
  }),
  (input) => (input.sharePhone ? findMissingFields(input, ['phone']) : []),
);

/** Returns the error code that prevents `user` from applying, or null when they may apply. */
export function getApplyErrorCode(jobStatus, user) {
  if (user.role !== 'member') return 'forbidden';
  if (jobStatus === 'closed') return 'post_closed';
  if (jobStatus === 'full' && !user.isPremium) return 'post_full';
  return null;
}

/** Only a pending application can be accepted, rejected or withdrawn. */
export function isApplicationPending({ state }) {
  return PENDING_APPLICATION_STATES.includes(state);
}
