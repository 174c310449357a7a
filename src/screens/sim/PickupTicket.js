import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatOpeningHours, formatPickupPointName } from './fulfilment.js';
import { TicketHead } from './TicketHead.js';
import { FactColumns } from '../../components/Facts.js';
import { Column, Row } from '../../components/Layout.js';
import { Hint } from '../../components/Note.js';
import { QrCode } from '../../components/QrCode.js';
import { Heading, MutedText, Text } from '../../components/Text.js';
import { Perforation, Ticket } from '../../components/Ticket.js';
import { colors } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';

export function PickupTicket({ application }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { pickupPoint, pickupCode, arrivalDate, arrivalTime, idType } = application;

  const facts = [
    { label: t('sim.pickup.date'), value: arrivalDate && formatDate(arrivalDate, 'weekday') },
    { label: t('sim.pickup.time'), value: arrivalTime },
  ];

  return (
    <Ticket head={<TicketHead application={application} />}>
      <Column gap="xxs">
        <Heading variant="heading">{formatPickupPointName(pickupPoint, t)}</Heading>
        {pickupPoint.directions && (
          <MutedText color={colors.body}>{pickupPoint.directions}</MutedText>
        )}
        <MutedText selectable>{pickupPoint.address}</MutedText>
      </Column>
      {arrivalDate && <FactColumns facts={facts.filter(({ value }) => value)} />}
      <Hint icon="time-outline" color={colors.ink}>
        {t('sim.pickup.hours')} {formatOpeningHours(pickupPoint, t)}
      </Hint>
      <Hint icon="id-card-outline" color={colors.ink}>
        {t(`sim.pickup.bring.${idType}`)}
      </Hint>
      <Perforation />
      <Row wrap gap="lg" justify="center">
        <QrCode value={pickupCode} label={t('sim.pickup.qrCode')} size={132} />
        <Column gap="xs" style={styles.code}>
          <MutedText variant="caption">{t('sim.pickup.code')}</MutedText>
          <Text selectable variant="title" maxFontSizeMultiplier={1.2}>
            {pickupCode}
          </Text>
          <MutedText>{t('sim.pickup.showCode')}</MutedText>
        </Column>
      </Row>
    </Ticket>
  );
}

const styles = StyleSheet.create({ code: { flexGrow: 1, flexBasis: 170 } });
