import { StyleSheet, View } from 'react-native';

import { SIGN_IN_CODE_LENGTH } from '../../../domain/sign-in-code.js';
import { compactCode } from '../../../domain/text.js';
import { Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { TextInput } from '../../components/TextInput.js';
import { colors, radii, sizes } from '../../styles/index.js';

function extractCode(text) {
  return compactCode(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** Six boxes drawn under one transparent input, so that paste and autofill work. */
export function CodeInput({ label, value, onChange }) {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === value.length && styles.activeBox]}>
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    height: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
