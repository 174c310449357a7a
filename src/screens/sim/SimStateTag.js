import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag.js';
import { tones } from '../../styles/index.js';

const TONE_BY_STATE = {
  pending_payment: tones.warning,
  submitted: tones.info,
  approved: tones.violet,
  ready: tones.warning,
  shipped: tones.warning,
  activated: tones.success,
  rejected: tones.danger,
  cancelled: tones.neutral,
};

export function SimStateTag({ state }) {
  const { t } = useTranslation();
  return <Tag label={t(`sim.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
