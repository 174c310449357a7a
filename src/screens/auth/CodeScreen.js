import { LinearGradient } from 'expo-linear-gradient';
import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { CodeInput } from './CodeInput.js';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/sign-in-code.js';
import { Button, TextButton } from '../../components/Button.js';
import { Tile } from '../../components/Icon.js';
import { Column, Row } from '../../components/Layout.js';
import { ErrorNote } from '../../components/Note.js';
import { Screen } from '../../components/Screen.js';
import { Heading, MutedText, Paragraph, Text } from '../../components/Text.js';
import { LINK_SCHEME } from '../../config/links.js';
import { useRequestCode, useVerifyCode } from '../../queries/account.js';
import { colors, gradients, radii, spacing, tones } from '../../styles/index.js';
import { useNow } from '../../utils/use-now.js';

const RESEND_DELAY_SECONDS = 45;

function CodeHeader({ email }) {
  const { t } = useTranslation();
  return (
    <LinearGradient {...gradients.cream} style={styles.header}>
      <Tile icon="mail-open" tone={tones.primary} size={62} />
      <Heading level={1} variant="title" align="center">
        {t('auth.codeTitle')}
      </Heading>
      <Column gap={null} style={styles.recipient}>
        <Paragraph align="center">{t('auth.codeSentTo')}</Paragraph>
        <Text variant="strong" align="center">
          {email}
        </Text>
      </Column>
    </LinearGradient>
  );
}

function ResendButton({ onPress }) {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [startTime] = useState(now);
  const seconds = RESEND_DELAY_SECONDS - Math.round((now - startTime) / 1000);
  if (seconds > 0) return <MutedText>{t('auth.resendIn', { seconds })}</MutedText>;
  return <TextButton label={t('auth.resend')} onPress={onPress} />;
}

function CodeForm({ email, linkCode, onChangeEmail }) {
  const { t } = useTranslation();
  // A code from the mailed link is not submitted by itself: mail scanners open links too.
  const [code, setCode] = useState(linkCode);
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function changeCode(nextCode) {
    if (nextCode === code || verifyCode.isPending) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
  }

  function resendCode() {
    setCode('');
    verifyCode.reset();
    requestCode.mutate(email);
  }

  return (
    <Screen backgroundColor={colors.surface} header={<CodeHeader email={email} />}>
      <CodeInput label={t('auth.code')} value={code} onChange={changeCode} />
      <ErrorNote error={verifyCode.error ?? requestCode.error} />
      <Button
        label={t('auth.verify')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isLoading={verifyCode.isPending}
        onPress={() => verifyCode.mutate({ email, code })}
      />
      <Row wrap justify="space-between">
        <ResendButton key={requestCode.submittedAt} onPress={resendCode} />
        <TextButton label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </Row>
      {linkCode !== '' && Platform.OS === 'web' && (
        <Button
          tone={tones.accent}
          icon="phone-portrait-outline"
          label={t('auth.openApp')}
          onPress={() =>
            Linking.openURL(`${LINK_SCHEME}://code?${new URLSearchParams({ email, code })}`)
          }
        />
      )}
    </Screen>
  );
}

export function CodeScreen({ route, navigation }) {
  const { email, code: linkCode = '' } = route.params ?? {};

  useEffect(() => {
    if (!email) navigation.popTo('Welcome');
  }, [email, navigation]);

  if (!email) return null;
  return (
    <CodeForm
      key={linkCode}
      email={email}
      linkCode={linkCode}
      onChangeEmail={() => navigation.popTo('Welcome')}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: radii.topBar + spacing.xxxl,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  recipient: { alignSelf: 'stretch' },
});
