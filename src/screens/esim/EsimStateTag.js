import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag.js';
import { tones } from '../../styles/index.js';

const TONE_BY_STATE = {
  pending_payment: tones.warning,
  paid: tones.warning,
  provisioned: tones.info,
  installed: tones.violet,
  active: tones.success,
  expired: tones.neutral,
  failed: tones.danger,
};

export function EsimStateTag({ state, tone = TONE_BY_STATE[state] }) {
  const { t } = useTranslation();
  return <Tag label={t(`esim.states.${state}`)} tone={tone} />;
}
