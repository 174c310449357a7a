import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JobCaption } from './JobCaption.js';
import { Icon } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Heading } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, gradients, radii, sizes, spacing } from '../../styles/index.js';
import { ApplicationStateTag } from '../jobs/ApplicationStateTag.js';
import { ReportButton } from '../moderation/ReportButton.js';

export function ChatHeader({ chat: { peer, job, applicationState, isBlockedByMe } }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <LinearGradient {...gradients.dusk} style={styles.header}>
      <Row justify="space-between" style={styles.title}>
        <Heading level={1} variant="heading" color={colors.onDark} numberOfLines={1}>
          {peer?.displayName ?? t('chat.deletedUser')}
        </Heading>
        {peer && (
          <ReportButton
            targetType="user"
            targetId={peer.id}
            author={isBlockedByMe ? null : peer}
            color={colors.onDark}
          />
        )}
      </Row>
      {job && (
        <Touchable onPress={() => navigate('JobDetail', { jobId: job.id })} style={styles.job}>
          <Row>
            <Icon name="briefcase" size={16} color={colors.primary} />
            <Column grow>
              <JobCaption job={job} />
            </Column>
            {applicationState && <ApplicationStateTag state={applicationState} />}
          </Row>
        </Touchable>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingTop: radii.topBar + spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  title: { minHeight: sizes.touchTarget },
  job: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
