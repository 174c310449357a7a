import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/Button.js';
import { Column, Row } from '../../components/Layout.js';
import { MutedText } from '../../components/Text.js';
import { spacing } from '../../styles/index.js';

export function LegalLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Column gap={null}>
      <MutedText align="center">{t('auth.agreement')}</MutedText>
      <Row wrap justify="center" gap={null} style={styles.links}>
        <TextButton role="link" label={t('legal.terms.title')} onPress={() => navigate('Terms')} />
        <TextButton
          role="link"
          label={t('legal.privacy.title')}
          onPress={() => navigate('Privacy')}
        />
        <TextButton role="link" label={t('help.title')} onPress={() => navigate('Help')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: spacing.lg } });
