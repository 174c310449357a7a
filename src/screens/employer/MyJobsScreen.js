import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Layout.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { TitleBand } from '../../components/TitleBand.js';
import { Touchable } from '../../components/Touchable.js';
import { useCloseJob, useMyJobs } from '../../queries/jobs.js';
import { tones } from '../../styles/index.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { JobSummary, SlotMeter } from '../jobs/JobParts.js';

function OwnJobCard({ job }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const closeSheet = useDisclosure();
  const closeJob = useCloseJob(job.id);
  const { id: jobId, applicantCounts } = job;

  return (
    <Card>
      <Touchable onPress={() => navigate('JobDetail', { jobId })}>
        <JobSummary job={job} />
      </Touchable>
      <Row wrap justify="space-between">
        <SlotMeter job={job} />
        {applicantCounts.new > 0 && (
          <Tag tone={tones.primary} label={t('applicants.new', { count: applicantCounts.new })} />
        )}
      </Row>
      <Row wrap>
        <Button
          grow
          isCompact
          tone={tones.accent}
          label={t('applicants.count', { count: applicantCounts.all })}
          onPress={() => navigate('Applicants', { jobId })}
        />
        {job.status !== 'closed' && (
          <>
            <Button
              grow
              isCompact
              tone={tones.neutral}
              label={t('common.edit')}
              onPress={() => navigate('EditJob', { jobId })}
            />
            <Button
              grow
              isCompact
              tone={tones.neutral}
              label={t('employer.close')}
              onPress={closeSheet.open}
            />
          </>
        )}
      </Row>
      <ConfirmSheet
        disclosure={closeSheet}
        title={t('employer.closeTitle')}
        message={t('employer.closeMessage')}
        confirmLabel={t('employer.close')}
        mutation={closeJob}
      />
    </Card>
  );
}

export function MyJobsScreen({ navigation }) {
  const { t } = useTranslation();
  const createAction = {
    label: t('employer.create'),
    onPress: () => navigation.navigate('NewJob'),
  };
  return (
    <FixedScreen>
      <PagedList
        query={useMyJobs()}
        header={
          <TitleBand
            title={t('employer.title')}
            action={<Chip isActive icon="add" {...createAction} />}
          />
        }
        empty={{
          icon: 'storefront',
          title: t('employer.emptyTitle'),
          message: t('employer.formSubtitle'),
          action: createAction,
        }}
        renderItem={(job) => <OwnJobCard job={job} />}
      />
    </FixedScreen>
  );
}
