import { useTranslation } from 'react-i18next';

import { ContactLink } from './ContactLink.js';
import { Card } from '../../components/Card.js';
import { useConfig } from '../../queries/config.js';

export function SupportCard() {
  const { t } = useTranslation();
  const email = useConfig().data?.supportEmail;
  if (!email) return null;
  return (
    <Card>
      <ContactLink icon="mail" title={t('help.support')} detail={email} url={`mailto:${email}`} />
    </Card>
  );
}
