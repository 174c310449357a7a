import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import skyline from '../../../assets/images/skyline.svg';
import { Icon, Tile } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { Heading, Text } from '../../components/Text.js';
import { colors, gradients, radii, spacing } from '../../styles/index.js';

const FEATURE_ICONS = {
  sim: 'hardware-chip',
  jobs: 'briefcase',
  esim: 'airplane',
  community: 'people',
};

export function WelcomeHero() {
  const { t } = useTranslation();
  return (
    <View style={styles.hero}>
      <LinearGradient {...gradients.sunset}>
        <Column gap="sm" style={styles.titles}>
          <Heading level={1} variant="display" color={colors.onDark} maxFontSizeMultiplier={1.2}>
            {t('auth.headline')}
          </Heading>
          <Text color={colors.onDark}>{t('auth.tagline')}</Text>
        </Column>
        <View>
          <Image source={skyline} accessibilityLabel="" style={styles.skyline} />
          <View style={styles.plane}>
            <Icon name="airplane" size={22} color={colors.onDark} />
          </View>
        </View>
      </LinearGradient>
      <Row gap={null} align="flex-start" style={styles.features}>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <Column key={feature} grow gap="xs" align="center">
            <Tile icon={icon} size={50} />
            <Text variant="caption" color={colors.body} align="center" maxFontSizeMultiplier={1.2}>
              {t(`auth.features.${feature}`)}
            </Text>
          </Column>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { backgroundColor: colors.night },
  titles: {
    paddingTop: radii.topBar + spacing.xxxl,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  skyline: { width: '100%', aspectRatio: 3, marginBottom: -1 },
  plane: { position: 'absolute', left: '44%', top: '26%', transform: [{ rotate: '24deg' }] },
  features: {
    marginBottom: -1,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
});
