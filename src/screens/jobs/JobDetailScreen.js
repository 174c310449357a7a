import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApplySheet } from './ApplySheet.js';
import { JobActions } from './JobActions.js';
import { JobMap } from './JobMap.js';
import { JobStatusTag } from './JobParts.js';
import { getApplyErrorCode } from '../../../domain/job-applications.js';
import { UNFINISHED_SIM_STATES } from '../../../domain/sim-states.js';
import { Card } from '../../components/Card.js';
import { FactColumns, Price } from '../../components/Facts.js';
import { Column, Divider, Row } from '../../components/Layout.js';
import { Note } from '../../components/Note.js';
import { PremiumCard } from '../../components/Premium.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Tag } from '../../components/Tag.js';
import { Heading, Paragraph } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { TranslationNote } from '../../components/Translation.js';
import { useAccount } from '../../contexts/auth.js';
import { useJob } from '../../queries/jobs.js';
import { useLatestSimApplication } from '../../queries/sim.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { tones } from '../../styles/index.js';
import { joinDetails, useFormatters } from '../../utils/format.js';
import { openTabRoot } from '../../utils/navigation.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { ReportButton } from '../moderation/ReportButton.js';
import { HelpLines } from '../my/HelpLines.js';

function JobFacts({ job, schedule }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Card>
      <Row wrap justify="space-between">
        <Price amountKrw={job.hourlyPayKrw} unit={t('jobs.perHour')} variant="title" />
        <Row gap="xs">
          <Tag label={t(`jobs.types.${job.jobType}`)} />
          <JobStatusTag status={job.status} />
        </Row>
      </Row>
      <Divider />
      <FactColumns facts={[{ label: t('jobs.fields.schedule'), value: schedule }]} />
      <FactColumns
        facts={[
          { label: t('jobs.slotsFilled'), value: `${job.filledCount} / ${job.slots}` },
          { label: t('jobs.fields.closesAt'), value: formatDate(job.closesAt, 'weekday') },
        ]}
      />
    </Card>
  );
}

function UnlockCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const simApplication = useLatestSimApplication().data;
  const action = UNFINISHED_SIM_STATES.includes(simApplication?.state)
    ? { label: t('sim.status.open'), onPress: () => navigation.navigate('SimStatus') }
    : { label: t('sim.plans.open'), onPress: () => openTabRoot(navigation, 'sim') };
  return (
    <PremiumCard
      title={t('premium.unlockTitle')}
      message={t('premium.explanation')}
      action={action}
    />
  );
}

function JobDetail({ job }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { formatFullArea } = useFormatters();
  const applySheet = useDisclosure();
  const translation = useRecordTranslation('job', job);
  const { title, description, schedule } = translation.text;
  const isLocked = !job.myApplication && getApplyErrorCode(job.status, user) === 'post_full';

  return (
    <Screen
      header={
        <TitleBand
          isOverlapped
          title={title}
          subtitle={joinDetails(job.workplace, formatFullArea(job.area))}
        />
      }
      footer={<JobActions job={job} onApply={applySheet.open} />}
    >
      <JobFacts job={job} schedule={schedule} />
      {isLocked && <UnlockCard />}
      {job.jobType === 'delivery' && (
        <Note icon="warning-outline" tone={tones.warning}>
          {t('jobs.deliveryWarning')}
        </Note>
      )}
      <Column gap="xs">
        <Heading>{t('jobs.fields.description')}</Heading>
        <Paragraph selectable>{description}</Paragraph>
      </Column>
      <TranslationNote translation={translation} />
      <JobMap job={job} />
      <Card>
        <Heading>{t('jobs.guidanceTitle')}</Heading>
        <Paragraph>{t('jobs.guidance')}</Paragraph>
        <HelpLines />
      </Card>
      {job.employerId !== user.id && <ReportButton targetType="job" targetId={job.id} />}
      <ApplySheet disclosure={applySheet} job={job} />
    </Screen>
  );
}

export function JobDetailScreen({ route }) {
  const { t } = useTranslation();
  return (
    <QueryScreen query={useJob(route.params.jobId)} title={t('jobs.title')}>
      {(job) => <JobDetail key={job.id} job={job} />}
    </QueryScreen>
  );
}
