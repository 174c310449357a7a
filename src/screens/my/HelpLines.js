import { useTranslation } from 'react-i18next';

import { ContactLink } from './ContactLink.js';

const PHONE_NUMBER_BY_TOPIC = { immigration: '1345', labour: '1350' };

export function HelpLines() {
  const { t } = useTranslation();
  return Object.entries(PHONE_NUMBER_BY_TOPIC).map(([topic, phoneNumber]) => (
    <ContactLink
      key={topic}
      icon="call"
      title={phoneNumber}
      detail={t(`help.lines.${topic}`)}
      url={`tel:${phoneNumber}`}
    />
  ));
}
