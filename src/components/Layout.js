import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../styles/index.js';

/** `gap` names a step of the spacing scale, or is null. `grow` takes the remaining space. */
export function Column({ gap = 'md', align, grow, style, ...props }) {
  return (
    <View
      style={[{ gap: spacing[gap], alignItems: align }, grow && styles.grow, style]}
      {...props}
    />
  );
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }) {
  const rowStyle = [styles.row, { justifyContent: justify }, wrap && styles.wrap, style];
  return <Column gap={gap} align={align} style={rowStyle} {...props} />;
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.divider },
});
