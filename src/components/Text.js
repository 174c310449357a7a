import { Text as NativeText } from 'react-native';

import { colors, typography } from '../styles/index.js';

export function Text({ variant = 'body', color = colors.ink, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      style={[typography[variant], { color, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

export function Heading({ level = 2, ...props }) {
  return <Text role="heading" aria-level={level} variant="strong" {...props} />;
}

export function MutedText(props) {
  return <Text variant="small" color={colors.muted} {...props} />;
}

export function Paragraph(props) {
  return <Text color={colors.body} {...props} />;
}
