import { useTranslation } from 'react-i18next';

import { TicketHead } from './TicketHead.js';
import { Button } from '../../components/Button.js';
import { CopyField } from '../../components/CopyField.js';
import { FactLine } from '../../components/Facts.js';
import { Hint, Note } from '../../components/Note.js';
import { Text } from '../../components/Text.js';
import { Perforation, Ticket } from '../../components/Ticket.js';
import { useConfirmSimReceived } from '../../queries/sim.js';
import { tones } from '../../styles/index.js';

function Shipment({ application }) {
  const { t } = useTranslation();
  const confirmReceived = useConfirmSimReceived(application.id);
  return (
    <>
      <FactLine label={t('sim.delivery.courier')} value={application.courier} />
      <CopyField label={t('sim.delivery.trackingNumber')} value={application.trackingNo} />
      {application.receivedAt ? (
        <Note icon="checkmark-circle" tone={tones.success}>
          {t('sim.delivery.receivedNote')}
        </Note>
      ) : (
        <Button
          requiresNetwork
          label={t('sim.delivery.confirmReceived')}
          isLoading={confirmReceived.isPending}
          onPress={() => confirmReceived.mutate()}
        />
      )}
    </>
  );
}

export function DeliveryTicket({ application }) {
  const { t } = useTranslation();
  return (
    <Ticket head={<TicketHead application={application} />}>
      <Text variant="strong">{application.deliveryAddress}</Text>
      <Perforation />
      {application.state === 'shipped' ? (
        <Shipment application={application} />
      ) : (
        <Hint>{t('sim.delivery.trackingLater')}</Hint>
      )}
    </Ticket>
  );
}
