import { useTranslation } from 'react-i18next';

import { SectionCard } from './SectionCard.js';
import { SupportCard } from './SupportCard.js';
import { Screen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';

const DOCUMENT_BY_ROUTE_NAME = { Terms: 'terms', Privacy: 'privacy' };

export function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { title, sections } = t(`legal.${DOCUMENT_BY_ROUTE_NAME[route.name]}`, {
    returnObjects: true,
  });
  return (
    <Screen header={<TitleBand title={title} />}>
      {sections.map((section) => (
        <SectionCard key={section.title} {...section} />
      ))}
      <SupportCard />
    </Screen>
  );
}
