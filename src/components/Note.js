import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextButton } from './Button.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { MutedText } from './Text.js';
import { openSystemSettings } from '../services/system-settings.js';
import { colors, radii, spacing, tones } from '../styles/index.js';
import { getErrorMessage } from '../utils/error-message.js';
import { useAnnouncement } from '../utils/use-announcement.js';

export function Hint({
  icon = 'information-circle-outline',
  color = colors.muted,
  style,
  children,
}) {
  return (
    <Row align="flex-start" style={style}>
      <Icon name={icon} size={17} color={color} />
      <MutedText color={color}>{children}</MutedText>
    </Row>
  );
}

/** A tinted message with an optional `action` ({ label, onPress }). */
export function Note({ icon, tone = tones.info, action, role, children }) {
  return (
    <Row
      wrap
      role={role}
      gap={null}
      style={[styles.note, { backgroundColor: tone.backgroundColor }]}
    >
      <Hint icon={icon} color={tone.color} style={styles.message}>
        {children}
      </Hint>
      {action && <TextButton color={tone.color} {...action} />}
    </Row>
  );
}

export function WarningNote(props) {
  useAnnouncement(props.children);
  return <Note role="alert" icon="alert-circle-outline" tone={tones.warning} {...props} />;
}

export function ErrorNote({ error }) {
  const { t } = useTranslation();
  if (!error) return null;
  const message = getErrorMessage(error, t);
  if (error.code === 'locationDenied') return <PermissionNote message={message} />;
  return <WarningNote tone={tones.danger}>{message}</WarningNote>;
}

export function PermissionNote({ message }) {
  const { t } = useTranslation();
  const [isBrowserHelpShown, setIsBrowserHelpShown] = useState(false);
  const action = {
    role: 'link',
    label: t('permissions.openSettings'),
    onPress: () => setIsBrowserHelpShown(!openSystemSettings()),
  };
  return (
    <WarningNote action={action}>
      {isBrowserHelpShown ? t('permissions.browserHelp') : message}
    </WarningNote>
  );
}

const styles = StyleSheet.create({
  note: {
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '55%', paddingVertical: spacing.md },
});
