import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApplicationStateTag } from './ApplicationStateTag.js';
import { JobSummary } from './JobParts.js';
import { isApplicationPending } from '../../../domain/job-applications.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Row } from '../../components/Layout.js';
import { PagedList } from '../../components/PagedList.js';
import { PremiumTag } from '../../components/Premium.js';
import { FixedScreen } from '../../components/Screen.js';
import { MutedText } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { Touchable } from '../../components/Touchable.js';
import { useMoveApplication, useMyApplications } from '../../queries/applications.js';
import { tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { openTabRoot } from '../../utils/navigation.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { ChatButton } from '../chat/ChatButton.js';

function ApplicationCard({ application }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatTimestamp } = useFormatters();
  const withdrawSheet = useDisclosure();
  const withdrawal = useMoveApplication(application.id, 'withdraw');

  return (
    <Card>
      <Touchable onPress={() => navigate('JobDetail', { jobId: application.jobId })}>
        <JobSummary
          job={application.job}
          trailing={<ApplicationStateTag state={application.state} />}
        />
      </Touchable>
      <Row justify="space-between">
        <MutedText>
          {t('applications.appliedAt', { time: formatTimestamp(application.createdAt) })}
        </MutedText>
        {application.viaPremium && <PremiumTag />}
      </Row>
      <Row>
        <ChatButton channelId={application.channelId} />
        {isApplicationPending(application) && (
          <Button
            grow
            isCompact
            tone={tones.neutral}
            label={t('applications.withdraw')}
            onPress={withdrawSheet.open}
          />
        )}
      </Row>
      <ConfirmSheet
        disclosure={withdrawSheet}
        title={t('applications.withdrawTitle')}
        message={t('applications.withdrawMessage')}
        confirmLabel={t('applications.withdraw')}
        mutation={withdrawal}
      />
    </Card>
  );
}

export function ApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <FixedScreen>
      <PagedList
        query={useMyApplications()}
        header={<TitleBand title={t('applications.title')} subtitle={t('applications.subtitle')} />}
        empty={{
          icon: 'document-text',
          title: t('applications.emptyTitle'),
          message: t('applications.emptyMessage'),
          action: { label: t('jobs.browse'), onPress: () => openTabRoot(navigation, 'jobs') },
        }}
        renderItem={(application) => <ApplicationCard application={application} />}
      />
    </FixedScreen>
  );
}
