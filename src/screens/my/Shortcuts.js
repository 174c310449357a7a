import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card.js';
import { Summary } from '../../components/Facts.js';
import { Tile } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { CountBadge, Tag } from '../../components/Tag.js';
import { tones } from '../../styles/index.js';

function Shortcut({ screenName, icon, title, detail, badge }) {
  const { navigate } = useNavigation();
  return (
    <Card onPress={() => navigate(screenName)} style={styles.shortcut}>
      <Row wrap gap="xs" justify="space-between">
        <Tile icon={icon} size={40} />
        {badge}
      </Row>
      <Summary title={title} detail={detail} />
    </Card>
  );
}

function EmployerShortcut({ summary }) {
  const { t } = useTranslation();
  return (
    <Shortcut
      screenName="MyJobs"
      icon="storefront"
      title={t('employer.title')}
      detail={summary && t('my.total', { total: summary.jobPostCount })}
      badge={<CountBadge count={summary?.newApplicantCount} />}
    />
  );
}

function MemberShortcut({ summary }) {
  const { t } = useTranslation();
  const acceptedCount = summary?.acceptedApplicationCount;
  return (
    <Shortcut
      screenName="Applications"
      icon="document-text"
      title={t('applications.title')}
      detail={summary && t('my.total', { total: summary.applicationCount })}
      badge={
        acceptedCount > 0 && (
          <Tag tone={tones.success} label={t('my.accepted', { total: acceptedCount })} />
        )
      }
    />
  );
}

/** `summary` is undefined until the counts have loaded. */
export function Shortcuts({ isEmployer, summary }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="stretch">
      {isEmployer ? <EmployerShortcut summary={summary} /> : <MemberShortcut summary={summary} />}
      <Shortcut
        screenName="Chats"
        icon="chatbubbles"
        title={t('chat.title')}
        detail={summary && t('chat.unread', { count: summary.unreadMessageCount })}
        badge={<CountBadge count={summary?.unreadMessageCount} />}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ shortcut: { flex: 1, justifyContent: 'flex-start' } });
