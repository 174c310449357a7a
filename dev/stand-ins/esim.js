import { hash } from 'node:crypto';

const USED_SHARE = 0.3;
const ICCID_PREFIX = '8982';
const ICCID_SERIAL_LENGTH = 15;

export function createEsim({ faults, getDb }) {
  return {
    async provision(packageId, { key }) {
      if (faults.has('failProvisioning')) throw new Error('Fault failProvisioning is enabled');
      const digest = hash('sha256', key);
      return {
        iccid: ICCID_PREFIX + String(BigInt(`0x${digest}`)).slice(-ICCID_SERIAL_LENGTH),
        activationCode: `LPA:1$smdp.dochak.test$${digest.slice(0, 16).toUpperCase()}`,
      };
    },

    /** No network carries real traffic, so usage starts when the buyer confirms installation. */
    async usage(iccid) {
      if (faults.has('failUsage')) throw new Error('Fault failUsage is enabled');
      const { state, totalMb } = await getDb()
        .selectFrom('esimOrders')
        .select(['state', 'totalMb'])
        .where('iccid', '=', iccid)
        .executeTakeFirstOrThrow();
      return { usedMb: state === 'provisioned' ? 0 : Math.ceil(totalMb * USED_SHARE), totalMb };
    },
  };
}
