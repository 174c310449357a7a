import { useTranslation } from 'react-i18next';

import { getArrivalDateRange } from '../../../../domain/sim-application.js';
import { DateTimeField } from '../../../components/form/DateTimeField.js';
import { useNow } from '../../../utils/use-now.js';

export function ArrivalDateField({ control, hint }) {
  const { t } = useTranslation();
  const { min, max } = getArrivalDateRange(useNow());
  return (
    <DateTimeField
      control={control}
      name="arrivalDate"
      label={t('sim.contact.arrivalDate')}
      hint={hint}
      startValue={min}
      min={min}
      max={max}
    />
  );
}
