import { useTranslation } from 'react-i18next';

import { JobCard } from './JobCard.js';
import { JobFilters } from './JobFilters.js';
import { TextButton } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { Row } from '../../components/Layout.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useAccount } from '../../contexts/auth.js';
import { useJobs } from '../../queries/jobs.js';
import { useStoredState } from '../../utils/use-stored-state.js';

const NO_FILTERS = { areas: [], jobTypes: [], minPay: null };

function ResultCount({ query, clearAction }) {
  const { t } = useTranslation();
  const count = query.data.length;
  return (
    <Row justify="space-between">
      <Text variant="label">
        {query.hasNextPage
          ? t('jobs.countAtLeast', { minimum: count })
          : t('jobs.count', { count })}
      </Text>
      {clearAction && <TextButton isInline {...clearAction} />}
    </Row>
  );
}

export function JobListScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [filters, setFilters] = useStoredState('job-filters', NO_FILTERS);
  const query = useJobs(filters);

  const hasFilters =
    filters.areas.length > 0 || filters.jobTypes.length > 0 || filters.minPay !== null;
  const clearAction = hasFilters && {
    label: t('jobs.filters.clear'),
    onPress: () => setFilters(NO_FILTERS),
  };
  const employerAction = user.role === 'employer' && (
    <Chip
      trailingIcon="chevron-forward"
      label={t('employer.shortTitle')}
      onPress={() => navigation.navigate('MyJobs')}
    />
  );

  return (
    <FixedScreen isRoot>
      <PagedList
        query={query}
        header={
          <TitleBand title={t('jobs.title')} subtitle={t('jobs.subtitle')} action={employerAction}>
            <JobFilters filters={filters} onChange={setFilters} />
          </TitleBand>
        }
        intro={query.data?.length > 0 && <ResultCount query={query} clearAction={clearAction} />}
        empty={{
          icon: 'briefcase',
          title: t('jobs.emptyTitle'),
          message: hasFilters ? t('jobs.filters.emptyMessage') : t('common.checkLater'),
          action: clearAction,
        }}
        renderItem={(job) => (
          <JobCard job={job} onPress={() => navigation.navigate('JobDetail', { jobId: job.id })} />
        )}
      />
    </FixedScreen>
  );
}
