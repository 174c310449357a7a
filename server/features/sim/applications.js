import { selectPlans } from './catalogue.js';
import {
  assertPickupPointIsOffered,
  buildFulfilmentColumns,
  generatePickupCode,
} from './fulfilment.js';
import {
  lockSimApplication,
  presentSimApplication,
  selectSimApplications,
  updateSimApplication,
} from './records.js';
import { maskIdNumber } from '../../../domain/identity.js';
import { findSimViolations } from '../../../domain/sim-application.js';
import { canUserCancel, UNFINISHED_SIM_STATES } from '../../../domain/sim-states.js';
import { buildSearchKey } from '../../../domain/text.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { runTransaction } from '../../db/transaction.js';
import {
  AppError,
  assertNoViolations,
  createFieldError,
  createNotFoundError,
} from '../../errors.js';
import { lockUser } from '../account/service.js';

const SORT_KEYS = getCreationSortKeys('simApplications');

const IDENTIFYING_COLUMNS = [
  'userId',
  'fullName',
  'nameSearchKey',
  'idNumberEnc',
  'idNumberMasked',
  'nationality',
  'birthDate',
  'phoneContact',
  'arrivalDate',
  'arrivalTime',
  'delivery',
  'trackingNo',
  'simNumber',
  'reason',
];

/** The name without spaces, then each word after a space, so that both can be searched. */
function buildNameSearchKey(fullName) {
  return [fullName, ...fullName.split(/[ -]/)].map(buildSearchKey).join(' ');
}

function lockUnfinished(trx, userId) {
  return trx
    .selectFrom('simApplications')
    .selectAll()
    .where('userId', '=', userId)
    .where('state', 'in', UNFINISHED_SIM_STATES)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function insertWithPickupCode(trx, columns) {
  const application = await trx
    .insertInto('simApplications')
    .values({ ...columns, pickupCode: generatePickupCode() })
    .onConflict((conflict) => conflict.column('pickupCode').doNothing())
    .returningAll()
    .executeTakeFirst();
  return application ?? insertWithPickupCode(trx, columns);
}

/** SIM applications as their applicants see and change them. */
export function createSimApplications({
  db,
  keys,
  providers,
  idempotency,
  rateLimits,
  ledger,
  settlement,
  simPurchases,
  getNow,
}) {
  async function getApplication(user, id, createError = createNotFoundError) {
    const row = await selectSimApplications(db)
      .where('simApplications.id', '=', id)
      .where('simApplications.userId', '=', user.id)
      .executeTakeFirstOrThrow(createError);
    return presentSimApplication(row);
  }

  /** Checks every rule that depends on stored data, and returns the plan. */
  async function checkSubmission(trx, user, input) {
    const plan = await selectPlans(trx)
      .where('plans.id', '=', input.planId)
      .where('active', '=', true)
      .executeTakeFirstOrThrow(() => createFieldError('planId', 'notOffered'));
    assertNoViolations(findSimViolations(input, { plan, now: getNow() }));
    await assertPickupPointIsOffered(trx, input);

    await lockUser(trx, user.id);
    if (await lockUnfinished(trx, user.id)) throw new AppError('application_in_progress');
    if (plan.activationFeeKrw !== input.expectedFeeKrw) throw new AppError('price_changed');
    if (plan.activationFeeKrw > 0 && !providers.payments) {
      throw new AppError('unavailable', { messageKey: 'fee_unavailable' });
    }
    return plan;
  }

  async function insertApplication(trx, { id, user, input }) {
    const plan = await checkSubmission(trx, user, input);
    const fee = { kind: 'sim', userId: user.id, amountKrw: plan.activationFeeKrw };
    const paymentId = fee.amountKrw > 0 ? await ledger.createPayment(trx, fee) : null;

    const application = await insertWithPickupCode(trx, {
      id,
      userId: user.id,
      planId: plan.id,
      plan,
      paymentId,
      fullName: input.fullName,
      nameSearchKey: buildNameSearchKey(input.fullName),
      idType: input.idType,
      idNumberEnc: keys.encryptIdNumber(input.idNumber, id),
      idNumberMasked: maskIdNumber(input.idType, input.idNumber),
      nationality: input.nationality,
      birthDate: input.birthDate,
      phoneContact: input.phoneContact,
      ...buildFulfilmentColumns(input),
      state: 'pending_payment',
      createdAt: getNow(),
    });
    if (!paymentId) await simPurchases.markSubmitted(trx, application);
  }

  return {
    get: (user, id) => getApplication(user, id),

    async getForOperator(id) {
      const row = await selectSimApplications(db)
        .where('simApplications.id', '=', id)
        .executeTakeFirstOrThrow(createNotFoundError);
      return presentSimApplication(row);
    },

    async list(user, { cursor }) {
      const query = selectSimApplications(db).where('simApplications.userId', '=', user.id);
      const page = await fetchPage(query, { sortKeys: SORT_KEYS, cursor });
      return { ...page, items: page.items.map(presentSimApplication) };
    },

    /** Resolves to the application, which is `pending_payment` if the charge is still unknown. */
    async submit(user, input, idempotencyKey) {
      await rateLimits.consume('purchase', user.id);
      const id = await idempotency.createOnce(
        { userId: user.id, key: idempotencyKey, request: ['sim', input] },
        (trx, recordId) => insertApplication(trx, { id: recordId, user, input }),
      );
      return settlement.waitForPurchase((createError) => getApplication(user, id, createError));
    },

    async cancel(user, id) {
      await runTransaction(db, async (trx) => {
        const application = await lockSimApplication(trx, { id, userId: user.id });
        if (!canUserCancel(application)) throw new AppError('illegal_move');
        await simPurchases.changeState(trx, application, { state: 'cancelled' });
      });
      return getApplication(user, id);
    },

    async confirmReceipt(user, id) {
      await runTransaction(db, async (trx) => {
        const { state, receivedAt } = await lockSimApplication(trx, { id, userId: user.id });
        if (state !== 'shipped') throw new AppError('illegal_move');
        await updateSimApplication(trx, id, { receivedAt: receivedAt ?? getNow() });
      });
      return getApplication(user, id);
    },

    /** The records stay for the carrier, without anything that identifies the person. */
    async removeUserData(trx, userId) {
      const unfinished = await lockUnfinished(trx, userId);
      if (unfinished) await simPurchases.changeState(trx, unfinished, { state: 'cancelled' });
      await trx
        .updateTable('simApplications')
        .set(Object.fromEntries(IDENTIFYING_COLUMNS.map((column) => [column, null])))
        .where('userId', '=', userId)
        .execute();
    },
  };
}
