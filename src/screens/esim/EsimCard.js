import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDataSize } from './data-size.js';
import { EsimStateTag } from './EsimStateTag.js';
import { PackageSummary } from './PackageSummary.js';
import { DAY_MS } from '../../../domain/dates.js';
import { calculateUsage, isUsageStale, USABLE_ESIM_STATES } from '../../../domain/esim.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Column, Row } from '../../components/Layout.js';
import { Hint } from '../../components/Note.js';
import { PaymentTag } from '../../components/Payment.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { MutedText, Paragraph, Text } from '../../components/Text.js';
import { Perforation, Ticket } from '../../components/Ticket.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useNow } from '../../utils/use-now.js';

function DataSize({ sizeMb }) {
  return formatDataSize(sizeMb, useFormatters());
}

function UsageBar({ order }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const now = useNow();
  const { usedPercent } = calculateUsage(order);
  const isExpired = order.state === 'expired';
  const label = t('esim.percentUsed', { percent: usedPercent });

  return (
    <Column gap="xs">
      <ProgressBar
        percent={usedPercent}
        label={label}
        color={isExpired ? colors.edge : colors.primary}
      />
      <Row justify="space-between">
        <Text variant="label" color={isExpired ? colors.body : colors.accent}>
          {label}
        </Text>
        <MutedText>
          <DataSize sizeMb={order.usedMb} /> / <DataSize sizeMb={order.totalMb} />
        </MutedText>
      </Row>
      {!isExpired && isUsageStale(order, now) && (
        <Hint icon="time-outline" color={colors.warning}>
          {t('esim.lastUpdated', { time: formatTimestamp(order.usageCheckedAt) })}
        </Hint>
      )}
    </Column>
  );
}

function ActiveTicket({ order }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const remainingDayCount = Math.ceil((Date.parse(order.expiresAt) - useNow()) / DAY_MS);
  const stateTag = <EsimStateTag state="active" tone={tones.surface} />;

  return (
    <Ticket
      head={
        <PackageSummary
          item={order}
          color={colors.onDark}
          detailColor={colors.onDark}
          trailing={stateTag}
        />
      }
    >
      <Text variant="display">
        <DataSize sizeMb={calculateUsage(order).remainingMb} />{' '}
        <Paragraph>{t('esim.remaining')}</Paragraph>
      </Text>
      <UsageBar order={order} />
      <Perforation />
      <Row wrap justify="space-between">
        <Hint icon="calendar-outline">
          {t('esim.expires', { time: formatTimestamp(order.expiresAt) })}
        </Hint>
        <Text variant="label">{t('esim.daysLeft', { count: Math.max(0, remainingDayCount) })}</Text>
      </Row>
    </Ticket>
  );
}

export function EsimCard({ order }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimestamp } = useFormatters();
  const { state } = order;
  const openOrder = () => navigate('EsimOrder', { orderId: order.id });

  if (state === 'active') {
    return (
      <Touchable onPress={openOrder}>
        <ActiveTicket order={order} />
      </Touchable>
    );
  }
  return (
    <Card>
      <PackageSummary item={order} trailing={<EsimStateTag state={state} />} />
      {['installed', 'expired'].includes(state) && <UsageBar order={order} />}
      <MutedText>
        {state === 'expired'
          ? t('esim.ended', { date: formatTimestamp(order.expiresAt, 'year') })
          : t(`esim.messages.${state}`)}
      </MutedText>
      {state === 'failed' && (
        <Row>
          <PaymentTag paymentState={order.paymentState} amountKrw={order.priceKrw} />
        </Row>
      )}
      {USABLE_ESIM_STATES.includes(state) && (
        <Button
          isCompact
          icon="qr-code-outline"
          tone={tones.accent}
          label={t('esim.install.open')}
          onPress={openOrder}
        />
      )}
    </Card>
  );
}
