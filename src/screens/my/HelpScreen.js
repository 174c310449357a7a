import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { HelpLines } from './HelpLines.js';
import { SectionCard } from './SectionCard.js';
import { SupportCard } from './SupportCard.js';
import { Card } from '../../components/Card.js';
import { MenuCard, MenuRow } from '../../components/MenuRow.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Heading, MutedText } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useConfig } from '../../queries/config.js';

export function HelpScreen({ navigation }) {
  const { t } = useTranslation();
  const configQuery = useConfig();
  const companyDetails = configQuery.data?.companyDetails;

  return (
    <Screen header={<TitleBand title={t('help.title')} />}>
      <SupportCard />
      <Card>
        <Heading>{t('help.linesTitle')}</Heading>
        <HelpLines />
      </Card>
      <MenuCard>
        <MenuRow
          icon="document-text-outline"
          label={t('legal.terms.title')}
          onPress={() => navigation.navigate('Terms')}
        />
        <MenuRow
          icon="lock-closed-outline"
          label={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </MenuCard>
      {!configQuery.data && <QueryPlaceholder query={configQuery} />}
      {companyDetails && <SectionCard title={t('help.company')} body={companyDetails} />}
      <MutedText align="center">Dochak {Constants.expoConfig?.version}</MutedText>
      <MutedText variant="caption" align="center">
        {t('help.credits')}
      </MutedText>
    </Screen>
  );
}
