import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FieldFrame } from './FieldFrame.js';
import { countCodePoints, normalizeText } from '../../../domain/text.js';
import { colors, spacing } from '../../styles/index.js';
import { useFormatters } from '../../utils/format.js';
import { MutedText } from '../Text.js';
import { TextInput } from '../TextInput.js';

// One line of text that wraps instead of scrolling, so that all of it can be checked.
const WRAPPING_PROPS = { multiline: true, blurOnSubmit: true };

function CharacterCounter({ text, maxLength }) {
  const { formatNumber } = useFormatters();
  const length = countCodePoints(normalizeText(text));
  return (
    <MutedText
      variant="caption"
      align="right"
      color={length > maxLength ? colors.danger : colors.muted}
    >
      {formatNumber(length)} / {formatNumber(maxLength)}
    </MutedText>
  );
}

/** `counterMax` shows a counter. Longer text is flagged, not cut, so that pasting loses nothing. */
export function TextField({
  control,
  name,
  label,
  icon,
  hint,
  counterMax,
  wrapsText,
  onChangeText,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <FieldFrame
      label={label}
      icon={icon}
      hint={hint}
      errorMessage={fieldState.error?.message}
      isFocused={isFocused}
    >
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={fieldState.invalid}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={inputProps.multiline ? styles.multiline : styles.singleLine}
        {...(wrapsText && WRAPPING_PROPS)}
        {...inputProps}
      />
      {counterMax && <CharacterCounter text={value} maxLength={counterMax} />}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The input extends over its label, so that the whole outline is its touch target.
  singleLine: {
    marginTop: -spacing.xxl,
    paddingTop: spacing.xxl,
    marginBottom: -spacing.sm,
    paddingBottom: spacing.sm,
  },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
});
