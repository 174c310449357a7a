import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag.js';
import { tones } from '../../styles/index.js';

const TONE_BY_STATE = {
  submitted: tones.info,
  viewed: tones.warning,
  accepted: tones.success,
  rejected: tones.danger,
  withdrawn: tones.neutral,
};

export function ApplicationStateTag({ state }) {
  const { t } = useTranslation();
  return <Tag label={t(`applications.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
