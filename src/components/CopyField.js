import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button.js';
import { Column, Row } from './Layout.js';
import { MutedText, Text } from './Text.js';
import { colors, radii, spacing, tones } from '../styles/index.js';
import { showToast } from '../utils/toast.js';

export function CopyField({ label, value }) {
  const { t } = useTranslation();

  async function copyValue() {
    if (await setStringAsync(value)) showToast('success', t('common.copied'));
  }

  return (
    <Row style={styles.field}>
      <Column grow gap="xxs">
        <MutedText variant="caption">{label}</MutedText>
        <Text selectable variant="label">
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        tone={tones.surface}
        label={t('common.copy', { name: label })}
        onPress={copyValue}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
});
