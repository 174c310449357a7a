import { useTranslation } from 'react-i18next';

import { ProfileCard } from './ProfileCard.js';
import { Shortcuts } from './Shortcuts.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { LanguageSheet } from '../../components/LanguageSheet.js';
import { MenuCard, MenuRow } from '../../components/MenuRow.js';
import { RefreshErrorNote } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useAccount } from '../../contexts/auth.js';
import { LANGUAGE_DETAILS } from '../../locales/index.js';
import { useSignOut, useSummary } from '../../queries/account.js';
import { colors, gradients } from '../../styles/index.js';
import { useDisclosure } from '../../utils/use-disclosure.js';
import { SimStateTag } from '../sim/SimStateTag.js';

export function MyScreen({ navigation: { navigate } }) {
  const { t, i18n } = useTranslation();
  const { user } = useAccount();
  const summaryQuery = useSummary();
  const signOut = useSignOut();
  const languageSheet = useDisclosure();
  const signOutSheet = useDisclosure();
  const { simState, esimCount, activeEsimCount, postCount } = summaryQuery.data ?? {};
  const isEmployer = user.role === 'employer';

  return (
    <Screen
      isRoot
      header={<TitleBand isOverlapped gradient={gradients.orange} title={t('tabs.my')} />}
    >
      <ProfileCard user={user} />
      <RefreshErrorNote query={summaryQuery} />
      <Shortcuts isEmployer={isEmployer} summary={summaryQuery.data} />
      <MenuCard>
        <MenuRow
          icon="hardware-chip-outline"
          label={t('sim.status.title')}
          accessory={simState && <SimStateTag state={simState} />}
          onPress={() => navigate('SimStatus')}
        />
        <MenuRow
          icon="airplane-outline"
          label={t('esim.mine')}
          value={activeEsimCount ? t('my.active', { total: activeEsimCount }) : esimCount}
          onPress={() => navigate('MyEsims')}
        />
        <MenuRow
          icon="newspaper-outline"
          label={isEmployer ? t('my.communityPosts') : t('community.myPosts')}
          value={postCount}
          onPress={() => navigate('MyPosts')}
        />
      </MenuCard>
      <MenuCard>
        <MenuRow
          icon="globe-outline"
          label={t('language.title')}
          value={LANGUAGE_DETAILS[i18n.language].nativeName}
          onPress={languageSheet.open}
        />
        <MenuRow
          icon="ban-outline"
          label={t('moderation.blockedUsers')}
          onPress={() => navigate('BlockedUsers')}
        />
        <MenuRow
          icon="help-circle-outline"
          label={t('my.helpAndLegal')}
          onPress={() => navigate('Help')}
        />
      </MenuCard>
      <MenuCard>
        <MenuRow icon="log-out-outline" label={t('my.signOut')} onPress={signOutSheet.open} />
        <MenuRow
          icon="trash-outline"
          color={colors.danger}
          label={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </MenuCard>
      <LanguageSheet disclosure={languageSheet} />
      <ConfirmSheet
        disclosure={signOutSheet}
        requiresNetwork={false}
        title={t('my.signOutTitle')}
        message={t('my.signOutMessage')}
        confirmLabel={t('my.signOut')}
        mutation={signOut}
      />
    </Screen>
  );
}
