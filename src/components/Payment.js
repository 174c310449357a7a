import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { Button } from './Button.js';
import { FactLine } from './Facts.js';
import { Divider } from './Layout.js';
import { MutationError } from './MutationError.js';
import { Hint } from './Note.js';
import { Sheet } from './Sheet.js';
import { Tag } from './Tag.js';
import { tones } from '../styles/index.js';
import { useFormatters } from '../utils/format.js';

const TAG_PROPS_BY_PAYMENT_STATE = {
  pending: { icon: 'time', tone: tones.warning },
  paid: { icon: 'checkmark-circle', tone: tones.success },
  refund_pending: { icon: 'time', tone: tones.warning },
  refunded: { icon: 'arrow-undo', tone: tones.info },
};

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function PaymentTag({ paymentState, amountKrw }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const tagProps = TAG_PROPS_BY_PAYMENT_STATE[paymentState];
  if (!tagProps) return null;
  return (
    <Tag
      {...tagProps}
      label={t(`payment.states.${paymentState}`, { amount: formatMoney(amountKrw) })}
    />
  );
}

/** Confirms a charge. `children` describe the purchase; a failed `mutation` keeps the sheet open. */
export function PaymentSheet({ disclosure, amountKrw, refundNote, mutation, onPay, children }) {
  const { t } = useTranslation();
  const amount = useFormatters().formatMoney(amountKrw);
  return (
    <Sheet disclosure={disclosure} title={t('payment.title')}>
      {children}
      <Divider />
      <FactLine label={t('payment.dueNow')} value={amount} variant="heading" />
      <Hint icon="shield-checkmark-outline">{refundNote}</Hint>
      <MutationError mutation={mutation} />
      <Button
        requiresNetwork
        label={t('payment.pay', { amount })}
        isLoading={mutation.isPending}
        onPress={onPay}
      />
    </Sheet>
  );
}
