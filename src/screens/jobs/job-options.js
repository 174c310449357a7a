import { useTranslation } from 'react-i18next';

import { JobTypeTile } from './JobParts.js';
import { AREAS } from '../../../domain/areas.js';
import { JOB_TYPES } from '../../../domain/job-types.js';
import { useFormatters } from '../../utils/format.js';

export function useAreaOptions() {
  const { formatFullArea } = useFormatters();
  return AREAS.map(({ id, searchTerms }) => ({
    value: id,
    label: formatFullArea(id),
    searchTerms,
  }));
}

export function useJobTypeOptions() {
  const { t } = useTranslation();
  return JOB_TYPES.map((jobType) => ({
    value: jobType,
    label: t(`jobs.types.${jobType}`),
    leading: <JobTypeTile jobType={jobType} size={36} />,
  }));
}
