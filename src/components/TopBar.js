import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { LanguageSheet } from './LanguageSheet.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import logo from '../../assets/images/logo.svg';
import { useIsOnline } from '../contexts/network.js';
import { colors, radii, shadows, sizes, spacing, tones } from '../styles/index.js';
import { goBackOrHome } from '../utils/navigation.js';
import { useAnnouncement } from '../utils/use-announcement.js';
import { useDisclosure } from '../utils/use-disclosure.js';

function LanguageButton() {
  const { t, i18n } = useTranslation();
  const languageSheet = useDisclosure();
  return (
    <>
      <Touchable aria-label={t('language.change')} onPress={languageSheet.open}>
        <Row gap="xs" style={styles.languagePill}>
          <Icon name="globe-outline" size={18} color={colors.accent} />
          <Text variant="label" color={colors.accent} maxFontSizeMultiplier={1.2}>
            {i18n.language.toUpperCase()}
          </Text>
        </Row>
      </Touchable>
      <LanguageSheet disclosure={languageSheet} />
    </>
  );
}

function OfflineBanner() {
  const { t } = useTranslation();
  useAnnouncement(t('offline.banner'));
  return (
    <Row role="alert" justify="center" style={styles.offlineBanner}>
      <Icon name="cloud-offline-outline" size={16} color={colors.warning} />
      <Text variant="label" color={colors.warning}>
        {t('offline.banner')}
      </Text>
    </Row>
  );
}

export function TopBar({ isRoot, onBack }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Row style={styles.controls}>
        {!isRoot && (
          <Row grow>
            <IconButton
              icon="arrow-back"
              label={t('common.back')}
              tone={tones.accent}
              onPress={onBack ?? (() => goBackOrHome(navigation))}
            />
          </Row>
        )}
        <Row style={styles.brand}>
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
          <Text variant="heading" allowFontScaling={false}>
            Dochak
          </Text>
        </Row>
        <Row grow justify="flex-end">
          <LanguageButton />
        </Row>
      </Row>
      {!isOnline && <OfflineBanner />}
    </View>
  );
}

const roundedBottom = {
  borderBottomLeftRadius: radii.topBar,
  borderBottomRightRadius: radii.topBar,
};

const styles = StyleSheet.create({
  // The negative margin lets the content below show behind the rounded corners.
  bar: {
    zIndex: 1,
    marginBottom: -radii.topBar,
    backgroundColor: colors.surface,
    ...roundedBottom,
    ...shadows.card,
  },
  controls: { minHeight: sizes.topBar + spacing.xs, paddingHorizontal: spacing.lg },
  brand: { gap: 6 },
  logo: { width: 28, height: 28 },
  languagePill: {
    height: sizes.barButton,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
  offlineBanner: { padding: 6, backgroundColor: tones.warning.backgroundColor, ...roundedBottom },
});
