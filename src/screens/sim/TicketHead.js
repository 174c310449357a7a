import { useTranslation } from 'react-i18next';

import { FULFILMENT_ICONS } from './fulfilment.js';
import { Summary } from '../../components/Facts.js';
import { Icon } from '../../components/Icon.js';
import { Tag } from '../../components/Tag.js';
import { colors, tones } from '../../styles/index.js';

export function TicketHead({ application: { fulfilment, plan } }) {
  const { t } = useTranslation();
  return (
    <Summary
      leading={<Icon name={FULFILMENT_ICONS[fulfilment]} color={colors.onDark} />}
      title={t(`sim.fulfilments.${fulfilment}`)}
      color={colors.onDark}
      trailing={<Tag label={plan.carrierName} tone={tones.surface} />}
    />
  );
}
