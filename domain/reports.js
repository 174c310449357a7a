import { z } from 'zod';

import { createTextField } from './fields.js';

export const REPORT_TARGET_TYPES = ['post', 'comment', 'job', 'user'];
export const REPORT_HIDE_THRESHOLD = 3;

/** The app sends one of these as `reason`, so that staff read it in their own language. */
export const REPORT_REASONS = ['spam', 'scam', 'harassment', 'illegal', 'privacy', 'other'];

export const reportSchema = z.object({
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.uuid(),
  reason: createTextField({ max: 500, isMultiline: true }),
});
