import { assertPickupPointIsOffered, buildFulfilmentColumns } from './fulfilment.js';
import { lockSimApplication, updateSimApplication } from './records.js';
import { findSimViolations, fulfilmentSchema } from '../../../domain/sim-application.js';
import { SIM_MOVE_DETAILS_SCHEMAS, simMoveSchema } from '../../../domain/sim-moves.js';
import { canOperatorAmend, getOperatorMoves } from '../../../domain/sim-states.js';
import { AppError, assertNoViolations, createNotFoundError, parseInput } from '../../errors.js';

const NOTICE_BY_STATE = {
  approved: 'sim_approved',
  rejected: 'sim_rejected',
  ready: 'sim_ready',
  shipped: 'sim_shipped',
  activated: 'sim_activated',
  cancelled: 'sim_cancelled',
};

/** Airport signs write terminal 2 as T2 in every language. */
function formatPlace({ name, terminal }) {
  return terminal ? `${name} (${terminal.replace(/^\d/, 'T$&')})` : name;
}

/** What operators do to SIM applications. Each `form` is unparsed input. */
export function createSimOperations({ keys, auditLog, notices, simPurchases, getNow }) {
  async function grantPremium(trx, userId) {
    await trx
      .updateTable('users')
      .set({ premiumSince: getNow() })
      .where('id', '=', userId)
      .where('premiumSince', 'is', null)
      .execute();
  }

  async function notifyApplicant(trx, { userId, pickupPointId, pickupCode }, state, details) {
    const pickupPoint = await trx
      .selectFrom('pickupPoints')
      .select(['name', 'terminal'])
      .where('id', '=', pickupPointId)
      .executeTakeFirst();
    const { reason, courier, trackingNo } = details;
    const place = pickupPoint && formatPlace(pickupPoint);
    const variables = { place, pickupCode, reason, courier, trackingNo };
    await notices.send(trx, userId, NOTICE_BY_STATE[state], variables);
  }

  return {
    move(operator, id, form) {
      return auditLog.runAction({ operator, action: 'move_sim', targetId: id }, async (trx) => {
        const application = await lockSimApplication(trx, { id });
        const { to, from } = parseInput(simMoveSchema, form);
        const isStale = Boolean(from) && from !== application.state;
        if (isStale || !getOperatorMoves(application).includes(to)) {
          throw new AppError('illegal_move');
        }

        const details = parseInput(SIM_MOVE_DETAILS_SCHEMAS[to], form);
        if (to === 'activated') await grantPremium(trx, application.userId);
        await simPurchases.changeState(trx, application, { state: to, ...details }, operator.id);
        await notifyApplicant(trx, application, to, details);
      });
    },

    /** Changes the arrival, pickup point or address. The kind of fulfilment stays the same. */
    amend(operator, id, form) {
      return auditLog.runAction({ operator, action: 'amend_sim', targetId: id }, async (trx) => {
        const application = await lockSimApplication(trx, { id });
        if (!canOperatorAmend(application)) throw new AppError('illegal_move');

        const { fulfilment, plan } = application;
        const input = parseInput(fulfilmentSchema, { ...application, ...form, fulfilment });
        if (input.arrivalDate !== application.arrivalDate) {
          assertNoViolations(findSimViolations(input, { plan, now: getNow() }));
        }
        if (input.pickupPointId !== application.pickupPointId) {
          await assertPickupPointIsOffered(trx, input);
        }
        await updateSimApplication(trx, id, buildFulfilmentColumns(input));
        await notices.send(trx, application.userId, 'sim_amended');
      });
    },

    revealIdNumber(operator, id) {
      const entry = { operator, action: 'reveal_id_number', targetId: id };
      return auditLog.runAction(entry, async (trx) => {
        const application = await lockSimApplication(trx, { id });
        if (!application.idNumberEnc) throw createNotFoundError();
        return keys.decryptIdNumber(application.idNumberEnc, application.id);
      });
    },
  };
}
