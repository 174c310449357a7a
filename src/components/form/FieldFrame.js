import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../styles/index.js';
import { useAnnouncement } from '../../utils/use-announcement.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { MutedText, Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { useRevealingRef } from './use-revealing-ref.js';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <MutedText role="alert" color={colors.danger}>
      {message}
    </MutedText>
  );
}

/** The outline, label, hint and error that every field shares. */
export function FieldFrame({ label, icon, hint, errorMessage, isFocused, overlay, children }) {
  const stateColor = (errorMessage && colors.danger) || (isFocused && colors.accent);
  const stateStyle = stateColor && {
    borderColor: stateColor,
    boxShadow: `0 0 0 1px ${stateColor}`,
  };
  return (
    <Column gap="xs">
      <Row style={[styles.frame, stateStyle]}>
        <Column grow gap="xxs">
          <MutedText aria-hidden variant="caption" color={stateColor || colors.muted}>
            {label}
          </MutedText>
          {children}
        </Column>
        {icon && <Icon name={icon} />}
        {overlay && <View style={StyleSheet.absoluteFill}>{overlay}</View>}
      </Row>
      <FieldError message={errorMessage} />
      {hint && !errorMessage && <MutedText>{hint}</MutedText>}
    </Column>
  );
}

export function FieldValue({ text, placeholder }) {
  return (
    <Text aria-hidden variant="input" color={text ? colors.ink : colors.muted}>
      {text || placeholder}
    </Text>
  );
}

/** A field that opens a picker instead of taking typed text. */
export function PressableField({ ref, text, placeholder, onPress, ...frameProps }) {
  const buttonRef = useRevealingRef(ref);
  const button = (
    <Touchable
      ref={buttonRef}
      aria-label={`${frameProps.label}: ${text || placeholder}`}
      onPress={onPress}
      style={styles.button}
    />
  );
  return (
    <FieldFrame overlay={button} {...frameProps}>
      <FieldValue text={text} placeholder={placeholder} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.field,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  button: { flex: 1, borderRadius: radii.control },
});
