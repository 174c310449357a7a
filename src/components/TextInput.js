import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { useIsInSheet } from './Sheet.js';
import { colors, typography } from '../styles/index.js';

export function TextInput({ style, ...props }) {
  // The sheet's own input lifts it above the keyboard, but throws on blur in a browser.
  const Input = useIsInSheet() && Platform.OS !== 'web' ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={2}
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    minWidth: 0,
    padding: 0,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A phone's multiline input grows with its text; a browser's needs this.
  multiline: Platform.select({ web: { fieldSizing: 'content' }, default: {} }),
});
