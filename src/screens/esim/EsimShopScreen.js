import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CountryTiles } from './CountryTiles.js';
import { PackagePicker } from './PackagePicker.js';
import { matchesSearch } from '../../../domain/text.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Layout.js';
import { WarningNote } from '../../components/Note.js';
import { QueryPlaceholder } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { Heading, MutedText } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useConfig } from '../../queries/config.js';
import { useEsimCountries } from '../../queries/esim.js';
import { getCountrySearchTerms } from '../../utils/countries.js';
import { useFormatters } from '../../utils/format.js';

function Destinations({ countries, searchText, canBuy }) {
  const { t } = useTranslation();
  const { formatCountry } = useFormatters();
  // Pinned at first render: a later change in popularity must not switch the open destination.
  const [chosenCode, setChosenCode] = useState(countries[0]?.countryCode);
  const countryCodes = countries
    .map(({ countryCode }) => countryCode)
    .filter((countryCode) => matchesSearch(getCountrySearchTerms(countryCode), searchText));
  const selectedCode = countryCodes.includes(chosenCode) ? chosenCode : countryCodes[0];

  if (!selectedCode) {
    const message = searchText ? t('common.noMatches') : t('common.checkLater');
    return <EmptyState icon="airplane" title={t('esim.noDestinations')} message={message} />;
  }
  return (
    <>
      {!searchText && <Heading>{t('esim.popular')}</Heading>}
      <CountryTiles
        countryCodes={countryCodes}
        selectedCode={selectedCode}
        onSelect={setChosenCode}
      />
      <Row justify="space-between">
        <Heading>{t('esim.packagesFor', { country: formatCountry(selectedCode) })}</Heading>
        <MutedText>{t('esim.dataOnly')}</MutedText>
      </Row>
      <PackagePicker countryCode={selectedCode} canBuy={canBuy} />
    </>
  );
}

export function EsimShopScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEsimCountries();
  const providers = useConfig().data?.providers;
  const canBuy = !providers || (providers.payments && providers.esim);

  return (
    <Screen
      isRoot
      header={
        <TitleBand
          title={t('esim.title')}
          action={
            <Chip
              label={t('esim.mine')}
              trailingIcon="chevron-forward"
              onPress={() => navigation.navigate('MyEsims')}
            />
          }
        >
          <SearchField
            label={t('common.searchCountry')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </TitleBand>
      }
    >
      {!canBuy && <WarningNote>{t('esim.unavailable')}</WarningNote>}
      {query.data ? (
        <Destinations countries={query.data} searchText={searchText} canBuy={canBuy} />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </Screen>
  );
}
