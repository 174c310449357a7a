import { useTranslation } from 'react-i18next';

import { Flag } from './Flag.js';
import { Summary } from '../../components/Facts.js';
import { joinDetails, useFormatters } from '../../utils/format.js';

/** `item` is a package or an order. */
export function PackageSummary({ item: { countryCode, dataGb, days }, ...props }) {
  const { t } = useTranslation();
  const { formatCountry, formatGigabytes } = useFormatters();
  return (
    <Summary
      leading={<Flag countryCode={countryCode} />}
      title={formatCountry(countryCode)}
      detail={joinDetails(formatGigabytes(dataGb), t('esim.days', { count: days }))}
      {...props}
    />
  );
}
