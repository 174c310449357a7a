import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ApplicationStateTag } from './ApplicationStateTag.js';
import { getApplyErrorCode } from '../../../domain/job-applications.js';
import { Button } from '../../components/Button.js';
import { PremiumTag } from '../../components/Premium.js';
import { useAccount } from '../../contexts/auth.js';
import { tones } from '../../styles/index.js';

/** The footer of a job's detail screen. */
export function JobActions({ job, onApply }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user } = useAccount();

  if (job.employerId === user.id) {
    return (
      <Button
        label={t('applicants.title')}
        onPress={() => navigate('Applicants', { jobId: job.id })}
      />
    );
  }
  if (job.myApplication) {
    return (
      <Button
        tone={tones.accent}
        label={t('apply.viewApplication')}
        accessory={<ApplicationStateTag state={job.myApplication.state} />}
        onPress={() => navigate('Applications', undefined, { pop: true })}
      />
    );
  }

  const errorCode = getApplyErrorCode(job.status, user);
  if (errorCode) {
    const label =
      errorCode === 'forbidden' ? t('apply.membersOnly') : t(`jobs.statuses.${job.status}`);
    return <Button disabled icon="lock-closed" label={label} />;
  }
  return (
    <Button
      requiresNetwork
      label={t('apply.action')}
      accessory={user.isPremium && <PremiumTag />}
      onPress={onApply}
    />
  );
}
