import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplicantCard } from './ApplicantCard.js';
import { APPLICANT_FILTERS } from '../../../domain/job-applications.js';
import { ChipSelect } from '../../components/Chip.js';
import { PagedList } from '../../components/PagedList.js';
import { QueryScreen } from '../../components/QueryState.js';
import { FixedScreen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useApplicants } from '../../queries/applications.js';
import { useJob } from '../../queries/jobs.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { joinDetails } from '../../utils/format.js';

function ApplicantList({ job }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('all');
  const { title } = useRecordTranslation('job', job).text;
  const { filledCount, slots, applicantCounts } = job;
  const filterOptions = APPLICANT_FILTERS.map((value) => ({
    value,
    label: `${t(`applicants.filters.${value}`)} ${applicantCounts?.[value] ?? ''}`,
  }));

  return (
    <FixedScreen>
      <PagedList
        query={useApplicants(job.id, filter)}
        header={
          <TitleBand
            title={t('applicants.title')}
            subtitle={joinDetails(title, job.workplace, t('jobs.filled', { filledCount, slots }))}
          >
            <ChipSelect options={filterOptions} value={filter} onChange={setFilter} />
          </TitleBand>
        }
        empty={{
          icon: 'people',
          title: t('applicants.emptyTitle'),
          message: t('applicants.emptyMessage'),
        }}
        renderItem={(application) => <ApplicantCard application={application} job={job} />}
      />
    </FixedScreen>
  );
}

export function ApplicantsScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useJob(route.params.jobId)} title={t('applicants.title')}>
      {(job) => <ApplicantList job={job} />}
    </QueryScreen>
  );
}
