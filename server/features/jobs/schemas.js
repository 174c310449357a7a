import { z } from 'zod';

import { AREA_IDS } from '../../../domain/areas.js';
import { createIntegerField, makeOptional } from '../../../domain/fields.js';
import { APPLICATION_STATES } from '../../../domain/job-applications.js';
import { JOB_TYPES } from '../../../domain/job-types.js';
import { HOURLY_PAY_MAX_KRW, JOB_STATUSES } from '../../../domain/jobs.js';
import {
  calendarDateField,
  pageQuerySchema,
  timestampField,
  translatedRecordShape,
  uuidField,
} from '../../http/schemas.js';

function createCommaListField(values) {
  // A repeated query parameter arrives as an array, which String() also joins with commas.
  const splitList = (list) =>
    String(list)
      .split(/[\s,]+/)
      .filter(Boolean);
  return z.preprocess(splitList, z.array(z.enum(values))).optional();
}

export const jobFilterSchema = pageQuerySchema.extend({
  area: createCommaListField(AREA_IDS),
  jobType: createCommaListField(JOB_TYPES),
  minPay: makeOptional(createIntegerField({ min: 0, max: HOURLY_PAY_MAX_KRW })),
});

export const areaSchema = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
});

export const jobReplySchema = z
  .object({
    id: uuidField,
    employerId: uuidField.nullable(),
    title: z.string(),
    workplace: z.string(),
    description: z.string(),
    area: z.string(),
    address: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    isLocationApproximate: z.boolean(),
    hourlyPayKrw: z.int(),
    jobType: z.enum(JOB_TYPES),
    slots: z.int(),
    filledCount: z.int(),
    schedule: z.string(),
    closesAt: calendarDateField,
    status: z.enum(JOB_STATUSES),
    createdAt: timestampField,
    ...translatedRecordShape,
  })
  .meta({ id: 'Job' });

const applicantCountsSchema = z.object({
  all: z.int(),
  new: z.int(),
  pending: z.int(),
  accepted: z.int(),
  rejected: z.int(),
});

export const jobDetailSchema = jobReplySchema
  .extend({
    myApplication: z
      .object({ id: uuidField, state: z.enum(APPLICATION_STATES), channelId: uuidField })
      .nullable(),
    applicantCounts: applicantCountsSchema.nullable().describe('Null except for the owner'),
  })
  .meta({ id: 'JobDetail' });
