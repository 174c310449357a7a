import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ConfirmSheet } from '../../components/ConfirmSheet.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { Screen } from '../../components/Screen.js';
import { Heading, Paragraph } from '../../components/Text.js';
import { TitleBand } from '../../components/TitleBand.js';
import { useAccount } from '../../contexts/auth.js';
import { useDeleteAccount } from '../../queries/account.js';
import { colors, tones } from '../../styles/index.js';
import { showToast } from '../../utils/toast.js';
import { useDisclosure } from '../../utils/use-disclosure.js';

function ConsequenceCard({ title, items, icon, color }) {
  return (
    <Card>
      <Heading>{title}</Heading>
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <Icon name={icon} color={color} />
          <Paragraph>{item}</Paragraph>
        </Row>
      ))}
    </Card>
  );
}

/** Opens without a session too, because store listings link here. */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const confirmSheet = useDisclosure();
  const deletion = useDeleteAccount();

  // The Welcome route exists only once the navigator has rendered without a user.
  const isDeleted = deletion.isSuccess && !user;
  useEffect(() => {
    if (isDeleted) navigation.reset({ routes: [{ name: 'Welcome' }] });
  }, [isDeleted, navigation]);

  return (
    <Screen
      header={<TitleBand title={t('deletion.title')} subtitle={t('deletion.subtitle')} />}
      footer={
        user ? (
          <Button
            requiresNetwork
            tone={tones.destructive}
            label={t('deletion.title')}
            onPress={confirmSheet.open}
          />
        ) : (
          <Button label={t('deletion.signIn')} onPress={() => navigation.push('Welcome')} />
        )
      }
    >
      <ConsequenceCard
        title={t('deletion.removedTitle')}
        items={t('deletion.removed', { returnObjects: true })}
        icon="close-circle"
        color={colors.danger}
      />
      <ConsequenceCard
        title={t('deletion.keptTitle')}
        items={t('deletion.kept', { returnObjects: true })}
        icon="information-circle"
        color={colors.info}
      />
      <ConfirmSheet
        disclosure={confirmSheet}
        title={t('deletion.confirmTitle')}
        message={user && t('deletion.confirmMessage', { email: user.email })}
        confirmLabel={t('deletion.confirm')}
        mutation={deletion}
        onSuccess={() => showToast('success', t('deletion.done'))}
      />
    </Screen>
  );
}
