import { useTranslation } from 'react-i18next';

import { UnblockButton } from './UnblockButton.js';
import { Avatar } from '../../components/Avatar.js';
import { Card } from '../../components/Card.js';
import { Summary } from '../../components/Facts.js';
import { PagedList } from '../../components/PagedList.js';
import { FixedScreen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useBlockedUsers } from '../../queries/moderation.js';

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <FixedScreen>
      <PagedList
        query={useBlockedUsers()}
        header={
          <TitleBand title={t('moderation.blockedUsers')} subtitle={t('moderation.blockEffect')} />
        }
        empty={{
          icon: 'shield-checkmark',
          title: t('moderation.emptyTitle'),
          message: t('moderation.emptyMessage'),
        }}
        renderItem={({ id, displayName }) => (
          <Card>
            <Summary
              leading={<Avatar name={displayName} />}
              title={displayName}
              trailing={<UnblockButton userId={id} />}
            />
          </Card>
        )}
      />
    </FixedScreen>
  );
}
