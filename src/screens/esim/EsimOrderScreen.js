import { useTranslation } from 'react-i18next';

import { EsimStateTag } from './EsimStateTag.js';
import { InstallGuide } from './InstallGuide.js';
import { PackageSummary } from './PackageSummary.js';
import { USABLE_ESIM_STATES } from '../../../domain/esim.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Layout.js';
import { PaymentTag } from '../../components/Payment.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Paragraph } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useEsimOrder } from '../../queries/esim.js';
import { SupportCard } from '../my/SupportCard.js';

function EsimOrder({ order }) {
  const { t } = useTranslation();
  const isUsable = USABLE_ESIM_STATES.includes(order.state);
  return (
    <Screen
      header={
        <TitleBand isOverlapped title={isUsable ? t('esim.install.title') : t('esim.order')} />
      }
    >
      <Card>
        <PackageSummary item={order} trailing={<EsimStateTag state={order.state} />} />
        <Paragraph>{t(`esim.messages.${order.state}`)}</Paragraph>
        <Row>
          <PaymentTag paymentState={order.paymentState} amountKrw={order.priceKrw} />
        </Row>
      </Card>
      {isUsable && <InstallGuide order={order} />}
      <SupportCard />
    </Screen>
  );
}

export function EsimOrderScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useEsimOrder(route.params.orderId)} title={t('esim.order')}>
      {(order) => <EsimOrder order={order} />}
    </QueryScreen>
  );
}
