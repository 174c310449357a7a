import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { TextInput } from './TextInput.js';
import { colors, radii, sizes, spacing } from '../styles/index.js';

export function SearchField({ label, value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <Row style={styles.field}>
      <Icon name="search" color={colors.primary} />
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          size={26}
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
