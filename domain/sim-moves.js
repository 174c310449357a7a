import { z } from 'zod';

import { createTextField, makeOptional } from './fields.js';
import { koreanMobileField } from './phone.js';
import { SIM_STATES } from './sim-states.js';
import { foldWidth } from './text.js';

const reasonSchema = z.object({ reason: createTextField({ max: 500, isMultiline: true }) });

/** `from` is the state that the operator saw; the move is refused if it has since changed. */
export const simMoveSchema = z.object({
  to: z.enum(SIM_STATES),
  from: makeOptional(z.enum(SIM_STATES)),
});

/** What an operator must give with a move to each state. */
export const SIM_MOVE_DETAILS_SCHEMAS = {
  approved: z.object({}),
  rejected: reasonSchema,
  ready: z.object({}),
  shipped: z.object({
    courier: createTextField({ max: 60 }),
    trackingNo: createTextField({ max: 60 }).overwrite(foldWidth),
  }),
  activated: z.object({ simNumber: koreanMobileField }),
  cancelled: reasonSchema,
};
