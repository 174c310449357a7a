import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../components/Avatar.js';
import { Button, IconButton } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Summary } from '../../components/Facts.js';
import { Icon } from '../../components/Icon.js';
import { Row } from '../../components/Layout.js';
import { MutedText, Text } from '../../components/Text.js';
import { colors, gradients, radii, spacing, tones } from '../../styles/index.js';
import { openTabRoot } from '../../utils/navigation.js';

function PremiumStrip() {
  const { t } = useTranslation();
  return (
    <LinearGradient {...gradients.night} style={styles.strip}>
      <Row wrap justify="space-between">
        <Row gap="xs">
          <Icon name="star" size={16} color={colors.gold} />
          <Text variant="label" color={colors.gold}>
            {t('premium.name')}
          </Text>
        </Row>
        <MutedText color={colors.onDarkMuted}>{t('premium.benefit')}</MutedText>
      </Row>
    </LinearGradient>
  );
}

export function ProfileCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <Summary
        variant="heading"
        leading={<Avatar name={user.displayName} size={56} />}
        title={user.displayName}
        detail={user.email}
        detailLineCount={1}
        trailing={
          <IconButton
            icon="create-outline"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('EditProfile')}
          />
        }
      />
      {user.isPremium && <PremiumStrip />}
      {!user.isPremium && user.role === 'member' && (
        <Button
          isCompact
          icon="star-outline"
          tone={tones.accent}
          label={t('premium.invitation')}
          onPress={() => openTabRoot(navigation, 'sim')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
