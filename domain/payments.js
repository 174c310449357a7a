export const PAYMENT_MAX_KRW = 10_000_000;

/** `none` describes a purchase without a fee, which has no payment record. */
export const PAYMENT_STATES = ['none', 'pending', 'paid', 'refund_pending', 'refunded'];
