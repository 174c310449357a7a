import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Summary } from './Facts.js';
import { Tile } from './Icon.js';
import { Tag } from './Tag.js';
import { colors, gradients, radii, spacing, tones } from '../styles/index.js';

export function PremiumTag() {
  const { t } = useTranslation();
  return <Tag icon="star" label={t('premium.name')} tone={tones.premium} />;
}

export function PremiumCard({ title, message, action }) {
  return (
    <LinearGradient {...gradients.night} style={styles.card}>
      <Summary
        leading={<Tile icon="star" tone={tones.premiumOnDark} />}
        title={title}
        detail={message}
        color={colors.onDark}
        detailColor={colors.onDarkMuted}
      />
      {action && <Button isCompact {...action} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
