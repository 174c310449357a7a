import { useTranslation } from 'react-i18next';

import { useAreaOptions, useJobTypeOptions } from './job-options.js';
import { findNearestAreas } from '../../../domain/areas.js';
import { Button } from '../../components/Button.js';
import { Chip, ChipRow } from '../../components/Chip.js';
import { ErrorNote } from '../../components/Note.js';
import { PickerSheet } from '../../components/PickerSheet.js';
import { useLocateDevice } from '../../queries/location.js';
import { tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

const MIN_PAY_OPTIONS_KRW = [11_000, 12_000, 13_000, 14_000, 15_000];
const NEARBY_AREA_COUNT = 3;

function summarizeSelection([firstLabel, ...otherLabels]) {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

function FilterChip({ selection, ...pickerProps }) {
  const { title, disclosure } = pickerProps;
  return (
    <>
      <Chip
        label={selection ?? title}
        aria-label={selection ? `${title}: ${selection}` : title}
        trailingIcon="chevron-down"
        isActive={Boolean(selection)}
        onPress={disclosure.open}
      />
      <PickerSheet {...pickerProps} />
    </>
  );
}

function AreaFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const disclosure = useDisclosure();
  const locateDevice = useLocateDevice();

  function selectNearbyAreas(position) {
    onChange(findNearestAreas(position, NEARBY_AREA_COUNT).map(({ id }) => id));
    disclosure.close();
  }

  return (
    <FilterChip
      disclosure={disclosure}
      title={t('jobs.fields.area')}
      selection={summarizeSelection(value.map(formatArea))}
      searchLabel={t('jobs.filters.searchArea')}
      options={useAreaOptions()}
      value={value}
      onChange={onChange}
    >
      <Button
        isCompact
        icon="navigate"
        tone={tones.accent}
        label={t('jobs.filters.nearMe')}
        isLoading={locateDevice.isPending}
        onPress={() => locateDevice.mutate(undefined, { onSuccess: selectNearbyAreas })}
      />
      <ErrorNote error={locateDevice.error} />
    </FilterChip>
  );
}

export function JobFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatMinPay = (amountKrw) => `${formatMoney(amountKrw)}+`;
  const payOptions = [
    { value: null, label: t('jobs.filters.anyPay') },
    ...MIN_PAY_OPTIONS_KRW.map((value) => ({ value, label: formatMinPay(value) })),
  ];

  return (
    <ChipRow>
      <AreaFilter value={filters.areas} onChange={(areas) => onChange({ ...filters, areas })} />
      <FilterChip
        disclosure={useDisclosure()}
        title={t('jobs.filters.pay')}
        selection={filters.minPay && formatMinPay(filters.minPay)}
        options={payOptions}
        value={filters.minPay}
        onChange={(minPay) => onChange({ ...filters, minPay })}
      />
      <FilterChip
        disclosure={useDisclosure()}
        title={t('jobs.fields.jobType')}
        selection={summarizeSelection(
          filters.jobTypes.map((jobType) => t(`jobs.types.${jobType}`)),
        )}
        options={useJobTypeOptions()}
        value={filters.jobTypes}
        onChange={(jobTypes) => onChange({ ...filters, jobTypes })}
      />
    </ChipRow>
  );
}
