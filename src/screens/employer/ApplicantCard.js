import { useTranslation } from 'react-i18next';

import { isApplicationPending } from '../../../domain/job-applications.js';
import { formatPhone } from '../../../domain/phone.js';
import { Avatar } from '../../components/Avatar.js';
import { Button, TextButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Summary } from '../../components/Facts.js';
import { Row } from '../../components/Layout.js';
import { ErrorNote } from '../../components/Note.js';
import { PremiumTag } from '../../components/Premium.js';
import { MutedText, Paragraph } from '../../components/Text.js';
import { TranslationLine } from '../../components/Translation.js';
import { useMoveApplication } from '../../queries/applications.js';
import { useRecordTranslation } from '../../queries/translations.js';
import { tones } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { useUrlOpener } from '../../utils/use-url-opener.js';
import { ChatButton } from '../chat/ChatButton.js';
import { ApplicationStateTag } from '../jobs/ApplicationStateTag.js';

function ApplicantActions({ application, job }) {
  const { t } = useTranslation();
  const rejectSheet = useDisclosure();
  const extraSlotSheet = useDisclosure();
  const acceptance = useMoveApplication(application.id, 'accept');
  const rejection = useMoveApplication(application.id, 'reject');
  const hasFreeSlot = job.filledCount < job.slots;
  const name = application.applicantName;

  return (
    <>
      <ErrorNote error={acceptance.error} />
      <Row wrap>
        <ChatButton channelId={application.channelId} />
        {isApplicationPending(application) && (
          <>
            <Button
              grow
              isCompact
              tone={tones.neutral}
              label={t('applicants.reject')}
              onPress={rejectSheet.open}
            />
            <Button
              grow
              isCompact
              requiresNetwork
              label={t('applicants.accept')}
              isLoading={acceptance.isPending}
              onPress={hasFreeSlot ? () => acceptance.mutate() : extraSlotSheet.open}
            />
          </>
        )}
      </Row>
      <ConfirmSheet
        disclosure={rejectSheet}
        title={t('applicants.rejectTitle', { name })}
        message={t('applicants.rejectMessage')}
        confirmLabel={t('applicants.reject')}
        mutation={rejection}
      />
      <ConfirmSheet
        disclosure={extraSlotSheet}
        tone={tones.primary}
        title={t('applicants.extraSlotTitle')}
        message={t('applicants.extraSlotMessage', { name, slots: job.filledCount + 1 })}
        confirmLabel={t('applicants.accept')}
        mutation={acceptance}
      />
    </>
  );
}

export function ApplicantCard({ application, job }) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const openUrl = useUrlOpener();
  const translation = useRecordTranslation('application', application);
  const { applicantName, phone } = application;

  return (
    <Card>
      <Summary
        leading={<Avatar name={applicantName} />}
        title={applicantName}
        detail={formatAge(application.createdAt)}
        trailing={<ApplicationStateTag state={application.state} />}
      />
      {application.viaPremium && (
        <Row>
          <PremiumTag />
          <MutedText variant="caption">{t('applicants.viaPremium')}</MutedText>
        </Row>
      )}
      {application.message !== '' && <Paragraph selectable>{translation.text.message}</Paragraph>}
      <TranslationLine translation={translation} />
      {phone && (
        <Row>
          <TextButton
            role="link"
            icon="call-outline"
            label={formatPhone(phone)}
            onPress={() => openUrl(`tel:${phone}`)}
          />
        </Row>
      )}
      <ApplicantActions application={application} job={job} />
    </Card>
  );
}
