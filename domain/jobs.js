import { z } from 'zod';

import { AREA_IDS, KOREA_BOUNDS } from './areas.js';
import { getSeoulDate } from './dates.js';
import { createIntegerField, createTextField, dateField, makeOptional } from './fields.js';
import { JOB_TYPES } from './job-types.js';
import { addRules, findMissingFields } from './validation.js';

export const JOB_STATUSES = ['open', 'full', 'closed'];
export const HOURLY_PAY_MAX_KRW = 1_000_000;
export const JOB_TEXT_LIMITS = {
  title: 100,
  workplace: 100,
  description: 5000,
  schedule: 200,
  address: 200,
};

const jobFieldsSchema = z.object({
  title: createTextField({ max: JOB_TEXT_LIMITS.title }),
  workplace: createTextField({ max: JOB_TEXT_LIMITS.workplace }),
  description: createTextField({ max: JOB_TEXT_LIMITS.description, isMultiline: true }),
  area: z
    .string()
    .refine((area) => AREA_IDS.includes(area))
    .meta({ enum: AREA_IDS }),
  hourlyPayKrw: createIntegerField({ min: 1, max: HOURLY_PAY_MAX_KRW }),
  jobType: z.enum(JOB_TYPES),
  slots: createIntegerField({ min: 1, max: 999 }),
  schedule: createTextField({ max: JOB_TEXT_LIMITS.schedule }),
  closesAt: dateField,
  address: makeOptional(createTextField({ max: JOB_TEXT_LIMITS.address })),
  lat: z.number().min(KOREA_BOUNDS.south).max(KOREA_BOUNDS.north).nullish(),
  lng: z.number().min(KOREA_BOUNDS.west).max(KOREA_BOUNDS.east).nullish(),
});

function findCoordinateViolations(input) {
  return input.lat || input.lng ? findMissingFields(input, ['lat', 'lng']) : [];
}

export const jobSchema = addRules(jobFieldsSchema, findCoordinateViolations);
export const jobChangesSchema = addRules(jobFieldsSchema.partial(), findCoordinateViolations);

/** Checks the rules that depend on the clock or the stored post. Absent fields are skipped. */
export function findJobViolations(input, { now, minimumWageKrw, filledCount = 0 }) {
  const violations = [];
  if (input.hourlyPayKrw < minimumWageKrw) {
    const values = { min: minimumWageKrw };
    violations.push({ field: 'hourlyPayKrw', rule: 'minimumWage', values });
  }
  if (input.closesAt && input.closesAt < getSeoulDate(now)) {
    violations.push({ field: 'closesAt', rule: 'dateInPast' });
  }
  if (input.slots < filledCount) {
    violations.push({ field: 'slots', rule: 'slotsBelowFilled', values: { min: filledCount } });
  }
  return violations;
}

/** `closedAt` is set when the employer or an operator closes the post before `closesAt`. */
export function getJobStatus({ closedAt, closesAt, filledCount, slots }, now) {
  if (closedAt || closesAt < getSeoulDate(now)) return 'closed';
  return filledCount >= slots ? 'full' : 'open';
}
