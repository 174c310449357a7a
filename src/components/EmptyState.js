import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Tile } from './Icon.js';
import { Column } from './Layout.js';
import { Heading, Paragraph } from './Text.js';
import { spacing } from '../styles/index.js';

/** Says why there is no content and what to do next. `action` is { label, onPress }. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <Tile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <Heading variant="heading" align="center">
          {title}
        </Heading>
        <Paragraph align="center">{message}</Paragraph>
      </Column>
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxxl },
  text: { alignSelf: 'stretch' },
});
